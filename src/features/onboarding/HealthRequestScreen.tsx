import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { HeroIcon } from '../../components/HeroIcon';
import { usePermission } from '../../hooks/usePermission';
import { useServices } from '../../hooks/useServices';
import type { RootScreenProps } from '../../navigation/routes';
import { OnboardingPoint } from './OnboardingPoint';
import { OnboardingScreen } from './OnboardingScreen';

export function HealthRequestScreen({ navigation }: RootScreenProps<'HealthRequest'>): ReactNode {
  const { status, requestPermission } = usePermission(useServices().health);
  const isUnavailable = status === 'unavailable';

  function openNextStep(): void {
    navigation.navigate('LocationRequest');
  }

  async function requestAndContinue(): Promise<void> {
    if ((await requestPermission()) !== null) openNextStep();
  }

  return (
    <OnboardingScreen
      stepNumber={1}
      skyColor="moodTint4"
      artwork={<HeroIcon name="footsteps-outline" size="large" />}
      overline="Optional"
      title={'See how moving\nand mood line up'}
      footer={
        <>
          <Button
            label={isUnavailable ? 'Not available on this phone' : 'Add my steps'}
            isDisabled={isUnavailable}
            onPress={requestAndContinue}
          />
          <Button label="Skip" variant="plain" onPress={openNextStep} />
        </>
      }
    >
      <OnboardingPoint
        icon="analytics-outline"
        title="Steps beside each check-in"
        text="Clearing adds today’s step count from your phone’s health app."
      />
      <OnboardingPoint
        icon="shield-checkmark-outline"
        title="Steps and nothing else"
        text="It reads no other health data, and writes none."
      />
    </OnboardingScreen>
  );
}
