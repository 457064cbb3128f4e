import type { PropsWithChildren, ReactNode } from 'react';

export function ReminderProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
