import type { PropsWithChildren, ReactNode } from 'react';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

export const PHONE_FRAME = { x: 0, y: 0, width: 390, height: 844 };
const PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

/** Provides the measurements of a phone with a notch and a home indicator. */
export function FakeSafeAreaProvider({ children }: PropsWithChildren): ReactNode {
  return (
    <SafeAreaFrameContext value={PHONE_FRAME}>
      <SafeAreaInsetsContext value={PHONE_INSETS}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
