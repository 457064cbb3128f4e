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

function getSumOfSquares(values: number[]): number {
  return getSum(listDeviations(values).map((deviation) => deviation ** 2));
}

/** Returns the lag-1 autocorrelation of `series`, or 0 if it is constant. */
export function getAutocorrelation(series: number[]): number {
  const sumOfSquares = getSumOfSquares(series);
  if (sumOfSquares === 0) return 0;
  const deviations = listDeviations(series);
  const products = deviations.map((deviation, index) => deviation * (deviations[index + 1] ?? 0));
  return getSum(products) / sumOfSquares;
}

/** Returns the two-sample t statistic with pooled variance. */
export function getPooledTStatistic(first: number[], second: number[]): number {
  const pooledVariance =
    (getSumOfSquares(first) + getSumOfSquares(second)) / (first.length + second.length - 2);
  const standardError = Math.sqrt(pooledVariance * (1 / first.length + 1 / second.length));
  return (getMean(first) - getMean(second)) / standardError;
}
