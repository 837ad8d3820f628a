import type { ServerResponse } from 'node:http';
import { finished, type Readable } from 'node:stream';
import { ReadableStream } from 'node:stream/web';
import contentDisposition from 'content-disposition';

export function formatDisposition(
  fileName: string | undefined,
  type: 'attachment' | 'inline' = 'attachment',
): string {
  // The default fallback is Latin-1, which clients decode inconsistently.
  const fallback = fileName?.replace(/[^ -~]/g, '_');
  return contentDisposition(fileName, { type, fallback });
}

/** Destroys `body` when `response` ends, since clients abandon requests even before the first byte. */
export function toResponseBody(
  body: Readable,
  response: ServerResponse,
): globalThis.ReadableStream {
  finished(response, () => body.destroy());
  // Unlike Readable.toWeb, this reads no further ahead than the client does.
  return ReadableStream.from(body) as globalThis.ReadableStream;
}
