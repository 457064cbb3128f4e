import { useState, type ReactNode } from 'react';

import { useServices } from '../../hooks/useServices';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { storePasscode } from './passcode';
import { PasscodePrompt } from './PasscodePrompt';

interface NewPasscodePromptProps {
  header?: ReactNode;
  onSaved(): void;
}

/** Asks for a passcode twice, stores it and turns the lock on. */
export function NewPasscodePrompt({ header, onSaved }: NewPasscodePromptProps): ReactNode {
  const services = useServices();
  const { isLockEnabled } = useSettings();
  const updateSettings = useUpdateSettings();
  const [firstEntry, setFirstEntry] = useState<string | null>(null);

  async function handleEntry(passcode: string): Promise<string | null> {
    if (firstEntry === null) {
      setFirstEntry(passcode);
      return null;
    }
    if (passcode !== firstEntry) {
      setFirstEntry(null);
      return 'Those didn’t match. Choose it again.';
    }
    // The hash comes first: a lock without one could never be opened.
    try {
      await storePasscode(services, passcode);
    } catch {
      return 'Couldn’t save the passcode. Enter it to try again.';
    }
    if (isLockEnabled || updateSettings({ isLockEnabled: true })) onSaved();
    return null;
  }

  return (
    <PasscodePrompt
      header={header}
      title={firstEntry === null ? 'Choose a passcode' : 'Enter it again'}
      hint="It can’t be recovered if you forget it."
      onSubmit={handleEntry}
    />
  );
}
