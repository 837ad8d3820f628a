import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { z } from 'zod';
import type { ErrorBody } from '../../../../domain/schemas/common';
import type { Logger } from '../logging';
import {
  isStorageFullError,
  isStorageUnavailableError,
} from '../storage/storage';

/** A refusal whose `message` is shown to the user. */
export class HttpError extends Error {
  constructor(
    readonly status: ContentfulStatusCode,
    readonly code: string,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }

  toBody(): ErrorBody {
    return { code: this.code, message: this.message };
  }
}

/** Also the answer for what the viewer may not see, so that existence does not leak. */
export function createNotFoundError(noun: string): HttpError {
  return new HttpError(
    404,
    'not_found',
    `This ${noun} was deleted, or you don't have access to it.`,
  );
}

export function createInvalidInputError(message: string): HttpError {
  return new HttpError(400, 'invalid_input', message);
}

/** Throws a refusal such as "A workspace can have up to 2,000 members." if `count` exceeds `limit`. */
export function assertCountLimit(
  count: number,
  limit: number,
  owner: string,
  pluralNoun: string,
): void {
  if (count > limit) {
    throw createInvalidInputError(
      `${owner} can have up to ${limit.toLocaleString('en')} ${pluralNoun}.`,
    );
  }
}

export function createDuplicateIdError(noun: string): HttpError {
  return new HttpError(
    409,
    'duplicate_id',
    `This ${noun} has already been created.`,
  );
}

export function createValidationError(error: z.ZodError): HttpError {
  const [issue] = error.issues;
  // Our schemas' messages are sentences for users; zod's defaults need the field's name.
  const needsPath = issue?.path.length && !issue.message.endsWith('.');
  return createInvalidInputError(
    needsPath
      ? `${issue.path.join('.')}: ${issue.message}`
      : (issue?.message ?? 'Invalid input'),
  );
}

export function createBusyError(): HttpError {
  return new HttpError(
    503,
    'busy',
    'The server is busy. Try again in a moment.',
    { 'Retry-After': '2' },
  );
}

/** Lock timeouts, deadlocks, shutdowns and lost connections: the same request can succeed later. */
function isTransientError(error: unknown): boolean {
  if (!(error instanceof Error)) {
    return false;
  }
  const code = 'code' in error ? String(error.code) : '';
  return (
    /^(55P03|40P01|40001|53300|57P0\d|08\w{3}|ECONNRESET|ECONNREFUSED|EPIPE|ETIMEDOUT)$/.test(
      code,
    ) ||
    /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/.test(
      error.message,
    ) ||
    isTransientError(error.cause)
  );
}

function toHttpError(error: Error, logger: Logger): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  if (error instanceof HTTPException && error.status < 500) {
    return new HttpError(error.status, 'invalid_input', error.message);
  }
  if (isStorageFullError(error)) {
    logger.warn({ err: error }, 'storage is full');
    return new HttpError(
      507,
      'storage_full',
      "The server's storage is full. Ask an admin to free some space.",
    );
  }
  if (isStorageUnavailableError(error)) {
    logger.warn({ err: error }, 'storage is unavailable');
    return new HttpError(
      503,
      'storage_unavailable',
      "The server's storage isn't answering. Try again in a moment.",
      { 'Retry-After': '5' },
    );
  }
  if (isTransientError(error)) {
    logger.warn({ err: error }, 'request hit a transient failure');
    return createBusyError();
  }
  logger.error({ err: error }, 'request failed');
  return new HttpError(
    500,
    'server_error',
    'Something went wrong on the server. Try again.',
  );
}

export function createErrorResponse(
  context: Context,
  error: Error,
  logger: Logger,
): Response {
  const httpError = toHttpError(error, logger);
  return context.json(httpError.toBody(), httpError.status, httpError.headers);
}
