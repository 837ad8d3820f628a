import { sql } from 'drizzle-orm';
import type { Decision, Status } from '../../../../domain/schemas/assets';
import { getAuthorColumns } from '../access/authors';
import type { AuthorizedWrite } from '../writing/writeProject';

export async function insertDecisions(
  { tx, projectId, revision, access }: AuthorizedWrite,
  targets: { assetId: string; versionId: string; previousStatus: Status }[],
  status: Decision['status'],
  decidedAt: Date,
): Promise<void> {
  const { viewer } = access;
  const { authorUserId, authorVisitId } = getAuthorColumns(viewer);
  const shareId = viewer.share?.id ?? null;
  await tx.execute(sql`
    insert into decisions (project_id, asset_id, version_id, author_user_id, author_visit_id,
      share_id, status, revision, created_at, previous_status)
    select ${projectId}, asset_id, version_id, ${authorUserId}, ${authorVisitId},
      ${shareId}, ${status}, ${revision}, ${decidedAt.toISOString()}, previous_status
    from unnest(
      ${sql.param(targets.map(target => target.assetId))}::uuid[],
      ${sql.param(targets.map(target => target.versionId))}::uuid[],
      ${sql.param(targets.map(target => target.previousStatus))}::text[]
    ) as target(asset_id, version_id, previous_status)`);
}
