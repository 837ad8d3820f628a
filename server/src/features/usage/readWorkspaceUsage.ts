import { and, eq, gt, isNull, or, sql } from 'drizzle-orm';
import { keyBy, pick, sortBy } from 'es-toolkit';
import type {
  StorageCategory,
  WorkspaceUsage,
} from '../../../../domain/schemas/storage';
import {
  buildCategoryBytes,
  sumCategoryBytes,
} from '../../../../domain/storageTotals';
import { matchAnyId, type Executor } from '../../platform/database';
import type { Services } from '../../platform/services';
import { requireWorkspaceAdmin } from '../access/projectAccess';
import type { UserViewer } from '../access/viewer';
import { assets } from '../assets/tables';
import { projects } from '../projects/tables';

type Subtotal = {
  projectId: string;
  category: StorageCategory | 'copied';
  bytes: number;
  isMeasuring: boolean;
};

/**
 * Each media counts once, for the version that will keep it stored longest: a deleted project's
 * comes last, after one in the Trash, after an old one. Among equals, the first to exist counts.
 */
async function listSubtotals(
  executor: Executor,
  projectIds: string[],
): Promise<Subtotal[]> {
  const isInProjects = matchAnyId(assets.projectId, projectIds);
  const { rows } = await executor.execute<Subtotal>(sql`
    with project_media as (
      select distinct on (versions.media_id, assets.project_id)
        versions.media_id, assets.project_id, versions.created_at,
        assets.deleted or versions.deleted_at is not null as is_trashed,
        versions.id <> assets.version_id as is_old
      from versions join assets on assets.id = versions.asset_id
      where ${isInProjects}
      order by versions.media_id, assets.project_id, is_trashed, is_old, versions.created_at
    ), ranked as (
      select project_media.*, row_number() over (
        partition by media_id
        order by projects.deleted_at is not null, is_trashed, is_old, project_media.created_at, projects.created_at, project_id
      ) > 1 as is_copy
      from project_media join projects on projects.id = project_id
    ), parts as (
      select project_id, part.bytes,
        case when is_copy then 'copied' when is_trashed then 'trash' else part.category end as category
      from ranked
      join media on media.id = media_id
      cross join lateral (values
        (case when is_old then 'oldVersions' else 'originals' end, media.size_bytes),
        ('previews', coalesce(media.preview_bytes, case when media.processing then 0 end))
      ) as part(category, bytes)
      union all
      select assets.project_id, coalesce(attachments.size_bytes, 0),
        case when assets.deleted then 'trash' else 'originals' end
      from attachments join assets on assets.id = attachments.asset_id
      where ${isInProjects}
    )
    select project_id as "projectId", category, coalesce(sum(bytes), 0)::float8 as bytes,
      bool_or(bytes is null) as "isMeasuring"
    from parts
    group by project_id, category`);
  return rows;
}

export async function readWorkspaceUsage(
  { db, clock }: Services,
  viewer: UserViewer,
  workspaceId: string,
): Promise<WorkspaceUsage> {
  await requireWorkspaceAdmin(db, viewer, workspaceId);
  const projectRows = await db
    .select()
    .from(projects)
    .where(
      and(
        eq(projects.workspaceId, workspaceId),
        or(isNull(projects.purgeAt), gt(projects.purgeAt, clock.now())),
      ),
    )
    .orderBy(projects.searchKey);
  const subtotals = await listSubtotals(
    db,
    projectRows.map(({ id }) => id),
  );
  const subtotalsByKey = keyBy(
    subtotals,
    ({ projectId, category }) => `${projectId} ${category}`,
  );
  const usages = projectRows.map(project => {
    const getBytes = (category: Subtotal['category']): number =>
      subtotalsByKey[`${project.id} ${category}`]?.bytes ?? 0;
    return {
      ...pick(project, ['id', 'name', 'archived', 'isPrivate']),
      purgeAt: project.purgeAt?.toISOString() ?? null,
      bytes: buildCategoryBytes(getBytes),
      copiedBytes: getBytes('copied'),
    };
  });
  return {
    projects: sortBy(usages, [({ bytes }) => -sumCategoryBytes(bytes)]),
    isMeasuring: subtotals.some(({ isMeasuring }) => isMeasuring),
  };
}
