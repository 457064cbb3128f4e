import { dismissBrowser } from 'expo-web-browser';
import { Platform } from 'react-native';

import { dismissShareSheet } from '../../modules/share-sheet';
import { createScreenPrivacy } from './screenPrivacy';

const mockWindow = { hasSecureFlag: false, blurIntensity: 0 };

// Only the native module is replaced, so that the library's own request bookkeeping runs.
jest.mock('expo-screen-capture/build/ExpoScreenCapture', () => ({
  preventScreenCapture: async () => (mockWindow.hasSecureFlag = true),
  allowScreenCapture: async () => (mockWindow.hasSecureFlag = false),
  enableAppSwitcherProtection: async (intensity: number) => (mockWindow.blurIntensity = intensity),
  disableAppSwitcherProtection: async () => (mockWindow.blurIntensity = 0),
}));

jest.mock('../../modules/share-sheet', () => ({ dismissShareSheet: jest.fn() }));
jest.mock('expo-web-browser', () => ({
  dismissBrowser: jest.fn().mockRejectedValue(new Error('WebBrowserNotOpenException')),
}));

function createForPlatform(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  return createScreenPrivacy();
}

beforeEach(() => Object.assign(mockWindow, { hasSecureFlag: false, blurIntensity: 0 }));

test.each([
  ['ios', { hasSecureFlag: false, blurIntensity: 1 }],
  ['android', { hasSecureFlag: true, blurIntensity: 0 }],
] as const)('enables and disables the protection that %s offers', async (platform, expected) => {
  const screenPrivacy = createForPlatform(platform);

  await screenPrivacy.setProtectionEnabled(true);
  expect(mockWindow).toEqual(expected);

  await screenPrivacy.setProtectionEnabled(false);
  expect(mockWindow).toEqual({ hasSecureFlag: false, blurIntensity: 0 });
});

test('sets the flag again on a recreated Android activity', async () => {
  const screenPrivacy = createForPlatform('android');
  await screenPrivacy.setProtectionEnabled(true);
  mockWindow.hasSecureFlag = false;

  await screenPrivacy.setProtectionEnabled(true);

  expect(mockWindow.hasSecureFlag).toBe(true);
});

test.each([
  ['ios', 1],
  ['android', 0],
] as const)('on %s, dismisses the share sheet and the browser %d times', (platform, callCount) => {
  jest.clearAllMocks();

  createForPlatform(platform).dismissNativeModals();

  expect(dismissShareSheet).toHaveBeenCalledTimes(callCount);
  expect(dismissBrowser).toHaveBeenCalledTimes(callCount);
});
