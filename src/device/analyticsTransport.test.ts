/** @jest-environment node */
import axios from 'axios';
import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { setTimeout as waitForDelay } from 'node:timers/promises';

import { createAnalyticsServer } from '../../analytics-endpoint/server';
import { listenOnLoopback, stopServer, VALID_EVENT } from '../../test/loopback';
import { createAnalyticsTransport } from './analyticsTransport';

jest.useRealTimers();

// A proxy from the environment would take the requests off loopback.
axios.defaults.proxy = false;

const RETRY_WINDOW_MS = 300;

let server: Server;

async function connectTransport(newServer: Server) {
  server = newServer;
  return createAnalyticsTransport(`${await listenOnLoopback(server)}/events`);
}

afterEach(() => jest.restoreAllMocks());

describe('on loopback', () => {
  afterEach(() => stopServer(server));

  test('delivers exactly the four fields to the endpoint', async () => {
    const writeLine = jest.fn();
    const transport = await connectTransport(createAnalyticsServer(writeLine));
    const eventWithContent = { ...VALID_EVENT, note: 'A private thought' };

    transport.sendEvent(eventWithContent);
    const [, response] = await once(server, 'request');
    await once(response, 'finish');

    expect(writeLine.mock.calls).toEqual([[JSON.stringify(VALID_EVENT)]]);
  });

  test('does not retry after a server error', async () => {
    const handleRequest = jest.fn((_, response) => response.writeHead(503).end());
    const transport = await connectTransport(createServer(handleRequest));

    transport.sendEvent(VALID_EVENT);
    await once(server, 'request');
    await waitForDelay(RETRY_WINDOW_MS);

    expect(handleRequest).toHaveBeenCalledTimes(1);
  });

  test('does not block on an unresponsive server, and times out after 5 s', async () => {
    const transport = await connectTransport(createServer());
    const post = jest.spyOn(axios, 'post');

    expect(transport.sendEvent(VALID_EVENT)).toBeUndefined();
    const [request] = await once(server, 'request');
    await once(request.resume().socket, 'close');

    await expect(post.mock.results[0].value).rejects.toThrow('timeout of 5000ms exceeded');
    expect(post).toHaveBeenCalledTimes(1);
  });
});

test.each([undefined, ''])('sends nothing when the URL is %p', (url) => {
  const post = jest.spyOn(axios, 'post').mockResolvedValue({});

  createAnalyticsTransport(url).sendEvent(VALID_EVENT);

  expect(post).not.toHaveBeenCalled();
});
