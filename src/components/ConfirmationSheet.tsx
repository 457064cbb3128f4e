import type { ReactNode } from 'react';

import { Button } from './Button';
import { IconBadge } from './Icon';
import { Sheet } from './Sheet';

interface ConfirmationSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before an action that loses data. */
export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
}: ConfirmationSheetProps): ReactNode {
  return (
    <Sheet
      title={title}
      message={message}
      artwork={<IconBadge name="trash-outline" size={56} tone="danger" />}
      onClose={onCancel}
    >
      <Button label={confirmLabel} variant="danger" onPress={onConfirm} />
      <Button label={cancelLabel} variant="plain" onPress={onCancel} />
    </Sheet>
  );
}
