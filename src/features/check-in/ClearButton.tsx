import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';

/** Empties an optional field. The negative margin aligns its icon with the card's padding. */
export function ClearButton({ label, onPress }: { label: string; onPress(): void }): ReactNode {
  return (
    <View className="-ml-1 -mr-3">
      <IconButton label={label} icon="close-circle" variant="muted" onPress={onPress} />
    </View>
  );
}
