import { useState } from 'react';

import { deleteReminder, listReminders, upsertReminder } from '../../db/reminders';
import { deleteTask, findTaskTitle, upsertTask } from '../../db/tasks';
import { ALL_WEEKDAYS, getNotificationLimitError, type ReminderInput } from '../../domain/reminder';
import { getTaskTitleError } from '../../domain/task';
import { sanitizeLine } from '../../domain/text';
import { useDatabase } from '../../hooks/useDatabase';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useDatabaseWrite } from '../../hooks/useDatabaseWrite';
import { useEditorInput } from '../../hooks/useEditorInput';
import { useServices } from '../../hooks/useServices';
import type { Crypto } from '../../services/crypto';
import type { Database } from '../../services/database';
import { useNotificationState } from '../reminders/ReminderProvider';
import type { TaskReminderValue } from './TaskReminderField';

const DEFAULT_REMINDER: TaskReminderValue = { status: 'none', time: '09:00' };

interface OriginalTask {
  id: string;
  title: string;
  reminderId: string;
  reminder: TaskReminderValue;
}

interface TaskForm {
  title: string;
  titleError: string | null;
  reminder: TaskReminderValue;
  reminderError: string | null;
  hasUnsavedInput: boolean;
  setTitle(title: string): void;
  changeReminder(changes: Partial<TaskReminderValue>): void;
  saveTask(): boolean;
  removeTask(): boolean;
}

function loadTask(database: Database, crypto: Crypto, id = crypto.createUuid()): OriginalTask {
  const reminder = listReminders(database).find(({ taskId }) => taskId === id);
  return {
    id,
    title: findTaskTitle(database, id) ?? '',
    reminderId: reminder?.id ?? crypto.createUuid(),
    reminder: reminder
      ? { status: reminder.isEnabled ? 'enabled' : 'disabled', time: reminder.time }
      : DEFAULT_REMINDER,
  };
}

/** Holds the editor's input for the task `taskId`, or for a new task if it is undefined. */
export function useTaskForm(taskId: string | undefined): TaskForm {
  const { clock, crypto } = useServices();
  const database = useDatabase();
  const writeDatabase = useDatabaseWrite();
  const { isBlocked } = useNotificationState();
  const storedReminders = useDatabaseQuery(listReminders);
  const [original] = useState(() => loadTask(database, crypto, taskId));
  const [{ title, reminder }, setInput] =
    useEditorInput<Pick<OriginalTask, 'title' | 'reminder'>>(original);
  const [hasTriedSaving, setHasTriedSaving] = useState(false);

  // Without permission a reminder cannot be turned on, but one that was on stays on.
  const canEnable = !isBlocked || original.reminder.status === 'enabled';
  const reminderInput: ReminderInput = {
    id: original.reminderId,
    kind: 'task',
    taskId: original.id,
    time: reminder.time,
    weekdays: ALL_WEEKDAYS,
    isEnabled: reminder.status === 'enabled' && canEnable,
  };
  const reminderError = getNotificationLimitError(storedReminders, reminderInput);
  const titleError = getTaskTitleError(title);

  function saveTask(): boolean {
    setHasTriedSaving(true);
    if (titleError || reminderError) return false;
    return writeDatabase(() => {
      upsertTask(database, { id: original.id, title, createdAt: clock.getNow().toISOString() });
      if (reminder.status === 'none') deleteReminder(database, original.reminderId);
      else upsertReminder(database, reminderInput);
    });
  }

  return {
    title,
    titleError: hasTriedSaving || sanitizeLine(title) !== '' ? titleError : null,
    reminder,
    reminderError,
    hasUnsavedInput:
      sanitizeLine(title) !== original.title ||
      reminder.status !== original.reminder.status ||
      (reminder.status !== 'none' && reminder.time !== original.reminder.time),
    setTitle: (newTitle) => setInput((input) => ({ ...input, title: newTitle })),
    changeReminder: (changes) =>
      setInput((input) => ({ ...input, reminder: { ...input.reminder, ...changes } })),
    saveTask,
    removeTask: () =>
      writeDatabase(
        () => deleteTask(database, original.id),
        'Couldn’t delete the task. Please try again.',
      ),
  };
}
