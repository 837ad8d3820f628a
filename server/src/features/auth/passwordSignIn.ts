import type { LoginRequest, Session } from '../../../../domain/schemas/auth';
import { HttpError } from '../../platform/http/errors';
import {
  verifyWithinLimits,
  type AttemptCounter,
  type RateLimit,
} from '../../platform/rateLimit';
import { verifySecret } from '../../platform/secretHash';
import type { Services } from '../../platform/services';
import { startSession } from './sessions';
import { findUserByEmail, lockUserRow } from '../users/records';

const WINDOW_SECONDS = 15 * 60;

function listLoginCounters(
  email: string,
  passwordHash: string | null | undefined,
  clientAddress: string,
): AttemptCounter[] {
  // A new password starts new counts, so a reset ends a lockout on every device.
  const credential = `${email} ${passwordHash}`;
  const createLimit = (name: string, maxAttempts: number): RateLimit => ({
    name,
    maxAttempts,
    windowSeconds: WINDOW_SECONDS,
  });
  return [
    [createLimit('login-pair', 10), `${credential} ${clientAddress}`],
    [createLimit('login-client', 100), clientAddress],
    [createLimit('login-email', 100), credential],
  ];
}

function createInvalidCredentialsError(): HttpError {
  return new HttpError(
    400,
    'invalid_credentials',
    "That email and password don't match.",
  );
}

export async function signInWithPassword(
  services: Services,
  { email, password }: LoginRequest,
  clientAddress: string,
): Promise<Session> {
  const { db } = services;
  const user = await findUserByEmail(db, email);
  const isCorrect = await verifyWithinLimits(
    db,
    listLoginCounters(email, user?.passwordHash, clientAddress),
    () => verifySecret(user?.passwordHash, password),
  );
  if (!user || !isCorrect) {
    throw createInvalidCredentialsError();
  }
  return db.transaction(async tx => {
    // A password change during the verification must not leave a session of the old password.
    const lockedUser = await lockUserRow(tx, user.id);
    if (lockedUser?.passwordHash !== user.passwordHash) {
      throw createInvalidCredentialsError();
    }
    return startSession(services, tx, user, 'password');
  });
}
