import { createFormatter } from './formatter';

const german = createFormatter({ languageTag: 'de-DE', uses24HourClock: true });
const american = createFormatter({ languageTag: 'en-US', uses24HourClock: false });

test('numbers follow the language', () => {
  expect(german.formatNumber(8412.5)).toBe('8.412,5');
});

test('half past midnight is 00:30 on a 24-hour clock', () => {
  expect(german.formatTime('00:30')).toBe('00:30');
});

test('half past midnight is 12:30 AM on a 12-hour clock', () => {
  expect(american.formatTime('00:30')).toMatch(/^12:30\sAM$/);
});

test.each([
  ['2027-01-10', 'Today'],
  ['2027-01-09', 'Yesterday'],
  ['2027-01-08', 'Fri, Jan 8'],
  ['2026-12-31', 'Thu, Dec 31, 2026'],
])('on 2027-01-10, %s reads "%s"', (localDate, expectedText) => {
  expect(american.formatRelativeDate(localDate, '2027-01-10', 'medium')).toBe(expectedText);
});
