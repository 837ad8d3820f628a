import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from './database';
import { HttpError } from './http/errors';
import { hashToken } from './signing';
import { rateLimits } from './tables';

export interface RateLimit {
  name: string;
  maxAttempts: number;
  windowSeconds: number;
}

function createLimiter(db: Database, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: db.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxAttempts,
    duration: limit.windowSeconds,
  });
}

/** Counts one attempt for `subject`, atomically across processes. Throws 429 past the limit. */
export async function consumeAttempt(
  db: Database,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  try {
    await createLimiter(db, limit).consume(hashToken(subject));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) {
      throw rejection;
    }
    const seconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
    const minutes = Math.ceil(seconds / 60);
    throw new HttpError(
      429,
      'rate_limited',
      `Too many tries. Try again in ${minutes === 1 ? '1 minute' : `${minutes} minutes`}.`,
      { 'Retry-After': String(seconds) },
    );
  }
}

/** Reverts one `consumeAttempt`, for limits that count only failures. */
export async function refundAttempt(
  db: Database,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await createLimiter(db, limit).reward(hashToken(subject));
}
