import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { HeroIcon } from '../../components/HeroIcon';
import { usePermission } from '../../hooks/usePermission';
import { useServices } from '../../hooks/useServices';
import type { RootScreenProps } from '../../navigation/routes';
import { OnboardingPoint } from './OnboardingPoint';
import { OnboardingScreen } from './OnboardingScreen';

export function LocationRequestScreen({
  navigation,
}: RootScreenProps<'LocationRequest'>): ReactNode {
  const { requestPermission } = usePermission(useServices().location);

  function openNextStep(): void {
    navigation.navigate('PasscodeOffer');
  }

  async function requestAndContinue(): Promise<void> {
    if ((await requestPermission()) !== null) openNextStep();
  }

  return (
    <OnboardingScreen
      stepNumber={2}
      skyColor="moodTint2"
      artwork={<HeroIcon name="location-outline" size="large" />}
      overline="Optional"
      title={'Remember where\nyou were'}
      footer={
        <>
          <Button label="Add my location" onPress={requestAndContinue} />
          <Button label="Skip" variant="plain" onPress={openNextStep} />
        </>
      }
    >
      <OnboardingPoint
        icon="map-outline"
        title="Your area, not your address"
        text="Rounded to about a kilometer, and read only while you check in."
      />
      <OnboardingPoint
        icon="search-outline"
        title="Your phone finds the place name"
        text="It sends the rounded spot to its own map service, from Apple or Google, without your mood."
      />
    </OnboardingScreen>
  );
}
