import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import type { HapticPattern, Haptics } from '../services/haptics';

const PLAY_FUNCTIONS: Record<HapticPattern, () => Promise<void>> = {
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function createHaptics(): Haptics {
  return {
    playPattern(pattern) {
      // Each pattern accompanies visible feedback, so a failure needs no message.
      PLAY_FUNCTIONS[pattern]().catch(() => {});
    },
  };
}
