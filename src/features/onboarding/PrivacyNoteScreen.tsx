import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MoodIcon } from '../../components/artwork/MoodIcon';
import { Button } from '../../components/Button';
import { Switch } from '../../components/Switch';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import type { RootScreenProps } from '../../navigation/routes';
import { OnboardingPoint } from './OnboardingPoint';
import { OnboardingScreen } from './OnboardingScreen';
import { useFinishOnboarding } from './useFinishOnboarding';

export function PrivacyNoteScreen({ navigation }: RootScreenProps<'PrivacyNote'>): ReactNode {
  const { isAnalyticsEnabled } = useSettings();
  const updateSettings = useUpdateSettings();
  const finishOnboarding = useFinishOnboarding();
  return (
    <OnboardingScreen
      skyColor="skyNeutral"
      artwork={<MoodIcon mood={4} size={156} />}
      overline="Welcome to Clearing"
      title={'How you feel stays\non this phone'}
      footer={
        <>
          <Button label="Continue" onPress={() => navigation.navigate('HealthRequest')} />
          <View className="flex-row flex-wrap justify-evenly">
            <Button label="Skip setup" variant="plain" onPress={finishOnboarding} />
            <Button
              label="Restore backup"
              variant="plain"
              onPress={() => navigation.navigate('Restore')}
            />
          </View>
        </>
      }
    >
      <OnboardingPoint
        icon="person-outline"
        title="No account, no cloud"
        text="Your check-ins are stored only here."
      />
      <OnboardingPoint
        icon="share-outline"
        title="You choose what to share"
        text="Export a spreadsheet for someone you trust."
      />
      <OnboardingPoint
        icon="eye-off-outline"
        title="Anonymous usage counts"
        text="Never your moods, notes or places."
        trailing={
          <Switch
            label="Anonymous usage counts"
            isOn={isAnalyticsEnabled}
            onChange={(isOn) => updateSettings({ isAnalyticsEnabled: isOn })}
          />
        }
      />
    </OnboardingScreen>
  );
}
