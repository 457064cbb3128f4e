import type { Services } from '../../src/services/services';
import {
  createFakeAnalyticsTransport,
  type FakeAnalyticsTransport,
} from './fakeAnalyticsTransport';
import { createFakeBiometrics, type FakeBiometrics } from './fakeBiometrics';
import { createFakeClock, type FakeClock } from './fakeClock';
import { createFakeCrypto } from './fakeCrypto';
import type { FakeDatabaseStorage } from './fakeDatabaseStorage';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { createFakeFileTransfer, type FakeFileTransfer } from './fakeFileTransfer';
import { createFakeHaptics, type FakeHaptics } from './fakeHaptics';
import { createFakeHealth, type FakeHealth } from './fakeHealth';
import { createFakeLifecycle, type FakeLifecycle } from './fakeLifecycle';
import { createFakeLinks, type FakeLinks } from './fakeLinks';
import { createFakeLocale, type FakeLocale } from './fakeLocale';
import { createFakeLocation, type FakeLocation } from './fakeLocation';
import { createFakeNotifier, type FakeNotifier } from './fakeNotifier';
import { createFakePasscodeStore, type FakePasscodeStore } from './fakePasscodeStore';
import { FakeSafeAreaProvider } from './FakeSafeAreaProvider';
import { createFakeScreenPrivacy, type FakeScreenPrivacy } from './fakeScreenPrivacy';
import { createFakeWatchTransport, type FakeWatchTransport } from './fakeWatchTransport';

/** A fake's `state` is plain data that tests and the preview's control panel may change. */
export interface FakeServices extends Services {
  analyticsTransport: FakeAnalyticsTransport;
  biometrics: FakeBiometrics;
  clock: FakeClock;
  databaseStorage: FakeDatabaseStorage;
  fileTransfer: FakeFileTransfer;
  haptics: FakeHaptics;
  health: FakeHealth;
  lifecycle: FakeLifecycle;
  links: FakeLinks;
  locale: FakeLocale;
  location: FakeLocation;
  notifier: FakeNotifier;
  passcodeStore: FakePasscodeStore;
  screenPrivacy: FakeScreenPrivacy;
  watchTransport: FakeWatchTransport;
}

export function createFakeServices(databaseStorage: FakeDatabaseStorage): FakeServices {
  return {
    analyticsTransport: createFakeAnalyticsTransport(),
    appInfo: { version: '1.0.0', platform: 'ios' },
    biometrics: createFakeBiometrics(),
    clock: createFakeClock(),
    crypto: createFakeCrypto(),
    databaseStorage,
    fileTransfer: createFakeFileTransfer(),
    haptics: createFakeHaptics(),
    health: createFakeHealth(),
    lifecycle: createFakeLifecycle(),
    links: createFakeLinks(),
    locale: createFakeLocale(),
    location: createFakeLocation(),
    notifier: createFakeNotifier(),
    passcodeStore: createFakePasscodeStore(),
    screenPrivacy: createFakeScreenPrivacy(),
    watchTransport: createFakeWatchTransport(),
    DateTimePicker: FakeDateTimePicker,
    SafeAreaProvider: FakeSafeAreaProvider,
  };
}
