import { and, eq, isNull, or, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Executor } from '../../platform/database';
import { HttpError } from '../../platform/http/errors';
import { defineJob, enqueueJobs } from '../../platform/jobs';
import { comments, reactions } from '../comments/tables';
import { decisions } from '../decisions/tables';
import { stampReactedComments } from '../writing/stampReactedComments';
import { writeProject } from '../writing/writeProject';

function matchAuthor(
  table: typeof comments | typeof decisions | typeof reactions,
  userId: string | null,
): SQL | undefined {
  return userId
    ? eq(table.authorUserId, userId)
    : and(isNull(table.authorUserId), isNull(table.authorVisitId));
}

/** Also matches the decisions that the user set aside. */
function matchNamedUser(
  table: typeof comments | typeof decisions,
  userId: string | null,
): SQL | undefined {
  const isSetAsideByUser = and(
    eq(decisions.state, 'set_aside'),
    userId
      ? eq(decisions.setAsideByUserId, userId)
      : isNull(decisions.setAsideByUserId),
  );
  return or(
    matchAuthor(table, userId),
    table === decisions ? isSetAsideByUser : undefined,
  );
}

/** Devices cache the author's name in each comment, reaction and decision; a new revision resends them. */
export const restampAuthoredRecordsJob = defineJob({
  name: 'restamp_authored_records',
  pool: 'general',
  // A null `userId` selects the records of deleted accounts.
  payloadSchema: z.object({
    projectId: z.string(),
    userId: z.string().nullable(),
  }),
  run: async (services, { projectId, userId }) => {
    await writeProject(
      services,
      { projectId, event: 'comment.updated' },
      async ({ tx, revision }) => {
        for (const table of [comments, decisions]) {
          await tx
            .update(table)
            .set({ revision })
            .where(
              and(
                eq(table.projectId, projectId),
                matchNamedUser(table, userId),
              ),
            );
        }
        await stampReactedComments(
          { tx, projectId, revision },
          matchAuthor(reactions, userId),
        );
      },
    ).catch(error => {
      // A 404 means that the project was deleted with the account's workspace.
      if (!(error instanceof HttpError && error.status === 404)) {
        throw error;
      }
    });
  },
});

/** Call in the transaction that renames the user, or before the statement that deletes them. */
export async function enqueueAuthorRestamps(
  tx: Executor,
  userId: string,
  change: 'renamed' | 'deleted',
): Promise<void> {
  const rows = await tx
    .select({ projectId: comments.projectId })
    .from(comments)
    .where(matchAuthor(comments, userId))
    .union(
      tx
        .select({ projectId: decisions.projectId })
        .from(decisions)
        .where(matchNamedUser(decisions, userId)),
    )
    .union(
      tx
        .select({ projectId: comments.projectId })
        .from(reactions)
        .innerJoin(comments, eq(comments.id, reactions.commentId))
        .where(matchAuthor(reactions, userId)),
    );
  await enqueueJobs(
    tx,
    restampAuthoredRecordsJob,
    rows.map(({ projectId }) => ({
      projectId,
      userId: change === 'deleted' ? null : userId,
    })),
  );
}
