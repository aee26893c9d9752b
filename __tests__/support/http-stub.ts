import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { runInThisContext } from 'node:vm';

type Responder = (response: ServerResponse) => void;

/** Runs an HTTP server on loopback during the calling test file, and lets `fetch` reach it. */
export function setUpHttpStub() {
  let respond: Responder;
  const server = createServer((request, response) => {
    stub.requestedUrls.push(request.url ?? '');
    respond(response);
  });
  const stub = {
    baseUrl: '',
    requestedUrls: [] as string[],
    setResponder(responder: Responder) {
      respond = responder;
    },
    setJsonResponse(body: unknown, status = 200) {
      respond = (response) =>
        response
          .writeHead(status, { 'Content-Type': 'application/json' })
          .end(JSON.stringify(body));
    },
  };

  beforeAll(async () => {
    // The preset installs Expo's fetch, which needs its native module. Node's is outside the sandbox.
    globalThis.fetch = runInThisContext('fetch');
    await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
    stub.baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  });
  beforeEach(() => {
    stub.requestedUrls = [];
  });
  afterAll(async () => {
    server.closeAllConnections();
    await new Promise((resolve) => server.close(resolve));
  });
  return stub;
}

/** Responses that every adapter must reject, with the reason as the first element. */
export const FAILING_RESPONDERS: [string, Responder][] = [
  ['a server error', (response) => response.writeHead(503).end('{}')],
  ['a rate limit', (response) => response.writeHead(429).end()],
  ['a captive portal page', (response) => response.writeHead(200).end('<html>Sign in</html>')],
  ['an empty body', (response) => response.writeHead(200).end()],
  ['JSON of another shape', (response) => response.writeHead(200).end('{"items":[]}')],
  ['a dropped connection', (response) => response.destroy()],
];

export const STALLING_RESPONDERS: [string, Responder][] = [
  ['headers', () => undefined],
  ['body', (response) => response.writeHead(200).write('[')],
];
