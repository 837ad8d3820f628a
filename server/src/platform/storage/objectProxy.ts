import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { pipeline } from 'node:stream/promises';
import { noop } from 'es-toolkit';
import type { Storage } from './storage';

// FFmpeg asks for everything from an offset, and disconnects when it seeks. Reads therefore start
// small, and grow while it keeps reading.
const MIN_READ_BYTES = 1024 * 1024;
const MAX_READ_BYTES = 32 * 1024 * 1024;

export interface ObjectProxy {
  url: string;
  close(): void;
}

/** Serves one object on loopback, so that a child process reads it by ranges with no credentials. */
export async function startObjectProxy(
  storage: Storage,
  { key, sizeBytes }: { key: string; sizeBytes: number },
  onStorageError: (error: unknown) => void,
): Promise<ObjectProxy> {
  async function* readFrom(offset: number): AsyncGenerator<Buffer> {
    try {
      let length = MIN_READ_BYTES;
      for (let start = offset; start < sizeBytes;) {
        const end = Math.min(sizeBytes, start + length) - 1;
        yield* await storage.readObject(key, { start, end });
        start = end + 1;
        length = Math.min(MAX_READ_BYTES, 2 * length);
      }
    } catch (error) {
      onStorageError(error);
      throw error;
    }
  }

  const path = `/${randomUUID()}`;
  const server = createServer((request, response) => {
    const offset = Number(
      /^bytes=(\d+)-/.exec(request.headers.range ?? '')?.[1] ?? 0,
    );
    if (request.url !== path || offset >= sizeBytes) {
      response.writeHead(request.url === path ? 416 : 404).end();
      return;
    }
    response.writeHead(206, {
      'Accept-Ranges': 'bytes',
      'Content-Length': sizeBytes - offset,
      'Content-Range': `bytes ${offset}-${sizeBytes - 1}/${sizeBytes}`,
    });
    pipeline(readFrom(offset), response).catch(noop);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}${path}`,
    close: () => server.close().closeAllConnections(),
  };
}
