import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';

/** Calls `onConfirm`, which erases the journal, after a confirmation. Used on error screens. */
export function StartAgainButton({ onConfirm }: { onConfirm(): void }): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button label="Start again empty" variant="plain" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmationSheet
          title="Erase your journal?"
          message="Every check-in on this phone will be erased for good. Only a backup file can bring them back."
          confirmLabel="Erase and start again"
          onConfirm={() => {
            setIsConfirming(false);
            onConfirm();
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
