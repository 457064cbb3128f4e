import { useState, type ReactNode } from 'react';

import { AddField } from '../../components/AddField';
import { upsertTrigger } from '../../db/triggers';
import type { Trigger } from '../../domain/trigger';
import { showSuccessToast } from '../../hooks/toasts';
import { useDatabaseWrite } from '../../hooks/useDatabaseWrite';
import { useServices } from '../../hooks/useServices';
import { findTriggerByName, getUniqueNameError } from './triggerNames';

interface AddTriggerFieldProps {
  activeTriggers: Trigger[];
  /** Adding the name of one of these restores it. */
  archivedTriggers: Trigger[];
}

export function AddTriggerField({
  activeTriggers,
  archivedTriggers,
}: AddTriggerFieldProps): ReactNode {
  const { clock, crypto } = useServices();
  const writeDatabase = useDatabaseWrite();
  const [name, setName] = useState('');
  const [error, setError] = useState<string | null>(null);

  function addTrigger(): void {
    const nameError = getUniqueNameError(activeTriggers, name);
    setError(nameError);
    if (nameError) return;
    const trigger = { id: crypto.createUuid(), name, createdAt: clock.getNow().toISOString() };
    const isSaved = writeDatabase(
      (database) => upsertTrigger(database, trigger),
      'Couldn’t add that trigger. Please try again.',
    );
    if (!isSaved) return;
    showSuccessToast(
      findTriggerByName(archivedTriggers, name) ? 'Trigger restored' : 'Trigger added',
    );
    setName('');
  }

  return (
    <AddField
      label="Add trigger"
      value={name}
      error={error}
      onChangeText={(text) => {
        setName(text);
        setError(null);
      }}
      onAdd={addTrigger}
    />
  );
}
