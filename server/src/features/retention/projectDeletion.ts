import { eq, sql } from 'drizzle-orm';
import type { Project } from '../../../../domain/schemas/projects';
import type {
  PurgeImpact,
  RestoreProjectRequest,
  ShareCounts,
} from '../../../../domain/schemas/storage';
import type { Executor } from '../../platform/database';
import { createNotFoundError, HttpError } from '../../platform/http/errors';
import { enqueueJob } from '../../platform/jobs';
import type { Services } from '../../platform/services';
import { requireProjectAccess } from '../access/projectAccess';
import type { UserViewer } from '../access/viewer';
import { recordActivity } from '../activity/recordActivity';
import { resumeRestoredBuilds } from '../media/builds';
import {
  countProjectShares,
  resolveRevokedShares,
  revokeProjectShares,
} from '../projects/projectShares';
import { getProject } from '../projects/service';
import { projects, type ProjectRow } from '../projects/tables';
import { TRASH_RETENTION_MS } from '../trash/records';
import { listWorkspaces } from '../workspaces/service';
import { announceToWorkspaces } from '../writing/announcements';
import { writeProject, type ProjectWrite } from '../writing/writeProject';
import { purgeProjectsJob } from './jobs';
import { measurePurgeImpact } from './purgeImpact';

/** Like `requireProjectAccess` with `manageProject`, but an admin also gets a deleted project that can be restored. */
async function requireManagedProject(
  executor: Executor,
  viewer: UserViewer,
  projectId: string,
  now: Date,
): Promise<ProjectRow> {
  const [project] = await executor
    .select()
    .from(projects)
    .where(eq(projects.id, projectId));
  if (!project?.purgeAt) {
    const access = await requireProjectAccess(
      executor,
      viewer,
      projectId,
      'manageProject',
    );
    return access.project;
  }
  const isAdmin = (await listWorkspaces(executor, viewer.userId)).some(
    ({ id, role }) => id === project.workspaceId && role === 'admin',
  );
  if (!isAdmin || viewer.apiKey || project.purgeAt <= now) {
    throw createNotFoundError('item');
  }
  return project;
}

function writeManagedProject(
  services: Services,
  viewer: UserViewer,
  projectId: string,
  applyChange: (write: ProjectWrite, project: ProjectRow) => Promise<void>,
): Promise<void> {
  return writeProject(
    services,
    { projectId, event: 'project.updated' },
    async write => {
      const project = await requireManagedProject(
        write.tx,
        viewer,
        projectId,
        write.now,
      );
      await applyChange(write, project);
      await announceToWorkspaces(write.tx, [project.workspaceId]);
    },
  );
}

async function setDeleted(
  write: ProjectWrite,
  viewer: UserViewer,
  isDeleted: boolean,
): Promise<void> {
  const { tx, projectId, now } = write;
  await tx
    .update(projects)
    .set({
      deletedAt: isDeleted ? now : null,
      purgeAt: isDeleted ? new Date(now.getTime() + TRASH_RETENTION_MS) : null,
    })
    .where(eq(projects.id, projectId));
  await recordActivity(write, viewer, {
    type: 'project',
    changes: { isDeleted },
  });
}

/** Ends all access, through its shares too. Idempotent. */
export function deleteProject(
  services: Services,
  viewer: UserViewer,
  projectId: string,
): Promise<void> {
  return writeManagedProject(
    services,
    viewer,
    projectId,
    async (write, project) => {
      if (!project.deletedAt) {
        await setDeleted(write, viewer, true);
        await revokeProjectShares(write, viewer, 'deletion');
      }
    },
  );
}

/** Idempotent. */
export async function restoreProject(
  services: Services,
  viewer: UserViewer,
  projectId: string,
  request: RestoreProjectRequest,
): Promise<Project> {
  await writeManagedProject(
    services,
    viewer,
    projectId,
    async (write, project) => {
      if (project.deletedAt) {
        await setDeleted(write, viewer, false);
        await resolveRevokedShares(write, viewer, 'deletion', request);
        await resumeRestoredBuilds(write, sql`true`);
      }
    },
  );
  return getProject(services, viewer, projectId);
}

/** Ends a deleted project's retention. A job deletes the contents, which can take longer than a request may. */
export function purgeProject(
  services: Services,
  viewer: UserViewer,
  projectId: string,
): Promise<void> {
  return writeManagedProject(
    services,
    viewer,
    projectId,
    async ({ tx }, { deletedAt }) => {
      if (!deletedAt) {
        throw new HttpError(
          409,
          'project_not_deleted',
          'Delete the project first.',
        );
      }
      // The epoch has passed on every worker's clock.
      await tx
        .update(projects)
        .set({ purgeAt: new Date(0) })
        .where(eq(projects.id, projectId));
      await enqueueJob(tx, purgeProjectsJob, {});
    },
  );
}

export async function previewProjectPurge(
  { db, clock }: Services,
  viewer: UserViewer,
  projectId: string,
): Promise<PurgeImpact> {
  await requireManagedProject(db, viewer, projectId, clock.now());
  return measurePurgeImpact(
    db,
    sql`with purged_folders as (
      select id from folders where project_id = ${projectId} and parent_id is not null
    ), purged_assets as (
      select id from assets where project_id = ${projectId}
    ), purged_versions as (
      select id from versions where asset_id in (select id from purged_assets)
    )`,
  );
}

export async function getShareCounts(
  services: Services,
  viewer: UserViewer,
  projectId: string,
): Promise<ShareCounts> {
  const { db, clock } = services;
  return countProjectShares(
    services,
    await requireManagedProject(db, viewer, projectId, clock.now()),
  );
}
