import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';

import { createLinks } from '../../src/device/links';
import { pressControl } from '../actions';
import { openResources, seedResource } from '../resources';

// The mock has no canOpenURL, so a call to it would fail these tests.
jest.mock('expo-linking', () => ({ openURL: jest.fn(), openSettings: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

afterEach(() => jest.clearAllMocks());

async function openResourcesWithRealAdapter(resource?: Parameters<typeof seedResource>[1]) {
  await openResources({
    prepare(services, database) {
      Object.assign(services.links, createLinks());
      seedResource(database, resource);
    },
  });
}

const CASES = [
  { row: /^My therapist/, open: openURL, url: 'tel:2025550142', shownValue: '(202) 555-0142' },
  { row: /^Crisis Text Line/, open: openURL, url: 'sms:741741&body=HOME', shownValue: '741741' },
  {
    row: /^Find A Helpline/,
    open: openBrowserAsync,
    url: 'https://findahelpline.com',
    shownValue: 'https://findahelpline.com',
  },
  { row: /^Call 911 \(United States\)/, open: openURL, url: 'tel:911', shownValue: '911' },
];

test.each(CASES)('a tap passes $url to the library', async ({ row, open, url }) => {
  await openResourcesWithRealAdapter();

  await pressControl(row);

  expect(jest.mocked(open).mock.calls).toEqual([[url]]);
  expect(screen.queryByRole('heading', { name: /didn’t/ })).toBeNull();
});

test.each(CASES)('a rejection shows $shownValue as selectable text', async (testCase) => {
  await openResourcesWithRealAdapter();
  jest.mocked(testCase.open).mockRejectedValueOnce(new Error('Unable to open URL'));

  await pressControl(testCase.row);

  expect(screen.getByText(testCase.shownValue)).toHaveProp('selectable', true);
});

test('a rejected text shows its keyword', async () => {
  await openResourcesWithRealAdapter();
  jest.mocked(openURL).mockRejectedValueOnce(new Error('Unable to open URL'));

  await pressControl(/^Crisis Text Line/);

  expect(screen.getByText('You can text HOME to this number.')).toBeOnTheScreen();
});

test.each([
  { type: 'web', value: 'javascript:alert(1)' },
  { type: 'phone', value: '202 555 0142 x12' },
  { type: 'text', value: '741741?body=text' },
] as const)('the stored $type value $value is shown but never opened', async (resource) => {
  await openResourcesWithRealAdapter(resource);

  await pressControl(/^My therapist/);

  expect(openURL).not.toHaveBeenCalled();
  expect(openBrowserAsync).not.toHaveBeenCalled();
  expect(screen.getByText(resource.value)).toBeOnTheScreen();
});
