import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { MAX_WORKSPACE_PROJECTS } from '../../../../domain/limits';
import type {
  CreateProjectRequest,
  Project,
  UpdateProjectRequest,
} from '../../../../domain/schemas/projects';
import { toSearchKey } from '../../../../domain/text';
import { getOnlyRow } from '../../platform/database';
import {
  assertCountLimit,
  createDuplicateIdError,
} from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import { createKeyRefusalError } from '../access/apiKeyRoutes';
import {
  listUserMemberships,
  requireProjectAccess,
  requireWorkspaceAdmin,
} from '../access/projectAccess';
import type { UserViewer } from '../access/viewer';
import { buildNameColumns } from '../folders/siblingNames';
import { folders } from '../folders/tables';
import { beginRevision, writeProjectAs } from '../writing/writeProject';
import { applyProjectUpdate } from './applyProjectUpdate';
import { listProjectRecords } from './records';
import { projects } from './tables';

export async function listProjects(
  { db }: Services,
  viewer: UserViewer,
): Promise<Project[]> {
  return listProjectRecords(db, await listUserMemberships(db, viewer));
}

export async function getProject(
  { db }: Services,
  viewer: UserViewer,
  projectId: string,
): Promise<Project> {
  const access = await requireProjectAccess(db, viewer, projectId);
  return getOnlyRow(await listProjectRecords(db, [access]));
}

export async function createProject(
  services: Services,
  viewer: UserViewer,
  {
    id: projectId = randomUUID(),
    workspaceId,
    name,
    isPrivate,
  }: CreateProjectRequest,
): Promise<Project> {
  await requireWorkspaceAdmin(services.db, viewer, workspaceId);
  const isRetry =
    (await services.db.$count(
      projects,
      and(eq(projects.id, projectId), eq(projects.workspaceId, workspaceId)),
    )) > 0;
  if (isRetry) {
    return updateProject(services, viewer, projectId, { name, isPrivate });
  }
  const projectCount = await services.db.$count(
    projects,
    eq(projects.workspaceId, workspaceId),
  );
  assertCountLimit(
    projectCount + 1,
    MAX_WORKSPACE_PROJECTS,
    'A workspace',
    'projects',
  );
  const rootFolderId = randomUUID();
  const now = services.clock.now();

  await services.db.transaction(async tx => {
    const { rowCount } = await tx
      .insert(projects)
      .values({
        id: projectId,
        workspaceId,
        name,
        isPrivate,
        searchKey: toSearchKey(name),
        rootFolderId,
        revision: 0,
        createdAt: now,
        updatedAt: now,
      })
      .onConflictDoNothing();
    if (rowCount === 0) {
      throw createDuplicateIdError('project');
    }
    const { revision } = await beginRevision(
      tx,
      { projectId, event: 'project.updated' },
      now,
    );
    await tx.insert(folders).values({
      id: rootFolderId,
      projectId,
      ...buildNameColumns(name),
      path: [],
      creatorId: viewer.userId,
      revision,
      createdAt: now,
    });
  });
  return getProject(services, viewer, projectId);
}

export async function updateProject(
  services: Services,
  viewer: UserViewer,
  projectId: string,
  request: UpdateProjectRequest,
): Promise<Project> {
  await writeProjectAs(
    services,
    viewer,
    { projectId, permission: 'manageProject', event: 'project.updated' },
    write => {
      const changesAccess =
        request.isPrivate === !write.access.project.isPrivate ||
        request.addedMemberIds !== undefined;
      if (viewer.apiKey && changesAccess) {
        throw createKeyRefusalError();
      }
      return applyProjectUpdate(write, request);
    },
  );
  return getProject(services, viewer, projectId);
}
