import { createMiddleware } from 'hono/factory';
import {
  findProtocolMismatch,
  PROTOCOL,
  PROTOCOL_HEADER,
  PROTOCOL_MISMATCH_MESSAGES,
  PROTOCOL_MISMATCH_STATUS,
} from '../../../../domain/protocol';
import { HttpError } from './errors';

/** Refuses a request from an app of another protocol before it can have any effect. */
export const checkProtocol = createMiddleware(async (context, next) => {
  const appProtocol = Number(context.req.header(PROTOCOL_HEADER) ?? PROTOCOL);
  const mismatch = findProtocolMismatch(appProtocol, PROTOCOL);
  if (mismatch) {
    throw new HttpError(
      PROTOCOL_MISMATCH_STATUS,
      mismatch,
      PROTOCOL_MISMATCH_MESSAGES[mismatch],
    );
  }
  await next();
});
