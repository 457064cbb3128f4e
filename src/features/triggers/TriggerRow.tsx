import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { deleteTrigger, restoreTrigger } from '../../db/triggers';
import type { Trigger } from '../../domain/trigger';
import { showSuccessToast } from '../../hooks/toasts';
import { useDatabaseWrite } from '../../hooks/useDatabaseWrite';
import { useLocale } from '../../hooks/useLocale';
import { RenameTriggerSheet } from './RenameTriggerSheet';

function RenameButton({ trigger }: { trigger: Trigger }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        label={`Rename ${trigger.name}`}
        icon="create-outline"
        variant="muted"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <RenameTriggerSheet trigger={trigger} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function DeleteButton({ trigger }: { trigger: Trigger }): ReactNode {
  const writeDatabase = useDatabaseWrite();
  const [isConfirming, setIsConfirming] = useState(false);
  const isInUse = trigger.useCount > 0;

  function confirmDeletion(): void {
    setIsConfirming(false);
    const isDeleted = writeDatabase(
      (database) => deleteTrigger(database, trigger.id),
      'Couldn’t delete that trigger. Please try again.',
    );
    if (isDeleted) showSuccessToast(isInUse ? 'Trigger archived' : 'Trigger deleted');
  }

  return (
    <>
      <IconButton
        label={`Delete ${trigger.name}`}
        icon="trash-outline"
        variant="muted"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          title={`Delete “${trigger.name}”?`}
          message={
            isInUse
              ? 'Past check-ins keep its name. It moves to Archived, where you can restore it.'
              : 'No check-in uses it.'
          }
          confirmLabel="Delete"
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function RestoreButton({ trigger }: { trigger: Trigger }): ReactNode {
  const writeDatabase = useDatabaseWrite();

  function restoreWithToast(): void {
    const isRestored = writeDatabase((database) => restoreTrigger(database, trigger.id));
    if (isRestored) showSuccessToast('Trigger restored');
  }

  return (
    <IconButton
      label={`Restore ${trigger.name}`}
      icon="arrow-undo-outline"
      variant="tinted"
      onPress={restoreWithToast}
    />
  );
}

export function TriggerRow({ trigger }: { trigger: Trigger }): ReactNode {
  const { formatCount } = useLocale();
  const { name, useCount, isArchived } = trigger;
  // Deleting an archived trigger that is in use would only archive it again.
  const isDeletable = !isArchived || useCount === 0;
  return (
    <ListRow
      isTitleStrong
      title={name}
      subtitle={useCount === 0 ? 'No check-ins' : formatCount(useCount, 'check-in')}
      trailing={
        <View className={`flex-row ${isDeletable ? '-mr-2.5' : ''}`}>
          {isArchived ? <RestoreButton trigger={trigger} /> : <RenameButton trigger={trigger} />}
          {isDeletable && <DeleteButton trigger={trigger} />}
        </View>
      }
    />
  );
}
