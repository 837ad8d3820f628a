import { sql } from 'drizzle-orm';
import type { Decision } from '../../../../domain/schemas/assets';
import { getAuthorColumns } from '../access/authors';
import type { AuthorizedWrite } from '../sync/writeProject';

export async function insertDecisions(
  { tx, projectId, revision, access }: AuthorizedWrite,
  targets: Pick<Decision, 'assetId' | 'versionId'>[],
  status: Decision['status'],
  decidedAt: Date,
): Promise<void> {
  const { viewer } = access;
  const { authorUserId, authorVisitId } = getAuthorColumns(viewer);
  const shareId = viewer.kind === 'visitor' ? viewer.share.id : null;
  await tx.execute(sql`
    insert into decisions (project_id, asset_id, version_id, author_user_id, author_visit_id,
      share_id, status, revision, created_at)
    select ${projectId}, asset_id, version_id, ${authorUserId}, ${authorVisitId},
      ${shareId}, ${status}, ${revision}, ${decidedAt.toISOString()}
    from unnest(
      ${sql.param(targets.map(target => target.assetId))}::uuid[],
      ${sql.param(targets.map(target => target.versionId))}::uuid[]
    ) as target(asset_id, version_id)`);
}
