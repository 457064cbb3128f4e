import { openTab, pressControl, waitForPaint } from './actions';
import type { FakeServices } from './fakes/createFakeServices';
import { createPickedFile } from './fakes/fakeFileTransfer';
import { getFileText } from './journalFiles';

/** Taps a button whose work starts only after its busy state has painted. */
export async function pressBusyButton(name: string) {
  await pressControl(name);
  await waitForPaint();
}

export async function openExport() {
  await openTab('Settings');
  await pressControl('Export');
}

export async function openBackup() {
  await openTab('Settings');
  await pressControl('Back up and restore');
}

export async function openRestore() {
  await openBackup();
  await pressControl('Restore from a backup');
}

/** Taps the button `name`, and returns the text of the file that it shares. */
export async function shareFile({ fileTransfer }: FakeServices, name: 'Export' | 'Back up') {
  await pressBusyButton(name);
  return getFileText(fileTransfer.getLastSharedFile());
}

export async function pickBackupFile({ fileTransfer }: FakeServices, text: string) {
  fileTransfer.setPickedFile(createPickedFile('clearing-backup-20270109.json', text));
  await pressBusyButton('Choose a backup file');
}

/** From Settings, shares an export and a backup, and stays on the backup screen. */
export async function shareExportAndBackup() {
  await pressControl('Export');
  await pressBusyButton('Export');
  await pressControl('Back');
  await pressControl('Back up and restore');
  await pressBusyButton('Back up');
}
