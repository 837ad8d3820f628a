import type { Session, SignInFollowUp } from '../../../domain/schemas/auth';

/** A new account chooses its password in the profile step instead. */
export function needsNewPasswordStep(
  { next }: SignInFollowUp,
  { user }: Session,
): boolean {
  return next === 'password' && user.displayName !== '';
}
