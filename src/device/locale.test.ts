import { getCalendars } from 'expo-localization';

import { createLocale } from './locale';

jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(),
  getLocales: () => [
    { languageTag: 'en-GB', regionCode: 'IE' },
    { languageTag: 'fr-FR', regionCode: 'FR' },
  ],
}));

test('returns the settings of the preferred locale', () => {
  getCalendars.mockReturnValue([{ uses24hourClock: true, firstWeekday: 2 }]);
  expect(createLocale().getSettings()).toEqual({
    languageTag: 'en-GB',
    regionCode: 'IE',
    uses24HourClock: true,
    firstWeekday: 1,
  });
});

test.each([
  ['Sunday', 1, 7],
  ['Saturday', 7, 6],
  ['an unknown first weekday', null, 7],
])('converts %s to an ISO weekday', (_name, firstWeekday, expectedWeekday) => {
  getCalendars.mockReturnValue([{ firstWeekday }]);
  expect(createLocale().getSettings().firstWeekday).toBe(expectedWeekday);
});
