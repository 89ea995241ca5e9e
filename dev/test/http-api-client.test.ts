import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, it, onTestFinished } from 'vitest';
import { NotFoundError } from '../../apps/mobile/src/api/apiClient.ts';
import { createHttpApiClient } from '../../apps/mobile/src/api/httpApiClient.ts';

// The app's Jest environment has no sockets, so its HTTP client is tested here.

async function getRequestError(handleRequest) {
  const server = createServer((_request, response) => handleRequest(response)).listen(
    0,
    '127.0.0.1',
  );
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  const client = createHttpApiClient(`http://127.0.0.1:${server.address().port}`);
  return client.getGameDay('nhl', null, new AbortController().signal).catch((error) => error);
}

it.each([
  ['a 503', (response) => response.writeHead(503).end()],
  ['a closed connection', (response) => response.destroy()],
  ["a captive portal's page", (response) => response.end('<html>Sign in</html>')],
])('reports the server as unavailable after %s', async (_name, handleRequest) => {
  const error = await getRequestError(handleRequest);

  expect(error).toBeInstanceOf(Error);
  expect(error).not.toBeInstanceOf(NotFoundError);
});

it('times out after 15 seconds', async () => {
  const error = await getRequestError(() => undefined);

  expect(error.message).toBe('timeout of 15000ms exceeded');
});
