import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { LocalDate } from '../domain/calendar';

export type TabParamList = {
  Home: undefined;
  History: undefined;
  SelfCare: undefined;
  Resources: undefined;
  Settings: undefined;
};

export type CheckInParamList = {
  MoodStep: undefined;
  TriggerStep: undefined;
  DetailsStep: undefined;
};

export type RootParamList = {
  PrivacyNote: undefined;
  HealthRequest: undefined;
  LocationRequest: undefined;
  PasscodeOffer: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  CheckInFlow: undefined;
  CheckInDetail: { checkInId: string };
  DayCheckIns: { localDate: LocalDate };
  TaskEditor: { taskId?: string };
  ReminderEditor: { reminderId?: string };
  ResourceEditor: { resourceId?: string };
  ResourceCategory: { category: string };
  HiddenResources: undefined;
  ManageTriggers: undefined;
  PasscodeSettings: undefined;
  PasscodeEntry: { purpose: 'set' | 'change' | 'turnOff' };
  HealthSettings: undefined;
  LocationSettings: undefined;
  About: undefined;
  DeleteAllData: undefined;
  Export: undefined;
  Backup: undefined;
  Restore: undefined;
};

export type RootScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;

type AppRoutes = RootParamList;

declare global {
  // Types useNavigation(), as React Navigation's documentation prescribes.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends AppRoutes {}
  }
}
