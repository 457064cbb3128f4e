import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Landscape } from '../../components/artwork/Landscape';
import { Sky } from '../../components/artwork/Sky';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import type { ChecklistProgress } from '../../domain/task';
import { ProgressRing } from './ProgressRing';

const COUNT_WORDS = ['One', 'Two', 'Three', 'Four', 'Five', 'Six', 'Seven', 'Eight', 'Nine'];

function getTitle({ completedCount, totalCount }: ChecklistProgress): string {
  if (completedCount === 0) return 'One thing at a time';
  if (completedCount === totalCount) return 'All done for today';
  const countText = COUNT_WORDS[completedCount - 1] ?? completedCount;
  return `${countText} small ${completedCount === 1 ? 'thing' : 'things'} done`;
}

export function ProgressCard(progress: ChecklistProgress): ReactNode {
  const { completedCount, totalCount } = progress;
  const isAllCompleted = completedCount === totalCount;
  return (
    <Card>
      <Sky color={isAllCompleted ? 'moodTint5' : 'moodTint4'} />
      {/* Tall enough for a two-line title, so that checking a task does not shift the list. */}
      <View className="min-h-20.5 flex-row flex-wrap content-center items-center gap-3 px-4.5 pt-3">
        <View accessible role="img" aria-label={`${completedCount} of ${totalCount} done`}>
          <ProgressRing {...progress} size={60} />
        </View>
        <View className="shrink grow basis-[10rem]">
          <Text variant="title">{getTitle(progress)}</Text>
          <Text variant="caption" color="textSecondary">
            {isAllCompleted ? 'You looked after yourself.' : 'A fresh start each day.'}
          </Text>
        </View>
      </View>
      <Landscape className="-mt-5" />
    </Card>
  );
}
