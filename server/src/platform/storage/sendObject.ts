import type { Context } from 'hono';
import parseRange from 'range-parser';
import { createNotFoundError, HttpError } from '../http/errors';
import { formatDisposition, toResponseBody } from '../http/fileReplies';
import type { HttpEnvironment } from '../http/router';
import type { ByteRange } from './storage';

// Types that a browser only displays. Every other type is sent as an attachment.
const INLINE_MIME_PATTERN =
  /^(image\/(jpeg|png|gif|webp|avif)|(video|audio)\/[\w.-]+|application\/json)$/;

// Up to this length, a web stream costs more than the bytes that it carries.
const MAX_BUFFERED_BYTES = 256 * 1024;

/** The OpenAPI `responses` of a route that ends in `sendObject`. */
export const OBJECT_REPLIES = {
  200: { description: 'The bytes' },
  206: { description: 'The requested range' },
};

export interface StoredFile {
  key: string;
  mime: string;
  /** Tells apart the files that one URL may answer with. */
  variant?: string;
}

interface SendObjectOptions extends StoredFile {
  /** Saves a lookup in the storage. */
  sizeBytes?: number;
  /** The name that the file is saved under. */
  fileName?: string;
  /** Sends even plain media as an attachment. */
  forceDownload?: boolean;
  /** How long the viewer's own cache may keep the reply. By default it may not. */
  maxAgeSeconds?: number;
}

/** A malformed, multiple or conditional range is ignored, as HTTP allows. */
function selectRange(
  headers: Headers,
  sizeBytes: number,
  entityTag: string,
): ByteRange | undefined {
  const rangeHeader = headers.get('Range');
  if (!rangeHeader || (headers.get('If-Range') ?? entityTag) !== entityTag) {
    return undefined;
  }
  // range-parser refuses a suffix longer than the object, which means all of it.
  const ranges = parseRange(
    sizeBytes,
    rangeHeader.replace(/(?<==-)\d+$/, length =>
      String(Math.min(Number(length), sizeBytes)),
    ),
  );
  if (ranges === -1) {
    throw new HttpError(
      416,
      'invalid_range',
      'That range is outside the file.',
      {
        'Content-Range': `bytes */${sizeBytes}`,
      },
    );
  }
  return ranges !== -2 && ranges.type === 'bytes' && ranges.length === 1
    ? ranges[0]
    : undefined;
}

/** Answers a GET or HEAD with a stored object, honouring Range. The caller checks access. */
export async function sendObject<Environment extends HttpEnvironment>(
  context: Context<Environment>,
  options: SendObjectOptions,
): Promise<Response> {
  const { key, mime, fileName, forceDownload, maxAgeSeconds } = options;
  const { storage } = context.get('services');
  const sizeBytes = options.sizeBytes ?? (await storage.findObjectSize(key));
  if (sizeBytes === null) {
    throw createNotFoundError('file');
  }
  const entityTag = `"${options.variant ?? ''}${sizeBytes}"`;
  const cacheHeaders = {
    'Cache-Control': maxAgeSeconds
      ? `private, max-age=${maxAgeSeconds}, immutable`
      : 'private, no-store',
    ETag: entityTag,
    // The pages invalidate the browser's cache by changing a cookie.
    Vary: 'Cookie',
  };
  if (context.req.header('If-None-Match') === entityTag) {
    return context.body(null, 304, cacheHeaders);
  }
  const range = selectRange(context.req.raw.headers, sizeBytes, entityTag);
  const lengthBytes = range ? range.end - range.start + 1 : sizeBytes;
  const status = range ? 206 : 200;
  const isInline = !forceDownload && INLINE_MIME_PATTERN.test(mime);
  const headers = {
    ...cacheHeaders,
    'Accept-Ranges': 'bytes',
    'Content-Disposition': formatDisposition(
      fileName,
      isInline ? 'inline' : 'attachment',
    ),
    'Content-Length': String(lengthBytes),
    ...(range && {
      'Content-Range': `bytes ${range.start}-${range.end}/${sizeBytes}`,
    }),
    'Content-Security-Policy': "sandbox; default-src 'none'",
    'Content-Type': mime,
    'X-Content-Type-Options': 'nosniff',
  };
  if (context.req.method === 'HEAD') {
    return context.body(null, status, headers);
  }

  // With a known end, the read allocates no more than the object holds.
  const wholeRange =
    sizeBytes > 0 ? { start: 0, end: sizeBytes - 1 } : undefined;
  const body = await storage.readObject(key, range ?? wholeRange);
  return lengthBytes <= MAX_BUFFERED_BYTES
    ? context.body(Buffer.concat(await body.toArray()), status, headers)
    : context.body(toResponseBody(body, context.env.outgoing), status, headers);
}
