import type { ReactNode } from 'react';

import { InlineButton } from './InlineButton';
import { TextField } from './TextField';

interface AddFieldProps {
  label: string;
  value: string;
  error: string | null;
  onChangeText(value: string): void;
  onAdd(): void;
}

/** A one-line field with an Add button. */
export function AddField({ onAdd, ...fieldProps }: AddFieldProps): ReactNode {
  return (
    <TextField
      {...fieldProps}
      isLabelHidden
      placeholder={fieldProps.label}
      icon="add"
      returnKeyType="done"
      onSubmitEditing={onAdd}
      trailing={<InlineButton label="Add" text="Add" onPress={onAdd} />}
    />
  );
}
