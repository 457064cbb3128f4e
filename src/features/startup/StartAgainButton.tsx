import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';

/** The last resort on a screen that cannot open the journal. It asks before `onConfirm` erases. */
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
