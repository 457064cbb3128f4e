import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowButtonProps {
  /** Starts with `text`, and adds the name of the row. */
  label: string;
  text: string;
  onPress(): void;
}

/** A small text button for the `trailing` slot of a ListRow. */
export function RowButton({ label, text, onPress }: RowButtonProps): ReactNode {
  return (
    <Touchable label={label} onPress={onPress} className="min-h-11 justify-center">
      <View className="rounded-card bg-primaryTint px-3.5 py-2">
        <Text variant="smallStrong" color="primary">
          {text}
        </Text>
      </View>
    </Touchable>
  );
}
