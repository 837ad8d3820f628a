import { and, arrayContains, eq, isNull } from 'drizzle-orm';
import type { Executor } from '../../platform/database';
import type { Settings } from '../../platform/settings';
import { shares } from '../shares/tables';
import { members } from '../workspaces/tables';
import { findUserByEmail } from './records';

/** Whether SIGNUP_ALLOW lets `email` sign up uninvited and create workspaces. */
export function isSignUpAllowed(settings: Settings, email: string): boolean {
  const domain = email.slice(email.lastIndexOf('@'));
  return settings.SIGNUP_ALLOW.some(entry =>
    ['*', email, domain].includes(entry),
  );
}

export async function hasInvitation(
  executor: Executor,
  email: string,
): Promise<boolean> {
  const workspaceCount = await executor.$count(
    members,
    eq(members.email, email),
  );
  const shareCount = await executor.$count(
    shares,
    and(arrayContains(shares.invitees, [email]), isNull(shares.revokedAt)),
  );
  return workspaceCount + shareCount > 0;
}

export async function canSignIn(
  executor: Executor,
  settings: Settings,
  email: string,
): Promise<boolean> {
  return (
    isSignUpAllowed(settings, email) ||
    (await findUserByEmail(executor, email)) !== undefined ||
    hasInvitation(executor, email)
  );
}
