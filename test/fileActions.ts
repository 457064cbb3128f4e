import { openTab, press } from './actions';
import type { FakeServices } from './fakes/createFakeServices';
import { createPickedFile } from './fakes/fakeFileTransfer';
import { getFileText } from './journalFiles';
import { advanceTime } from './renderApp';

const PAINT_DELAY_MS = 50;

/** Taps a button whose work starts only after its busy state has painted. */
export async function pressAndWait(name: string) {
  await press(name);
  await advanceTime(PAINT_DELAY_MS);
}

export async function openExport() {
  await openTab('Settings');
  await press('Export');
}

export async function openBackup() {
  await openTab('Settings');
  await press('Back up and restore');
}

export async function openRestore() {
  await openBackup();
  await press('Restore from a backup');
}

/** Taps the button `name`, and returns the text of the file that it shares. */
export async function shareFile({ fileTransfer }: FakeServices, name: 'Export' | 'Back up') {
  await pressAndWait(name);
  return getFileText(fileTransfer.getLastSharedFile());
}

export async function pickBackupFile({ fileTransfer }: FakeServices, text: string) {
  fileTransfer.setPickedFile(createPickedFile('clearing-backup-20270109.json', text));
  await pressAndWait('Choose a backup file');
}

/** From Settings, shares an export and a backup, and stays on the backup screen. */
export async function shareExportAndBackup() {
  await press('Export');
  await pressAndWait('Export');
  await press('Back');
  await press('Back up and restore');
  await pressAndWait('Back up');
}
