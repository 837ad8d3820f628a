import { isAxiosError } from 'axios';
import { PROTOCOL_MISMATCH_STATUS } from '../../../domain/protocol';
import { errorSchema } from '../../../domain/schemas/common';
import { i18n } from '../../i18n';

const RETRYABLE_CLIENT_STATUSES = [401, 408, PROTOCOL_MISMATCH_STATUS, 429];

/** Whether `status` is a definite refusal; every other failure is worth retrying later. */
function isRefusalStatus(status: number | null): boolean {
  return (
    status !== null &&
    status >= 400 &&
    status < 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(status)
  );
}

/** The one error type of API calls. `message` is fit to show; `status` is null with no response. */
export class RequestError extends Error {
  constructor(
    readonly status: number | null,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }

  get isRefusal(): boolean {
    return isRefusalStatus(this.status);
  }

  get isProtocolMismatch(): boolean {
    return this.status === PROTOCOL_MISMATCH_STATUS;
  }

  /** The request waits for a sign-in, an update or a rate limit, so it counts as no failed attempt. */
  get isDeferral(): boolean {
    return (
      this.status === 401 || this.status === 429 || this.isProtocolMismatch
    );
  }

  get isUnreachable(): boolean {
    return this.code === 'unreachable' || this.code === 'timeout';
  }
}

export function toRequestError(error: unknown): RequestError {
  if (error instanceof RequestError) {
    return error;
  }
  if (!isAxiosError(error) || error.code === 'ERR_CANCELED') {
    return new RequestError(null, 'unexpected', i18n.t('errors.unexpected'));
  }
  const body = errorSchema.safeParse(error.response?.data);
  if (error.response && body.success) {
    return new RequestError(
      error.response.status,
      body.data.code,
      body.data.message,
    );
  }
  // A response without our error body came from a proxy or a captive portal, not from the server.
  return error.code === 'ETIMEDOUT'
    ? new RequestError(null, 'timeout', i18n.t('errors.timeout'))
    : new RequestError(null, 'unreachable', i18n.t('errors.unreachable'));
}

export function getErrorMessage(error: unknown): string {
  return toRequestError(error).message;
}
