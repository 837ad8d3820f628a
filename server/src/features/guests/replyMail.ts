import { and, eq, inArray, not } from 'drizzle-orm';
import { z } from 'zod';
import { matchAnyId, type Executor } from '../../platform/database';
import { defineJob } from '../../platform/jobs';
import type { MailBlock } from '../../platform/mailLayout';
import type { Services } from '../../platform/services';
import { selectAuthor } from '../access/authors';
import { matchLiveVersionId } from '../access/rowFilters';
import {
  matchCoveredVersion,
  selectSharedTitle,
} from '../access/shareCoverage';
import { assets } from '../assets/tables';
import { comments } from '../comments/tables';
import { buildInviteeLink } from '../shares/inviteeLinks';
import { sendShareUpdateMail, type ShareAddress } from '../shares/mailOptOut';
import { findMailRecipient } from '../shares/mailRecipients';
import { getShareRow } from '../shares/shareRows';
import { pendingReplyMails } from './tables';

const MAX_MAILED_REPLIES = 50;

async function takePendingReplyIds(
  tx: Executor,
  { shareId, email }: ShareAddress,
): Promise<string[]> {
  const shareCommentIds = tx
    .select({ id: comments.id })
    .from(comments)
    .where(eq(comments.shareId, shareId));
  const rows = await tx
    .delete(pendingReplyMails)
    .where(
      and(
        eq(pendingReplyMails.email, email),
        inArray(pendingReplyMails.commentId, shareCommentIds),
      ),
    )
    .returning();
  return rows.map(row => row.commentId);
}

function listVisibleReplies(
  tx: Executor,
  shareId: string,
  commentIds: string[],
) {
  return tx
    .select({
      ...selectAuthor(comments),
      commentId: comments.id,
      assetId: comments.assetId,
      text: comments.text,
      assetName: selectSharedTitle(shareId, comments.versionId),
    })
    .from(comments)
    .innerJoin(assets, eq(assets.id, comments.assetId))
    .where(
      and(
        matchAnyId(comments.id, commentIds),
        not(comments.deleted),
        matchLiveVersionId(comments.versionId),
        matchCoveredVersion(shareId, comments.versionId),
      ),
    )
    .orderBy(comments.createdAt)
    .limit(MAX_MAILED_REPLIES);
}

/** Checks access and deletions again, since they may have changed during the delay. */
async function sendPendingReplies(
  services: Services,
  tx: Executor,
  address: ShareAddress,
): Promise<void> {
  const { shareId, email } = address;
  const replies = await listVisibleReplies(
    tx,
    shareId,
    await takePendingReplyIds(tx, address),
  );
  if (replies.length === 0) {
    return;
  }
  const share = await getShareRow(tx, shareId);
  const recipient = await findMailRecipient(
    tx,
    share,
    email,
    services.clock.now(),
  );
  if (!recipient?.isAdmitted) {
    return;
  }
  const blocks = replies.flatMap((reply): MailBlock[] => [
    {
      type: 'heading',
      text: `${reply.authorName ?? 'Someone'}${reply.authorIsGuest ? ' (guest)' : ''} replied on ${reply.assetName}`,
    },
    { type: 'quote', text: reply.text || 'A drawing or attachment' },
    {
      type: 'link',
      label: 'Open the thread',
      url: buildInviteeLink(services, share, email, reply),
    },
  ]);
  const subject = `${replies.length === 1 ? 'A new reply' : 'New replies'} in ${share.title}`;
  await sendShareUpdateMail(services, address, subject, blocks, tx);
}

/** If sending fails, the replies stay pending. */
export const sendReplyMailJob = defineJob({
  name: 'send_guest_reply_mail',
  pool: 'mail',
  payloadSchema: z.object({ shareId: z.string(), email: z.string() }),
  run: (services, address) =>
    services.db.transaction(tx => sendPendingReplies(services, tx, address)),
});
