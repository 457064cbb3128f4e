import type { ReactNode } from 'react';

import { EditorScreen } from '../../components/EditorScreen';
import { TextField } from '../../components/TextField';
import type { RootScreenProps } from '../../navigation/routes';
import { TaskReminderField } from './TaskReminderField';
import { useTaskForm } from './useTaskForm';

export function TaskEditorScreen({ route }: RootScreenProps<'TaskEditor'>): ReactNode {
  const { taskId } = route.params;
  const isNew = taskId === undefined;
  const form = useTaskForm(taskId);
  const deletion = {
    label: 'Delete task',
    question: 'Delete this task?',
    message: 'Any reminder for it will stop too.',
    onDelete: form.removeTask,
  };
  return (
    <EditorScreen
      title={isNew ? 'New task' : 'Edit task'}
      hasUnsavedInput={form.hasUnsavedInput}
      onSave={form.saveTask}
      deletion={isNew ? undefined : deletion}
    >
      {/* Multiline, so that a long title wraps. Return closes the keyboard. */}
      <TextField
        label="Title"
        placeholder="Something small that helps"
        value={form.title}
        onChangeText={form.setTitle}
        error={form.titleError}
        autoFocus={isNew}
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        className="min-h-24"
      />
      <TaskReminderField
        value={form.reminder}
        error={form.reminderError}
        onChange={form.changeReminder}
      />
    </EditorScreen>
  );
}
