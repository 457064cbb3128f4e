import { expect } from '@playwright/test';
import { parse } from 'csv-parse/sync';

import { chooseBackupFile, downloadFile, openBackup, openExport } from '../fileActions';
import { enterText, openPreview, pressControl, test } from '../preview';

test('Export downloads a CSV that holds the saved check-in', async ({ page }) => {
  await openPreview(page, 'empty');
  await pressControl(page, 'Good');
  await pressControl(page, 'Next');
  await pressControl(page, 'Next');
  await enterText(page, 'Note', '=Café, "quiet"\n🌿');
  await pressControl(page, 'Save');
  await openExport(page);

  const { name, bytes } = await downloadFile(page, 'Export');

  expect(name).toBe('checkins-20270110.csv');
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(parse(bytes, { bom: true, columns: true, record_delimiter: '\r\n' })).toMatchObject([
    { date: '2027-01-10', mood: '4', note: `'=Café, "quiet"\n🌿` },
  ]);
});

test('a downloaded backup restores the same journal on a fresh install', async ({ page }) => {
  await openPreview(page, 'sample');
  await openBackup(page);
  const { bytes } = await downloadFile(page, 'Back up');
  const expectedBackup = JSON.parse(bytes.toString());
  expect(expectedBackup.checkIns.length).toBeGreaterThan(100);

  await openPreview(page, 'fresh');
  await pressControl(page, 'Restore backup');
  await chooseBackupFile(page, bytes);
  await pressControl(page, 'Restore');
  await pressControl(page, 'Continue setup');
  await pressControl(page, 'Back');
  await pressControl(page, 'Skip setup');

  await openBackup(page);
  const secondFile = await downloadFile(page, 'Back up');
  expect(JSON.parse(secondFile.bytes.toString())).toEqual({
    ...expectedBackup,
    createdAt: expect.any(String),
  });
});
