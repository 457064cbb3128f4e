import type { Page } from '@playwright/test';

import { createSampleBackup } from '../../test/sampleBackup';
import { makeWritesFail } from '../faults';
import { chooseBackupFile, downloadFile, openBackup, openExport } from '../fileActions';
import { changeServices, pickDateTime, pressControl } from '../preview';
import type { ScreenState } from '../screenState';

const SAMPLE_TEXT = JSON.stringify(createSampleBackup());

async function openRestore(page: Page) {
  await openBackup(page);
  await pressControl(page, 'Restore from a backup');
}

async function openRestorePreview(page: Page) {
  await openRestore(page);
  await chooseBackupFile(page, SAMPLE_TEXT);
  await page.getByText('Ready to restore').waitFor();
}

async function makeFileTransferFail(page: Page) {
  await changeServices(page, ({ fileTransfer }) => {
    fileTransfer.state.isFailing = true;
  });
}

export const exportStates: ScreenState[] = [
  { name: 'export-empty', scenario: 'empty', open: openExport },
  { name: 'export-filled', scenario: 'sample', open: openExport },
  {
    name: 'export-empty-range',
    scenario: 'sample',
    async open(page) {
      await openExport(page);
      await pickDateTime(page, 'To', '2025-01-01');
    },
  },
  {
    name: 'export-busy',
    scenario: 'sample',
    async open(page) {
      await changeServices(page, ({ fileTransfer }) => {
        fileTransfer.shareFile = () => new Promise(() => {});
      });
      await openExport(page);
      await pressControl(page, 'Export');
    },
  },
  {
    name: 'export-error',
    scenario: 'sample',
    async open(page) {
      await makeFileTransferFail(page);
      await openExport(page);
      await pressControl(page, 'Export');
    },
  },
  { name: 'backup-empty', scenario: 'empty', open: openBackup },
  {
    name: 'backup-made',
    scenario: 'sample',
    async open(page) {
      await openBackup(page);
      await downloadFile(page, 'Back up');
    },
  },
  {
    name: 'backup-error',
    scenario: 'sample',
    async open(page) {
      await makeFileTransferFail(page);
      await openBackup(page);
      await pressControl(page, 'Back up');
    },
  },
  {
    name: 'restore-start',
    scenario: 'fresh',
    open: (page) => pressControl(page, 'Restore backup'),
  },
  {
    name: 'restore-refused',
    scenario: 'empty',
    async open(page) {
      await openRestore(page);
      await chooseBackupFile(page, SAMPLE_TEXT.slice(0, -20));
    },
  },
  { name: 'restore-preview', scenario: 'empty', open: openRestorePreview },
  {
    name: 'restore-nothing-to-add',
    scenario: 'sample',
    async open(page) {
      await openBackup(page);
      const { bytes } = await downloadFile(page, 'Back up');
      await pressControl(page, 'Restore from a backup');
      await chooseBackupFile(page, bytes);
    },
  },
  {
    name: 'restore-write-error',
    scenario: 'empty',
    async open(page) {
      await openRestorePreview(page);
      await makeWritesFail(page);
      await pressControl(page, 'Restore');
    },
  },
  {
    name: 'restore-result',
    scenario: 'empty',
    async open(page) {
      await openRestorePreview(page);
      await pressControl(page, 'Restore');
      await page.getByText('Your journal is back').waitFor();
    },
  },
];
