import { screen } from '@testing-library/react-native';

import { BackupTooLargeError } from '../../src/features/backup/backupFile';
import { openTab, pressControl } from '../actions';
import { listAllCheckIns } from '../database';
import {
  openBackup,
  openRestore,
  pickBackupFile,
  pressBusyButton,
  shareExportAndBackup,
  shareFile,
} from '../fileActions';
import { dumpTables } from '../journalFiles';
import { renderApp, type RenderOptions } from '../renderApp';
import { createSampleBackup } from '../sampleBackup';

const SAMPLE_TEXT = JSON.stringify(createSampleBackup());
const COUNT_TEXT = /^\d+ (check-in|trigger|self-care task|checklist tick|reminder|.*resource)s?$/;

function listCountTexts() {
  return screen.getAllByText(COUNT_TEXT).map(({ props }) => props.children);
}

describe('Back up', () => {
  async function renderBackup() {
    const app = await renderApp({ checkIns: [{ note: 'Kept' }] });
    await openBackup();
    return app;
  }

  test('warns that anyone with the file can read it', async () => {
    await renderBackup();

    expect(screen.getByText(/^Anyone with the file can read it/)).toBeOnTheScreen();
  });

  test('shares one dated JSON file, and shows when it was made', async () => {
    const { services } = await renderBackup();
    expect(screen.getByText('No backup file made yet')).toBeOnTheScreen();

    const text = await shareFile(services, 'Back up');

    expect(JSON.parse(text)).toMatchObject({ version: 1, checkIns: [{ note: 'Kept' }] });
    expect(services.fileTransfer.state.cachedFileNames).toEqual(['clearing-backup-20270110.json']);
    expect(screen.getByText(/^Jan 10, 2027 at 6:50/)).toBeOnTheScreen();
    expect(services.analyticsTransport.events.at(-1)?.name).toBe('backup_created');
  });

  test('is disabled in an empty journal', async () => {
    await renderApp();
    await openBackup();

    expect(screen.getByRole('button', { name: 'Nothing to back up' })).toBeDisabled();
  });

  test.each([
    [new Error('No space left on device'), /^Couldn’t back up/],
    [new BackupTooLargeError('Too large'), /^Your journal is over the 100 MB/],
  ])('explains a failure and records no date: %s', async (error, expectedMessage) => {
    const { services } = await renderBackup();
    jest.spyOn(services.fileTransfer, 'shareFile').mockRejectedValue(error);

    await pressBusyButton('Back up');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByText('No backup file made yet')).toBeOnTheScreen();
  });

  test('says so when only the date cannot be saved', async () => {
    const { services } = await renderBackup();
    services.databaseStorage.state.isWriteFailing = true;

    await pressBusyButton('Back up');

    expect(screen.getByText(/^The backup file was made, but/)).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  async function renderRestore(options?: RenderOptions) {
    const app = await renderApp(options);
    await openRestore();
    return app;
  }

  test('previews what is missing, then adds exactly that', async () => {
    const { services, database } = await renderRestore({
      checkIns: [{ id: 'check-in-1', triggerNames: ['work'] }],
    });
    const expectedTexts = [
      '1 check-in',
      '1 trigger',
      '2 self-care tasks',
      '1 checklist tick',
      '2 reminders',
      '1 resource',
      '1 hidden resource',
    ];

    await pickBackupFile(services, SAMPLE_TEXT);
    expect(listCountTexts()).toEqual(expectedTexts);
    expect(listAllCheckIns(database)).toHaveLength(1);

    await pressBusyButton('Restore');
    expect(screen.getByText('Your journal is back')).toBeOnTheScreen();
    expect(listCountTexts()).toEqual(expectedTexts);
    expect(listAllCheckIns(database)).toHaveLength(2);
    expect(services.analyticsTransport.events.at(-1)?.name).toBe('backup_restored');
  });

  test('says that reminders are switched off, and Done leads to them', async () => {
    const { services } = await renderRestore();
    await pickBackupFile(services, SAMPLE_TEXT);

    await pressBusyButton('Restore');
    expect(screen.getByText(/^Restored reminders are switched off/)).toBeOnTheScreen();

    await pressControl('Done');
    expect(screen.getByRole('switch', { name: /8:30/ })).not.toBeChecked();
  });

  test('finds nothing to add in a backup of the same journal', async () => {
    const { services } = await renderApp({ checkIns: [{ triggerNames: ['Work'] }] });
    await openBackup();
    const text = await shareFile(services, 'Back up');
    await pressControl('Restore from a backup');

    await pickBackupFile(services, text);

    expect(screen.getByText('Nothing to add')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Restore' })).toBeNull();
  });

  test('continues the setup when it is opened from onboarding', async () => {
    const { services } = await renderApp({ isFirstLaunch: true, now: '2027-01-09T21:00:00-08:00' });
    await pressControl('Restore backup');
    await pickBackupFile(services, SAMPLE_TEXT);
    await pressBusyButton('Restore');

    await pressControl('Continue setup');
    await pressControl('Skip');
    await pressControl('Skip');
    await pressControl('Skip');

    expect(screen.getByRole('button', { name: /^Good at 8:00/ })).toBeOnTheScreen();
  });

  test('stays on the first step when the picker is cancelled', async () => {
    await renderRestore();

    await pressBusyButton('Choose a backup file');

    expect(screen.getByText('Bring your journal back')).toBeOnTheScreen();
  });

  test('keeps the preview when choosing another file is cancelled', async () => {
    const { services } = await renderRestore();
    await pickBackupFile(services, SAMPLE_TEXT);
    services.fileTransfer.setPickedFile(null);

    await pressBusyButton('Choose another file');

    expect(screen.getByText('Ready to restore')).toBeOnTheScreen();
  });

  test('explains a truncated file, then accepts a complete one', async () => {
    const { services } = await renderRestore();

    await pickBackupFile(services, SAMPLE_TEXT.slice(0, -20));
    expect(screen.getByRole('alert', { name: /cut short/ })).toBeOnTheScreen();

    await pickBackupFile(services, SAMPLE_TEXT);
    expect(screen.getByText('Ready to restore')).toBeOnTheScreen();
  });

  test('explains a file that the phone cannot open', async () => {
    const { services } = await renderRestore();
    services.fileTransfer.state.isFailing = true;

    await pickBackupFile(services, SAMPLE_TEXT);

    expect(screen.getByText(/^Couldn’t open the file/)).toBeOnTheScreen();
  });

  test('changes nothing when the write fails, and can be retried', async () => {
    const { services, database } = await renderRestore({ checkIns: [{}] });
    const expectedTables = dumpTables(database);
    await pickBackupFile(services, SAMPLE_TEXT);
    services.databaseStorage.state.isWriteFailing = true;

    await pressBusyButton('Restore');
    expect(screen.getByText(/^Couldn’t restore, so nothing has changed/)).toBeOnTheScreen();
    expect(dumpTables(database)).toEqual(expectedTables);

    services.databaseStorage.state.isWriteFailing = false;
    await pressBusyButton('Restore');
    expect(listAllCheckIns(database)).toHaveLength(3);
  });
});

test('Delete all data after an export, a backup and a restore leaves no cached file', async () => {
  const { services } = await renderApp({ checkIns: [{}] });
  await openTab('Settings');
  await shareExportAndBackup();
  await pressControl('Restore from a backup');
  await pickBackupFile(services, SAMPLE_TEXT);
  await pressBusyButton('Restore');
  await pressControl('Done');
  expect(services.fileTransfer.state.cachedFileNames).toHaveLength(2);

  await pressControl('Delete all data');
  await pressControl('Delete all data');
  await pressBusyButton('Delete everything');

  expect(services.fileTransfer.state.cachedFileNames).toEqual([]);
});
