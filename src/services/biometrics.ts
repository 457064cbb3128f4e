export type BiometricType = 'face' | 'fingerprint';

export interface Biometrics {
  /** Resolves to null if no strong biometric is enrolled. */
  getEnrolledType(): Promise<BiometricType | null>;
  /** Resolves to true on a match. Never falls back to the phone's own passcode. */
  authenticate(): Promise<boolean>;
}
