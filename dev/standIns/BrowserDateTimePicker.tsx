import { useState, type ReactNode } from 'react';

import { PickerSheet } from '../../src/components/PickerSheet';
import type { DateTimePickerProps } from '../../src/services/dateTimePicker';

export function BrowserDateTimePicker({
  title,
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const [input, setInput] = useState<HTMLInputElement | null>(null);
  return (
    <PickerSheet
      title={title}
      onConfirm={() => input?.reportValidity() && onConfirm(input.value)}
      onCancel={onCancel}
    >
      <input
        ref={setInput}
        required
        aria-label="Picker value"
        type={mode}
        defaultValue={value}
        min={minimumDate}
        max={maximumDate}
        className="mb-2 rounded-control border border-border bg-background p-4 font-serif text-headline text-text"
        style={{ colorScheme: 'light dark' }}
      />
    </PickerSheet>
  );
}
