import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { openTab, pressControl } from './preview';

export async function openExport(page: Page) {
  await openTab(page, 'Settings');
  await pressControl(page, 'Export');
}

export async function openBackup(page: Page) {
  await openTab(page, 'Settings');
  await pressControl(page, 'Back up and restore');
}

/** Presses the button `name`, and returns the file that the preview downloads. */
export async function downloadFile(page: Page, name: string) {
  const [download] = await Promise.all([page.waitForEvent('download'), pressControl(page, name)]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

export async function chooseBackupFile(page: Page, content: string | Buffer) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressControl(page, 'Choose a backup file'),
  ]);
  await fileChooser.setFiles({
    name: 'clearing-backup-20270109.json',
    mimeType: 'application/json',
    buffer: Buffer.from(content),
  });
}
