import { hash, verify } from '@node-rs/argon2';
import type { LoginRequest, Session } from '../../../../domain/schemas/auth';
import { HttpError } from '../../platform/http/errors';
import {
  consumeAttempt,
  refundAttempt,
  type RateLimit,
} from '../../platform/rateLimit';
import type { Services } from '../../platform/services';
import { startSession } from './sessions';
import { findUserByEmail, lockUserRow } from '../users/records';

const WINDOW_SECONDS = 15 * 60;

function listLoginLimits(
  email: string,
  clientAddress: string,
): [RateLimit, string][] {
  const createLimit = (name: string, maxAttempts: number): RateLimit => ({
    name,
    maxAttempts,
    windowSeconds: WINDOW_SECONDS,
  });
  return [
    [createLimit('login-pair', 10), `${email} ${clientAddress}`],
    [createLimit('login-client', 100), clientAddress],
    [createLimit('login-email', 100), email],
  ];
}

function createInvalidCredentialsError(): HttpError {
  return new HttpError(
    400,
    'invalid_credentials',
    "That email and password don't match.",
  );
}

async function isPasswordCorrect(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) {
    return verify(passwordHash, password);
  }
  // Equal work keeps the response time from revealing that there is no such account.
  await hash(password);
  return false;
}

export async function signInWithPassword(
  services: Services,
  { email, password }: LoginRequest,
  clientAddress: string,
): Promise<Session> {
  const { db } = services;
  const limits = listLoginLimits(email, clientAddress);
  for (const [limit, subject] of limits) {
    await consumeAttempt(db, limit, subject);
  }

  const user = await findUserByEmail(db, email);
  const isCorrect = await isPasswordCorrect(user?.passwordHash, password);
  if (!user || !isCorrect) {
    throw createInvalidCredentialsError();
  }

  for (const [limit, subject] of limits) {
    await refundAttempt(db, limit, subject);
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
