import ReconnectingWebSocket from 'partysocket/ws';
import {
  serverMessageSchema,
  type ClientMessage,
  type ServerMessage,
} from '../../domain/schemas/sync';
import type { ApiClient } from '../shared/api/apiClient';

const HEARTBEAT_INTERVAL_MS = 15_000;
const CONNECTION_TIMEOUT_MS = 15_000;

interface LiveSocketHandlers {
  onMessage(message: ServerMessage): void;
  onClose(): void;
}

/** The authenticated socket, with a heartbeat and reconnection. */
export class LiveSocket {
  private socket: ReconnectingWebSocket;
  private readonly heartbeatTimer: ReturnType<typeof setInterval>;
  private isReady = false;
  private isAwaitingPong = false;

  constructor(
    private readonly api: ApiClient,
    private readonly handlers: LiveSocketHandlers,
    private readonly socketClass: unknown,
  ) {
    this.socket = this.openSocket();
    this.heartbeatTimer = setInterval(
      () => this.checkHeartbeat(),
      HEARTBEAT_INTERVAL_MS,
    );
  }

  /** Dropped while disconnected; the `ready` message is the cue to subscribe again. */
  sendMessage(message: ClientMessage): void {
    if (this.isReady) {
      this.socket.send(JSON.stringify(message));
    }
  }

  /** Replaces the socket, since partysocket's own `reconnect` waits out a running backoff. */
  reconnect(): void {
    this.discardSocket();
    this.socket = this.openSocket();
  }

  close(): void {
    clearInterval(this.heartbeatTimer);
    this.discardSocket();
  }

  private openSocket(): ReconnectingWebSocket {
    const socket = new ReconnectingWebSocket(
      `${this.api.serverUrl.replace(/^http/, 'ws')}/live`,
      null,
      {
        WebSocket: this.socketClass,
        // Random per device, so that a restarted server is not hit by everyone at once.
        minReconnectionDelay: 500 + Math.random() * 1500,
        maxReconnectionDelay: 15_000 + Math.random() * 10_000,
        reconnectionDelayGrowFactor: 2,
        connectionTimeout: CONNECTION_TIMEOUT_MS,
        maxEnqueuedMessages: 0,
      },
    );
    socket.onopen = () => this.authenticateSocket();
    socket.onclose = () => {
      this.isReady = false;
      this.handlers.onClose();
    };
    socket.onmessage = (event: { data: string }) => {
      this.isAwaitingPong = false;
      const message = serverMessageSchema.safeParse(JSON.parse(event.data));
      if (message.success) {
        this.isReady = true;
        this.handlers.onMessage(message.data);
      }
    };
    return socket;
  }

  /** Does not wait for `close`: a socket that died in the background may never report it. */
  private discardSocket(): void {
    this.isReady = false;
    this.socket.onopen = null;
    this.socket.onclose = null;
    this.socket.onmessage = null;
    this.socket.close();
  }

  private authenticateSocket(): void {
    this.isAwaitingPong = false;
    this.api
      .runWithToken(async token =>
        this.socket.send(JSON.stringify({ type: 'authenticate', token })),
      )
      // The session has expired. The server closes the socket, and a later attempt gets a token.
      .catch(() => {});
  }

  /** Also covers a socket that opened and never got `ready`. */
  private checkHeartbeat(): void {
    if (this.socket.readyState !== this.socket.OPEN) {
      return;
    }
    if (this.isAwaitingPong) {
      this.reconnect();
      this.handlers.onClose();
    } else {
      this.isAwaitingPong = true;
      this.sendMessage({ type: 'ping' });
    }
  }
}
