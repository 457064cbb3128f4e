import { useEffect, useEffectEvent } from 'react';

import { useServices } from './useServices';

/** While mounted, calls `onPress` for Android's Back button in place of its default action. */
export function useBackButton(onPress: () => void): void {
  const { lifecycle } = useServices();
  const handlePress = useEffectEvent(onPress);
  useEffect(() => lifecycle.interceptBackButton(() => handlePress()), [lifecycle]);
}
