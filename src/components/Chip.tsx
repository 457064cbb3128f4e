import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  /** When given, the chip is a checkbox; otherwise it is an "add" button. */
  isSelected?: boolean;
}

export function Chip({ label, onPress, isSelected }: ChipProps): ReactNode {
  const isCheckbox = isSelected !== undefined;
  // The icon takes its width from the padding, so that selecting a chip moves no other chip.
  const paddingClasses = isSelected === false ? 'px-5.5' : 'pl-2.5 pr-3.5';
  return (
    <Touchable
      role={isCheckbox ? 'checkbox' : 'button'}
      label={isCheckbox ? label : `Add ${label}`}
      aria-checked={isSelected}
      onPress={onPress}
      className={`min-h-11 max-w-full flex-row items-center gap-1 rounded-card border py-2 ${paddingClasses} ${isSelected ? 'border-primary bg-primary' : 'border-border bg-surface'}`}
    >
      {isSelected && <Icon name="checkmark" size={16} color="primaryForeground" />}
      {!isCheckbox && <Icon name="add" size={16} color="primary" />}
      <Text color={isSelected ? 'primaryForeground' : 'text'} className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}

export function ChipGroup({ children }: PropsWithChildren): ReactNode {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}

interface MenuChipProps {
  label: string;
  text: string;
  onPress(): void;
  icon?: IconName;
}

/** Shows a current value, and opens the sheet that changes it. */
export function MenuChip({ label, text, onPress, icon }: MenuChipProps): ReactNode {
  return (
    <Touchable label={label} onPress={onPress} className="min-h-11 max-w-full justify-center">
      <View className="flex-row items-center gap-1.5 rounded-card border border-border bg-surface px-3 py-1.5">
        {icon && <Icon name={icon} size={16} />}
        <Text variant="small" className="shrink">
          {text}
        </Text>
        <Icon name="chevron-down" size={14} />
      </View>
    </Touchable>
  );
}
