import type { IncomingMessage } from 'node:http';
import { HttpError } from './errors';

/** Yields the body. Throws 413 with `tooLargeMessage` past `maxBytes`, and 400 if it is empty. */
export async function* readLimitedBody(
  request: IncomingMessage,
  maxBytes: number,
  tooLargeMessage: string,
): AsyncGenerator<Buffer> {
  const assertWithinLimit = (sizeBytes: number): void => {
    if (sizeBytes > maxBytes) {
      throw new HttpError(413, 'too_large', tooLargeMessage);
    }
  };
  assertWithinLimit(Number(request.headers['content-length'] ?? 0));
  // A chunked request has no Content-Length.
  let receivedBytes = 0;
  for await (const chunk of request.iterator({ destroyOnReturn: false })) {
    receivedBytes += chunk.length;
    assertWithinLimit(receivedBytes);
    yield chunk;
  }
  if (receivedBytes === 0) {
    throw new HttpError(400, 'empty_file', 'This file is empty.');
  }
}
