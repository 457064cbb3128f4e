import { useState, type ReactNode } from 'react';

import { PickerSheet } from '../../src/components/PickerSheet';
import { TextField } from '../../src/components/TextField';
import type { DateTimePickerProps } from '../../src/services/dateTimePicker';

/** Takes the value as typed text: YYYY-MM-DD or HH:mm. It does not enforce the date limits. */
export function FakeDateTimePicker({
  title,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const [text, setText] = useState(value);
  return (
    <PickerSheet title={title} onConfirm={() => onConfirm(text)} onCancel={onCancel}>
      <TextField label="Picker value" value={text} onChangeText={setText} />
    </PickerSheet>
  );
}
