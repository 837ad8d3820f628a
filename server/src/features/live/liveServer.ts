import type { Server } from 'node:http';
import proxyAddress from 'proxy-addr';
import { WebSocketServer } from 'ws';
import type { Services } from '../../platform/services';
import { listenForAnnouncements } from './announcementListener';
import { LiveHub } from './liveHub';

const MAX_CLIENT_MESSAGE_BYTES = 4096;
const REVALIDATION_INTERVAL_MS = 3000;

/** Serves WebSockets at `/live` on `httpServer`. Resolves to a function that stops it. */
export async function startLiveServer(
  services: Services,
  httpServer: Server,
): Promise<() => Promise<void>> {
  const hub = new LiveHub(services);
  const socketServer = new WebSocketServer({
    noServer: true,
    path: '/live',
    maxPayload: MAX_CLIENT_MESSAGE_BYTES,
  });
  httpServer.on('upgrade', (request, stream, head) =>
    socketServer.handleUpgrade(request, stream, head, socket =>
      hub.acceptSocket(
        socket,
        proxyAddress(request, services.settings.TRUST_PROXY),
      ),
    ),
  );

  const stopListening = await listenForAnnouncements(services, {
    onAnnouncement: announcement => hub.handleAnnouncement(announcement),
    onReconnect: () => hub.closeAllConnections(),
  });
  const revalidationTimer = setInterval(() => {
    hub
      .closeEndedConnections()
      .catch(err =>
        services.logger.warn({ err }, 'socket revalidation failed'),
      );
  }, REVALIDATION_INTERVAL_MS);

  return async () => {
    clearInterval(revalidationTimer);
    socketServer.close();
    hub.closeAllConnections();
    await stopListening();
    socketServer.clients.forEach(socket => socket.terminate());
  };
}
