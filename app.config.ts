import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { dark, light } from './src/theme/colors.json';

const APPLICATION_ID = 'app.clearing.journal';
const FACE_ID_USAGE = 'Face ID unlocks your journal without your passcode.';

/** The project template and the libraries declare these, but the app does not use them. */
const BLOCKED_PERMISSIONS = [
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // Firebase Messaging, a dependency of expo-notifications.
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.WAKE_LOCK',
  'com.google.android.c2dm.permission.RECEIVE',
  // Install Referrer, a dependency of expo-application.
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // ShortcutBadger, a dependency of expo-notifications.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const config: ExpoConfig = {
  name: 'Clearing',
  slug: 'clearing',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/app.png',
  primaryColor: light.primary,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    appleTeamId: process.env.APPLE_TEAM_ID,
    infoPlist: { NSLocationDefaultAccuracyReduced: true },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
      backgroundColor: light.skyNeutral,
    },
    permissions: ['android.permission.health.READ_STEPS'],
    blockedPermissions: BLOCKED_PERMISSIONS,
  },
  plugins: [
    // Mods run in reverse order, so this one must precede expo-notifications.
    './plugins/withoutPushEntitlement',
    ['./plugins/withAccentColor', { light: light.primary, dark: dark.primary }],
    '@bacons/apple-targets',
    [
      '@kingstinct/react-native-healthkit',
      {
        background: false,
        NSHealthShareUsageDescription:
          'Clearing adds today’s step count to your check-ins. It stays on this phone.',
        // App Store Connect requires this key because the library links HealthKit's write API.
        NSHealthUpdateUsageDescription: 'Clearing never writes to Health.',
      },
    ],
    'react-native-health-connect',
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_USAGE }],
    'expo-localization',
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Clearing adds your area to a check-in, rounded to about a kilometer.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/icons/notification.png', color: light.primary }],
    // This plugin's backup rules also exclude the database from Android device transfers.
    ['expo-secure-store', { faceIDPermission: FACE_ID_USAGE }],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash-light.png',
        imageWidth: 160,
        backgroundColor: light.background,
        dark: { image: './assets/icons/splash-dark.png', backgroundColor: dark.background },
      },
    ],
    ['expo-sqlite', { useSQLCipher: true, enableFTS: false }],
  ],
};

export default config;
