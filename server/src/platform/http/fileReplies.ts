import type { ServerResponse } from 'node:http';
import { finished, Readable } from 'node:stream';
import { ReadableStream } from 'node:stream/web';
import contentDisposition from 'content-disposition';
import type { Context } from 'hono';
import type { HttpEnvironment } from './router';

export interface GeneratedFile {
  fileName: string;
  mime: string;
  /** UTF-8 text, whole or streamed, or a function that writes a binary file. */
  content: string | AsyncIterable<Buffer> | (() => Promise<Buffer>);
  warning?: string;
}

export type FileDescription = Pick<GeneratedFile, 'fileName' | 'mime'>;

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

export async function sendGeneratedFile<Environment extends HttpEnvironment>(
  context: Context<Environment>,
  { fileName, mime, content, warning }: GeneratedFile,
): Promise<Response> {
  const isBinary = typeof content === 'function';
  const headers = {
    'Content-Disposition': formatDisposition(fileName),
    'Content-Type': isBinary ? mime : `${mime}; charset=utf-8`,
    ...(warning && { 'Export-Warning': warning }),
  };
  if (isBinary) {
    return context.body(new Uint8Array(await content()), 200, headers);
  }
  if (typeof content === 'string') {
    return context.body(content, 200, headers);
  }
  const body = Readable.from(content, { objectMode: false });
  return context.body(toResponseBody(body, context.env.outgoing), 200, headers);
}
