import type { ReactNode } from 'react';

import { Text } from './Text';
import { TextField } from './TextField';
import { Touchable } from './Touchable';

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
      trailing={
        <Touchable
          label="Add"
          onPress={onAdd}
          className="my-1 min-h-11 justify-center rounded-inner bg-primaryTint px-4"
        >
          <Text variant="bodyStrong" color="primary">
            Add
          </Text>
        </Touchable>
      }
    />
  );
}
