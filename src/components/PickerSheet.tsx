import type { ReactNode } from 'react';

import { Button } from './Button';
import { Sheet } from './Sheet';

interface PickerSheetProps {
  title: string;
  onConfirm(): void;
  onCancel(): void;
  children: ReactNode;
}

/** Frames a control whose value applies only after Done. */
export function PickerSheet({ title, onConfirm, onCancel, children }: PickerSheetProps): ReactNode {
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <>
          <Button label="Done" onPress={onConfirm} />
          <Button label="Cancel" variant="plain" onPress={onCancel} />
        </>
      }
    >
      {children}
    </Sheet>
  );
}
