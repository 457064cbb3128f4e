import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListCard } from '../../components/Card';
import { PageTitle, SectionHeader } from '../../components/Headers';
import { ListRow, SwitchRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { listTriggers } from '../../db/triggers';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useLocale } from '../../hooks/useLocale';
import { usePermission } from '../../hooks/usePermission';
import { useServices } from '../../hooks/useServices';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { ReminderSection } from '../reminders/ReminderSection';
import { STATUS_ROWS } from './statusRows';

function PrivacyCard(): ReactNode {
  const navigation = useNavigation();
  const { health, location } = useServices();
  const { isLockEnabled, isLocationEnabled, isAnalyticsEnabled } = useSettings();
  const updateSettings = useUpdateSettings();
  const healthStatus = usePermission(health).status;
  const locationStatus = usePermission(location).status;

  function describeLocation(): string | undefined {
    if (locationStatus === 'granted') return isLocationEnabled ? 'On' : 'Off';
    return locationStatus ? STATUS_ROWS[locationStatus].title : undefined;
  }

  return (
    <ListCard>
      <ListRow
        icon="lock-closed-outline"
        title="Passcode"
        value={isLockEnabled ? 'On' : 'Off'}
        onPress={() => navigation.navigate('PasscodeSettings')}
      />
      <ListRow
        icon="footsteps-outline"
        title="Health"
        value={healthStatus ? STATUS_ROWS[healthStatus].title : undefined}
        onPress={() => navigation.navigate('HealthSettings')}
      />
      <ListRow
        icon="location-outline"
        title="Location"
        value={describeLocation()}
        onPress={() => navigation.navigate('LocationSettings')}
      />
      <SwitchRow
        icon="pulse-outline"
        title="Anonymous usage counts"
        isOn={isAnalyticsEnabled}
        onChange={(isOn) => updateSettings({ isAnalyticsEnabled: isOn })}
      />
    </ListCard>
  );
}

function DataCard(): ReactNode {
  const navigation = useNavigation();
  const { formatNumber } = useLocale();
  const activeTriggers = useDatabaseQuery(listTriggers).filter(({ isArchived }) => !isArchived);
  return (
    <ListCard>
      <ListRow icon="share-outline" title="Export" onPress={() => navigation.navigate('Export')} />
      <ListRow
        icon="pricetags-outline"
        title="Manage triggers"
        value={formatNumber(activeTriggers.length)}
        onPress={() => navigation.navigate('ManageTriggers')}
      />
      <ListRow
        icon="archive-outline"
        title="Back up and restore"
        onPress={() => navigation.navigate('Backup')}
      />
      <ListRow
        icon="trash-outline"
        title="Delete all data"
        tone="danger"
        onPress={() => navigation.navigate('DeleteAllData')}
      />
    </ListCard>
  );
}

export function SettingsScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen isTab>
      <PageTitle title="Settings" />
      <ReminderSection />
      <SectionHeader title="Privacy" />
      <PrivacyCard />
      <SectionHeader title="Your data" />
      <DataCard />
      <SectionHeader title="Clearing" />
      <ListCard>
        <ListRow
          icon="information-circle-outline"
          title="About and privacy policy"
          onPress={() => navigation.navigate('About')}
        />
      </ListCard>
    </Screen>
  );
}
