import AsyncLock from 'async-lock';
import { getTableName, sql } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { getOnlyRow, type Database, type Executor } from './database';
import { HttpError } from './http/errors';
import { hashToken } from './signing';
import { rateLimits } from './tables';

export interface RateLimit {
  name: string;
  maxAttempts: number;
  windowSeconds: number;
}

/** A limit and the subject that it counts. */
export type AttemptCounter = [limit: RateLimit, subject: string];

// A burst from one client runs in sequence, so it stops costing hashes at the limit.
const verificationQueue = new AsyncLock({ maxPending: Infinity });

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

function createRateLimitError({ msBeforeNext }: RateLimiterRes): HttpError {
  const seconds = Math.max(1, Math.ceil(msBeforeNext / 1000));
  const minutes = Math.ceil(seconds / 60);
  return new HttpError(
    429,
    'rate_limited',
    `Too many tries. Try again in ${minutes === 1 ? '1 minute' : `${minutes} minutes`}.`,
    { 'Retry-After': String(seconds) },
  );
}

export function isRateLimitError(error: unknown): boolean {
  return error instanceof HttpError && error.status === 429;
}

/** Counts `attemptCount` attempts for `subject`, atomically across processes. Throws 429 past the limit. */
export async function consumeAttempt(
  db: Database,
  limit: RateLimit,
  subject: string,
  attemptCount = 1,
): Promise<void> {
  try {
    await createLimiter(db, limit).consume(hashToken(subject), attemptCount);
  } catch (rejection) {
    throw rejection instanceof RateLimiterRes
      ? createRateLimitError(rejection)
      : rejection;
  }
}

/** Like `consumeAttempt` for each counter in order, except that a refused attempt counts for none. */
export async function consumeCounters(
  db: Database,
  counters: AttemptCounter[],
  attemptCount = 1,
): Promise<void> {
  const consumedCounters: AttemptCounter[] = [];
  try {
    for (const [limit, subject] of counters) {
      consumedCounters.push([limit, subject]);
      await consumeAttempt(db, limit, subject, attemptCount);
    }
  } catch (error) {
    if (isRateLimitError(error)) {
      for (const [limit, subject] of consumedCounters) {
        await createLimiter(db, limit).reward(hashToken(subject), attemptCount);
      }
    }
    throw error;
  }
}

/** Counts one attempt as part of a transaction, and resolves to whether it is within the limit. */
export async function tryConsumeAttempt(
  tx: Executor,
  limit: RateLimit,
  subject: string,
  now: Date,
): Promise<boolean> {
  const isExpired = sql`${rateLimits.expire} <= ${now.getTime()}`;
  const rows = await tx
    .insert(rateLimits)
    .values({
      key: `${limit.name}:${hashToken(subject)}`,
      points: 1,
      expire: now.getTime() + 1000 * limit.windowSeconds,
    })
    .onConflictDoUpdate({
      target: rateLimits.key,
      set: {
        points: sql`case when ${isExpired} then 1 else ${rateLimits.points} + 1 end`,
        expire: sql`case when ${isExpired} then excluded.expire else ${rateLimits.expire} end`,
      },
    })
    .returning();
  return getOnlyRow(rows).points <= limit.maxAttempts;
}

async function assertAttemptsRemain(
  db: Database,
  counters: AttemptCounter[],
): Promise<void> {
  for (const [limit, subject] of counters) {
    const usage = await createLimiter(db, limit).get(hashToken(subject));
    if (usage?.remainingPoints === 0) {
      throw createRateLimitError(usage);
    }
  }
}

/** Runs `verify`, and counts an attempt only if its result is falsy. Throws 429 once any counter is used up. */
export function verifyWithinLimits<Result>(
  db: Database,
  counters: AttemptCounter[],
  verify: () => Promise<Result>,
): Promise<Result> {
  return verificationQueue.acquire(JSON.stringify(counters), async () => {
    await assertAttemptsRemain(db, counters);
    const result = await verify();
    if (result) {
      // Concurrent failures may have reached a limit, past which a right guess must fail too.
      await assertAttemptsRemain(db, counters);
    } else {
      for (const [limit, subject] of counters) {
        await consumeAttempt(db, limit, subject);
      }
    }
    return result;
  });
}
