import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PageTitle } from '../../components/Headers';
import { IconButton } from '../../components/IconButton';
import { useEdgePadding } from '../../components/Screen';
import { listChecklistTasks } from '../../db/tasks';
import { getChecklistProgress } from '../../domain/task';
import { useLocalDate } from '../../hooks/useClockValue';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useServices } from '../../hooks/useServices';
import { SyncErrorBanner } from '../reminders/NotificationBanners';
import { ProgressCard } from './ProgressCard';
import { TaskIdeas } from './TaskIdeas';
import { TaskRow } from './TaskRow';
import { useChecklistActions } from './useChecklistActions';

/** Scrolling must activate before the list's pan gesture, except while a row is dragged. */
const ACTIVATION_DISTANCES = { idle: 24, dragging: 1 };

/** The order is saved when this spring ends, so it settles quickly. */
const DROP_SPRING = { damping: 40, stiffness: 600, mass: 0.6, energyThreshold: 1e-4 };

export function SelfCareScreen(): ReactNode {
  const navigation = useNavigation();
  const padding = useEdgePadding();
  const { haptics } = useServices();
  const tasks = useDatabaseQuery(listChecklistTasks, useLocalDate());
  const { addTask, toggleTask, moveTask } = useChecklistActions(tasks);
  const [isDragging, setIsDragging] = useState(false);
  // The ideas render in a second pass, so that they do not delay the checklist.
  const isListPainted = useDeferredValue(true, false);
  // The list keeps its own order after a drop, so this key remounts it if the write failed.
  const [failedDropCount, setFailedDropCount] = useState(0);

  function openEditor(): void {
    navigation.navigate('TaskEditor', {});
  }

  function beginDrag(): void {
    setIsDragging(true);
    haptics.playPattern('light');
  }

  function endDrag({ from, to }: { from: number; to: number }): void {
    setIsDragging(false);
    if (from !== to && !moveTask(from, to)) setFailedDropCount(failedDropCount + 1);
  }

  const header = (
    <View className={`gap-3 pt-2 ${tasks.length > 0 ? 'pb-3' : ''}`}>
      <PageTitle
        title="Self-Care"
        trailing={<IconButton label="Add task" icon="add" variant="tinted" onPress={openEditor} />}
      />
      <SyncErrorBanner />
      {tasks.length > 0 ? (
        <ProgressCard {...getChecklistProgress(tasks)} />
      ) : (
        <EmptyState
          title="Add things that help you feel better."
          message="Small ones count. Start with an idea below, or one of your own."
        >
          <Button label="Write your own" variant="secondary" onPress={openEditor} />
        </EmptyState>
      )}
    </View>
  );

  const footer = (
    <View className="gap-3 pb-4 pt-3">
      <TaskIdeas tasks={tasks} onAdd={addTask} />
    </View>
  );

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: padding.top }}>
      <DraggableFlatList
        key={failedDropCount}
        data={tasks}
        keyExtractor={(task) => task.id}
        ListHeaderComponent={header}
        ListFooterComponent={isListPainted ? footer : null}
        containerStyle={styles.container}
        contentContainerStyle={styles.content}
        activationDistance={ACTIVATION_DISTANCES[isDragging ? 'dragging' : 'idle']}
        animationConfig={DROP_SPRING}
        onDragBegin={beginDrag}
        onDragEnd={endDrag}
        renderItem={({ item, drag, isActive }) => (
          <TaskRow
            task={item}
            index={tasks.indexOf(item)}
            taskCount={tasks.length}
            isDragged={isActive}
            isListDragging={isDragging}
            onToggle={() => toggleTask(item)}
            onDragStart={drag}
            onMove={(toIndex) => moveTask(tasks.indexOf(item), toIndex)}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: 20 },
});
