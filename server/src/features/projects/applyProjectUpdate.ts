import { eq } from 'drizzle-orm';
import { omit, pickBy } from 'es-toolkit';
import type { UpdateProjectRequest } from '../../../../domain/schemas/projects';
import { toSearchKey } from '../../../../domain/text';
import { matchAnyId } from '../../platform/database';
import { recordActivity } from '../activity/recordActivity';
import { trackAccessChanges } from '../activity/trackAccessChanges';
import { buildNameColumns } from '../folders/siblingNames';
import { folders } from '../folders/tables';
import { shares } from '../shares/tables';
import {
  addMembersToProjects,
  deleteRedundantProjectMembers,
} from '../workspaces/projectMembers';
import { members } from '../workspaces/tables';
import { announceToWorkspaces } from '../writing/announcements';
import type { AuthorizedWrite } from '../writing/writeProject';
import { resolveRevokedShares, revokeProjectShares } from './projectShares';
import { projectMembers, projects } from './tables';

async function changeAudience(
  write: AuthorizedWrite,
  isPrivate: boolean,
  addedMemberIds: string[],
): Promise<void> {
  const { tx, projectId, access } = write;
  const { workspaceId } = access.project;
  const isProject = eq(projects.id, projectId);
  await trackAccessChanges(write, access.viewer, isProject, async () => {
    await tx.update(projects).set({ isPrivate }).where(isProject);
    await addMembersToProjects(
      tx,
      workspaceId,
      matchAnyId(members.id, addedMemberIds),
      [projectId],
    );
    await deleteRedundantProjectMembers(
      tx,
      eq(projectMembers.projectId, projectId),
    );
  });
  // The project's own announcement reaches only those who still see it.
  await announceToWorkspaces(tx, [workspaceId]);
}

async function updateShares(
  write: AuthorizedWrite,
  request: UpdateProjectRequest,
): Promise<void> {
  const { tx, projectId, revision } = write;
  const { viewer, project } = write.access;
  const isArchiving = request.archived === true && !project.archived;
  const isUnarchiving = request.archived === false && project.archived;
  if (isArchiving || isUnarchiving) {
    // This changes what visitors may do, so their open pages must reload.
    await tx
      .update(shares)
      .set({ revision })
      .where(eq(shares.projectId, projectId));
  }
  if (isUnarchiving) {
    await resolveRevokedShares(write, viewer, 'archive', request);
  }
  if (request.revokeShares ?? isArchiving) {
    await revokeProjectShares(write, viewer, isArchiving ? 'archive' : null);
  }
}

export async function applyProjectUpdate(
  write: AuthorizedWrite,
  request: UpdateProjectRequest,
): Promise<void> {
  const { tx, projectId, revision } = write;
  const { viewer, project } = write.access;
  const {
    name = project.name,
    isPrivate = project.isPrivate,
    addedMemberIds = [],
  } = request;
  const changes = pickBy(
    omit(request, ['name', 'addedMemberIds', 'revokeShares', 'restoreShares']),
    (value, key) => value !== undefined && value !== project[key],
  );

  await tx
    .update(projects)
    .set({
      ...omit(changes, ['isPrivate']),
      name,
      searchKey: toSearchKey(name),
    })
    .where(eq(projects.id, projectId));
  if (name !== project.name) {
    await tx
      .update(folders)
      .set({ ...buildNameColumns(name), revision })
      .where(eq(folders.id, project.rootFolderId));
  }
  if (Object.keys(changes).length > 0) {
    await recordActivity(write, viewer, { type: 'project', changes });
  }
  if (isPrivate !== project.isPrivate || addedMemberIds.length > 0) {
    await changeAudience(write, isPrivate, addedMemberIds);
  }
  await updateShares(write, request);
}
