import { act, screen } from '@testing-library/react-native';

import { enterText, openTab, pressControl } from '../actions';
import { createPickedFile } from '../fakes/fakeFileTransfer';
import { openBackup, pressBusyButton, shareFile } from '../fileActions';
import { enterPasscode, renderLockedApp } from '../lockActions';

async function openEditor(tabName: string, buttonName: string) {
  const { leaveAndReturn } = await renderLockedApp();
  await enterPasscode();
  await openTab(tabName);
  await pressControl(buttonName);
  return async function lockAndUnlock() {
    await leaveAndReturn(60_000);
    await enterPasscode();
  };
}

test.each([
  ['Self-Care', 'Add task'],
  ['Resources', 'Add resource'],
])('text typed after %s > %s is back after each unlock', async (tabName, buttonName) => {
  const lockAndUnlock = await openEditor(tabName, buttonName);
  await enterText('Title', 'Half a thought');

  await lockAndUnlock();
  await lockAndUnlock();

  expect(screen.getByDisplayValue('Half a thought')).toBeOnTheScreen();
});

test("a reminder's changed weekdays are back after unlocking", async () => {
  const lockAndUnlock = await openEditor('Settings', 'Add reminder');
  await pressControl('Monday', 'checkbox');

  await lockAndUnlock();

  expect(screen.getByRole('checkbox', { name: 'Monday' })).not.toBeChecked();
});

test('an editor without input does not reopen', async () => {
  const lockAndUnlock = await openEditor('Self-Care', 'Add task');

  await lockAndUnlock();

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('a saved editor does not reopen', async () => {
  const lockAndUnlock = await openEditor('Self-Care', 'Add task');
  await enterText('Title', 'Stretch');
  await pressControl('Save');

  await lockAndUnlock();

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('a backup picked after 60 s in the picker is previewed after unlocking', async () => {
  const { services, leaveAndReturn } = await renderLockedApp({ checkIns: [{}] });
  await enterPasscode();
  await openBackup();
  const backupText = await shareFile(services, 'Back up');
  await pressControl('Restore from a backup');
  let closePicker;
  services.fileTransfer.pickFile = async (readFile) => {
    await new Promise((resolve) => (closePicker = resolve));
    return readFile(createPickedFile('picked.json', backupText));
  };
  await pressBusyButton('Choose a backup file');

  await leaveAndReturn(60_000);
  await act(async () => closePicker());
  await enterPasscode();

  expect(screen.getByText('picked.json')).toBeOnTheScreen();
});

test('locking dismisses the share sheet and other native modals', async () => {
  const { services, leaveAndReturn } = await renderLockedApp();
  await enterPasscode();
  const dismissSpy = jest.spyOn(services.screenPrivacy, 'dismissNativeModals');

  await leaveAndReturn(60_000);

  expect(dismissSpy).toHaveBeenCalledTimes(1);
});
