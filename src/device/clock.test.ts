import { getCalendars } from 'expo-localization';

import { createClock } from './clock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

test('follows a time zone change without a restart', () => {
  const clock = createClock();
  getCalendars.mockReturnValue([{ timeZone: 'Europe/Amsterdam' }]);
  expect(clock.getTimeZone()).toBe('Europe/Amsterdam');
  getCalendars.mockReturnValue([{ timeZone: 'America/New_York' }]);
  expect(clock.getTimeZone()).toBe('America/New_York');
});
