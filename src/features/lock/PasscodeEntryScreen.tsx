import { useState, type ReactNode } from 'react';

import { NavigationHeader } from '../../components/Headers';
import { showErrorToast, showSuccessToast } from '../../hooks/toasts';
import { useServices } from '../../hooks/useServices';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import type { RootScreenProps } from '../../navigation/routes';
import { CurrentPasscodePrompt } from './CurrentPasscodePrompt';
import { NewPasscodePrompt } from './NewPasscodePrompt';

const TEXTS = {
  set: { title: 'Set passcode', confirmation: 'Passcode turned on' },
  change: { title: 'Change passcode', confirmation: 'Passcode changed' },
  turnOff: { title: 'Turn off passcode', confirmation: 'Passcode turned off' },
};

export function PasscodeEntryScreen({
  navigation,
  route,
}: RootScreenProps<'PasscodeEntry'>): ReactNode {
  const { purpose } = route.params;
  const { passcodeStore } = useServices();
  const { isLockEnabled } = useSettings();
  const updateSettings = useUpdateSettings();
  const [isVerified, setIsVerified] = useState(!isLockEnabled);
  const { title, confirmation } = TEXTS[purpose];
  const header = <NavigationHeader title={title} />;

  function closeScreen(): void {
    showSuccessToast(confirmation);
    // The user can leave while the secure store is still writing.
    if (navigation.isFocused()) navigation.goBack();
  }

  function turnLockOff(): void {
    // The setting comes first: a lock without a hash could never be opened.
    if (!updateSettings({ isLockEnabled: false, isBiometricsEnabled: false })) return;
    closeScreen();
    passcodeStore
      .deleteHash()
      .catch(() => showErrorToast('The passcode is off, but your phone couldn’t erase it.'));
  }

  if (isVerified) return <NewPasscodePrompt header={header} onSaved={closeScreen} />;
  return (
    <CurrentPasscodePrompt
      header={header}
      title="Enter your passcode"
      hint="The one you use now."
      onVerified={purpose === 'turnOff' ? turnLockOff : () => setIsVerified(true)}
    />
  );
}
