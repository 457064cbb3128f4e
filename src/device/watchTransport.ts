import type { WatchTransport } from '../services/watchTransport';

/** Only iOS has a watch app, and only watchTransport.ios.ts imports the native library. */
export function createWatchTransport(): WatchTransport | null {
  return null;
}
