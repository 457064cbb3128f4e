import type { ComponentType, PropsWithChildren } from 'react';

import type { AnalyticsTransport, AppInfo } from './analytics';
import type { Biometrics } from './biometrics';
import type { Clock } from './clock';
import type { Crypto } from './crypto';
import type { DatabaseStorage } from './database';
import type { DateTimePickerProps } from './dateTimePicker';
import type { FileTransfer } from './fileTransfer';
import type { Haptics } from './haptics';
import type { Health } from './health';
import type { Lifecycle } from './lifecycle';
import type { Links } from './links';
import type { Locale } from './locale';
import type { Location } from './location';
import type { Notifier } from './notifier';
import type { PasscodeStore } from './passcodeStore';
import type { ScreenPrivacy } from './screenPrivacy';
import type { WatchTransport } from './watchTransport';

/** Everything that touches the device. The entry point passes one implementation to <App>. */
export interface Services {
  analyticsTransport: AnalyticsTransport;
  appInfo: AppInfo;
  biometrics: Biometrics;
  clock: Clock;
  crypto: Crypto;
  databaseStorage: DatabaseStorage;
  fileTransfer: FileTransfer;
  haptics: Haptics;
  health: Health;
  lifecycle: Lifecycle;
  links: Links;
  locale: Locale;
  location: Location;
  notifier: Notifier;
  passcodeStore: PasscodeStore;
  screenPrivacy: ScreenPrivacy;
  /** Null on Android. */
  watchTransport: WatchTransport | null;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  SafeAreaProvider: ComponentType<PropsWithChildren>;
}
