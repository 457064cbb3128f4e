import { createRandom, type Random } from '../dev/sampleData/random';
import { getRangeEndingOn, listDates } from '../src/domain/calendar';
import { detectFindings } from '../src/features/history/analysis/findings';

const DATES = listDates(getRangeEndingOn('2027-01-10', 90));
const PLANTED_TRIGGER_NAME = 'Trigger 0';

export interface SimulationOptions {
  /** Sleep and weekends are two further candidates. */
  triggerCount?: number;
  /** The share of days on which each trigger, and short sleep, occurs. */
  prevalence?: number;
  moodDeviation?: number;
  /** The day-to-day correlation of the mood, the triggers and sleep. */
  autocorrelation?: number;
  /** How many of the last 90 days have a check-in. */
  dayCount?: number;
  /** Added to the mood on the days of the first trigger. */
  plantedEffect?: number;
}

/** A two-state Markov chain: a day repeats the previous one, or else is drawn afresh. */
function simulateRuns(random: Random, prevalence: number, autocorrelation: number) {
  let isPresent = random.getFraction() < prevalence;
  return DATES.map(() => {
    if (random.getFraction() >= autocorrelation) isPresent = random.getFraction() < prevalence;
    return isPresent;
  });
}

/** A stationary first-order autoregressive series with unit variance. */
function simulateDrift(random: Random, autocorrelation: number) {
  let drift = random.getGaussian();
  return DATES.map(() => {
    drift = autocorrelation * drift + Math.sqrt(1 - autocorrelation ** 2) * random.getGaussian();
    return drift;
  });
}

/** Simulates 90 days with one check-in each, whose mood is a whole number from 1 to 5. */
function simulateFindings(
  random: Random,
  {
    triggerCount = 12,
    prevalence = 0.3,
    moodDeviation = 0.8,
    autocorrelation = 0.5,
    dayCount = DATES.length,
    plantedEffect = 0,
  }: SimulationOptions,
) {
  const triggers = Array.from({ length: triggerCount }, (_, index) => {
    const runs = simulateRuns(random, prevalence, autocorrelation);
    return { name: `Trigger ${index}`, localDates: new Set(DATES.filter((_, day) => runs[day])) };
  });
  const shortSleepRuns = simulateRuns(random, prevalence, autocorrelation);
  const drifts = simulateDrift(random, autocorrelation);
  const days = DATES.map((localDate, index) => {
    const effect = triggers[0]!.localDates.has(localDate) ? plantedEffect : 0;
    const mood = Math.round(3 + moodDeviation * drifts[index]! + effect);
    return {
      localDate,
      averageMood: Math.min(5, Math.max(1, mood)),
      checkInCount: 1,
      steps: null,
      sleepHours: shortSleepRuns[index] ? 5 : 8,
    };
  });
  return detectFindings(days.slice(-dayCount), triggers);
}

/** Returns the shares of `historyCount` histories with any finding, and with the planted one. */
export function measureFindingRates(
  seed: number,
  historyCount: number,
  options: SimulationOptions,
) {
  const random = createRandom(seed);
  const results = Array.from({ length: historyCount }, () => simulateFindings(random, options));
  const plantedResults = results.filter((findings) =>
    findings.some(
      ({ factor }) => factor.kind === 'trigger' && factor.name === PLANTED_TRIGGER_NAME,
    ),
  );
  return {
    anyFindingRate: results.filter((findings) => findings.length > 0).length / historyCount,
    detectionRate: plantedResults.length / historyCount,
  };
}
