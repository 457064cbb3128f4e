import type { ScreenPrivacy } from '../../src/services/screenPrivacy';

export interface FakeScreenPrivacy extends ScreenPrivacy {
  state: { isProtectionEnabled: boolean };
}

export function createFakeScreenPrivacy(): FakeScreenPrivacy {
  const state = { isProtectionEnabled: false };
  return {
    state,
    async setProtectionEnabled(isEnabled) {
      state.isProtectionEnabled = isEnabled;
    },
    dismissNativeModals() {},
  };
}
