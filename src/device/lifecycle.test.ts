import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { AppState, BackHandler } from 'react-native';

import { createLifecycle } from './lifecycle';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));

/** Records the listeners of `emitter`, and returns the function that calls them. */
function mockEmitter(emitter) {
  const listeners = new Set();
  jest.spyOn(emitter, 'addEventListener').mockImplementation((_name, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (value) => [...listeners].map((listener) => listener(value));
}

test('keeps the splash screen until hideSplashScreen', () => {
  const lifecycle = createLifecycle();
  expect(preventAutoHideAsync).toHaveBeenCalled();
  expect(hide).not.toHaveBeenCalled();
  lifecycle.hideSplashScreen();
  expect(hide).toHaveBeenCalled();
});

test('reports state changes until unsubscribed, with "unknown" as "inactive"', () => {
  const emitState = mockEmitter(AppState);
  const states = [];
  const unsubscribe = createLifecycle().subscribe((state) => states.push(state));
  ['inactive', 'background', 'unknown', 'active'].forEach(emitState);
  unsubscribe();
  emitState('background');
  expect(states).toEqual(['inactive', 'background', 'inactive', 'active']);
});

test('consumes the Back button until the interception ends', () => {
  const pressBackButton = mockEmitter(BackHandler);
  const listener = jest.fn();
  const endInterception = createLifecycle().interceptBackButton(listener);
  expect(pressBackButton()).toEqual([true]);
  endInterception();
  pressBackButton();
  expect(listener).toHaveBeenCalledTimes(1);
});
