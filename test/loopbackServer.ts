import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

export const HTML_BODY = '<html><body>Bad Gateway</body></html>';

/**
 * Runs an HTTP server on the loopback interface around each test of the calling file.
 *
 * `setResponse(path, { status, body })` answers every request whose path starts with `path`; the latest
 * matching call wins. A `body` that is not a string is sent as JSON. The response waits for the promise `until`.
 */
export function setUpLoopbackServer() {
  let routes;
  let server;
  const loopback = {
    baseUrl: '',
    requests: [],
    setResponse: (path, response) => routes.unshift({ path, ...response }),
    getPaths: () => loopback.requests.map(({ url }) => url.pathname),
  };

  beforeEach(async () => {
    routes = [{ path: '/', status: 501 }];
    const requests = (loopback.requests = []);
    server = createServer(async (request, response) => {
      const url = new URL(request.url, loopback.baseUrl);
      const { status = 200, body = '', until } = routes.find(({ path }) => url.pathname.startsWith(path));
      requests.push({ url, method: request.method, headers: request.headers, body: await text(request) });
      await until;
      response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
    });
    await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
    loopback.baseUrl = `http://127.0.0.1:${server.address().port}`;
  });

  afterEach(async () => {
    server.closeAllConnections();
    await new Promise((resolve) => server.close(resolve));
  });

  return loopback;
}

export async function waitUntil(isDone) {
  while (!isDone()) await new Promise((resolve) => setImmediate(resolve));
}
