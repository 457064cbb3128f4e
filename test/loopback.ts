import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Starts `server` on a free loopback port and returns its origin. */
export async function listenOnLoopback(server: Server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

export function stopServer(server: Server) {
  server.close().closeAllConnections();
}

export const VALID_EVENT = {
  name: 'check_in_saved',
  appVersion: '1.0.0',
  platform: 'ios',
  installId: '0123456789abcdef0123456789abcdef',
} as const;
