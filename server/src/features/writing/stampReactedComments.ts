import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { comments, reactions } from '../comments/tables';
import type { ProjectWrite } from './writeProject';

/** Stamps the comments with a reaction that matches `condition`, since their records name its author. */
export async function stampReactedComments(
  {
    tx,
    projectId,
    revision,
  }: Pick<ProjectWrite, 'tx' | 'projectId' | 'revision'>,
  condition: SQL | undefined,
): Promise<void> {
  const commentIds = tx
    .select({ id: reactions.commentId })
    .from(reactions)
    .where(condition);
  await tx
    .update(comments)
    .set({ revision })
    .where(
      and(eq(comments.projectId, projectId), inArray(comments.id, commentIds)),
    );
}
