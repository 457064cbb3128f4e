// Reanimated skips each animation while the system's reduced-motion setting is on.
export const durations = { short: 140, medium: 240, long: 420 } as const;

export const springConfig = { damping: 13, stiffness: 220, mass: 0.9 } as const;

export const PRESSED_SCALE = 0.97;
export const PRESSED_OPACITY = 0.75;
