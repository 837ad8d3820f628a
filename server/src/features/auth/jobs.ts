import { and, arrayContains, eq, gt, lt } from 'drizzle-orm';
import { z } from 'zod';
import { signInFollowUpSchema } from '../../../../domain/schemas/auth';
import { defineJob } from '../../platform/jobs';
import type { Letterhead } from '../../platform/letterhead';
import { composeMail } from '../../platform/mailLayout';
import type { Services } from '../../platform/services';
import { rateLimits } from '../../platform/tables';
import { shares } from '../shares/tables';
import { loadProjectLetterhead } from '../workspaces/studios';
import {
  CHALLENGE_LIFETIME_MINUTES,
  deriveCode,
  deriveLinkToken,
} from './challenges';
import { canSignIn } from '../users/signUpRules';
import { signInChallenges } from './tables';

/** The studio of the share, if that invited `email`. An invitee knows its name, and not the app's. */
async function findInviterLetterhead(
  services: Services,
  email: string,
  shareToken = '',
): Promise<Letterhead | undefined> {
  const [share] = await services.db
    .select({ projectId: shares.projectId })
    .from(shares)
    .where(
      and(
        eq(shares.token, shareToken),
        arrayContains(shares.invitees, [email]),
      ),
    );
  return share && loadProjectLetterhead(services, share.projectId);
}

export const sendSignInMailJob = defineJob({
  name: 'send_sign_in_mail',
  pool: 'codeMail',
  payloadSchema: z.object({
    challengeId: z.string(),
    followUp: signInFollowUpSchema,
  }),
  run: async (services, { challengeId, followUp }) => {
    const { db, clock, mailer, settings } = services;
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
    const letterhead = await findInviterLetterhead(
      services,
      challenge.email,
      followUp.share,
    );
    await mailer.sendMail(
      composeMail(
        challenge.email,
        `Your ${letterhead?.name ?? 'Circletake'} sign-in code`,
        [
          {
            type: 'paragraph',
            text: `Enter this code ${letterhead ? 'on the review page' : 'in Circletake'}:`,
          },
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
        ],
        letterhead,
      ),
      { isCode: true },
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
