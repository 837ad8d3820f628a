import type { Project } from '../../../../domain/schemas/projects';
import type { Overview } from '../../../../domain/schemas/sync';
import type { Services } from '../../platform/services';
import {
  listUserMemberships,
  requireProjectAccess,
} from '../access/projectAccess';
import {
  isUserViewer,
  type UserViewer,
  type Viewer,
  type VisitorViewer,
} from '../access/viewer';
import { isSignUpAllowed } from '../users/signUpRules';
import { getUserRow } from '../users/records';
import { listVisibleFields } from '../fields/records';
import { listInvitations } from '../members/receivedInvitations';
import { listProjectRecords } from '../projects/records';
import { listFollowedFolders } from '../shares/followedFolders';
import { listVisiblePeople } from '../workspaces/people';
import { listViewerWorkspaces } from '../workspaces/service';

type OverviewContent = Omit<Overview, 'serverTime'>;

async function readUserOverview(
  services: Services,
  viewer: UserViewer,
): Promise<OverviewContent> {
  const { db, settings } = services;
  const user = await getUserRow(db, viewer.userId);
  const invitations = viewer.apiKey
    ? []
    : await listInvitations(db, user.email);
  const workspaces = await listViewerWorkspaces(db, viewer);
  const memberships = await listUserMemberships(db, viewer);
  const projectIds = memberships.map(({ project }) => project.id);
  return {
    canCreateWorkspace: !viewer.apiKey && isSignUpAllowed(settings, user.email),
    workspaces,
    invitations,
    projects: await listProjectRecords(db, memberships),
    fields: await listVisibleFields(db, workspaces, projectIds),
    people: await listVisiblePeople(services, workspaces, projectIds),
    followedFolders: await listFollowedFolders(services, memberships),
  };
}

/** A visitor's only project is the share itself; nothing of the real project shows but its id and `archived`. */
async function readVisitorOverview(
  { db }: Services,
  viewer: VisitorViewer,
): Promise<OverviewContent> {
  const { share } = viewer;
  const {
    role,
    permissions,
    project: { archived },
  } = await requireProjectAccess(db, viewer, share.projectId);
  const project: Project = {
    id: share.projectId,
    workspaceId: share.id,
    rootFolderId: share.id,
    name: share.title,
    role,
    permissions,
    createdAt: share.createdAt.toISOString(),
    updatedAt: share.createdAt.toISOString(),
    assetCount: 0,
    needsReviewCount: 0,
    thumbKey: null,
    archived,
    isPrivate: false,
    membersCanShare: false,
    reviewersCanApprove: false,
    reviewersCanComment: false,
    reviewersCanDownload: false,
  };
  return {
    canCreateWorkspace: false,
    workspaces: [],
    invitations: [],
    projects: [project],
    fields: [],
    people: [],
  };
}

export async function readOverview(
  services: Services,
  viewer: Viewer,
): Promise<Overview> {
  const content = await (isUserViewer(viewer)
    ? readUserOverview(services, viewer)
    : readVisitorOverview(services, viewer));
  return { ...content, serverTime: services.clock.now().toISOString() };
}
