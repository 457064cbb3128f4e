import {
  sendMessage,
  transferUserInfo,
  updateApplicationContext,
  watchEvents,
  type WatchPayload,
} from 'react-native-watch-connectivity';

import type { WatchListener, WatchTransport } from '../services/watchTransport';

function subscribeToWatch(listener: WatchListener): () => void {
  function forwardPayload({ payload }: WatchPayload): void {
    if (typeof payload === 'string') listener.onMessage(payload);
  }

  function forwardAvailability(isAvailable: boolean): void {
    if (isAvailable) listener.onAvailable();
  }

  // The library flushes every buffered event to the first listener, so all attach in one tick.
  const unsubscribeFunctions = [
    watchEvents.on('message', forwardPayload),
    watchEvents.on('user-info', (dictionaries) => dictionaries.forEach(forwardPayload)),
    watchEvents.on('reachability', forwardAvailability),
    watchEvents.on('paired', forwardAvailability),
    watchEvents.on('installed', forwardAvailability),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}

/** Each dictionary holds one JSON string, because the native bridge drops null properties. */
export function createWatchTransport(): WatchTransport | null {
  return {
    subscribe: subscribeToWatch,
    publishContext: (payload) => updateApplicationContext({ payload }),
    // A message needs the watch app in the foreground. A transfer waits until the app next runs.
    sendMessage: (payload) =>
      sendMessage({ payload }, undefined, () => transferUserInfo({ payload })),
  };
}
