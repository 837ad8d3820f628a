import { sql } from 'drizzle-orm';
import type { Project } from '../../../../domain/schemas/projects';
import type { Executor } from '../../platform/database';
import type { ProjectAccess } from '../access/projectAccess';
import { VERSION_THUMB_KEY } from '../assets/tables';
import type { ProjectRow } from './tables';

type ProjectSummary = Pick<
  Project,
  'id' | 'assetCount' | 'needsReviewCount' | 'thumbKey'
>;

/** By project id. A project with no assets has no summary. */
const summaryCache = new Map<
  string,
  { stamp: string; summary: ProjectSummary | undefined }
>();

/** The time tells a revision from one of the same number that was rolled back. */
function getContentStamp({ revision, updatedAt }: ProjectRow): string {
  return `${revision} ${updatedAt.getTime()}`;
}

async function computeSummaries(
  executor: Executor,
  projectIds: string[],
): Promise<Map<string, ProjectSummary>> {
  // One grouped pass: a lateral count scans the table once per project when one project dominates it.
  const { rows } = await executor.execute<ProjectSummary>(sql`
    select counts.*, (
      select ${VERSION_THUMB_KEY}
      from assets
      join versions on versions.id = assets.version_id
      join media on media.id = versions.media_id
      where assets.project_id = counts.id and not assets.deleted
        and media.thumb_key is not null and media.kind in ('video', 'image')
      order by assets.created_at desc
      limit 1
    ) as "thumbKey"
    from (
      select project_id as id, count(*)::int as "assetCount",
        (count(*) filter (where status = 'needs_review'))::int as "needsReviewCount"
      from assets
      where project_id = any(${sql.param(projectIds)}::uuid[]) and not deleted
      group by project_id
    ) as counts`);
  return new Map(rows.map(row => [row.id, row]));
}

/** Counts only the projects that have changed since this process last counted them. */
async function readSummaries(
  executor: Executor,
  projects: ProjectRow[],
): Promise<Map<string, ProjectSummary | undefined>> {
  const summaries = new Map(
    projects.map(({ id }) => [id, summaryCache.get(id)?.summary]),
  );
  const changedProjects = projects.filter(
    project => summaryCache.get(project.id)?.stamp !== getContentStamp(project),
  );
  if (changedProjects.length > 0) {
    const computed = await computeSummaries(
      executor,
      changedProjects.map(({ id }) => id),
    );
    for (const project of changedProjects) {
      const summary = computed.get(project.id);
      summaries.set(project.id, summary);
      summaryCache.set(project.id, {
        stamp: getContentStamp(project),
        summary,
      });
    }
  }
  return summaries;
}

/** Most recently changed first. */
export async function listProjectRecords(
  executor: Executor,
  accessList: Pick<ProjectAccess, 'project' | 'role' | 'permissions'>[],
): Promise<Project[]> {
  const summaries = await readSummaries(
    executor,
    accessList.map(({ project }) => project),
  );
  return accessList
    .map(({ project, role, permissions }) => ({
      id: project.id,
      workspaceId: project.workspaceId,
      name: project.name,
      rootFolderId: project.rootFolderId,
      archived: project.archived,
      isPrivate: project.isPrivate,
      membersCanShare: project.membersCanShare,
      reviewersCanApprove: project.reviewersCanApprove,
      reviewersCanComment: project.reviewersCanComment,
      reviewersCanDownload: project.reviewersCanDownload,
      createdAt: project.createdAt.toISOString(),
      updatedAt: project.updatedAt.toISOString(),
      assetCount: summaries.get(project.id)?.assetCount ?? 0,
      needsReviewCount: summaries.get(project.id)?.needsReviewCount ?? 0,
      thumbKey: summaries.get(project.id)?.thumbKey ?? null,
      role,
      permissions,
    }))
    .sort((first, second) => second.updatedAt.localeCompare(first.updatedAt));
}
