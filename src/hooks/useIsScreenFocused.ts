import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';

/** Like React Navigation's useIsFocused, but true outside a navigator, as on the lock screen. */
export function useIsScreenFocused(): boolean {
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribeFromFocus = navigation?.addListener('focus', listener);
      const unsubscribeFromBlur = navigation?.addListener('blur', listener);
      return () => {
        unsubscribeFromFocus?.();
        unsubscribeFromBlur?.();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}
