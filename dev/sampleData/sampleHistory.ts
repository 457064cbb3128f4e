import { upsertCheckIn } from '../../src/db/checkIns';
import { getRangeEndingOn, getWeekday, listDates } from '../../src/domain/calendar';
import { EMPTY_LOCATION, type EnergyLevel } from '../../src/domain/checkIn';
import { getNearestMood } from '../../src/domain/mood';
import { getLocalDate, type RecordedTime } from '../../src/domain/recordedTime';
import type { Database } from '../../src/services/database';
import { createRandom, type Random } from './random';
import {
  insertSampleTriggers,
  SAMPLE_LOCATIONS,
  SAMPLE_NOTES,
  SAMPLE_TRIGGER_NAMES,
  type SampleTriggerName,
} from './sampleContent';

const DAY_COUNT = 122;

/** How often each trigger occurs on a day, and how it shifts that day's mood. */
const TRIGGER_MODELS: Record<SampleTriggerName, { probability: number; effect: number }> = {
  Work: { probability: 0.55, effect: -0.3 },
  Sleep: { probability: 0.25, effect: -0.1 },
  Friends: { probability: 0.3, effect: 1 },
  Family: { probability: 0.2, effect: 0.1 },
  Outdoors: { probability: 0.25, effect: 0.4 },
  Exercise: { probability: 0.2, effect: 0.3 },
  Money: { probability: 0.1, effect: -0.4 },
  Health: { probability: 0.08, effect: -0.2 },
  News: { probability: 0.08, effect: -0.2 },
  Partner: { probability: 0.15, effect: 0.2 },
};

function clampToScale(value: number): number {
  return Math.min(5, Math.max(1, value));
}

function pickTriggerNames(random: Random, isWeekend: boolean): SampleTriggerName[] {
  return SAMPLE_TRIGGER_NAMES.filter(
    (name) =>
      !(isWeekend && name === 'Work') && random.getFraction() < TRIGGER_MODELS[name].probability,
  );
}

/** Inserts four invented months that end at `now`, in which friends and sleep affect the mood. */
export function insertSampleHistory(database: Database, now: RecordedTime): void {
  const random = createRandom(11);
  const triggerIds = insertSampleTriggers(database, random, now.createdAt);
  const { timeZoneOffsetMinutes } = now;
  const today = getLocalDate(now);
  let drift = 0;

  for (const localDate of listDates(getRangeEndingOn(today, DAY_COUNT))) {
    drift = drift * 0.6 + random.getGaussian() * 0.3;
    if (localDate !== today && random.getFraction() < 0.08) continue;

    const names = pickTriggerNames(random, getWeekday(localDate) >= 6);
    const sleepHours = random.getInteger(10, 17) / 2;
    const triggerEffect = names.reduce((sum, name) => sum + TRIGGER_MODELS[name].effect, 0);
    const dayMood = 3.35 + drift + triggerEffect - (sleepHours < 6 ? 1 : 0);
    const daySteps = Math.max(900, 6000 + (dayMood - 3.3) * 1700 + random.getGaussian() * 1500);
    const hours = localDate === today ? [8, 13] : random.pickItem([[20], [8, 19], [9, 13, 21]]);

    hours.forEach((hour, index) => {
      const minuteOfDay = hour * 60 + random.getInteger(0, 59);
      const createdAtMs = Date.parse(localDate) + (minuteOfDay - timeZoneOffsetMinutes) * 60_000;
      const createdAt = new Date(createdAtMs).toISOString();
      if (createdAt > now.createdAt) return;
      const mood = getNearestMood(clampToScale(dayMood + random.getGaussian() * 0.35));
      const isFromWatch = index === 1 && random.getFraction() < 0.3;
      upsertCheckIn(database, {
        id: random.createUuid(),
        createdAt,
        updatedAt: createdAt,
        timeZoneOffsetMinutes,
        mood,
        triggerIds: names
          .filter((_, nameIndex) => nameIndex % hours.length === index)
          .map((name) => triggerIds[name]),
        note: !isFromWatch && random.getFraction() < 0.5 ? random.pickItem(SAMPLE_NOTES[mood]) : '',
        energy: isFromWatch ? null : (clampToScale(mood + random.getInteger(-1, 1)) as EnergyLevel),
        sleepHours: index === 0 ? sleepHours : null,
        steps: Math.round((daySteps * (hour - 6)) / 15),
        ...(isFromWatch ? EMPTY_LOCATION : random.pickItem(SAMPLE_LOCATIONS)),
        source: isFromWatch ? 'watch' : 'phone',
      });
    });
  }
}
