import {
  listDaySummaries,
  listTriggerDates,
  type DaySummary,
  type TriggerDates,
} from '../../../db/historyAggregates';
import { getRangeEndingOn, getWeekday, type LocalDate } from '../../../domain/calendar';
import type { Database } from '../../../services/database';
import { getAssociationScore, getMean } from './statistics';

export const FINDINGS_DAY_COUNT = 90;
export const SHORT_SLEEP_HOURS = 6;

const MAX_FINDING_COUNT = 3;
const MIN_GROUP_DAY_COUNT = 5;
const MIN_MOOD_DIFFERENCE = 0.3;
const BASE_SCORE_THRESHOLD = 3;
/** The number of comparisons for which BASE_SCORE_THRESHOLD is calibrated. */
const BASE_COMPARISON_COUNT = 14;
const SATURDAY = 6;

export type Factor = { kind: 'trigger'; name: string } | { kind: 'shortSleep' | 'weekend' };

interface DayGroup {
  averageMood: number;
  dayCount: number;
}

export interface Finding {
  factor: Factor;
  daysWith: DayGroup;
  daysWithout: DayGroup;
}

interface Candidate {
  factor: Factor;
  /** The days on which the factor is known, oldest first. */
  days: DaySummary[];
  hasFactor(day: DaySummary): boolean;
}

interface Comparison {
  finding: Finding;
  /** The absolute difference of the two average moods. */
  difference: number;
  /** The evidence for a link in the direction of the difference, in standard deviations. */
  score: number;
}

function listCandidates(days: DaySummary[], triggers: TriggerDates[]): Candidate[] {
  return [
    ...triggers.map(({ name, localDates }): Candidate => ({
      factor: { kind: 'trigger', name },
      days,
      hasFactor: ({ localDate }) => localDates.has(localDate),
    })),
    {
      factor: { kind: 'shortSleep' },
      days: days.filter(({ sleepHours }) => sleepHours !== null),
      hasFactor: ({ sleepHours }) => sleepHours !== null && sleepHours < SHORT_SLEEP_HOURS,
    },
    {
      factor: { kind: 'weekend' },
      days,
      hasFactor: ({ localDate }) => getWeekday(localDate) >= SATURDAY,
    },
  ];
}

/** Returns null if either side has too few days. */
function compareDays({ factor, days, hasFactor }: Candidate): Comparison | null {
  const moods = days.map(({ averageMood }) => averageMood);
  const flags = days.map(hasFactor);
  const moodsWith = moods.filter((_, index) => flags[index]);
  const moodsWithout = moods.filter((_, index) => !flags[index]);
  if (Math.min(moodsWith.length, moodsWithout.length) < MIN_GROUP_DAY_COUNT) return null;

  const daysWith = { averageMood: getMean(moodsWith), dayCount: moodsWith.length };
  const daysWithout = { averageMood: getMean(moodsWithout), dayCount: moodsWithout.length };
  const difference = daysWith.averageMood - daysWithout.averageMood;
  return {
    finding: { factor, daysWith, daysWithout },
    difference: Math.abs(difference),
    score: Math.sign(difference) * getAssociationScore(moods, flags.map(Number)),
  };
}

/**
 * The tail of the score falls roughly as exp(-score² / 2), so this threshold keeps the chance of
 * any false finding level when `comparisonCount` exceeds BASE_COMPARISON_COUNT.
 */
function getScoreThreshold(comparisonCount: number): number {
  const excessRatio = Math.max(1, comparisonCount / BASE_COMPARISON_COUNT);
  return Math.sqrt(BASE_SCORE_THRESHOLD ** 2 + 2 * Math.log(excessRatio));
}

/** Returns up to three findings, largest difference first. `days` is oldest first. */
export function detectFindings(days: DaySummary[], triggers: TriggerDates[]): Finding[] {
  const comparisons = listCandidates(days, triggers).flatMap(
    (candidate) => compareDays(candidate) ?? [],
  );
  const scoreThreshold = getScoreThreshold(comparisons.length);
  return comparisons
    .filter(({ difference, score }) => difference >= MIN_MOOD_DIFFERENCE && score >= scoreThreshold)
    .sort((first, second) => second.difference - first.difference)
    .slice(0, MAX_FINDING_COUNT)
    .map(({ finding }) => finding);
}

/** Returns the findings of the 90 days that end with `endDate`. */
export function loadFindings(database: Database, endDate: LocalDate): Finding[] {
  const range = getRangeEndingOn(endDate, FINDINGS_DAY_COUNT);
  return detectFindings(listDaySummaries(database, range), listTriggerDates(database, range));
}
