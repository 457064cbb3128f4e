import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MoodIcon } from '../../../src/components/artwork/MoodIcon';
import { Text } from '../../../src/components/Text';
import type { QueueItem } from '../../../test/fakes/simulatedWatch';
import { WatchButton } from './WatchButton';

const TITLES = { pending: 'Will sync', sent: 'Sent', rejected: 'Couldn’t sync' };

function getExplanation({ state, checkIn }: QueueItem): string {
  if (state === 'pending') return 'Saved on your watch until your phone is near.';
  if (state === 'sent') return 'Your check-in is now on your phone.';
  const timeText = new Date(checkIn.createdAt).toLocaleString(undefined, {
    dateStyle: 'medium',
    timeStyle: 'short',
  });
  return `Please add your check-in from ${timeText} on your phone.`;
}

/** Follows ResultView.swift in targets/watch. */
export function WatchResult({ item, onDone }: { item: QueueItem; onDone(): void }): ReactNode {
  return (
    <View className="flex-1 justify-center gap-2.5 px-4">
      <View role="status" className="items-center gap-0.5">
        <MoodIcon mood={item.checkIn.mood} size={72} />
        <Text variant="title">{TITLES[item.state]}</Text>
        <Text variant="caption" color="textSecondary" className="text-center">
          {getExplanation(item)}
        </Text>
      </View>
      <WatchButton label="Done" onPress={onDone} />
    </View>
  );
}
