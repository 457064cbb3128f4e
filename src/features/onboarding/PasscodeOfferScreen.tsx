import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { HeroIcon } from '../../components/HeroIcon';
import { useSettings } from '../../hooks/useSettings';
import type { RootScreenProps } from '../../navigation/routes';
import { OnboardingPoint } from './OnboardingPoint';
import { OnboardingScreen } from './OnboardingScreen';
import { useFinishOnboarding } from './useFinishOnboarding';

export function PasscodeOfferScreen({ navigation }: RootScreenProps<'PasscodeOffer'>): ReactNode {
  const { isLockEnabled } = useSettings();
  const finishOnboarding = useFinishOnboarding();
  const finishAfterPasscode = useEffectEvent(finishOnboarding);
  useEffect(() => {
    if (isLockEnabled) finishAfterPasscode();
  }, [isLockEnabled]);

  return (
    <OnboardingScreen
      stepNumber={3}
      skyColor="moodTint1"
      artwork={<HeroIcon name="lock-closed-outline" size="large" />}
      overline="Optional"
      title={'Keep it for\nyour eyes only'}
      footer={
        <>
          <Button
            label="Set a passcode"
            onPress={() => navigation.navigate('PasscodeEntry', { purpose: 'set' })}
          />
          <Button label="Skip" variant="plain" onPress={finishOnboarding} />
        </>
      }
    >
      <OnboardingPoint
        icon="keypad-outline"
        title="Four digits"
        text="Asked for when you open Clearing, or return after a minute away."
      />
      <OnboardingPoint
        icon="alert-circle-outline"
        title="It can’t be recovered"
        text="If you forget it, you have to reinstall, which erases your journal. A backup file from Settings brings it back."
      />
    </OnboardingScreen>
  );
}
