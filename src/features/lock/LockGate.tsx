import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { View } from 'react-native';

import { AppIcon } from '../../components/artwork/AppIcon';
import { Overlay } from '../../components/Overlay';
import { hasBackgroundTimedOut } from '../../domain/lock';
import { dismissToast, showErrorToast } from '../../hooks/toasts';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import type { LifecycleState } from '../../services/lifecycle';
import { AttemptCounterProvider } from './AttemptCounterProvider';
import { LockScreen } from './LockScreen';

/**
 * On return, the system draws the last frame before JavaScript can lock. This cover makes that
 * frame, and the app switcher's picture, free of personal content.
 */
function PrivacyCover(): ReactNode {
  return (
    <Overlay>
      <View className="flex-1 items-center justify-center bg-background">
        <AppIcon size={96} />
      </View>
    </Overlay>
  );
}

function useScreenProtection(isEnabled: boolean): void {
  const { screenPrivacy } = useServices();
  useEffect(() => {
    screenPrivacy.setProtectionEnabled(isEnabled).catch(() => {
      if (isEnabled) showErrorToast('Your phone may show Clearing in the app switcher.');
    });
  }, [isEnabled, screenPrivacy]);
}

/** While locked, unmounts `children`: a native picker or dialog would draw above a mere overlay. */
export function LockGate({ children }: PropsWithChildren): ReactNode {
  const { clock, lifecycle, screenPrivacy } = useServices();
  const { isLockEnabled } = useSettings();
  const [isAuthenticated, setIsAuthenticated] = useState(!isLockEnabled);
  const [isActive, setIsActive] = useState(true);
  // As the lock screen's key, it also discards a passcode recovery that was left unfinished.
  const [timeoutCount, setTimeoutCount] = useState(0);
  const backgroundedAt = useRef<Date | null>(null);
  useScreenProtection(isLockEnabled);

  const handleStateChange = useEffectEvent((state: LifecycleState) => {
    setIsActive(state === 'active');
    if (state === 'background') backgroundedAt.current ??= clock.getNow();
    if (state !== 'active' || !backgroundedAt.current) return;
    if (isLockEnabled && hasBackgroundTimedOut(backgroundedAt.current, clock.getNow())) {
      setIsAuthenticated(false);
      setTimeoutCount((count) => count + 1);
    }
    backgroundedAt.current = null;
  });
  useEffect(() => lifecycle.subscribe((state) => handleStateChange(state)), [lifecycle]);

  // Erasing the journal from the lock screen turns the lock off; a new passcode must not relock.
  if (!isLockEnabled && !isAuthenticated) setIsAuthenticated(true);
  const isLocked = isLockEnabled && !isAuthenticated;
  const isCovered = isLockEnabled && !isLocked && !isActive;

  // A toast is drawn above both, and can hold personal text or an Undo.
  useEffect(() => {
    if (isLocked || isCovered) dismissToast();
  }, [isLocked, isCovered]);

  // An open share sheet would hand the exported journal to whoever holds the phone.
  useEffect(() => {
    if (isLocked) screenPrivacy.dismissNativeModals();
  }, [isLocked, screenPrivacy]);

  return (
    <AttemptCounterProvider>
      {isLocked ? (
        <LockScreen key={timeoutCount} onUnlock={() => setIsAuthenticated(true)} />
      ) : (
        children
      )}
      {isCovered && <PrivacyCover />}
    </AttemptCounterProvider>
  );
}
