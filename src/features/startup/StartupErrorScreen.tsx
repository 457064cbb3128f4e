import type { ReactNode } from 'react';

import { ErrorScreen } from './ErrorScreen';
import type { StartupFailure } from './openJournal';
import { StartAgainButton } from './StartAgainButton';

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
  return (
    <ErrorScreen {...TEXTS[failure]} onRetry={onRetry}>
      <StartAgainButton onConfirm={onReset} />
    </ErrorScreen>
  );
}
