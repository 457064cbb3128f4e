import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListCard } from '../../components/Card';
import { PageTitle, SectionHeader } from '../../components/Headers';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ReminderSection } from '../reminders/ReminderSection';

export function SettingsScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen isTab>
      <PageTitle title="Settings" />
      <ReminderSection />
      <SectionHeader title="Your data" />
      <ListCard>
        <ListRow
          icon="share-outline"
          title="Export"
          onPress={() => navigation.navigate('Export')}
        />
        <ListRow
          icon="pricetags-outline"
          title="Manage triggers"
          onPress={() => navigation.navigate('ManageTriggers')}
        />
        <ListRow
          icon="archive-outline"
          title="Back up and restore"
          onPress={() => navigation.navigate('Backup')}
        />
      </ListCard>
    </Screen>
  );
}
