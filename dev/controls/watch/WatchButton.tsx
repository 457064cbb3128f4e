import type { ReactNode } from 'react';

import { Text } from '../../../src/components/Text';
import { Touchable } from '../../../src/components/Touchable';

interface WatchButtonProps {
  label: string;
  isDisabled?: boolean;
  onPress(): void;
}

export function WatchButton({ label, isDisabled = false, onPress }: WatchButtonProps): ReactNode {
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={`h-11 w-38 items-center justify-center self-center rounded-full ${isDisabled ? 'bg-surface' : 'bg-primary'}`}
    >
      <Text variant="bodyStrong" color={isDisabled ? 'textSecondary' : 'primaryForeground'}>
        {label}
      </Text>
    </Touchable>
  );
}
