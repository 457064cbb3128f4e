import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { dismissBrowser } from 'expo-web-browser';
import { Platform } from 'react-native';

import { dismissShareSheet } from '../../modules/share-sheet';
import type { ScreenPrivacy } from '../services/screenPrivacy';

const MAX_BLUR_INTENSITY = 1;

export function createScreenPrivacy(): ScreenPrivacy {
  // Android has only FLAG_SECURE, which also blocks screenshots.
  const { enableProtection, disableProtection } =
    Platform.OS === 'ios'
      ? {
          enableProtection: () => enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY),
          disableProtection: disableAppSwitcherProtectionAsync,
        }
      : { enableProtection: preventScreenCaptureAsync, disableProtection: allowScreenCaptureAsync };
  return {
    async setProtectionEnabled(isEnabled) {
      // The library skips a repeated request on Android, although a recreated activity has lost
      // the flag, and adds a duplicate observer on iOS. Disabling first avoids both.
      await disableProtection();
      if (isEnabled) await enableProtection();
    },
    dismissNativeModals() {
      // On Android both belong to another app. dismissBrowser rejects if no page is open.
      if (Platform.OS === 'ios') Promise.allSettled([dismissShareSheet(), dismissBrowser()]);
    },
  };
}
