import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { CaptionedTitle } from '../../components/CaptionedTitle';
import { Card } from '../../components/Card';
import { Icon, IconBadge } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { listChecklistTasks } from '../../db/tasks';
import { getChecklistProgress, type ChecklistTask } from '../../domain/task';
import { useLocalDate } from '../../hooks/useClockValue';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { ProgressRing } from './ProgressRing';

const BADGE_SIZE = 44;

function getSubtitle(tasks: ChecklistTask[]): string {
  if (tasks.length === 0) return 'Add things that help you feel better.';
  const nextTask = tasks.find((task) => !task.isCompleted);
  return nextTask ? `Next: ${nextTask.title}` : 'All done for today.';
}

/** Home's card with today's progress and the next task. */
export function SelfCareSummary(): ReactNode {
  const navigation = useNavigation();
  const tasks = useDatabaseQuery(listChecklistTasks, useLocalDate());
  const progress = getChecklistProgress(tasks);
  const isEmpty = tasks.length === 0;
  const subtitle = getSubtitle(tasks);
  const progressText = isEmpty ? '' : `${progress.completedCount} of ${progress.totalCount} done, `;
  return (
    <Card>
      <Touchable
        label={`Self-care today, ${progressText}${subtitle}`}
        onPress={() => navigation.navigate('Tabs', { screen: 'SelfCare' })}
        className="flex-row items-center gap-3 px-4 py-3"
      >
        {isEmpty ? (
          <IconBadge name="leaf-outline" size={BADGE_SIZE} />
        ) : (
          <ProgressRing {...progress} size={BADGE_SIZE} />
        )}
        <CaptionedTitle title="Self-care today" caption={subtitle} />
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Touchable>
    </Card>
  );
}
