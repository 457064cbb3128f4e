import { AndroidConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { generateNativeProjects, listLinkedPackages } from './prebuild';

const APPLE_TEAM_ID = 'ABCDE12345';
const MANIFEST_PATH = 'src/main/AndroidManifest.xml';

const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  // expo-screen-capture registers a capture callback at startup.
  'android.permission.DETECT_SCREEN_CAPTURE',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.VIBRATE',
  'android.permission.health.READ_STEPS',
];

const EXPECTED_USAGE_KEYS = [
  'NSFaceIDUsageDescription',
  'NSHealthShareUsageDescription',
  'NSHealthUpdateUsageDescription',
  // expo-dev-launcher adds this key, and a build phase that removes it from release builds.
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
];

const IOS_ONLY_PACKAGES = [
  '@kingstinct/react-native-healthkit',
  'backup-exclusion',
  'share-sheet',
  'react-native-nitro-modules',
  'react-native-watch-connectivity',
];

const projectDirectory = generateNativeProjects(APPLE_TEAM_ID);
const appManifestPath = path.join(projectDirectory, 'android/app', MANIFEST_PATH);
const androidPackages = listLinkedPackages('android');
const iosPackages = listLinkedPackages('ios');

function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

/** Returns the first capture group of each match of `pattern`, sorted and without duplicates. */
function listCaptures(text: string, pattern: RegExp): string[] {
  return [...new Set(Array.from(text.matchAll(pattern), (match) => String(match[1])))].sort();
}

/** Merges as Gradle does. The manifests of Maven dependencies are not available before a build. */
async function listMergedPermissions(): Promise<string[]> {
  const libraryManifestPaths = androidPackages
    .flatMap(({ androidDirectories }) => androidDirectories)
    .map((directory) => path.join(directory, MANIFEST_PATH))
    .filter(existsSync);
  const manifests = await Promise.all(
    [appManifestPath, ...libraryManifestPaths].map(AndroidConfig.Manifest.readAndroidManifestAsync),
  );
  const entries = manifests.flatMap(({ manifest }) => [
    ...(manifest['uses-permission'] ?? []),
    ...(manifest['uses-permission-sdk-23'] ?? []),
  ]);
  const names = new Set(entries.map(({ $ }) => $['android:name']));
  for (const { $ } of entries) {
    if ($['tools:node'] === 'remove') names.delete($['android:name']);
  }
  return [...names].sort();
}

test('Android requests exactly the expected permissions', async () => {
  assert.deepEqual(await listMergedPermissions(), EXPECTED_ANDROID_PERMISSIONS);
});

test('Android disables backups and limits device transfers', async () => {
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(appManifestPath);
  const attributes = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$;
  assert.equal(attributes['android:allowBackup'], 'false');
  assert.equal(
    attributes['android:dataExtractionRules'],
    '@xml/secure_store_data_extraction_rules',
  );
});

test('Android has the minimum SDK and the intents that Health Connect requires', () => {
  assert.match(readProjectFile('android/gradle.properties'), /^android\.minSdkVersion=26$/m);
  const manifest = readFileSync(appManifestPath, 'utf8');
  assert.match(manifest, /androidx\.health\.ACTION_SHOW_PERMISSIONS_RATIONALE/);
  assert.match(manifest, /android\.intent\.action\.VIEW_PERMISSION_USAGE/);
});

test('the iOS-only packages are linked on iOS and not on Android', () => {
  const [iosNames, androidNames] = [iosPackages, androidPackages].map((packages) =>
    IOS_ONLY_PACKAGES.filter((name) => packages.some((linked) => linked.name === name)),
  );
  assert.deepEqual(iosNames, IOS_ONLY_PACKAGES);
  assert.deepEqual(androidNames, []);
});

test('both platforms build SQLCipher', () => {
  assert.match(readProjectFile('android/gradle.properties'), /^expo\.sqlite\.useSQLCipher=true$/m);
  const podProperties = JSON.parse(readProjectFile('ios/Podfile.properties.json'));
  assert.equal(podProperties['expo.sqlite.useSQLCipher'], 'true');
});

test('iOS has exactly the expected usage strings, and none is a plugin default', () => {
  const infoPlist = readProjectFile('ios/Clearing/Info.plist');
  assert.deepEqual(listCaptures(infoPlist, /<key>(\w+UsageDescription)</g), EXPECTED_USAGE_KEYS);
  assert.deepEqual(listCaptures(infoPlist, /<string>(Allow .*|.* wants to .*)</g), []);
});

test('iOS has no background mode and does not expose its documents', () => {
  const keyPattern = /<key>(UIBackgroundModes|UIFileSharingEnabled)</g;
  assert.deepEqual(listCaptures(readProjectFile('ios/Clearing/Info.plist'), keyPattern), []);
});

test('HealthKit is the only iOS entitlement', () => {
  const entitlements = readProjectFile('ios/Clearing/Clearing.entitlements');
  assert.deepEqual(listCaptures(entitlements, /<key>(.+)</g), ['com.apple.developer.healthkit']);
});

test('the iOS app embeds the watch app, and both use APPLE_TEAM_ID', () => {
  const project = readProjectFile('ios/Clearing.xcodeproj/project.pbxproj');
  assert.deepEqual(listCaptures(project, /PRODUCT_BUNDLE_IDENTIFIER = "?([\w.]+)/g), [
    'app.clearing.journal',
    'app.clearing.journal.watchkitapp',
  ]);
  assert.deepEqual(listCaptures(project, /SDKROOT = (\w+)/g), ['iphoneos', 'watchos']);
  assert.deepEqual(listCaptures(project, /(\w+\.app) in Embed Watch Content/g), [
    'ClearingWatch.app',
  ]);
  assert.deepEqual(listCaptures(project, /DEVELOPMENT_TEAM = "?(\w*)/g), [APPLE_TEAM_ID]);
});
