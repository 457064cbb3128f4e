import { deleteTaskCompletion, insertTaskCompletion } from '../../db/taskCompletions';
import { reorderTasks, upsertTask } from '../../db/tasks';
import { getLocalDate } from '../../domain/recordedTime';
import type { ChecklistTask } from '../../domain/task';
import { useDatabaseWrite } from '../../hooks/useDatabaseWrite';
import { useServices } from '../../hooks/useServices';
import { getCurrentTime } from '../../services/clock';

interface ChecklistActions {
  addTask(title: string): void;
  toggleTask(task: ChecklistTask): void;
  /** Returns whether the new order was saved. */
  moveTask(fromIndex: number, toIndex: number): boolean;
}

export function useChecklistActions(tasks: ChecklistTask[]): ChecklistActions {
  const { clock, crypto, haptics } = useServices();
  const writeDatabase = useDatabaseWrite();
  return {
    addTask(title) {
      const task = { id: crypto.createUuid(), title, createdAt: clock.getNow().toISOString() };
      if (writeDatabase((database) => upsertTask(database, task))) haptics.playPattern('light');
    },
    toggleTask({ id: taskId, isCompleted }) {
      const time = getCurrentTime(clock);
      const isSaved = writeDatabase((database) => {
        if (isCompleted) deleteTaskCompletion(database, taskId, getLocalDate(time));
        else insertTaskCompletion(database, { id: crypto.createUuid(), taskId, time });
      });
      if (!isSaved || isCompleted) return;
      const isLastTask = tasks.every((task) => task.isCompleted || task.id === taskId);
      haptics.playPattern(isLastTask ? 'success' : 'light');
    },
    moveTask(fromIndex, toIndex) {
      const orderedIds = tasks.map((task) => task.id);
      orderedIds.splice(toIndex, 0, ...orderedIds.splice(fromIndex, 1));
      return writeDatabase((database) => reorderTasks(database, orderedIds));
    },
  };
}
