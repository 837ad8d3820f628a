import { eq, or, sql } from 'drizzle-orm';
import { definePreparedQuery, type Executor } from '../../platform/database';
import { enqueueJob } from '../../platform/jobs';
import type { ActivityRow } from '../activity/tables';
import { comments } from '../comments/tables';
import { shareVisits } from '../shares/tables';
import { sendReplyMailJob } from './replyMail';
import { pendingReplyMails } from './tables';

const DIGEST_DELAY_MS = 5 * 60_000;

const getReplyQuery = definePreparedQuery(executor =>
  executor
    .select({
      parentId: comments.parentId,
      shareId: comments.shareId,
      authorVisitId: comments.authorVisitId,
    })
    .from(comments)
    .where(eq(comments.id, sql.placeholder('commentId')))
    .prepare('find_mailed_reply'),
);

async function queueReplyMail(
  tx: Executor,
  commentId: string,
  recordedAt: Date,
): Promise<void> {
  const [reply] = await getReplyQuery(tx).execute({ commentId });
  if (!reply?.parentId || !reply.shareId) {
    return;
  }
  const { parentId, shareId } = reply;
  const guests = await tx
    .selectDistinct({ id: shareVisits.id, email: shareVisits.guestEmail })
    .from(comments)
    .innerJoin(shareVisits, eq(shareVisits.id, comments.authorVisitId))
    .where(or(eq(comments.id, parentId), eq(comments.parentId, parentId)));
  const runAt = new Date(recordedAt.getTime() + DIGEST_DELAY_MS);
  for (const { id, email } of guests) {
    if (email && id !== reply.authorVisitId) {
      await tx
        .insert(pendingReplyMails)
        .values({ email, commentId })
        .onConflictDoNothing();
      await enqueueJob(
        tx,
        sendReplyMailJob,
        { shareId, email },
        { runAt, key: `replies ${shareId} ${id}` },
      );
    }
  }
}

/** The activity consumer that queues each reply for the guests in its thread who proved an address. */
export async function queueReplyMails(
  tx: Executor,
  _projectId: string,
  rows: ActivityRow[],
): Promise<void> {
  for (const { activity, createdAt } of rows) {
    if (activity.type === 'comment' && !activity.isEdit) {
      await queueReplyMail(tx, activity.commentId, createdAt);
    }
  }
}
