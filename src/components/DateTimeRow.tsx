import { useState, type ReactNode } from 'react';

import { useLocale } from '../hooks/useLocale';
import { useServices } from '../hooks/useServices';
import type { DateTimePickerProps } from '../services/dateTimePicker';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface DateTimeRowProps extends Omit<DateTimePickerProps, 'onConfirm' | 'onCancel'> {
  onChange(value: string): void;
}

/** A ListCard row that shows a date or time and opens the device's picker for it. */
export function DateTimeRow({ onChange, ...pickerProps }: DateTimeRowProps): ReactNode {
  const { DateTimePicker } = useServices();
  const { formatDate, formatTime } = useLocale();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { title, mode, value } = pickerProps;
  const valueText = mode === 'date' ? formatDate(value, 'shortWithYear') : formatTime(value);
  return (
    <>
      <Touchable
        label={`${title}, ${valueText}`}
        onPress={() => setIsPickerOpen(true)}
        className="min-h-13 flex-row flex-wrap content-center items-center justify-between gap-x-3 py-3"
      >
        <Text>{title}</Text>
        <Text variant="bodyStrong" color="primary">
          {valueText}
        </Text>
      </Touchable>
      {isPickerOpen && (
        <DateTimePicker
          {...pickerProps}
          onConfirm={(pickedValue) => {
            setIsPickerOpen(false);
            onChange(pickedValue);
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
