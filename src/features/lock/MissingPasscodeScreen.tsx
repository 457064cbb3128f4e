import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { showErrorToast } from '../../hooks/toasts';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { ErrorScreen } from '../startup/ErrorScreen';
import { StartAgainButton } from '../startup/StartAgainButton';
import { useAttemptCounter } from './AttemptCounterProvider';
import { NewPasscodePrompt } from './NewPasscodePrompt';
import type { BiometricMethod } from './useBiometricMethod';
import { useDeleteAllData } from './useDeleteAllData';

interface MissingPasscodeScreenProps {
  biometricMethod: BiometricMethod | null;
  onHashFound(): void;
  onUnlock(): void;
}

/** The lock is on but the secure store has no hash. That alone never opens the journal. */
export function MissingPasscodeScreen({
  biometricMethod,
  onHashFound,
  onUnlock,
}: MissingPasscodeScreenProps): ReactNode {
  const { passcodeStore } = useServices();
  const { regionCode } = useSettings();
  const { recordSuccess } = useAttemptCounter();
  const deleteAllData = useDeleteAllData();
  const [isAuthenticated, setIsAuthenticated] = useState(false);

  async function retryReading(): Promise<void> {
    const hash = await passcodeStore.readHash().catch(() => null);
    if (hash === null) showErrorToast('Your passcode is still missing.');
    else onHashFound();
  }

  async function recoverWithBiometrics(): Promise<void> {
    if (!(await biometricMethod?.authenticate())) return;
    recordSuccess();
    setIsAuthenticated(true);
  }

  async function eraseJournal(): Promise<void> {
    if (await deleteAllData()) recordSuccess();
  }

  if (isAuthenticated) return <NewPasscodePrompt onSaved={onUnlock} />;
  return (
    <ErrorScreen
      title="Your passcode is missing"
      message="This phone can’t find it, so your journal stays locked. Nothing has been changed. Restarting your phone may help."
      regionCode={regionCode}
      onRetry={retryReading}
    >
      {biometricMethod && (
        <Button
          label={biometricMethod.label}
          icon={biometricMethod.icon}
          variant="secondary"
          onPress={recoverWithBiometrics}
        />
      )}
      <StartAgainButton onConfirm={eraseJournal} />
    </ErrorScreen>
  );
}
