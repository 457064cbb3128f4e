import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { listTriggers, renameTrigger } from '../../db/triggers';
import type { Trigger } from '../../domain/trigger';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useDatabaseWrite } from '../../hooks/useDatabaseWrite';
import { getUniqueNameError } from './triggerNames';

interface NameFormProps {
  initialName: string;
  otherTriggers: Trigger[];
  onSave(name: string): void;
}

// The text is state inside the sheet. State in the caller would reach the overlay one render late,
// and a native TextInput would meanwhile revert to the old text and move the caret.
function NameForm({ initialName, otherTriggers, onSave }: NameFormProps): ReactNode {
  const [name, setName] = useState(initialName);
  const [error, setError] = useState<string | null>(null);

  function submitName(): void {
    const nameError = getUniqueNameError(otherTriggers, name);
    setError(nameError);
    if (!nameError) onSave(name);
  }

  return (
    <>
      <TextField
        label="Name"
        autoFocus
        returnKeyType="done"
        value={name}
        error={error}
        onChangeText={(text) => {
          setName(text);
          setError(null);
        }}
        onSubmitEditing={submitName}
      />
      <Button label="Save" className="mt-2" onPress={submitName} />
    </>
  );
}

interface RenameTriggerSheetProps {
  trigger: Trigger;
  onClose(): void;
}

export function RenameTriggerSheet({ trigger, onClose }: RenameTriggerSheetProps): ReactNode {
  const writeDatabase = useDatabaseWrite();
  const otherTriggers = useDatabaseQuery(listTriggers).filter(({ id }) => id !== trigger.id);

  function saveName(name: string): void {
    if (writeDatabase((database) => renameTrigger(database, trigger.id, name))) onClose();
  }

  return (
    <Sheet
      title="Rename trigger"
      message={trigger.useCount > 0 ? 'Past check-ins will show the new name.' : undefined}
      onClose={onClose}
    >
      <NameForm initialName={trigger.name} otherTriggers={otherTriggers} onSave={saveName} />
      <Button label="Cancel" variant="plain" onPress={onClose} />
    </Sheet>
  );
}
