import { addLocalDays, getRangeEndingOn, getWeekday, listDates, listWeekdays } from './calendar';

test('a range across a DST change has each date once', () => {
  expect(listDates(getRangeEndingOn('2026-03-30', 4))).toEqual([
    '2026-03-27',
    '2026-03-28',
    '2026-03-29',
    '2026-03-30',
  ]);
});

test('adding days counts a leap day', () => {
  expect(addLocalDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('Sunday is weekday 7', () => {
  expect(getWeekday('2027-01-10')).toBe(7);
});

test('weekdays are listed from the given first weekday', () => {
  expect(listWeekdays(7)).toEqual([7, 1, 2, 3, 4, 5, 6]);
});
