import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { StoredCheckIn } from '../domain/checkIn';
import { MOOD_LABELS } from '../domain/mood';
import { getLocalTime } from '../domain/recordedTime';
import { sanitizeLine } from '../domain/text';
import { useLocale } from '../hooks/useLocale';
import { MoodBadge } from './artwork/MoodIcon';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** One check-in in a list. It opens Check-in Detail. */
export function CheckInRow({ checkIn }: { checkIn: StoredCheckIn }): ReactNode {
  const navigation = useNavigation();
  const timeText = useLocale().formatTime(getLocalTime(checkIn));
  const moodLabel = MOOD_LABELS[checkIn.mood];
  const isFromWatch = checkIn.source === 'watch';
  const summary = [checkIn.triggerNames.join(', '), sanitizeLine(checkIn.note)]
    .filter(Boolean)
    .join(' · ');
  return (
    <Touchable
      label={[`${moodLabel} at ${timeText}`, isFromWatch && 'from your watch', summary]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('CheckInDetail', { checkInId: checkIn.id })}
      className="flex-row items-center gap-3 py-3"
    >
      <MoodBadge mood={checkIn.mood} size={44} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-1">
          <Text variant="bodyStrong" className="grow">
            {moodLabel}
          </Text>
          {isFromWatch && <Icon name="watch-outline" size={15} color="textSecondary" />}
          <Text variant="caption" color="textSecondary">
            {timeText}
          </Text>
        </View>
        {summary !== '' && (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {summary}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
