import type { Socket } from 'node:net';
import type pg from 'pg';
import { confirmSocketTimeout } from './confirmSocketTimeout';

/** For the trivial queries of a dedicated connection, which stand for the health of all others. */
export const HEARTBEAT_TIMEOUT_MS = 20_000;

export class ReplyTimeoutError extends Error {
  constructor() {
    super('Connection terminated because PostgreSQL stopped replying');
  }
}

export function getSocket(client: pg.ClientBase): Socket {
  return (client as pg.Client).connection.stream as Socket;
}

/**
 * Destroys the connected, idle `client` once a later query gets no bytes for `timeoutMs`.
 * pg's `query_timeout` would leave the connection open, and blocked for every further query.
 */
export function setReplyTimeout(
  client: pg.ClientBase,
  timeoutMs: number,
): void {
  const socket = getSocket(client);
  let answeredBytes = socket.bytesWritten;
  client.on('drain', () => (answeredBytes = socket.bytesWritten));
  socket.setTimeout(timeoutMs).on('timeout', () => {
    if (socket.bytesWritten > answeredBytes) {
      confirmSocketTimeout(socket, () => {
        socket.destroy(new ReplyTimeoutError());
      });
    }
  });
}

export function clearReplyTimeout(client: pg.ClientBase): void {
  getSocket(client).setTimeout(0);
}
