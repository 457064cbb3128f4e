import type { PropsWithChildren, ReactNode } from 'react';

import { Text } from './Text';

/** Explanatory text below a card or a field. */
export function Footnote({ children }: PropsWithChildren): ReactNode {
  return (
    <Text variant="caption" color="textSecondary" className="px-1">
      {children}
    </Text>
  );
}
