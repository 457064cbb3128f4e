import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { ConfirmationSheet } from './ConfirmationSheet';

interface DiscardGuardProps {
  isActive: boolean;
  title: string;
  /** Checked when the user leaves. If it returns false, the screen closes without confirmation. */
  hasUnsavedInput?(): boolean;
  onDiscard?(): void;
}

/** While active, asks before the screen is closed by any route: button, gesture or Back. */
export function DiscardGuard({
  isActive,
  title,
  hasUnsavedInput = () => true,
  onDiscard,
}: DiscardGuardProps): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  function discardInput(action: NavigationAction): void {
    setBlockedAction(null);
    onDiscard?.();
    navigation.dispatch(action);
  }

  usePreventRemove(isActive, ({ data }) => {
    if (hasUnsavedInput()) setBlockedAction(data.action);
    else discardInput(data.action);
  });

  if (!blockedAction) return null;
  return (
    <ConfirmationSheet
      title={title}
      message="What you entered hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => discardInput(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
