/** @jest-environment node */
import { once } from 'node:events';
import { request, type Server } from 'node:http';

import { listenOnLoopback, stopServer, VALID_EVENT } from '../test/loopback';
import { createAnalyticsServer } from './server';

jest.useRealTimers();

const VALID_BODY = JSON.stringify(VALID_EVENT);

let server: Server;
let origin: string;
let lines: string[];

beforeEach(async () => {
  lines = [];
  server = createAnalyticsServer((line) => lines.push(line));
  origin = await listenOnLoopback(server);
});

afterEach(() => stopServer(server));

function openRequest({ path = '/events', method = 'POST', contentType = 'application/json' } = {}) {
  return request(origin + path, { method, headers: { 'Content-Type': contentType } });
}

async function sendBody(body: string, options = {}) {
  const [response] = await once(openRequest(options).end(body), 'response');
  return response.statusCode;
}

function changeFields(changes: object) {
  return JSON.stringify({ ...VALID_EVENT, ...changes });
}

test('prints one JSON line that holds the four fields and no address', async () => {
  expect(await sendBody(VALID_BODY)).toBe(204);
  expect(lines).toEqual([VALID_BODY]);
});

test.each([
  ['a fifth field', changeFields({ mood: 2 })],
  ['a missing field', changeFields({ platform: undefined })],
  ['a substituted field', changeFields({ platform: undefined, note: 'ios' })],
  ['an unknown event name', changeFields({ name: 'resources_viewed' })],
  ['text after the version', changeFields({ appVersion: '1.0.0\nfeeling low' })],
  ['an unknown platform', changeFields({ platform: 'web' })],
  ['an email address as the install id', changeFields({ installId: 'sam@example.com' })],
  ['an array as a value', changeFields({ platform: ['ios'] })],
  ['an array of events', `[${VALID_BODY}]`],
  ['null', 'null'],
  ['truncated JSON', VALID_BODY.slice(0, -1)],
  ['nothing', ''],
])('refuses a body with %s', async (_, body) => {
  expect(await sendBody(body)).toBe(400);
  expect(lines).toEqual([]);
});

test.each([
  [{ path: '/' }, 404],
  [{ method: 'PUT' }, 405],
  [{ contentType: 'text/plain' }, 415],
])('refuses a request with %j', async (options, expectedStatusCode) => {
  expect(await sendBody(VALID_BODY, options)).toBe(expectedStatusCode);
  expect(lines).toEqual([]);
});

test('accepts 1024 bytes and refuses 1025', async () => {
  expect(await sendBody(VALID_BODY.padEnd(1024))).toBe(204);
  expect(await sendBody(VALID_BODY.padEnd(1025))).toBe(413);
  expect(lines).toHaveLength(1);
});

test('refuses an oversized chunked body before it ends', async () => {
  const openEndedRequest = openRequest();
  openEndedRequest.write(VALID_BODY.padEnd(2048));

  const [response] = await once(openEndedRequest, 'response');

  expect(response.statusCode).toBe(413);
  openEndedRequest.destroy();
});
