import { openSettings, openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { createLinks } from './links';

jest.mock('expo-linking', () => ({ openURL: jest.fn(), openSettings: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

afterEach(() => {
  jest.clearAllMocks();
  jest.restoreAllMocks();
});

test.each([
  ['ios', 'sms:741741&body=HELP%20%26%20MORE'],
  ['android', 'sms:741741?body=HELP%20%26%20MORE'],
] as const)('on %s, the encoded body follows the platform’s separator', async (os, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', os);

  await createLinks().composeTextMessage('741741', 'HELP & MORE');

  expect(openURL).toHaveBeenCalledWith(expectedUrl);
});

test('a text without a body has no parameter', async () => {
  await createLinks().composeTextMessage('+442079460000', null);

  expect(openURL).toHaveBeenCalledWith('sms:+442079460000');
});

test('a failure to open system settings reaches the caller', async () => {
  jest.mocked(openSettings).mockRejectedValueOnce(new Error('Unable to open app settings'));

  await expect(createLinks().openSystemSettings()).rejects.toThrow('Unable to open app settings');
});
