import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../../components/IconButton';

interface PagingArrowsProps {
  unit: 'period' | 'month';
  hasEarlier: boolean;
  hasLater: boolean;
  onMove(direction: -1 | 1): void;
}

export function PagingArrows({ unit, hasEarlier, hasLater, onMove }: PagingArrowsProps): ReactNode {
  return (
    <View className="-my-2 -mr-3.5 flex-row">
      <IconButton
        label={`Earlier ${unit}`}
        icon="chevron-back"
        isDisabled={!hasEarlier}
        onPress={() => onMove(-1)}
      />
      <IconButton
        label={`Later ${unit}`}
        icon="chevron-forward"
        isDisabled={!hasLater}
        onPress={() => onMove(1)}
      />
    </View>
  );
}
