import type { WatchTransport } from '../../src/services/watchTransport';

export type FakeWatchTransport = WatchTransport;

export function createFakeWatchTransport(): FakeWatchTransport {
  return { subscribe: () => () => {}, publishContext() {}, sendMessage() {} };
}
