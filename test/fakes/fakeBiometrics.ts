import type { Biometrics, BiometricType } from '../../src/services/biometrics';

export interface FakeBiometrics extends Biometrics {
  state: { enrolledType: BiometricType | null; isMatch: boolean };
}

export function createFakeBiometrics(): FakeBiometrics {
  const state: FakeBiometrics['state'] = { enrolledType: 'fingerprint', isMatch: false };
  return {
    state,
    getEnrolledType: async () => state.enrolledType,
    authenticate: async () => state.isMatch,
  };
}
