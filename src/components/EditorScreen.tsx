import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';

import { Button } from './Button';
import { ConfirmationSheet } from './ConfirmationSheet';
import { DiscardGuard } from './DiscardGuard';
import { NavigationHeader } from './Headers';
import { IconButton } from './IconButton';
import { Screen } from './Screen';

interface EditorScreenProps {
  title: string;
  hasUnsavedInput: boolean;
  /** The screen closes if the result is true. */
  onSave(): boolean | Promise<boolean>;
  /** Adds a delete button with a confirmation. The screen closes if `onDelete` returns true. */
  deletion?: { label: string; question: string; message: string; onDelete(): boolean };
  children: ReactNode;
}

/** The frame of a form that edits one record. */
export function EditorScreen({
  title,
  hasUnsavedInput,
  onSave,
  deletion,
  children,
}: EditorScreenProps): ReactNode {
  const navigation = useNavigation();
  const [status, setStatus] = useState<'editing' | 'saving' | 'finished'>('editing');
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  // Calling goBack in an effect lets the DiscardGuard deactivate first.
  useEffect(() => {
    if (status === 'finished') navigation.goBack();
  }, [navigation, status]);

  async function saveRecord(): Promise<void> {
    if (status !== 'editing') return;
    setStatus('saving');
    setStatus((await onSave()) ? 'finished' : 'editing');
  }

  const deleteButton = deletion && (
    <IconButton
      label={deletion.label}
      icon="trash-outline"
      onPress={() => setIsConfirmingDeletion(true)}
    />
  );

  return (
    <Screen
      header={<NavigationHeader title={title} trailing={deleteButton} />}
      footer={<Button label="Save" onPress={saveRecord} />}
    >
      {children}
      <DiscardGuard isActive={hasUnsavedInput && status !== 'finished'} title="Discard changes?" />
      {deletion && isConfirmingDeletion && (
        <ConfirmationSheet
          title={deletion.question}
          message={deletion.message}
          confirmLabel="Delete"
          onConfirm={() => {
            setIsConfirmingDeletion(false);
            if (deletion.onDelete()) setStatus('finished');
          }}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Screen>
  );
}
