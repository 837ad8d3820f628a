import { once } from 'node:events';
import { WebSocket } from 'ws';
import type { ApiActor } from '../../dev/apiActor';
import type { ServerMessage } from '../../domain/schemas/sync';

/** A bare socket, subscribed to a project at its current cursor. */
export async function subscribeToProject(
  actor: ApiActor,
  projectId: string,
  serverUrl = actor.serverUrl,
) {
  const { cursor } = await actor.get(`/projects/${projectId}/changes`);
  const socket = new WebSocket(`${serverUrl.replace('http', 'ws')}/live`);
  const messages: ServerMessage[] = [];
  const closed = new Promise<number>(resolve => socket.on('close', resolve));
  socket.on('message', data => messages.push(JSON.parse(String(data))));

  async function waitForMessage(type: ServerMessage['type']) {
    while (!messages.some(message => message.type === type)) {
      await once(socket, 'message');
    }
    return messages.find(message => message.type === type);
  }

  await once(socket, 'open');
  for (const message of [
    { type: 'authenticate', token: actor.token },
    { type: 'subscribe', projectId, cursor },
    { type: 'ping' },
  ]) {
    socket.send(JSON.stringify(message));
  }
  await waitForMessage('pong');
  return { socket, messages, closed, waitForMessage };
}
