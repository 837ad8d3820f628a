import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { formatEmail } from '../../../../domain/emailDomain';
import { defineJob } from '../../platform/jobs';
import { composeMail, type MailBlock } from '../../platform/mailLayout';
import { users } from '../users/tables';
import { loadProjectLetterhead } from '../workspaces/studios';
import { buildInviteeLink } from './inviteeLinks';
import { shares, type ShareRow } from './tables';
import { sendVersionMailJob } from './versionMail';

export function buildInstructions(
  share: ShareRow,
  email: string,
  senderName: string,
): string {
  const sentences = [
    "It opens in your browser, so there's nothing to install.",
    share.visibility === 'invite' &&
      `To check that it's you, we'll send a code to ${formatEmail(email)}.`,
    share.passcodeHash && `You'll need the passcode from ${senderName}.`,
  ];
  return sentences.filter(Boolean).join(' ');
}

/** The mail holds no passcode, and nothing that a passcode guards. */
export const sendShareMailJob = defineJob({
  name: 'send_share_mail',
  pool: 'mail',
  payloadSchema: z.object({
    shareId: z.string(),
    email: z.string(),
    inviterId: z.string(),
  }),
  run: async (services, { shareId, email, inviterId }) => {
    const { db, mailer } = services;
    const [row] = await db
      .select({ share: shares, inviterName: users.displayName })
      .from(shares)
      .leftJoin(users, eq(users.id, inviterId))
      .where(eq(shares.id, shareId));
    if (
      !row ||
      row.share.revokedAt ||
      row.share.paused ||
      !row.share.invitees.includes(email)
    ) {
      return;
    }
    const { share, inviterName } = row;
    const letterhead = await loadProjectLetterhead(services, share.projectId);
    const senderName = inviterName || letterhead.name;
    const subject = share.passcodeHash
      ? `${senderName} invited you to a review`
      : `${senderName} invited you to review ${share.title}`;
    const introduction: MailBlock[] =
      share.description && !share.passcodeHash
        ? [{ type: 'quote', text: share.description }]
        : [];
    await mailer.sendMail(
      composeMail(
        email,
        subject,
        [
          ...introduction,
          {
            type: 'paragraph',
            text: buildInstructions(share, email, senderName),
          },
          {
            type: 'button',
            label: 'Open the review',
            url: buildInviteeLink(services, share, email),
          },
          {
            type: 'footnote',
            text: `Sent for ${letterhead.name}. If you weren't expecting this, you can ignore this email.`,
          },
        ],
        letterhead,
      ),
    );
  },
});

export const shareJobs = [sendShareMailJob, sendVersionMailJob];
