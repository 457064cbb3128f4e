import {
  getLocalDate,
  getLocalTime,
  getOffsetMinutes,
  moveRecordedTime,
  resolveWallClock,
} from './recordedTime';

test.each([
  ['UTC', '2027-01-10T00:00:59.999Z', 0],
  ['Asia/Kathmandu', '2027-01-10T18:15:30Z', 345],
  ['Pacific/Kiritimati', '2026-12-31T10:00:00Z', 840],
  ['America/St_Johns', '2026-07-01T12:00:00Z', -150],
  ['Europe/Berlin', '2026-03-29T00:59:00Z', 60],
  ['Europe/Berlin', '2026-03-29T01:00:00Z', 120],
])('the offset of %s at %s is %d minutes', (timeZone, instant, expectedOffset) => {
  expect(getOffsetMinutes(new Date(instant), timeZone)).toBe(expectedOffset);
});

test('the local date and time come from the stored offset', () => {
  const time = { createdAt: '2026-05-26T12:30:00.000Z', timeZoneOffsetMinutes: 720 };

  expect([getLocalDate(time), getLocalTime(time)]).toEqual(['2026-05-27', '00:30']);
});

test.each([
  ['Europe/Berlin', '2026-03-29', '01:30', '2026-03-29T00:30:00.000Z'],
  ['Europe/Berlin', '2026-03-29', '03:30', '2026-03-29T01:30:00.000Z'],
  ['America/Los_Angeles', '2026-03-08', '04:00', '2026-03-08T11:00:00.000Z'],
  ['Pacific/Auckland', '2026-04-04', '23:00', '2026-04-04T10:00:00.000Z'],
])('near a DST change, %s %s %s resolves to %s', (timeZone, date, time, expectedInstant) => {
  expect(resolveWallClock(date, time, timeZone).createdAt).toBe(expectedInstant);
});

test('a midnight that DST skips stays on its date', () => {
  const time = resolveWallClock('2026-09-06', '00:00', 'America/Santiago');

  expect([getLocalDate(time), getLocalTime(time)]).toEqual(['2026-09-06', '01:00']);
});

test('moving a time that was recorded in another zone keeps its offset', () => {
  const time = { createdAt: '2026-05-26T12:30:00.000Z', timeZoneOffsetMinutes: 720 };

  expect(moveRecordedTime(time, '2026-05-27', '00:45', 'Asia/Kathmandu')).toEqual({
    createdAt: '2026-05-26T12:45:00.000Z',
    timeZoneOffsetMinutes: 720,
  });
});
