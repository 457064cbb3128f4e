import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AccessibilityInfo, View, type AccessibilityActionEvent } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { ChecklistTask } from '../../domain/task';
import { useLocale } from '../../hooks/useLocale';
import { useNotificationState } from '../reminders/ReminderProvider';
import { TaskCheckbox } from './TaskCheckbox';

/** Without this delay, a scroll that starts on a handle would begin a drag that never ends. */
const HANDLE_HOLD_MS = 150;

const MOVE_UP_ACTION = { name: 'moveUp', label: 'Move up' };
const MOVE_DOWN_ACTION = { name: 'moveDown', label: 'Move down' };

interface TaskRowProps {
  task: ChecklistTask;
  index: number;
  taskCount: number;
  isDragged: boolean;
  isListDragging: boolean;
  onToggle(): void;
  onDragStart(): void;
  /** Returns whether the task was moved. */
  onMove(toIndex: number): boolean;
}

/** Each row draws its own part of the card, because the rows are cells of one scrolling list. */
function getCardSliceClasses(isFirst: boolean, isLast: boolean): string {
  return `border-x border-border ${isFirst ? 'rounded-t-card border-t' : 'pt-px'} ${isLast ? 'rounded-b-card border-b' : 'pb-px'}`;
}

export function TaskRow({
  task,
  index,
  taskCount,
  isDragged,
  isListDragging,
  onToggle,
  onDragStart,
  onMove,
}: TaskRowProps): ReactNode {
  const navigation = useNavigation();
  const { formatTime } = useLocale();
  const { isBlocked } = useNotificationState();
  const isFirst = index === 0;
  const isLast = index === taskCount - 1;
  const isReminderOn = task.isReminderEnabled && !isBlocked;
  const reminderText =
    task.reminderTime && `${formatTime(task.reminderTime)}${isReminderOn ? '' : ' · Off'}`;

  // Slices would show their corners out of order, so during a drag each row is a whole card.
  const frameClasses = isListDragging
    ? `rounded-card border ${isDragged ? 'border-primary' : 'border-border'}`
    : getCardSliceClasses(isFirst, isLast);

  function moveByAction({ nativeEvent }: AccessibilityActionEvent): void {
    const toIndex = index + (nativeEvent.actionName === MOVE_UP_ACTION.name ? -1 : 1);
    if (!onMove(toIndex)) return;
    AccessibilityInfo.announceForAccessibility(`Moved to ${toIndex + 1} of ${taskCount}`);
  }

  return (
    <View className={`min-h-15 flex-row bg-surface ${frameClasses}`}>
      {!isFirst && !isListDragging && <View className="absolute inset-x-4 top-0 h-px bg-border" />}
      <TaskCheckbox label={task.title} isChecked={task.isCompleted} onPress={onToggle} />
      <Touchable
        label={`Edit ${task.title}${reminderText ? `, reminder ${reminderText}` : ''}`}
        onPress={() => navigation.navigate('TaskEditor', { taskId: task.id })}
        onLongPress={onDragStart}
        className={`flex-1 justify-center py-3 ${taskCount > 1 ? '' : 'pr-4'}`}
      >
        <Text color={task.isCompleted ? 'textSecondary' : 'text'}>{task.title}</Text>
        {reminderText && (
          <View className="flex-row items-center gap-1">
            <Icon
              name={isReminderOn ? 'notifications-outline' : 'notifications-off-outline'}
              size={13}
              color="textSecondary"
            />
            <Text variant="caption" color="textSecondary" className="shrink">
              {reminderText}
            </Text>
          </View>
        )}
      </Touchable>
      {taskCount > 1 && (
        <Touchable
          label={`Reorder ${task.title}`}
          accessibilityActions={[
            ...(isFirst ? [] : [MOVE_UP_ACTION]),
            ...(isLast ? [] : [MOVE_DOWN_ACTION]),
          ]}
          onAccessibilityAction={moveByAction}
          onLongPress={onDragStart}
          delayLongPress={HANDLE_HOLD_MS}
          className="justify-center pl-2 pr-4"
        >
          <Icon name="reorder-two-outline" size={24} color="textSecondary" />
        </Touchable>
      )}
    </View>
  );
}
