import { nativeApplicationVersion } from 'expo-application';
import { Platform } from 'react-native';

import type { AppInfo } from '../services/analytics';

export function getAppInfo(): AppInfo {
  return {
    version: nativeApplicationVersion ?? '0.0.0',
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
  };
}
