import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';

import { createBiometrics } from './biometrics';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
}));

const { FINGERPRINT, FACIAL_RECOGNITION } = AuthenticationType;
const biometrics = createBiometrics();

test.each([
  ['only a phone passcode', SecurityLevel.SECRET, [FINGERPRINT], null],
  ['only a weak biometric', SecurityLevel.BIOMETRIC_WEAK, [FACIAL_RECOGNITION], null],
  ['a face', SecurityLevel.BIOMETRIC_STRONG, [FACIAL_RECOGNITION], 'face'],
  ['two sensors', SecurityLevel.BIOMETRIC_STRONG, [FACIAL_RECOGNITION, FINGERPRINT], 'fingerprint'],
])('reports the enrolled type with %s', async (_, level, types, expectedType) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(level);
  jest.mocked(supportedAuthenticationTypesAsync).mockResolvedValue(types);

  expect(await biometrics.getEnrolledType()).toBe(expectedType);
});

test('accepts a strong biometric and offers no fallback to the phone’s passcode', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });

  expect(await biometrics.authenticate()).toBe(true);
  expect(authenticateAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({
      disableDeviceFallback: true,
      fallbackLabel: '',
      biometricsSecurityLevel: 'strong',
    }),
  );
});

test('resolves to false when the user cancels', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: 'user_cancel' });

  expect(await biometrics.authenticate()).toBe(false);
});

test('rejects when the system has locked the sensor', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: 'lockout' });

  await expect(biometrics.authenticate()).rejects.toThrow('lockout');
});
