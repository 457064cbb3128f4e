export type BiometricType = 'face' | 'fingerprint';

export interface Biometrics {
  /** Resolves to null if no strong biometric is enrolled. */
  getEnrolledType(): Promise<BiometricType | null>;
  /**
   * Resolves to true on a match and to false on a mismatch or a cancellation. Rejects if the sensor
   * cannot be used. Never falls back to the phone's own passcode.
   */
  authenticate(): Promise<boolean>;
}
