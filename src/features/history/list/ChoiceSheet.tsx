import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { PickerSheet } from '../../../components/PickerSheet';
import { Text } from '../../../components/Text';

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface ChoiceSheetProps<Value> {
  title: string;
  message: string;
  choices: Choice<Value>[];
  initialValues: Value[];
  onConfirm(values: Value[]): void;
  onCancel(): void;
}

/** Picks any number of `choices`. */
export function ChoiceSheet<Value>({
  title,
  message,
  choices,
  initialValues,
  onConfirm,
  onCancel,
}: ChoiceSheetProps<Value>): ReactNode {
  const [values, setValues] = useState(initialValues);

  function toggleValue(value: Value): void {
    setValues(
      values.includes(value) ? values.filter((other) => other !== value) : [...values, value],
    );
  }

  return (
    <PickerSheet title={title} onConfirm={() => onConfirm(values)} onCancel={onCancel}>
      <Text color="textSecondary" className="-mt-2.5 mb-2 text-center">
        {message}
      </Text>
      <View className="mb-2 flex-row flex-wrap justify-center gap-2">
        {choices.map(({ value, label }) => (
          <Chip
            key={label}
            label={label}
            isSelected={values.includes(value)}
            onPress={() => toggleValue(value)}
          />
        ))}
      </View>
    </PickerSheet>
  );
}
