import type { ReactNode } from 'react';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface InlineButtonProps {
  label: string;
  text: string;
  onPress(): void;
}

/** A small button at the end of a row or field. */
export function InlineButton({ label, text, onPress }: InlineButtonProps): ReactNode {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      className="my-1 min-h-11 justify-center rounded-inner bg-primaryTint px-4"
    >
      <Text variant="bodyStrong" color="primary">
        {text}
      </Text>
    </Touchable>
  );
}
