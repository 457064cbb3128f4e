import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';

import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { HelpNowButton } from '../resources/HelpNowButton';
import { useAttemptCounter } from './AttemptCounterProvider';
import { CurrentPasscodePrompt } from './CurrentPasscodePrompt';
import { ForgotPasscodeButton } from './ForgotPasscodeButton';
import { MissingPasscodeScreen } from './MissingPasscodeScreen';
import { useBiometricMethod, type BiometricMethod } from './useBiometricMethod';

interface UnlockPromptProps {
  biometricMethod: BiometricMethod | null;
  onUnlock(): void;
}

function UnlockPrompt({ biometricMethod, onUnlock }: UnlockPromptProps): ReactNode {
  const { lifecycle } = useServices();
  const { regionCode } = useSettings();
  const { remainingSeconds, hasReachedLimit, recordSuccess } = useAttemptCounter();

  async function unlockWithBiometrics(): Promise<void> {
    if (!(await biometricMethod?.authenticate())) return;
    recordSuccess();
    onUnlock();
  }

  // The system's prompt itself makes the app inactive, so prompting on each return would loop.
  const hasPrompted = useRef(false);
  const promptOnce = useEffectEvent(() => {
    if (hasPrompted.current || lifecycle.getState() !== 'active') return;
    hasPrompted.current = true;
    if (remainingSeconds === 0) unlockWithBiometrics();
  });
  const hasBiometrics = biometricMethod !== null;
  useEffect(() => {
    if (!hasBiometrics) return;
    promptOnce();
    return lifecycle.subscribe(() => promptOnce());
  }, [hasBiometrics, lifecycle]);

  return (
    <CurrentPasscodePrompt
      title="Enter your passcode"
      extraKey={biometricMethod && { ...biometricMethod, onPress: unlockWithBiometrics }}
      footer={
        <>
          <HelpNowButton regionCode={regionCode} />
          {hasReachedLimit && <ForgotPasscodeButton />}
        </>
      }
      onVerified={onUnlock}
    />
  );
}

export function LockScreen({ onUnlock }: { onUnlock(): void }): ReactNode {
  const { passcodeStore } = useServices();
  const { isBiometricsEnabled } = useSettings();
  const enrolledMethod = useBiometricMethod();
  const biometricMethod = isBiometricsEnabled ? enrolledMethod : null;
  const [isHashMissing, setIsHashMissing] = useState(false);

  useEffect(() => {
    // A store that cannot be read keeps the keypad, where each attempt reads it again.
    passcodeStore.readHash().then(
      (hash) => setIsHashMissing(hash === null),
      () => setIsHashMissing(false),
    );
  }, [passcodeStore]);

  if (!isHashMissing) return <UnlockPrompt biometricMethod={biometricMethod} onUnlock={onUnlock} />;
  return (
    <MissingPasscodeScreen
      biometricMethod={biometricMethod}
      onHashFound={() => setIsHashMissing(false)}
      onUnlock={onUnlock}
    />
  );
}
