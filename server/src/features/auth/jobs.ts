import { and, eq, gt, lt } from 'drizzle-orm';
import { z } from 'zod';
import { signInFollowUpSchema } from '../../../../domain/schemas/auth';
import { defineJob } from '../../platform/jobs';
import { composeMail } from '../../platform/mailLayout';
import { rateLimits } from '../../platform/tables';
import {
  CHALLENGE_LIFETIME_MINUTES,
  deriveCode,
  deriveLinkToken,
} from './challenges';
import { canSignIn } from '../users/signUpRules';
import { signInChallenges } from './tables';

export const sendSignInMailJob = defineJob({
  name: 'send_sign_in_mail',
  pool: 'mail',
  payloadSchema: z.object({
    challengeId: z.string(),
    followUp: signInFollowUpSchema,
  }),
  run: async ({ db, clock, mailer, settings }, { challengeId, followUp }) => {
    const [challenge] = await db
      .select()
      .from(signInChallenges)
      .where(
        and(
          eq(signInChallenges.id, challengeId),
          gt(signInChallenges.expiresAt, clock.now()),
        ),
      );
    if (!challenge || !(await canSignIn(db, settings, challenge.email))) {
      return;
    }
    const query = new URLSearchParams({
      ...followUp,
      token: deriveLinkToken(settings.SECRET, challengeId),
    });
    await mailer.sendMail(
      composeMail(challenge.email, 'Your Circletake sign-in code', [
        { type: 'paragraph', text: 'Enter this code in Circletake:' },
        { type: 'code', text: deriveCode(settings.SECRET, challengeId) },
        {
          type: 'button',
          label: 'Or sign in with this link',
          url: `${settings.PUBLIC_URL}/app/verify?${query}`,
        },
        {
          type: 'footnote',
          text: `The code and the link work once, for ${CHALLENGE_LIFETIME_MINUTES} minutes. If you didn't ask for them, you can ignore this email.`,
        },
      ]),
    );
  },
});

const deleteExpiredAuthRowsJob = defineJob({
  name: 'delete_expired_auth_rows',
  pool: 'general',
  payloadSchema: z.object({}),
  schedule: '17 * * * *',
  run: async ({ db, clock }) => {
    await db
      .delete(signInChallenges)
      .where(lt(signInChallenges.expiresAt, clock.now()));
    await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
  },
});

export const authJobs = [sendSignInMailJob, deleteExpiredAuthRowsJob];
