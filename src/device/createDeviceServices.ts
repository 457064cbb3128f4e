import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Services } from '../services/services';
import { createAnalyticsTransport } from './analyticsTransport';
import { getAppInfo } from './appInfo';
import { createBiometrics } from './biometrics';
import { createClock } from './clock';
import { createCrypto } from './crypto';
import { createDatabaseStorage } from './databaseStorage';
import { DateTimePicker } from './DateTimePicker';
import { createFileTransfer } from './fileTransfer';
import { createHaptics } from './haptics';
import { createHealth } from './health';
import { createLifecycle } from './lifecycle';
import { createLinks } from './links';
import { createLocale } from './locale';
import { createLocation } from './location';
import { createNotifier } from './notifier';
import { createPasscodeStore } from './passcodeStore';
import { createScreenPrivacy } from './screenPrivacy';
import { createWatchTransport } from './watchTransport';

export function createDeviceServices(): Services {
  const clock = createClock();
  const passcodeStore = createPasscodeStore();
  return {
    analyticsTransport: createAnalyticsTransport(process.env.EXPO_PUBLIC_ANALYTICS_URL),
    appInfo: getAppInfo(),
    biometrics: createBiometrics(),
    clock,
    crypto: createCrypto(),
    databaseStorage: createDatabaseStorage(passcodeStore),
    fileTransfer: createFileTransfer(),
    haptics: createHaptics(),
    health: createHealth(clock),
    lifecycle: createLifecycle(),
    links: createLinks(),
    locale: createLocale(),
    location: createLocation(clock),
    notifier: createNotifier(),
    passcodeStore,
    screenPrivacy: createScreenPrivacy(),
    watchTransport: createWatchTransport(),
    DateTimePicker,
    SafeAreaProvider,
  };
}
