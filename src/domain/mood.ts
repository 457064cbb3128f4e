export const MOODS = [1, 2, 3, 4, 5] as const;
export type Mood = (typeof MOODS)[number];

export const MOOD_LABELS: Record<Mood, string> = {
  1: 'Awful',
  2: 'Low',
  3: 'Okay',
  4: 'Good',
  5: 'Great',
};

export function isLowMood(mood: Mood): boolean {
  return mood <= 2;
}

/** Rounds `averageMood`, which is between 1 and 5, to a Mood. */
export function getNearestMood(averageMood: number): Mood {
  return Math.round(averageMood) as Mood;
}
