import { fireEvent, screen } from '@testing-library/react-native';

import { logMood, pickDateTime, pressControl } from '../actions';
import { openExport, pressBusyButton, shareFile } from '../fileActions';
import { parseCsv } from '../journalFiles';
import { advanceTime, renderApp, type RenderOptions } from '../renderApp';

const PRIVATE_CHECK_IN = {
  note: 'A private thought',
  placeName: 'Riverside',
  latitude: 45.51,
  longitude: -122.67,
};

/** One check-in on each side of the start of the 30-day and the 90-day range. */
const SPREAD_CHECK_INS = ['2026-10-12', '2026-10-13', '2026-12-11', '2026-12-12'].map((date) => ({
  recordedAt: `${date}T12:00:00-08:00`,
}));

async function renderExport(options: RenderOptions = { checkIns: [{}] }) {
  const app = await renderApp(options);
  await openExport();
  return app;
}

test('acceptance check 9: three check-ins export as a header and three rows', async () => {
  const { services } = await renderExport({
    checkIns: [{ mood: 3 }, { mood: 4, note: 'Tired, but fine' }, { mood: 5 }],
  });

  const text = await shareFile(services, 'Export');

  expect(text.split('\r\n')).toEqual([
    '\ufeffdate,time,mood,triggers,energy,sleep_hours,steps,place,latitude,longitude,note',
    '2027-01-10,18:50,3,,,,,,,,',
    '2027-01-10,18:50,4,,,,,,,,"Tired, but fine"',
    '2027-01-10,18:50,5,,,,,,,,',
    '',
  ]);
  expect(services.analyticsTransport.events.at(-1)?.name).toBe('export_created');
});

test('acceptance check 11: a deleted check-in is absent from a new export', async () => {
  const { services } = await renderApp({ checkIns: [{ mood: 4 }, { mood: 5 }] });
  await pressControl(/^Good at/);
  await pressControl('Delete');
  await pressControl('Delete');
  await openExport();

  const text = await shareFile(services, 'Export');

  expect(parseCsv(text)).toMatchObject([{ mood: '5' }]);
});

test('a check-in keeps its date and time in the CSV after the zone changes', async () => {
  const { services, leaveAndReturn } = await renderApp({
    now: '2026-05-27T00:30:00+12:00',
    timeZone: 'Pacific/Auckland',
  });
  await logMood('Good');
  services.clock.state.timeZone = 'Asia/Kathmandu';
  await leaveAndReturn();
  await openExport();

  const text = await shareFile(services, 'Export');

  expect(parseCsv(text)).toMatchObject([{ date: '2026-05-27', time: '00:30' }]);
});

test('the file name has the local date at 23:30 in Los Angeles', async () => {
  const { services } = await renderExport({ now: '2027-01-10T23:30:00-08:00', checkIns: [{}] });

  await pressBusyButton('Export');

  expect(services.fileTransfer.getLastSharedFile()).toMatchObject({
    name: 'checkins-20270110.csv',
    mimeType: 'text/csv',
  });
});

test('numbers have a decimal point in a locale that writes a comma', async () => {
  const { services } = await renderExport({
    checkIns: [{ sleepHours: 7.5, steps: 12345 }],
    prepare: ({ locale }) => void (locale.state.languageTag = 'de-DE'),
  });

  const text = await shareFile(services, 'Export');

  expect(parseCsv(text)).toMatchObject([{ sleep_hours: '7.5', steps: '12345' }]);
});

describe('the date range', () => {
  test('is disabled with "Nothing to export" in an empty journal', async () => {
    await renderExport({});

    expect(screen.getByRole('button', { name: 'Nothing to export' })).toBeDisabled();
  });

  test('defaults to all, and the count follows each preset', async () => {
    await renderExport({ checkIns: SPREAD_CHECK_INS });
    expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
    expect(screen.getByText('4 check-ins over 4 days')).toBeOnTheScreen();

    await pressControl('90 days', 'radio');
    expect(screen.getByText('3 check-ins over 3 days')).toBeOnTheScreen();

    await pressControl('30 days', 'radio');
    expect(screen.getByText('1 check-in over 1 day')).toBeOnTheScreen();
  });

  test('exports only the custom dates', async () => {
    const { services } = await renderExport({ checkIns: SPREAD_CHECK_INS });

    await pickDateTime('From', '2026-10-13');
    await pickDateTime('To', '2026-12-11');
    const text = await shareFile(services, 'Export');

    expect(screen.getByRole('radio', { name: 'Custom' })).toBeChecked();
    expect(parseCsv(text)).toMatchObject([{ date: '2026-10-13' }, { date: '2026-12-11' }]);
  });

  test('moves the start when the end is set before it', async () => {
    await renderExport({ checkIns: SPREAD_CHECK_INS });

    await pickDateTime('To', '2026-09-01');

    expect(screen.getByRole('button', { name: 'From, Sep 1, 2026' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Nothing to export' })).toBeDisabled();
  });

  test('moves the end when the start is set after it', async () => {
    await renderExport({ checkIns: SPREAD_CHECK_INS });
    await pickDateTime('To', '2026-10-13');

    await pickDateTime('From', '2026-12-11');

    expect(screen.getByRole('button', { name: 'To, Dec 11, 2026' })).toBeOnTheScreen();
  });
});

test('switching notes off empties only the note', async () => {
  const { services } = await renderExport({ checkIns: [PRIVATE_CHECK_IN] });

  await pressControl('Include notes', 'switch');

  expect(parseCsv(await shareFile(services, 'Export'))).toMatchObject([
    { note: '', place: 'Riverside', latitude: '45.51', longitude: '-122.67' },
  ]);
});

test('switching places off empties the place and its coordinates', async () => {
  const { services } = await renderExport({ checkIns: [PRIVATE_CHECK_IN] });

  await pressControl('Include places', 'switch');

  expect(parseCsv(await shareFile(services, 'Export'))).toMatchObject([
    { note: 'A private thought', place: '', latitude: '', longitude: '' },
  ]);
});

test('the busy state shows before the work starts, and a second tap is ignored', async () => {
  const { services } = await renderExport();
  const button = screen.getByRole('button', { name: 'Export' });

  fireEvent.press(button);
  fireEvent.press(button);
  expect(screen.getByRole('button', { name: 'Exporting…' })).toBeBusy();
  expect(services.fileTransfer.state.cachedFileNames).toEqual([]);

  await advanceTime(1000);
  expect(services.fileTransfer.state.cachedFileNames).toHaveLength(1);
});

test('a failed export shows a message, keeps the options and can be retried', async () => {
  const { services } = await renderExport({ checkIns: [PRIVATE_CHECK_IN] });
  await pressControl('Include notes', 'switch');
  services.fileTransfer.state.isFailing = true;

  await pressBusyButton('Export');
  expect(screen.getByText(/^Couldn’t export/)).toBeOnTheScreen();

  services.fileTransfer.state.isFailing = false;
  expect(parseCsv(await shareFile(services, 'Export'))).toMatchObject([{ note: '' }]);
});

describe('an expired export', () => {
  test.each(['restartApp', 'leaveAndReturn'] as const)('is deleted by %s', async (action) => {
    const app = await renderExport();
    const { state } = app.services.fileTransfer;
    await pressBusyButton('Export');
    expect(state.cachedFileNames).toHaveLength(1);
    state.areCachedFilesExpired = true;

    await app[action]();

    expect(state.cachedFileNames).toEqual([]);
  });

  test('that cannot be deleted does not stop the launch', async () => {
    await renderApp({
      prepare({ fileTransfer }) {
        jest.spyOn(fileTransfer, 'deleteExpiredFiles').mockImplementation(() => {
          throw new Error('Permission denied');
        });
      },
    });

    expect(screen.getByRole('button', { name: 'Check in' })).toBeOnTheScreen();
  });
});
