import { and, eq, gt, inArray, lt, sql } from 'drizzle-orm';
import type { VerifyRequest } from '../../../../domain/schemas/auth';
import type { Executor } from '../../platform/database';
import { HttpError } from '../../platform/http/errors';
import { verifyWithinLimits, type RateLimit } from '../../platform/rateLimit';
import type { Services } from '../../platform/services';
import {
  areSecretsEqual,
  computeSignature,
  readSignedValue,
  signValue,
} from '../../platform/signing';
import { users } from '../users/tables';
import { signInChallenges } from './tables';

export const CHALLENGE_LIFETIME_MINUTES = 15;
export const MAX_FAILED_ATTEMPTS = 5;
// Each new mail grants more guesses, so they also need a long-term bound. Links are unaffected.
const WRONG_CODES_PER_ADDRESS: RateLimit = {
  name: 'code-address',
  maxAttempts: 20,
  windowSeconds: 24 * 3600,
};

export function deriveLinkToken(secret: string, challengeId: string): string {
  return signValue(secret, 'sign-in-link', challengeId);
}

export function deriveCode(secret: string, challengeId: string): string {
  const signature = computeSignature(secret, 'sign-in-code', challengeId);
  return String(signature.readUIntBE(0, 6) % 1_000_000).padStart(6, '0');
}

/** Counts the attempt before comparing, so concurrent guesses cannot exceed the limit. */
async function findChallengeIdByCode(
  { db, settings }: Services,
  email: string,
  code: string,
): Promise<string | undefined> {
  const candidates = await db
    .update(signInChallenges)
    .set({
      failedAttemptCount: sql`${signInChallenges.failedAttemptCount} + 1`,
    })
    .where(
      and(
        eq(signInChallenges.email, email),
        lt(signInChallenges.failedAttemptCount, MAX_FAILED_ATTEMPTS),
      ),
    )
    .returning({ id: signInChallenges.id });
  const challenge = candidates.find(({ id }) =>
    areSecretsEqual(deriveCode(settings.SECRET, id), code),
  );
  return challenge?.id;
}

export async function findChallengeId(
  services: Services,
  request: VerifyRequest,
): Promise<string | null> {
  if ('token' in request) {
    return readSignedValue(
      services.settings.SECRET,
      'sign-in-link',
      request.token,
    );
  }
  const { email, code } = request;
  const challengeId = await verifyWithinLimits(
    services.db,
    [[WRONG_CODES_PER_ADDRESS, email]],
    () => findChallengeIdByCode(services, email, code),
  ).catch(error => {
    throw error instanceof HttpError
      ? new HttpError(
          429,
          'rate_limited',
          'Too many wrong codes. Use the link in the email instead.',
        )
      : error;
  });
  return challengeId ?? null;
}

/** Deletes an unexpired challenge and returns the address that it proves. */
export async function consumeChallenge(
  executor: Executor,
  challengeId: string,
  now: Date,
): Promise<string | undefined> {
  const [challenge] = await executor
    .delete(signInChallenges)
    .where(
      and(
        eq(signInChallenges.id, challengeId),
        gt(signInChallenges.expiresAt, now),
      ),
    )
    .returning();
  return challenge?.email;
}

/**
 * Invalidates the user's unused links and codes. Call it first in a transaction that ends their
 * sessions: it waits for a sign-in that is in progress, whose session then ends too.
 */
export async function deleteUserChallenges(
  tx: Executor,
  userId: string,
): Promise<void> {
  const userEmail = tx
    .select({ email: users.email })
    .from(users)
    .where(eq(users.id, userId));
  await tx
    .delete(signInChallenges)
    .where(inArray(signInChallenges.email, userEmail));
}
