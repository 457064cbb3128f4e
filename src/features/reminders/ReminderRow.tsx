import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Switch } from '../../components/Switch';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Reminder } from '../../domain/reminder';
import { showErrorToast } from '../../hooks/toasts';
import { useLocale } from '../../hooks/useLocale';
import { formatWeekdays } from './formatWeekdays';
import { useNotificationState } from './ReminderProvider';
import { useStoreReminder } from './useStoreReminder';

export function ReminderRow({ reminder }: { reminder: Reminder }): ReactNode {
  const navigation = useNavigation();
  const locale = useLocale();
  const storeReminder = useStoreReminder();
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
    storeReminder({ ...reminder, isEnabled });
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
