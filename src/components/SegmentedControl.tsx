import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  // Four segments fit the narrowest phone only with less padding.
  const paddingClass = options.length > 3 ? 'px-1.5' : 'px-2.5';
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-inner bg-surfaceMuted"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 min-w-14 grow p-[3px]"
          >
            <View
              className={`grow items-center justify-center rounded-[11px] border py-1 ${paddingClass} ${isSelected ? 'border-border bg-surface' : 'border-transparent'}`}
            >
              <Text variant="smallStrong" color={isSelected ? 'text' : 'textSecondary'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
