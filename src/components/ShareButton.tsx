import type { ReactNode } from 'react';

import { useBusyState } from '../hooks/useBusyState';
import { Button } from './Button';

interface ShareButtonProps {
  label: string;
  busyLabel: string;
  emptyLabel: string;
  /** Disables the button and shows `emptyLabel`. */
  isEmpty: boolean;
  /** Builds and shares the file. Called after the busy state has been painted. */
  onShare(): Promise<void>;
}

export function ShareButton({
  label,
  busyLabel,
  emptyLabel,
  isEmpty,
  onShare,
}: ShareButtonProps): ReactNode {
  const { isBusy, runWhileBusy } = useBusyState();
  if (isEmpty) return <Button label={emptyLabel} isDisabled onPress={onShare} />;
  return (
    <Button
      label={isBusy ? busyLabel : label}
      icon="share-outline"
      isBusy={isBusy}
      onPress={() => runWhileBusy(onShare)}
    />
  );
}
