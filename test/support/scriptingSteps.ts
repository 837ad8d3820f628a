import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { ApiActor } from '../../dev/apiActor';
import {
  WEBHOOK_EVENTS,
  type CreatedWebhook,
} from '../../domain/schemas/webhooks';
import type { Studio } from './studio';

/** A caller that uses a new key of the studio's admin. */
export async function createKey(
  { admin, workspace }: Pick<Studio, 'admin' | 'workspace'>,
  options: object = {},
) {
  const { id, token } = await admin.post('/api-keys', {
    workspaceId: workspace.id,
    name: 'Render farm',
    ...options,
  });
  return Object.assign(new ApiActor(admin.serverUrl, token), { id });
}

export function createWebhook(
  { admin, workspace }: Studio,
  url: string,
  options: object = {},
) {
  return admin.post<CreatedWebhook>('/webhooks', {
    workspaceId: workspace.id,
    url,
    events: WEBHOOK_EVENTS,
    ...options,
  });
}

/** A loopback server that records requests, and answers each with its current `status`. */
export async function startReceiver() {
  const httpServer = createServer();
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  const { port } = httpServer.address() as AddressInfo;
  const receiver = {
    url: `http://127.0.0.1:${port}/hook`,
    status: 200,
    requests: [] as { headers: Record<string, string>; body: string }[],
    stop: () => once(httpServer.close(), 'close'),
  };
  httpServer.on('request', async (request, response) => {
    const headers = request.headers as Record<string, string>;
    receiver.requests.push({ headers, body: await text(request) });
    response.writeHead(receiver.status, { Location: receiver.url }).end();
  });
  return receiver;
}
