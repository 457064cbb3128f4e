import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';

import { BackupScreen } from '../features/backup/BackupScreen';
import { RestoreScreen } from '../features/backup/RestoreScreen';
import { ExportScreen } from '../features/export/ExportScreen';
import { CheckInDetailScreen } from '../features/history/CheckInDetailScreen';
import { DayCheckInsScreen } from '../features/history/DayCheckInsScreen';
import { PasscodeEntryScreen } from '../features/lock/PasscodeEntryScreen';
import { PasscodeSettingsScreen } from '../features/lock/PasscodeSettingsScreen';
import { HealthRequestScreen } from '../features/onboarding/HealthRequestScreen';
import { LocationRequestScreen } from '../features/onboarding/LocationRequestScreen';
import { PasscodeOfferScreen } from '../features/onboarding/PasscodeOfferScreen';
import { PrivacyNoteScreen } from '../features/onboarding/PrivacyNoteScreen';
import { ReminderEditorScreen } from '../features/reminders/ReminderEditorScreen';
import { ReminderTapRouter } from '../features/reminders/ReminderTapRouter';
import { HiddenResourcesScreen } from '../features/resources/HiddenResourcesScreen';
import { ResourceCategoryScreen } from '../features/resources/ResourceCategoryScreen';
import { ResourceEditorScreen } from '../features/resources/ResourceEditorScreen';
import { TaskEditorScreen } from '../features/self-care/TaskEditorScreen';
import { AboutScreen } from '../features/settings/AboutScreen';
import { DeleteAllDataScreen } from '../features/settings/DeleteAllDataScreen';
import { HealthSettingsScreen } from '../features/settings/HealthSettingsScreen';
import { LocationSettingsScreen } from '../features/settings/LocationSettingsScreen';
import { ManageTriggersScreen } from '../features/triggers/ManageTriggersScreen';
import { useSettings } from '../hooks/useSettings';
import { useColors } from '../theme/colors';
import { CheckInNavigator } from './CheckInNavigator';
import type { RootParamList } from './routes';
import { TabNavigator } from './TabNavigator';
import { useResumedNavigation } from './useResumedNavigation';

const Stack = createNativeStackNavigator<RootParamList>();

const onboardingScreens = (
  <>
    <Stack.Screen name="PrivacyNote" component={PrivacyNoteScreen} />
    <Stack.Screen name="HealthRequest" component={HealthRequestScreen} />
    <Stack.Screen name="LocationRequest" component={LocationRequestScreen} />
    <Stack.Screen name="PasscodeOffer" component={PasscodeOfferScreen} />
  </>
);

const mainScreens = (
  <>
    <Stack.Screen name="Tabs" component={TabNavigator} />
    {/* A card, because a native modal escapes the app switcher's blur and covers toasts. */}
    <Stack.Screen
      name="CheckInFlow"
      component={CheckInNavigator}
      options={{ animation: 'slide_from_bottom', animationDuration: 280, gestureEnabled: false }}
    />
    <Stack.Screen name="CheckInDetail" component={CheckInDetailScreen} />
    <Stack.Screen name="DayCheckIns" component={DayCheckInsScreen} />
    <Stack.Screen name="TaskEditor" component={TaskEditorScreen} />
    <Stack.Screen name="ReminderEditor" component={ReminderEditorScreen} />
    <Stack.Screen name="ResourceEditor" component={ResourceEditorScreen} />
    <Stack.Screen name="ResourceCategory" component={ResourceCategoryScreen} />
    <Stack.Screen name="HiddenResources" component={HiddenResourcesScreen} />
    <Stack.Screen name="ManageTriggers" component={ManageTriggersScreen} />
    <Stack.Screen name="PasscodeSettings" component={PasscodeSettingsScreen} />
    <Stack.Screen name="HealthSettings" component={HealthSettingsScreen} />
    <Stack.Screen name="LocationSettings" component={LocationSettingsScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
    <Stack.Screen name="DeleteAllData" component={DeleteAllDataScreen} />
    <Stack.Screen name="Export" component={ExportScreen} />
    <Stack.Screen name="Backup" component={BackupScreen} />
  </>
);

export function RootNavigator(): ReactNode {
  const { isOnboardingDone } = useSettings();
  const resumedNavigation = useResumedNavigation();
  const { background } = useColors();
  // useSettings rerenders after each commit, which must not rerender the navigators.
  return useMemo(
    () => (
      <NavigationContainer
        {...resumedNavigation}
        documentTitle={{ enabled: false }}
        theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {isOnboardingDone ? mainScreens : onboardingScreens}
          {/* The key closes these shared screens when onboarding ends or restarts. */}
          <Stack.Group navigationKey={isOnboardingDone ? 'main' : 'onboarding'}>
            <Stack.Screen name="PasscodeEntry" component={PasscodeEntryScreen} />
            <Stack.Screen name="Restore" component={RestoreScreen} />
          </Stack.Group>
        </Stack.Navigator>
        {isOnboardingDone && <ReminderTapRouter />}
      </NavigationContainer>
    ),
    [background, isOnboardingDone, resumedNavigation],
  );
}
