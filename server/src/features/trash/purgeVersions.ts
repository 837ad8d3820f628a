import { and, eq, max } from 'drizzle-orm';
import { matchAnyId } from '../../platform/database';
import { versions } from '../assets/tables';
import { attachments } from '../attachments/tables';
import { comments } from '../comments/tables';
import { decisions } from '../decisions/tables';
import {
  invalidateCursorsBefore,
  type ProjectWrite,
} from '../writing/writeProject';

/** Deletes removed versions for good, with their comments and decisions. */
export async function purgeVersions(
  write: ProjectWrite,
  versionIds: string[],
): Promise<void> {
  const { tx } = write;
  // These rows are tombstones in the change feed, and the cascade deletes them.
  for (const table of [comments, decisions]) {
    const [latest] = await tx
      .select({ revision: max(table.revision) })
      .from(table)
      .where(matchAnyId(table.versionId, versionIds));
    await invalidateCursorsBefore(write, latest?.revision ?? 0);
  }
  // With an asset, they would pass for uploads that a comment has yet to claim.
  await tx
    .update(attachments)
    .set({ assetId: null })
    .from(comments)
    .where(
      and(
        eq(comments.id, attachments.commentId),
        matchAnyId(comments.versionId, versionIds),
      ),
    );
  await tx.delete(versions).where(matchAnyId(versions.id, versionIds));
}
