import { millisecondsInDay } from 'date-fns/constants';

import { upsertCheckIn } from '../../src/db/checkIns';
import { ENERGY_LEVELS } from '../../src/domain/checkIn';
import { MOODS } from '../../src/domain/mood';
import type { RecordedTime } from '../../src/domain/recordedTime';
import type { Database } from '../../src/services/database';
import { createRandom } from './random';
import { insertSampleTriggers, SAMPLE_LOCATIONS, SAMPLE_NOTES } from './sampleContent';

const CHECK_INS_PER_DAY = 3;
const MAX_DAY_COUNT = 3650;
const NOTE_PROBABILITY = 0.4;

/**
 * Inserts `checkInCount` random check-ins that end at `now`: three a day, or more once they span
 * ten years. Each has two triggers, and 40% have a note.
 */
export function insertLargeHistory(
  database: Database,
  now: RecordedTime,
  checkInCount: number,
  seed = 1,
): void {
  const random = createRandom(seed);
  const triggerIds = Object.values(insertSampleTriggers(database, random, now.createdAt));
  const dayCount = Math.min(checkInCount / CHECK_INS_PER_DAY, MAX_DAY_COUNT);
  const intervalMs = (dayCount * millisecondsInDay) / checkInCount;

  for (let index = checkInCount - 1; index >= 0; index -= 1) {
    const createdAt = new Date(Date.parse(now.createdAt) - index * intervalMs).toISOString();
    const mood = random.pickItem(MOODS);
    const firstTriggerId = random.pickItem(triggerIds);
    upsertCheckIn(database, {
      id: random.createUuid(),
      createdAt,
      updatedAt: createdAt,
      timeZoneOffsetMinutes: now.timeZoneOffsetMinutes,
      mood,
      triggerIds: [
        firstTriggerId,
        random.pickItem(triggerIds.filter((id) => id !== firstTriggerId)),
      ],
      note: random.getFraction() < NOTE_PROBABILITY ? random.pickItem(SAMPLE_NOTES[mood]) : '',
      energy: random.pickItem(ENERGY_LEVELS),
      sleepHours: random.getInteger(9, 18) / 2,
      steps: random.getInteger(300, 14_000),
      ...random.pickItem(SAMPLE_LOCATIONS),
      source: 'phone',
    });
  }
}
