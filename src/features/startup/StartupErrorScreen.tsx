import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { ErrorScreen } from './ErrorScreen';
import type { StartupFailure } from './openJournal';

const TEXTS: Record<StartupFailure, { title: string; message: string }> = {
  unreadable: {
    title: 'Your journal didn’t open',
    message: 'Nothing has been changed. Try again, or restart your phone and check it has space.',
  },
  missingKey: {
    title: 'Your journal’s key is missing',
    message:
      'Nothing has been changed. Restart your phone, or start again and restore a backup file.',
  },
  newerVersion: {
    title: 'Please update Clearing',
    message: 'Your journal was saved by a newer version of the app. Nothing has been changed.',
  },
};

interface StartupErrorScreenProps {
  failure: StartupFailure;
  onRetry(): void;
  onReset(): void;
}

export function StartupErrorScreen({
  failure,
  onRetry,
  onReset,
}: StartupErrorScreenProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <ErrorScreen {...TEXTS[failure]} onRetry={onRetry}>
      <Button label="Start again empty" variant="plain" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmationSheet
          title="Erase your journal?"
          message="Every check-in on this phone will be erased for good. Only a backup file can bring them back."
          confirmLabel="Erase and start again"
          onConfirm={() => {
            setIsConfirming(false);
            onReset();
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </ErrorScreen>
  );
}
