import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListCard } from '../../components/Card';
import { SectionHeader } from '../../components/Headers';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { listReminders } from '../../db/reminders';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { PermissionBanner, SyncErrorBanner } from './NotificationBanners';
import { ReminderRow } from './ReminderRow';

/** The part of Settings that lists the check-in reminders. */
export function ReminderSection(): ReactNode {
  const navigation = useNavigation();
  const reminders = useDatabaseQuery(listReminders);
  const checkInReminders = reminders.filter((reminder) => reminder.kind === 'checkin');
  return (
    <>
      <SectionHeader title="Check-in reminders" />
      <PermissionBanner hasReminder={reminders.length > 0} />
      <SyncErrorBanner />
      <ListCard>
        {checkInReminders.length === 0 && (
          <Text variant="small" color="textSecondary" className="py-4">
            Get a gentle nudge at a time that suits you.
          </Text>
        )}
        {checkInReminders.map((reminder) => (
          <ReminderRow key={reminder.id} reminder={reminder} />
        ))}
        <Touchable
          label="Add reminder"
          onPress={() => navigation.navigate('ReminderEditor', {})}
          className="min-h-13 flex-row items-center gap-3 py-3"
        >
          <Icon name="add" color="primary" />
          <Text variant="bodyStrong" color="primary" className="shrink">
            Add reminder
          </Text>
        </Touchable>
      </ListCard>
    </>
  );
}
