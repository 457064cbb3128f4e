import { openSettings, openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import type { Links } from '../services/links';

function createSmsUrl(phoneNumber: string, body: string | null): string {
  if (body === null) return `sms:${phoneNumber}`;
  // Messages on iOS reads the body after "&"; Android follows RFC 5724.
  const separator = Platform.OS === 'ios' ? '&' : '?';
  return `sms:${phoneNumber}${separator}body=${encodeURIComponent(body)}`;
}

/** Never calls canOpenURL, which is false for any scheme that the app has not declared. */
export function createLinks(): Links {
  return {
    async dialNumber(phoneNumber) {
      await openURL(`tel:${phoneNumber}`);
    },
    async composeTextMessage(phoneNumber, body) {
      await openURL(createSmsUrl(phoneNumber, body));
    },
    async openWebPage(url) {
      await openBrowserAsync(url);
    },
    openSystemSettings: openSettings,
  };
}
