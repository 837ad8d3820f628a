import { delay } from 'es-toolkit';
import type { WebSocket } from 'ws';
import { coalesceByKey } from '../../../../domain/coalesce';
import {
  clientMessageSchema,
  UNAUTHORIZED_CLOSE_CODE,
  type ClientMessage,
  type UserEvent,
} from '../../../../domain/schemas/sync';
import type { Services } from '../../platform/services';
import { findViewerByToken } from '../access/tokens';
import { isUserViewer } from '../access/viewer';
import { changesOverview, type Announcement } from '../writing/announcements';
import {
  exceedsSocketLimit,
  revalidateConnections,
  sendMessage,
  type LiveConnection,
} from './connection';
import { deliverChanges } from './deliverChanges';
import {
  findRevisionEvent,
  listAnnouncedUserIds,
  listProjectUserIds,
} from './overviewAudience';
import { UnauthenticatedSockets } from './unauthenticatedSockets';

const AUTHENTICATION_TIMEOUT_MS = 15_000;
const HEARTBEAT_TIMEOUT_MS = 150_000;
const OVERVIEW_RELOADS_PER_SECOND = 20;
const GOING_AWAY_CLOSE_CODE = 1001;
const INVALID_MESSAGE_CLOSE_CODE = 1008;
const TRY_AGAIN_CLOSE_CODE = 1013;

function parseClientMessage(data: unknown): ClientMessage | null {
  try {
    return clientMessageSchema.parse(JSON.parse(String(data)));
  } catch {
    return null;
  }
}

/** The sockets of one server process, and the routing of announcements to them. */
export class LiveHub {
  private readonly connections = new Map<WebSocket, LiveConnection>();
  private readonly unauthenticated = new UnauthenticatedSockets();

  constructor(private readonly services: Services) {}

  acceptSocket(socket: WebSocket, clientAddress: string): void {
    this.unauthenticated.addSocket(socket, clientAddress);
    const terminate = (): void => socket.terminate();
    let deadline = setTimeout(terminate, AUTHENTICATION_TIMEOUT_MS);
    // Messages are handled in order, so a subscription can directly follow authentication.
    let previousMessage = Promise.resolve();

    socket.on('message', data => {
      previousMessage = previousMessage
        .then(async () => {
          await this.handleMessage(
            socket,
            clientAddress,
            parseClientMessage(data),
          );
          if (this.connections.has(socket)) {
            clearTimeout(deadline);
            deadline = setTimeout(terminate, HEARTBEAT_TIMEOUT_MS);
          }
        })
        .catch(err => this.dropSockets([socket], err));
    });
    socket.on('error', terminate);
    socket.on('close', () => {
      clearTimeout(deadline);
      this.connections.delete(socket);
      this.unauthenticated.removeSocket(socket, clientAddress);
    });
  }

  handleAnnouncement(announcement: Announcement): void {
    if (this.connections.size === 0) {
      return;
    }
    if ('projectId' in announcement) {
      this.scheduleDelivery(announcement.projectId, this.connections.values());
    }
    this.sendUserEvent(announcement).catch(err =>
      this.dropSockets([...this.connections.keys()], err),
    );
  }

  /** Closes the sockets of sessions and visits that have ended, including by a share's expiry. */
  async closeEndedConnections(): Promise<void> {
    await revalidateConnections(this.services, [...this.connections.values()]);
  }

  /** Clients reconnect and catch up from their cursors. */
  closeAllConnections(): void {
    for (const socket of this.connections.keys()) {
      socket.close(GOING_AWAY_CLOSE_CODE);
    }
  }

  private async handleMessage(
    socket: WebSocket,
    clientAddress: string,
    message: ClientMessage | null,
  ): Promise<void> {
    // A refused socket's remaining messages would each cost a query.
    if (socket.readyState !== socket.OPEN) {
      return;
    }
    const connection = this.connections.get(socket);
    if (!message) {
      socket.close(INVALID_MESSAGE_CLOSE_CODE);
    } else if (message.type === 'authenticate') {
      await this.authenticateSocket(socket, clientAddress, message.token);
    } else if (!connection) {
      socket.close(UNAUTHORIZED_CLOSE_CODE);
    } else if (message.type === 'subscribe') {
      connection.cursors.set(message.projectId, message.cursor);
      this.scheduleDelivery(message.projectId, [connection]);
    } else if (message.type === 'unsubscribe') {
      connection.cursors.delete(message.projectId);
    } else {
      sendMessage(socket, { type: 'pong' });
    }
  }

  private async authenticateSocket(
    socket: WebSocket,
    clientAddress: string,
    token: string,
  ): Promise<void> {
    const viewer = await findViewerByToken(this.services, token);
    if (!viewer) {
      socket.close(UNAUTHORIZED_CLOSE_CODE);
      return;
    }
    const connection: LiveConnection = {
      socket,
      viewer,
      clientAddress,
      cursors: new Map(),
      pendingProjectIds: new Set(),
    };
    if (exceedsSocketLimit(connection, this.connections.values())) {
      socket.close(TRY_AGAIN_CLOSE_CODE);
    } else if (socket.readyState === socket.OPEN) {
      this.connections.set(socket, connection);
      this.unauthenticated.removeSocket(socket, clientAddress);
      sendMessage(socket, { type: 'ready' });
    }
  }

  private scheduleDelivery(
    projectId: string,
    connections: Iterable<LiveConnection>,
  ): void {
    for (const { cursors, pendingProjectIds } of connections) {
      if (cursors.has(projectId)) {
        pendingProjectIds.add(projectId);
      }
    }
    this.flushProject(projectId);
  }

  private readonly flushProject = coalesceByKey(async (projectId: string) => {
    const subscribers = [...this.connections.values()].filter(connection =>
      connection.pendingProjectIds.delete(projectId),
    );
    if (subscribers.length > 0) {
      await deliverChanges(this.services, projectId, subscribers).catch(err =>
        this.dropSockets(
          subscribers.map(({ socket }) => socket),
          err,
        ),
      );
    }
  });

  /** Each recipient reloads its overview, so a large audience hears of new counts less often. */
  private readonly announceContentChange = coalesceByKey(
    async (projectId: string) => {
      const userIds = await listProjectUserIds(this.services.db, projectId);
      const socketCount = this.sendToUsers(userIds, 'overview.changed');
      await delay(1000 * Math.floor(socketCount / OVERVIEW_RELOADS_PER_SECOND));
    },
  );

  private async sendUserEvent(announcement: Announcement): Promise<void> {
    const { db } = this.services;
    if ('projectId' in announcement) {
      const event = await findRevisionEvent(db, announcement);
      if (!event || !changesOverview(event)) {
        return;
      }
      if (event !== 'project.updated') {
        return this.announceContentChange(announcement.projectId);
      }
    }
    this.sendToUsers(
      await listAnnouncedUserIds(db, announcement),
      'event' in announcement ? announcement.event : 'overview.changed',
    );
  }

  /** Returns the number of sockets that received the event. */
  private sendToUsers(userIds: string[], type: UserEvent): number {
    const recipientIds = new Set(userIds);
    const recipients = [...this.connections.values()].filter(
      ({ viewer }) =>
        isUserViewer(viewer) &&
        !viewer.apiKey &&
        recipientIds.has(viewer.userId),
    );
    recipients.forEach(({ socket }) => sendMessage(socket, { type }));
    return recipients.length;
  }

  /** After a failed delivery, a reconnect is what makes the clients catch up. */
  private dropSockets(sockets: WebSocket[], err: unknown): void {
    this.services.logger.warn({ err }, 'live delivery failed');
    sockets.forEach(socket => socket.close(TRY_AGAIN_CLOSE_CODE));
  }
}
