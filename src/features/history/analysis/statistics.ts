export function getSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function getMean(values: number[]): number {
  return getSum(values) / values.length;
}

export function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

/** Subtracts the rounded values, so that the three figures agree wherever they are shown. */
export function subtractRounded(minuend: number, subtrahend: number): number {
  return roundToTenth(roundToTenth(minuend) - roundToTenth(subtrahend));
}

function listDeviations(values: number[]): number[] {
  const mean = getMean(values);
  return values.map((value) => value - mean);
}

function getDotProduct(first: number[], second: number[]): number {
  return getSum(first.map((value, index) => value * (second[index] ?? 0)));
}

/** Returns the lag-1 autocorrelation of `series`, or 0 if it is constant. */
function getAutocorrelation(series: number[]): number {
  const deviations = listDeviations(series);
  const sumOfSquares = getDotProduct(deviations, deviations);
  return sumOfSquares === 0 ? 0 : getDotProduct(deviations.slice(1), deviations) / sumOfSquares;
}

/** Returns Pearson's r of two series of equal length, or 0 if either is constant. */
function getCorrelation(first: number[], second: number[]): number {
  const [x, y] = [listDeviations(first), listDeviations(second)];
  const scale = Math.sqrt(getDotProduct(x, x) * getDotProduct(y, y));
  return scale === 0 ? 0 : getDotProduct(x, y) / scale;
}

/** Subtracts from each value, except the first, `coefficient` times the value before it. */
function prewhitenSeries(series: number[], coefficient: number): number[] {
  return series.slice(1).map((value, index) => value - coefficient * (series[index] ?? 0));
}

/**
 * Returns a signed score for the link between `outcomes` and `predictors`, which is approximately
 * standard normal when there is none. Series that both come in runs overlap by chance more often
 * than a plain test assumes, so the carry-over from one outcome to the next is removed first.
 */
export function getAssociationScore(outcomes: number[], predictors: number[]): number {
  const carryOver = Math.max(0, getAutocorrelation(outcomes));
  const correlation = getCorrelation(
    prewhitenSeries(outcomes, carryOver),
    prewhitenSeries(predictors, carryOver),
  );
  const degreesOfFreedom = outcomes.length - 3;
  // The normal approximation of the correlation's t statistic, so one threshold suits any length.
  const unexplainedShare = Math.max(0, 1 - correlation ** 2);
  return Math.sign(correlation) * Math.sqrt(-(degreesOfFreedom - 0.5) * Math.log(unexplainedShare));
}
