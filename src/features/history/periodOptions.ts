/** The lengths of period that the graphs and the date filter offer, in days. */
export const PERIOD_OPTIONS = [7, 30, 90].map((value) => ({ value, label: `${value} days` }));
