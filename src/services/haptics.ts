export type HapticPattern = 'light' | 'success' | 'error';

export interface Haptics {
  /** Never throws. */
  playPattern(pattern: HapticPattern): void;
}
