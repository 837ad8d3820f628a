import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { z } from 'zod';
import { ApiClient } from '../../src/shared/api/apiClient';

async function createClient(handleRequest, credentials?) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return new ApiClient(
    `http://127.0.0.1:${server.address().port}`,
    credentials,
  );
}

const requestCount = api =>
  api.request('GET', '/', z.object({ count: z.number() }));

test('a reply that fails its schema is an error', async () => {
  const api = await createClient((request, response) =>
    response.end('{"count":"many"}'),
  );
  await expect(requestCount(api)).rejects.toMatchObject({
    code: 'invalid_reply',
    isRefusal: false,
  });
});

test('a server that never answers times out and sets the offline state', async () => {
  const api = await createClient(() => {});
  expect(api.http.defaults.timeout).toBe(15_000);
  api.http.defaults.timeout = 20;
  await expect(requestCount(api)).rejects.toMatchObject({ code: 'timeout' });
  expect(api.connectivity.getState().isOnline).toBe(false);
});

test("a captive portal's 403 page is not a refusal", async () => {
  const api = await createClient((request, response) =>
    response.writeHead(403).end('<html>Log in to the hotel network</html>'),
  );
  await expect(requestCount(api)).rejects.toMatchObject({
    isUnreachable: true,
    isRefusal: false,
  });
});

test('a 401 is retried exactly once, with the renewed token', async () => {
  const receivedTokens = [];
  let token = 'old';
  const api = await createClient(
    (request, response) => {
      receivedTokens.push(request.headers.authorization);
      response
        .writeHead(401)
        .end('{"code":"unauthorized","message":"Sign in"}');
    },
    { getToken: () => token, renewToken: async () => (token = 'new') },
  );
  await expect(requestCount(api)).rejects.toMatchObject({ status: 401 });
  expect(receivedTokens).toEqual(['Bearer old', 'Bearer new']);
});
