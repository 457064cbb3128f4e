import { getMonthRange, listCalendarWeeks } from './month';

test.each([
  ['2027-01-31', '2027-01-01', '2027-01-31'],
  ['2028-02-10', '2028-02-01', '2028-02-29'],
  ['2026-12-01', '2026-12-01', '2026-12-31'],
])('the month of %s is %s to %s', (localDate, startDate, endDate) => {
  expect(getMonthRange(localDate)).toEqual({ startDate, endDate });
});

test.each([
  [1, 4, 5],
  [7, 5, 6],
  [6, 6, 6],
] as const)(
  'with first weekday %i, January 2027 starts at column index %i and has %i rows',
  (firstWeekday, columnIndex, rowCount) => {
    const weeks = listCalendarWeeks(getMonthRange('2027-01-10'), firstWeekday);

    expect(weeks[0]!.indexOf('2027-01-01')).toBe(columnIndex);
    expect(weeks).toHaveLength(rowCount);
    expect(weeks.flat().filter(Boolean)).toHaveLength(31);
  },
);
