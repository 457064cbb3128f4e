import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Switch } from '../../components/Switch';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { listReminders, upsertReminder } from '../../db/reminders';
import { getNotificationLimitError, type Reminder } from '../../domain/reminder';
import { showErrorToast } from '../../hooks/toasts';
import { useDatabase } from '../../hooks/useDatabase';
import { useDatabaseWrite } from '../../hooks/useDatabaseWrite';
import { useLocale } from '../../hooks/useLocale';
import { formatWeekdays } from './formatWeekdays';
import { useNotificationState } from './ReminderProvider';

export function ReminderRow({ reminder }: { reminder: Reminder }): ReactNode {
  const navigation = useNavigation();
  const locale = useLocale();
  const database = useDatabase();
  const writeDatabase = useDatabaseWrite();
  const { isBlocked, requestPermission } = useNotificationState();
  const isOn = reminder.isEnabled && !isBlocked;
  const timeText = locale.formatTime(reminder.time);
  const weekdaysText = formatWeekdays(reminder.weekdays, locale);

  async function switchReminder(isEnabled: boolean): Promise<void> {
    if (isEnabled) {
      const status = await requestPermission();
      if (status === null) return;
      if (status !== 'granted') return showErrorToast('Allow notifications to turn this on.');
    }
    const changedReminder = { ...reminder, isEnabled };
    const limitError = getNotificationLimitError(listReminders(database), changedReminder);
    if (limitError) return showErrorToast(limitError);
    writeDatabase(() => upsertReminder(database, changedReminder));
  }

  return (
    <View className="flex-row items-center gap-2">
      <Touchable
        label={`Edit reminder, ${timeText}, ${weekdaysText}`}
        onPress={() => navigation.navigate('ReminderEditor', { reminderId: reminder.id })}
        className="flex-1 py-3"
      >
        <Text variant="title" color={isOn ? 'text' : 'textSecondary'}>
          {timeText}
        </Text>
        <Text variant="caption" color="textSecondary">
          {weekdaysText}
        </Text>
      </Touchable>
      <Switch label={`${timeText}, ${weekdaysText}`} isOn={isOn} onChange={switchReminder} />
    </View>
  );
}
