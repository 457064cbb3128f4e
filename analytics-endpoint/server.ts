import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';

import { parseEvent } from './parseEvent';

export const EVENTS_PATH = '/events';
const MAX_BODY_BYTES = 1024;
const REQUEST_TIMEOUT_MS = 5000;

type WriteLine = (line: string) => void;

/** Closing the connection discards the rest of the body. */
function refuseRequest(response: ServerResponse, statusCode: number, reason: string): void {
  response.writeHead(statusCode, { 'Content-Type': 'text/plain', Connection: 'close' }).end(reason);
}

function receiveEvent(
  request: IncomingMessage,
  response: ServerResponse,
  writeLine: WriteLine,
): void {
  let body = Buffer.alloc(0);
  request.on('data', (chunk: Buffer) => {
    body = Buffer.concat([body, chunk]);
    if (body.length <= MAX_BODY_BYTES) return;
    request.removeAllListeners('data').removeAllListeners('end');
    refuseRequest(response, 413, `The body exceeds ${MAX_BODY_BYTES} bytes`);
  });
  request.on('end', () => {
    const event = parseEvent(body.toString());
    if (!event) {
      refuseRequest(response, 400, 'Expected exactly name, appVersion, platform and installId');
      return;
    }
    writeLine(JSON.stringify(event));
    response.writeHead(204).end();
  });
}

/** Passes each valid event to `writeLine` as JSON. Addresses and headers are never recorded. */
export function createAnalyticsServer(writeLine: WriteLine): Server {
  const options = { requestTimeout: REQUEST_TIMEOUT_MS, connectionsCheckingInterval: 1000 };
  return createServer(options, (request, response) => {
    if (request.url !== EVENTS_PATH) {
      refuseRequest(response, 404, `Expected the path ${EVENTS_PATH}`);
    } else if (request.method !== 'POST') {
      refuseRequest(response.setHeader('Allow', 'POST'), 405, 'Expected the method POST');
    } else if (request.headers['content-type']?.split(';')[0] !== 'application/json') {
      refuseRequest(response, 415, 'Expected the Content-Type application/json');
    } else {
      receiveEvent(request, response, writeLine);
    }
  });
}
