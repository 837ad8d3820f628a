import { and, eq, inArray } from 'drizzle-orm';
import { assets } from '../assets/tables';
import { comments } from '../comments/tables';
import { decisions } from '../decisions/tables';
import type { ProjectWrite } from './writeProject';

/** Stamps the comments and decisions of this revision's assets, so they leave and return with them. */
export async function stampDiscussions({
  tx,
  projectId,
  revision,
}: ProjectWrite): Promise<void> {
  const assetIds = tx
    .select({ id: assets.id })
    .from(assets)
    .where(and(eq(assets.projectId, projectId), eq(assets.revision, revision)));
  for (const table of [comments, decisions]) {
    await tx
      .update(table)
      .set({ revision })
      .where(inArray(table.assetId, assetIds));
  }
}
