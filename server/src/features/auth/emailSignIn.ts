import type {
  EmailLinkRequest,
  Session,
  VerifyRequest,
} from '../../../../domain/schemas/auth';
import { getOnlyRow, type Executor } from '../../platform/database';
import { HttpError } from '../../platform/http/errors';
import { enqueueJob } from '../../platform/jobs';
import { consumeAttempt, type RateLimit } from '../../platform/rateLimit';
import type { Services } from '../../platform/services';
import { acceptAllInvitations } from '../members/receivedInvitations';
import { users, type UserRow } from '../users/tables';
import { INITIAL_WORKSPACE_NAME, insertWorkspace } from '../workspaces/service';
import {
  CHALLENGE_LIFETIME_MINUTES,
  consumeChallenge,
  findChallengeId,
} from './challenges';
import { sendSignInMailJob } from './jobs';
import { startSession } from './sessions';
import { canSignIn, hasInvitation } from '../users/signUpRules';
import { signInChallenges } from './tables';
import { findUserByEmail } from '../users/records';

const MAILS_PER_ADDRESS: RateLimit = {
  name: 'mail-address',
  maxAttempts: 5,
  windowSeconds: 15 * 60,
};
const MAILS_PER_CLIENT: RateLimit = {
  name: 'mail-client',
  maxAttempts: 100,
  windowSeconds: 15 * 60,
};
const VERIFICATIONS_PER_CLIENT: RateLimit = {
  name: 'verify-client',
  maxAttempts: 200,
  windowSeconds: 15 * 60,
};

/** Does the same work for every address; the job decides whether a mail goes out. */
export async function requestSignInMail(
  { db, clock }: Services,
  { email, ...followUp }: EmailLinkRequest,
  clientAddress: string,
): Promise<void> {
  await consumeAttempt(db, MAILS_PER_CLIENT, clientAddress);
  await consumeAttempt(db, MAILS_PER_ADDRESS, email);
  const expiresAt = new Date(
    clock.now().getTime() + CHALLENGE_LIFETIME_MINUTES * 60_000,
  );
  await db.transaction(async tx => {
    const rows = await tx
      .insert(signInChallenges)
      .values({ email, expiresAt })
      .returning();
    await enqueueJob(tx, sendSignInMailJob, {
      challengeId: getOnlyRow(rows).id,
      followUp,
    });
  });
}

async function findOrCreateUser(
  tx: Executor,
  email: string,
  now: Date,
): Promise<UserRow> {
  const [newUser] = await tx
    .insert(users)
    .values({ email, createdAt: now })
    .onConflictDoNothing()
    .returning();
  if (newUser && (await hasInvitation(tx, email))) {
    await acceptAllInvitations(tx, newUser);
  } else if (newUser) {
    await insertWorkspace(tx, newUser, INITIAL_WORKSPACE_NAME, now);
  }
  const user = newUser ?? (await findUserByEmail(tx, email));
  if (!user) {
    throw new Error('User row was deleted during sign-in');
  }
  return user;
}

export async function signInWithEmail(
  services: Services,
  request: VerifyRequest,
  clientAddress: string,
): Promise<Session> {
  const { db, clock, settings } = services;
  await consumeAttempt(db, VERIFICATIONS_PER_CLIENT, clientAddress);
  const challengeId = await findChallengeId(services, request);

  return db.transaction(async tx => {
    const now = clock.now();
    const email = challengeId && (await consumeChallenge(tx, challengeId, now));
    if (!email || !(await canSignIn(tx, settings, email))) {
      throw new HttpError(
        400,
        'invalid_code',
        'token' in request
          ? 'This link has been used or has expired. Ask for a new one.'
          : 'That code is wrong or has expired.',
      );
    }
    const user = await findOrCreateUser(tx, email, now);
    return startSession(services, tx, user, 'email');
  });
}
