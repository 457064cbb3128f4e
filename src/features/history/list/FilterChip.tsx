import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MenuChip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';

interface FilterChipProps {
  name: string;
  /** The filter's value, or null while it is off. */
  valueText: string | null;
  onOpen(): void;
  onClear(): void;
}

export function FilterChip({ name, valueText, onOpen, onClear }: FilterChipProps): ReactNode {
  if (valueText === null) return <MenuChip label={`${name} filter`} text={name} onPress={onOpen} />;
  return (
    <View className="max-w-full flex-row">
      <View className="absolute inset-x-0 inset-y-[5px] rounded-card bg-primary" />
      <Touchable
        label={`${name} filter, ${valueText}`}
        onPress={onOpen}
        className="min-h-11 min-w-11 shrink justify-center py-3 pl-3.5"
      >
        <Text variant="smallStrong" color="primaryForeground" numberOfLines={1}>
          {valueText}
        </Text>
      </Touchable>
      <Touchable
        label={`Clear ${name.toLowerCase()} filter`}
        onPress={onClear}
        className="-ml-1.5 w-11 items-center justify-center"
      >
        <Icon name="close" size={18} color="primaryForeground" />
      </Touchable>
    </View>
  );
}
