import { upsertTrigger } from '../../src/db/triggers';
import type { CheckInLocation } from '../../src/domain/checkIn';
import type { Mood } from '../../src/domain/mood';
import type { Database } from '../../src/services/database';
import type { Random } from './random';

export const SAMPLE_TRIGGER_NAMES = [
  'Work',
  'Sleep',
  'Friends',
  'Family',
  'Outdoors',
  'Exercise',
  'Money',
  'Health',
  'News',
  'Partner',
] as const;

export type SampleTriggerName = (typeof SAMPLE_TRIGGER_NAMES)[number];

export const SAMPLE_NOTES: Record<Mood, string[]> = {
  1: ['Couldn’t get going at all.', 'Everything felt like too much today.'],
  2: ['Deadline moved up again.', 'Awake at four, thinking in circles.', 'Snapped at someone.'],
  3: ['An ordinary day.', 'Slow start, better after lunch.', 'Read for an hour at the café.'],
  4: [
    'Walked the long way home. The light on the river was lovely.',
    'Finally sent the report.',
    'Cooked something proper for once.',
  ],
  5: ['Laughed until it hurt.', 'Sun all afternoon, and nowhere to be.'],
};

export const SAMPLE_LOCATIONS: CheckInLocation[] = [
  { latitude: 45.51, longitude: -122.67, placeName: 'Riverside, Portland' },
  { latitude: 45.53, longitude: -122.68, placeName: 'Pearl District, Portland' },
  { latitude: 45.51, longitude: -122.6, placeName: 'Mount Tabor, Portland' },
];

/** Returns the ids of the inserted triggers, by name. */
export function insertSampleTriggers(
  database: Database,
  random: Random,
  createdAt: string,
): Record<SampleTriggerName, string> {
  const entries = SAMPLE_TRIGGER_NAMES.map((name) => [
    name,
    upsertTrigger(database, { id: random.createUuid(), name, createdAt }),
  ]);
  return Object.fromEntries(entries);
}
