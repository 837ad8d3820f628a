import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { z } from 'zod';
import { getOnlyRow } from '../../platform/database';
import { HttpError } from '../../platform/http/errors';
import { defineJob, enqueueJob } from '../../platform/jobs';
import { composeMail } from '../../platform/mailLayout';
import { consumeCounters, type RateLimit } from '../../platform/rateLimit';
import type { Services } from '../../platform/services';
import { areSecretsEqual } from '../../platform/signing';
import type { VisitorViewer } from '../access/viewer';
import {
  CHALLENGE_LIFETIME_MINUTES,
  deriveCode,
  MAX_FAILED_ATTEMPTS,
} from '../auth/challenges';
import { guestChallenges } from './tables';

const CODES_PER_VISIT: RateLimit = {
  name: 'guest-code-visit',
  maxAttempts: 10,
  windowSeconds: 3600,
};
const CODES_PER_CLIENT: RateLimit = {
  name: 'guest-code-client',
  maxAttempts: 60,
  windowSeconds: 3600,
};
const CODES_PER_SHARE: RateLimit = {
  name: 'guest-code-share',
  maxAttempts: 200,
  windowSeconds: 3600,
};
const CODES_PER_MAILBOX: RateLimit = {
  name: 'guest-code-mailbox',
  maxAttempts: 4,
  windowSeconds: 15 * 60,
};
const DAILY_CODES_PER_MAILBOX: RateLimit = {
  name: 'guest-code-mailbox-daily',
  maxAttempts: 10,
  windowSeconds: 24 * 3600,
};

/** The mail holds no text that the requester chose, and nothing of the share. */
export const sendGuestCodeJob = defineJob({
  name: 'send_guest_code',
  pool: 'codeMail',
  payloadSchema: z.object({ challengeId: z.string() }),
  run: async ({ db, clock, mailer, settings }, { challengeId }) => {
    const [challenge] = await db
      .select()
      .from(guestChallenges)
      .where(eq(guestChallenges.id, challengeId));
    if (!challenge || challenge.expiresAt <= clock.now()) {
      return;
    }
    await mailer.sendMail(
      composeMail(challenge.email, 'Confirm your email for a review', [
        { type: 'paragraph', text: 'Enter this code on the review page:' },
        { type: 'code', text: deriveCode(settings.SECRET, challengeId) },
        {
          type: 'footnote',
          text: `It works for ${CHALLENGE_LIFETIME_MINUTES} minutes. If you didn't ask for it, you can ignore this email.`,
        },
      ]),
      { isCode: true },
    );
  },
});

/** It never reads accounts, so its reply reveals none. */
export async function createGuestChallenge(
  { db, clock }: Services,
  { visitId, share }: VisitorViewer,
  email: string,
  clientAddress: string,
): Promise<void> {
  const mailbox = email.replace(/\+[^@]*/, '');
  await consumeCounters(db, [
    [CODES_PER_VISIT, visitId],
    [CODES_PER_MAILBOX, mailbox],
    [DAILY_CODES_PER_MAILBOX, mailbox],
    [CODES_PER_CLIENT, clientAddress],
    [CODES_PER_SHARE, share.id],
  ]);
  const now = clock.now();
  const expiresAt = new Date(
    now.getTime() + CHALLENGE_LIFETIME_MINUTES * 60_000,
  );
  await db.delete(guestChallenges).where(lt(guestChallenges.expiresAt, now));
  await db.transaction(async tx => {
    const rows = await tx
      .insert(guestChallenges)
      .values({ visitId, email, expiresAt })
      .returning();
    await enqueueJob(tx, sendGuestCodeJob, {
      challengeId: getOnlyRow(rows).id,
    });
  });
}

/** Returns the address that `code` proves. It counts the attempt first, so concurrent guesses cannot exceed the limit. */
export async function verifyGuestCode(
  { db, clock, settings }: Services,
  { visitId }: VisitorViewer,
  code: string,
): Promise<string> {
  const candidates = await db
    .update(guestChallenges)
    .set({ attemptCount: sql`${guestChallenges.attemptCount} + 1` })
    .where(
      and(
        eq(guestChallenges.visitId, visitId),
        lt(guestChallenges.attemptCount, MAX_FAILED_ATTEMPTS),
        gt(guestChallenges.expiresAt, clock.now()),
      ),
    )
    .returning();
  const challenge = candidates.find(({ id }) =>
    areSecretsEqual(deriveCode(settings.SECRET, id), code),
  );
  if (!challenge) {
    throw new HttpError(
      400,
      'invalid_code',
      'That code is wrong or has expired.',
    );
  }
  return challenge.email;
}
