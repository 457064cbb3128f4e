import type { ReactNode } from 'react';

import { MAX_FAILED_ATTEMPTS } from '../../domain/lock';
import { useServices } from '../../hooks/useServices';
import { useAttemptCounter } from './AttemptCounterProvider';
import { verifyPasscode } from './passcode';
import { PasscodePrompt, type PasscodePromptProps } from './PasscodePrompt';

const FAILURE_MESSAGES = {
  mismatch: 'Wrong passcode.',
  unreadable: 'Couldn’t check your passcode.',
};

const MAX_ANNOUNCED_ATTEMPTS = 2;

function describeNextStep(failedAttemptCount: number): string {
  const remainingCount = MAX_FAILED_ATTEMPTS - failedAttemptCount;
  if (remainingCount < 1 || remainingCount > MAX_ANNOUNCED_ATTEMPTS) return 'Try again.';
  return `${remainingCount} more ${remainingCount === 1 ? 'try' : 'tries'} before a short wait.`;
}

interface CurrentPasscodePromptProps extends Omit<
  PasscodePromptProps,
  'blockedMessage' | 'onSubmit'
> {
  onVerified(): void | Promise<unknown>;
}

/** Asks for the stored passcode, under the attempt limit that every such prompt shares. */
export function CurrentPasscodePrompt({
  onVerified,
  ...promptProps
}: CurrentPasscodePromptProps): ReactNode {
  const services = useServices();
  const { remainingSeconds, recordFailure, recordSuccess } = useAttemptCounter();

  async function checkPasscode(passcode: string): Promise<string | null> {
    const result = await verifyPasscode(services, passcode);
    if (result !== 'match')
      return `${FAILURE_MESSAGES[result]} ${describeNextStep(recordFailure())}`;
    recordSuccess();
    await onVerified();
    return null;
  }

  return (
    <PasscodePrompt
      {...promptProps}
      blockedMessage={
        remainingSeconds > 0 ? `Too many tries. Try again in ${remainingSeconds} s.` : undefined
      }
      onSubmit={checkPasscode}
    />
  );
}
