import { screen } from '@testing-library/react-native';

import { hideResource } from '../../src/db/resources';
import { openTab, pressControl } from '../actions';
import { listEventNames } from '../analytics';
import { openResources } from '../resources';

const EMERGENCY_TEXT = 'If you are in danger, call your local emergency number.';
const TEXT_LINE = 'Crisis Text Line';

function openResourcesIn(regionCode: string | null, uses24HourClock = false) {
  return openResources({
    prepare({ locale }) {
      Object.assign(locale.state, { regionCode, uses24HourClock });
    },
  });
}

async function chooseRegion(name: string) {
  await pressControl(/^Region, /);
  await pressControl(name, 'radio');
}

async function hideLine(title: string) {
  await pressControl(new RegExp(`^Options for ${title}`));
  await pressControl('Hide');
}

describe('regions', () => {
  test('shows the banner and the crisis lines of the device’s region', async () => {
    await openResourcesIn('GB');

    expect(screen.getByText(EMERGENCY_TEXT)).toBeOnTheScreen();
    expect(screen.getByText('Call 116 123 · 24/7')).toBeOnTheScreen();
    expect(screen.getByText('Text SHOUT to 85258 · 24/7')).toBeOnTheScreen();
    expect(screen.queryByText(TEXT_LINE)).toBeNull();
  });

  test.each(['BR', null])('region %j gets the directory and no number', async (regionCode) => {
    await openResourcesIn(regionCode);

    expect(screen.getByText(EMERGENCY_TEXT)).toBeOnTheScreen();
    expect(screen.getByText('Find A Helpline')).toBeOnTheScreen();
    expect(screen.queryByText(/^(Call|Text) /)).toBeNull();
  });

  test('a chosen region is remembered after a restart', async () => {
    const { restartApp } = await openResources();

    await chooseRegion('Ireland');
    await restartApp();
    await openTab('Resources');

    expect(screen.getByText('Text HELLO to 50808 · 24/7')).toBeOnTheScreen();
  });

  test('"Same as my phone" follows a later change of the device’s region', async () => {
    const { services, leaveAndReturn } = await openResources();
    await chooseRegion('Ireland');

    await chooseRegion('Same as my phone');
    services.locale.state.regionCode = 'FR';
    await leaveAndReturn();

    expect(screen.getByText('Call 3114 · 24/7')).toBeOnTheScreen();
  });

  test.each([
    [false, /Daily 5:00\sPM–midnight$/],
    [true, /Daily 17:00–midnight$/],
  ])('opening hours follow uses24HourClock = %s', async (uses24HourClock, expectedText) => {
    await openResourcesIn('GB', uses24HourClock);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('a failed region change is reported', async () => {
    const { services } = await openResources();
    services.databaseStorage.state.isWriteFailing = true;

    await chooseRegion('Ireland');

    expect(screen.getByText('Couldn’t save that. Please try again.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Region, United States' })).toBeOnTheScreen();
  });
});

describe('help categories', () => {
  test('a category lists its lines with their instructions', async () => {
    await openResources();

    await pressControl('Veterans');

    expect(screen.getByText('Call 988\n24/7 · Dial 988, then press 1.')).toBeOnTheScreen();
  });

  test('a category without lines in the region is not listed', async () => {
    await openResourcesIn('CA');

    expect(screen.getByText('Indigenous support')).toBeOnTheScreen();
    expect(screen.queryByText('Veterans')).toBeNull();
  });

  test('a category whose last line is hidden leads to the hidden resources', async () => {
    await openResources();
    await pressControl('Alcohol and drugs');

    await hideLine('SAMHSA');
    await pressControl('See hidden resources');

    expect(screen.getByRole('button', { name: /^Show SAMHSA/ })).toBeOnTheScreen();
  });
});

describe('hiding', () => {
  test('a bundled line offers Hide but neither Edit nor Delete', async () => {
    await openResources();

    await pressControl(/^Options for Crisis Text Line/);

    expect(screen.getByRole('button', { name: 'Hide' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Edit|Delete/ })).toBeNull();
  });

  test('a hidden line stays hidden after a restart, until it is shown again', async () => {
    const { restartApp } = await openResources();
    await hideLine(TEXT_LINE);
    await restartApp();
    await openTab('Resources');
    expect(screen.queryByText(TEXT_LINE)).toBeNull();

    await pressControl('Hidden resources, 1');
    await pressControl(/^Show Crisis Text Line/);
    await pressControl('Done');

    expect(screen.getByText(TEXT_LINE)).toBeOnTheScreen();
  });

  test('Undo shows the line again', async () => {
    await openResources();
    await hideLine(TEXT_LINE);

    await pressControl('Undo');

    expect(screen.getByText(TEXT_LINE)).toBeOnTheScreen();
  });

  test('help is reachable when every line is hidden', async () => {
    const { services } = await openResourcesIn('IN');
    await hideLine('Tele-MANAS');
    await hideLine('Find A Helpline');

    await pressControl('Get help now');
    await pressControl(/^Tele-MANAS/);

    expect(services.links.openedLinks).toEqual([{ kind: 'phone', phoneNumber: '14416' }]);
  });

  test('the id of a line that no longer ships is not counted', async () => {
    await openResources({ prepare: (_, database) => hideResource(database, 'us-removed-line') });

    expect(screen.queryByText('Hidden resources')).toBeNull();
  });

  test('a failed Hide is reported and leaves the line visible', async () => {
    const { services } = await openResources();
    services.databaseStorage.state.isWriteFailing = true;

    await hideLine(TEXT_LINE);

    expect(screen.getByText('Couldn’t save that. Please try again.')).toBeOnTheScreen();
    expect(screen.getByText(TEXT_LINE)).toBeOnTheScreen();
  });

  test('a failed Show is reported and leaves the line hidden', async () => {
    const { services } = await openResources();
    await hideLine(TEXT_LINE);
    await pressControl('Hidden resources, 1');
    services.databaseStorage.state.isWriteFailing = true;

    await pressControl(/^Show Crisis Text Line/);

    expect(screen.getByText('Couldn’t save that. Please try again.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Show Crisis Text Line/ })).toBeOnTheScreen();
  });
});

test('using Resources sends no analytics event', async () => {
  const { services } = await openResources();

  await pressControl(/^Crisis Text Line/);
  await hideLine(TEXT_LINE);
  await pressControl('Veterans');
  await pressControl('Get help now');

  expect(listEventNames(services)).toEqual(['app_opened']);
});
