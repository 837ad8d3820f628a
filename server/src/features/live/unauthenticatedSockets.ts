import type { WebSocket } from 'ws';
import { VISITOR_SOCKET_LIMITS } from '../access/visitorLimits';

/** Bounds each client's sockets that have yet to authenticate. */
export class UnauthenticatedSockets {
  private readonly socketsByClient = new Map<string, Set<WebSocket>>();

  /** Past the limit the oldest is terminated. Refusing the newest would let idle sockets lock out an address. */
  addSocket(socket: WebSocket, clientAddress: string): void {
    const sockets = this.socketsByClient.get(clientAddress) ?? new Set();
    this.socketsByClient.set(clientAddress, sockets.add(socket));
    const [oldest] = sockets;
    if (oldest && sockets.size > VISITOR_SOCKET_LIMITS.perClient) {
      sockets.delete(oldest);
      oldest.terminate();
    }
  }

  removeSocket(socket: WebSocket, clientAddress: string): void {
    const sockets = this.socketsByClient.get(clientAddress);
    sockets?.delete(socket);
    if (sockets?.size === 0) {
      this.socketsByClient.delete(clientAddress);
    }
  }
}
