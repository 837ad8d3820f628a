import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** A loopback TCP proxy to the database at `databaseUrl`, for injecting faults. */
export async function startDatabaseProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set<Socket>();

  function forward(source: Socket, destination: Socket) {
    sockets.add(source);
    source.on('error', () => destination.destroy());
    source.on('close', () => sockets.delete(source));
    source.setNoDelay().pipe(destination);
  }

  const listener = createServer(client => {
    const upstream = connect(target);
    forward(client, upstream);
    forward(upstream, client);
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${(listener.address() as AddressInfo).port}`;
  return {
    url: url.href,
    listener,
    /** The open connections stay open and forward nothing more. New ones work. */
    stallConnections() {
      sockets.forEach(socket => socket.unpipe());
    },
    stop() {
      listener.close();
      sockets.forEach(socket => socket.destroy());
    },
  };
}
