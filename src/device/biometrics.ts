import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
  type LocalAuthenticationError,
} from 'expo-local-authentication';

import type { Biometrics } from '../services/biometrics';

/** Errors that the system prompt has already displayed, or that the user caused. */
const DECLINED_ERRORS: LocalAuthenticationError[] = [
  'user_cancel',
  'system_cancel',
  'app_cancel',
  'user_fallback',
  'authentication_failed',
  'timeout',
];

export function createBiometrics(): Biometrics {
  return {
    async getEnrolledType() {
      if ((await getEnrolledLevelAsync()) !== SecurityLevel.BIOMETRIC_STRONG) return null;
      // Android lists hardware, not enrollments. Beside a fingerprint reader, a face is rarely strong.
      const types = await supportedAuthenticationTypesAsync();
      return types.includes(AuthenticationType.FINGERPRINT) ? 'fingerprint' : 'face';
    },
    async authenticate() {
      const result = await authenticateAsync({
        promptMessage: 'Unlock Clearing',
        // The device passcode must not unlock the app.
        disableDeviceFallback: true,
        fallbackLabel: '',
        biometricsSecurityLevel: 'strong',
      });
      if (result.success || DECLINED_ERRORS.includes(result.error)) return result.success;
      throw new Error(`Biometric authentication failed with error "${result.error}"`);
    },
  };
}
