import type { IncomingMessage } from 'node:http';
import { S3 } from '@aws-sdk/client-s3';
import { confirmSocketTimeout } from '../confirmSocketTimeout';
import { StorageUnavailableError } from './storage';

const CONNECTION_TIMEOUT_MS = 10_000;

/** `socketTimeout` limits any inactivity, and `requestTimeout` only the wait for the reply's headers. */
export function createS3Client(
  url: URL,
  timeouts: { socketTimeout: number; requestTimeout?: number },
): S3 {
  const endpoint = url.searchParams.get('endpoint') ?? undefined;
  return new S3({
    endpoint,
    forcePathStyle: endpoint !== undefined,
    region:
      url.searchParams.get('region') ?? process.env.AWS_REGION ?? 'us-east-1',
    credentials: url.username
      ? {
          accessKeyId: decodeURIComponent(url.username),
          secretAccessKey: decodeURIComponent(url.password),
        }
      : undefined,
    // Many S3-compatible services reject the SDK's default CRC checksums.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    // A paused player holds its socket, so the default cap of 50 would stall other requests.
    requestHandler: {
      ...timeouts,
      throwOnRequestTimeout: true,
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      httpAgent: { maxSockets: Infinity },
      httpsAgent: { maxSockets: Infinity },
    },
  });
}

/** Destroys `body` once its reader has waited `timeoutMs` for bytes. A paused reader is not waiting. */
function setReadTimeout(body: IncomingMessage, timeoutMs: number): void {
  body.setTimeout(timeoutMs, () => {
    if (body.complete || body.readableLength > 0) {
      body.setTimeout(timeoutMs);
    } else {
      confirmSocketTimeout(body.socket, () => {
        body.destroy(
          new StorageUnavailableError(`S3 sent no bytes for ${timeoutMs} ms`),
        );
      });
    }
  });
}

/** A client for objects' bodies, whose socket a paused player leaves inactive for any time. */
export function createS3ReadClient(url: URL, timeoutMs: number): S3 {
  const client = createS3Client(url, {
    socketTimeout: 0,
    requestTimeout: timeoutMs,
  });
  // It sees the response before the deserializer, which reads the body of an error.
  client.middlewareStack.add(
    next => async args => {
      const result = await next(args);
      const { body } = result.response as { body: IncomingMessage };
      setReadTimeout(body, timeoutMs);
      return result;
    },
    { step: 'deserialize', priority: 'low' },
  );
  return client;
}
