import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';
import { createApi } from './createApi';
import { startLiveServer } from './features/live/liveServer';
import { startBodyDeadline } from './platform/http/bodyDeadline';
import type { HttpEnvironment } from './platform/http/router';
import type { Services } from './platform/services';
import { ConfigurationError } from './platform/settings';

const DEFAULT_DRAIN_TIMEOUT_MS = 10_000;
const IDLE_SWEEP_INTERVAL_MS = 50;
// Longer than the usual 60 s of reverse proxies, so that they close idle connections first.
const KEEP_ALIVE_TIMEOUT_MS = 75_000;
const HEADERS_TIMEOUT_MS = 60_000;

interface RunningServer {
  port: number;
  /** Stops accepting connections, and gives open requests `drainTimeoutMs` to finish. */
  stop(drainTimeoutMs?: number): Promise<void>;
}

export async function startServer(
  services: Services,
  pages?: Hono<HttpEnvironment>,
): Promise<RunningServer> {
  const { HOST, PORT } = services.settings;
  const httpServer = createServer(
    {
      keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
      headersTimeout: HEADERS_TIMEOUT_MS,
      // `startBodyDeadline` replaces it.
      requestTimeout: 0,
    },
    getRequestListener(createApi(services, pages).fetch),
  );
  httpServer.on('request', startBodyDeadline);
  const stopLiveServer = await startLiveServer(services, httpServer);
  try {
    await once(httpServer.listen(PORT, HOST), 'listening');
  } catch (error) {
    await stopLiveServer();
    const { code } = error as NodeJS.ErrnoException;
    throw new ConfigurationError(
      `Cannot listen on ${HOST}:${PORT} (${code}). Set HOST and PORT to a free address.`,
    );
  }

  return {
    port: (httpServer.address() as AddressInfo).port,
    stop: async (drainTimeoutMs = DEFAULT_DRAIN_TIMEOUT_MS) => {
      const closed = once(httpServer.close(), 'close');
      const idleSweep = setInterval(
        () => httpServer.closeIdleConnections(),
        IDLE_SWEEP_INTERVAL_MS,
      );
      const deadline = setTimeout(
        () => httpServer.closeAllConnections(),
        drainTimeoutMs,
      );
      await Promise.all([stopLiveServer(), closed]);
      clearInterval(idleSweep);
      clearTimeout(deadline);
    },
  };
}
