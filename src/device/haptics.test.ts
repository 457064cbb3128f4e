import { impactAsync, notificationAsync } from 'expo-haptics';

import { createHaptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));

test.each([
  ['light', impactAsync],
  ['success', notificationAsync],
  ['error', notificationAsync],
])('plays the %s pattern', (pattern, playFunction) => {
  createHaptics().playPattern(pattern);
  expect(playFunction).toHaveBeenLastCalledWith(pattern);
});

test('handles a rejection', () => {
  const rejection = Promise.reject(new Error('Haptics are unavailable'));
  jest.spyOn(rejection, 'catch');
  impactAsync.mockReturnValueOnce(rejection);
  createHaptics().playPattern('light');
  expect(rejection.catch).toHaveBeenCalledTimes(1);
});
