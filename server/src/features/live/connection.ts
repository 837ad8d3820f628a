import type { WebSocket } from 'ws';
import {
  UNAUTHORIZED_CLOSE_CODE,
  type ServerMessage,
} from '../../../../domain/schemas/sync';
import type { Services } from '../../platform/services';
import { findViewers, getCredential, type Viewer } from '../access/viewer';

// A client this far behind is dropped; it reconnects and catches up from its cursor.
const MAX_BUFFERED_BYTES = 4 * 1024 * 1024;

/** An authenticated socket. */
export interface LiveConnection {
  socket: WebSocket;
  viewer: Viewer;
  /** The last cursor delivered, by subscribed project id. */
  cursors: Map<string, string>;
  /** The subscribed projects that await a delivery. */
  pendingProjectIds: Set<string>;
}

export function sendSerialized(socket: WebSocket, json: string): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) {
    socket.terminate();
  } else {
    socket.send(json);
  }
}

export function sendMessage(socket: WebSocket, message: ServerMessage): void {
  sendSerialized(socket, JSON.stringify(message));
}

/** Reloads each connection's viewer, closes those whose session or visit ended, and returns the rest. */
export async function revalidateConnections(
  { db, clock }: Services,
  connections: LiveConnection[],
): Promise<LiveConnection[]> {
  const credentials = connections.map(({ viewer }) => getCredential(viewer));
  const viewers = await findViewers(db, credentials, clock.now());
  const viewersById = new Map(
    viewers.map(viewer => [getCredential(viewer).id, viewer]),
  );
  const validConnections: LiveConnection[] = [];
  for (const connection of connections) {
    const viewer = viewersById.get(getCredential(connection.viewer).id);
    if (viewer) {
      connection.viewer = viewer;
      validConnections.push(connection);
    } else {
      connection.socket.close(UNAUTHORIZED_CLOSE_CODE);
    }
  }
  return validConnections;
}
