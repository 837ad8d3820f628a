import type { WebSocket } from 'ws';
import {
  UNAUTHORIZED_CLOSE_CODE,
  type ServerMessage,
} from '../../../../domain/schemas/sync';
import type { Services } from '../../platform/services';
import { getAuthorId } from '../access/authors';
import { findViewers, getCredential, type Viewer } from '../access/viewer';
import { VISITOR_SOCKET_LIMITS } from '../access/visitorLimits';

// A client this far behind is dropped; it reconnects and catches up from its cursor.
const MAX_BUFFERED_BYTES = 4 * 1024 * 1024;

/** An authenticated socket. */
export interface LiveConnection {
  socket: WebSocket;
  viewer: Viewer;
  clientAddress: string;
  /** The last cursor delivered, by subscribed project id. */
  cursors: Map<string, string>;
  /** The subscribed projects that await a delivery. */
  pendingProjectIds: Set<string>;
}

/** Whether a visitor's new connection would exceed a limit, given the `openConnections`. */
export function exceedsSocketLimit(
  { viewer, clientAddress }: LiveConnection,
  openConnections: Iterable<LiveConnection>,
): boolean {
  const { share } = viewer;
  if (!share) {
    return false;
  }
  const onShare = [...openConnections].filter(
    other => other.viewer.share?.id === share.id,
  );
  const ofVisitor = onShare.filter(
    other => getAuthorId(other.viewer) === getAuthorId(viewer),
  );
  const ofClient = onShare.filter(
    other => other.clientAddress === clientAddress,
  );
  return (
    ofVisitor.length >= VISITOR_SOCKET_LIMITS.perVisitor ||
    ofClient.length >= VISITOR_SOCKET_LIMITS.perClient
  );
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
