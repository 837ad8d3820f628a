import { and, eq, isNull, lte, or, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { MAX_UNDO_OFFER_MS } from '../../../../domain/limits';
import type { Executor } from '../../platform/database';
import { defineJob, enqueueJob } from '../../platform/jobs';
import type { ActivityRow } from '../activity/tables';
import { announceToUsers } from '../writing/announcements';
import { notifications } from './tables';

// Allows for the edit's reply and the Undo's request to travel.
const HOLD_MS = MAX_UNDO_OFFER_MS + 5000;
// Jobs run on the database's clock, and `matchReleasedNotifications` on the API's.
const CLOCK_SKEW_MS = 1000;

/** When the mail and push of an undoable edit received at `receivedAt` may go. */
export function getReleaseTime(receivedAt: Date): Date {
  return new Date(receivedAt.getTime() + HOLD_MS);
}

export function matchReleasedNotifications(now: Date): SQL | undefined {
  return or(
    isNull(notifications.undoId),
    lte(notifications.updatedAt, new Date(now.getTime() - HOLD_MS)),
  );
}

export const releasePushJob = defineJob({
  name: 'release_push',
  pool: 'general',
  payloadSchema: z.object({ undoId: z.string() }),
  run: async ({ db }, { undoId }) => {
    const rows = await db
      .select({ userId: notifications.userId })
      .from(notifications)
      .where(and(eq(notifications.undoId, undoId), notifications.push));
    await announceToUsers(
      db,
      rows.map(({ userId }) => userId),
      'notification.created',
    );
  },
});

export function schedulePushRelease(
  tx: Executor,
  { createdAt }: Pick<ActivityRow, 'createdAt'>,
  undoId: string,
): Promise<void> {
  const runAt = new Date(getReleaseTime(createdAt).getTime() + CLOCK_SKEW_MS);
  return enqueueJob(tx, releasePushJob, { undoId }, { runAt });
}

/** Their pending mail goes with them. */
export async function deleteUndoneNotifications(
  tx: Executor,
  { authorUserId }: ActivityRow,
  undoId: string,
): Promise<void> {
  const rows = await tx
    .delete(notifications)
    .where(
      and(
        eq(notifications.undoId, undoId),
        sql`${notifications.authorUserId} = ${authorUserId}`,
      ),
    )
    .returning({ userId: notifications.userId });
  await announceToUsers(
    tx,
    rows.map(({ userId }) => userId),
    'overview.changed',
  );
}
