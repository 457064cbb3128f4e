import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
  type LocalAuthenticationError,
} from 'expo-local-authentication';

import type { Biometrics } from '../services/biometrics';

/** The system's prompt has already told the user about these. */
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
        // Whoever knows the phone's passcode must not get into the journal with it.
        disableDeviceFallback: true,
        fallbackLabel: '',
        biometricsSecurityLevel: 'strong',
      });
      if (result.success || DECLINED_ERRORS.includes(result.error)) return result.success;
      throw new Error(`Biometric authentication failed with error "${result.error}"`);
    },
  };
}
