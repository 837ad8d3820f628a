import {
  and,
  eq,
  exists,
  isNotNull,
  isNull,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import {
  listPermissions,
  type ProjectPermission,
  type ProjectActor,
} from '../../../../domain/permissions';
import type {
  ProjectRole,
  WorkspaceRole,
} from '../../../../domain/schemas/projects';
import {
  definePreparedQuery,
  matchAnyId,
  type Executor,
} from '../../platform/database';
import { createNotFoundError, HttpError } from '../../platform/http/errors';
import { projectMembers, projects, type ProjectRow } from '../projects/tables';
import { members } from '../workspaces/tables';
import { isWorkspaceInScope, narrowToScope } from './apiKeyScope';
import type { UserViewer, Viewer } from './viewer';

export interface ProjectAccess {
  viewer: Viewer;
  project: ProjectRow;
  role: ProjectRole;
  permissions: ProjectPermission[];
}

export interface Membership {
  project: ProjectRow;
  userId: string;
  role: WorkspaceRole;
  permissions: ProjectPermission[];
}

/** `hasAccessByRole`, for a join of `projects` and `members`. */
export const HAS_ACCESS_BY_ROLE = sql`(${members.role} = 'admin' or (${members.role} = 'member' and not ${projects.isPrivate}))`;

/** The one definition of who sees a project. The query must join `projects` and their workspace's `members`. */
export function matchMemberships(executor: Executor): SQL | undefined {
  const isAdded = exists(
    executor
      .select()
      .from(projectMembers)
      .where(
        and(
          eq(projectMembers.projectId, projects.id),
          eq(projectMembers.memberId, members.id),
        ),
      ),
  );
  return and(isNull(projects.deletedAt), or(HAS_ACCESS_BY_ROLE, isAdded));
}

function selectMemberships(executor: Executor, condition: SQL | undefined) {
  return executor
    .select({ project: projects, userId: members.userId, role: members.role })
    .from(projects)
    .innerJoin(members, eq(members.workspaceId, projects.workspaceId))
    .where(and(condition, matchMemberships(executor)));
}

const IS_REQUESTED_PROJECT = eq(projects.id, sql.placeholder('projectId'));

const getProjectRolesQuery = definePreparedQuery(executor =>
  executor
    .select({
      project: projects,
      role: members.role,
      userIds: sql<string[]>`json_agg(${members.userId})`,
    })
    .from(projects)
    .innerJoin(members, eq(members.workspaceId, projects.workspaceId))
    .where(
      and(
        IS_REQUESTED_PROJECT,
        isNotNull(members.userId),
        matchMemberships(executor),
      ),
    )
    .groupBy(projects.id, members.role)
    .prepare('list_project_roles'),
);

const getViewerMembershipsQuery = definePreparedQuery(executor =>
  selectMemberships(
    executor,
    and(
      IS_REQUESTED_PROJECT,
      matchAnyId(members.userId, sql.placeholder('userIds')),
    ),
  ).prepare('list_viewer_memberships'),
);

const getProjectQuery = definePreparedQuery(executor =>
  executor
    .select()
    .from(projects)
    .where(IS_REQUESTED_PROJECT)
    .prepare('find_project'),
);

function toMemberships(
  rows: Awaited<ReturnType<typeof selectMemberships>>,
): Membership[] {
  return rows.flatMap(({ project, userId, role }) =>
    userId
      ? {
          project,
          userId,
          role,
          permissions: listPermissions({ role }, project),
        }
      : [],
  );
}

/** Every pair of a user and a project they can see, narrowed by a `projects`/`members` condition. */
export async function listMemberships(
  executor: Executor,
  condition: SQL | undefined,
): Promise<Membership[]> {
  return toMemberships(await selectMemberships(executor, condition));
}

/** `listMemberships` for one project, whose row it reads once instead of for each member. */
export async function listProjectMemberships(
  executor: Executor,
  projectId: string,
): Promise<Membership[]> {
  const rows = await getProjectRolesQuery(executor).execute({ projectId });
  return rows.flatMap(({ project, role, userIds }) => {
    const permissions = listPermissions({ role }, project);
    return userIds.map(userId => ({ project, userId, role, permissions }));
  });
}

export async function listUserMemberships(
  executor: Executor,
  user: Pick<UserViewer, 'userId' | 'apiKey'>,
): Promise<Membership[]> {
  const memberships = await listMemberships(
    executor,
    eq(members.userId, user.userId),
  );
  return memberships.flatMap(membership => narrowToScope(user, membership));
}

/** The access of each of `viewers` to one project, omitting those who have none. */
export async function listProjectAccess(
  executor: Executor,
  viewers: Viewer[],
  projectId: string,
): Promise<ProjectAccess[]> {
  const userIds = viewers.flatMap(viewer =>
    viewer.kind === 'user' ? viewer.userId : [],
  );
  const memberships =
    userIds.length > 0
      ? toMemberships(
          await getViewerMembershipsQuery(executor).execute({
            projectId,
            userIds,
          }),
        )
      : [];
  const rolesByUserId = new Map(
    memberships.map(entry => [entry.userId, entry]),
  );
  const findActor = (viewer: Viewer): ProjectActor | undefined => {
    if (viewer.kind === 'user') {
      return rolesByUserId.get(viewer.userId);
    }
    return viewer.share.projectId === projectId
      ? { role: 'visitor', share: viewer.share }
      : undefined;
  };

  const project =
    memberships[0]?.project ??
    (await getProjectQuery(executor).execute({ projectId }))[0];
  return viewers.flatMap(viewer => {
    const actor = findActor(viewer);
    if (!project || project.deletedAt || !actor) {
      return [];
    }
    const permissions = listPermissions(actor, project);
    const access = { viewer, project, role: actor.role, permissions };
    return viewer.kind === 'user' ? narrowToScope(viewer, access) : [access];
  });
}

/** The access of one `viewer` to each of `projectIds`, omitting the projects that they cannot see. */
export async function listViewerAccess(
  executor: Executor,
  viewer: Viewer,
  projectIds: string[],
): Promise<ProjectAccess[]> {
  if (viewer.kind === 'visitor') {
    const { projectId } = viewer.share;
    return projectIds.includes(projectId)
      ? listProjectAccess(executor, [viewer], projectId)
      : [];
  }
  const memberships = await listMemberships(
    executor,
    and(matchAnyId(projects.id, projectIds), eq(members.userId, viewer.userId)),
  );
  return memberships.flatMap(({ project, role, permissions }) =>
    narrowToScope(viewer, { viewer, project, role, permissions }),
  );
}

const REFUSAL_MESSAGES: Record<ProjectPermission, string> = {
  view: "You don't have access to this project.",
  viewFields: "A share link doesn't allow this.",
  viewTeamThreads: 'Only the team can use team-only comments.',
  downloadOriginal: 'Downloads are turned off for you here.',
  manageProject: 'Only admins can change this project.',
  manageShares:
    'Only admins can share, and members where "Members can share" is on.',
  comment: 'Comments are turned off for you here.',
  decide: 'Approving is turned off for you here.',
  editFields: 'Only the team can change this field.',
  upload: 'Only the team can add files.',
  organize: 'Only the team can add or change files.',
  deleteAny: 'Only admins and the uploader can delete this.',
};

export function createRefusalError(
  access: ProjectAccess,
  permission: ProjectPermission,
): HttpError {
  return access.project.archived && permission !== 'downloadOriginal'
    ? new HttpError(403, 'archived', 'This project is archived and read-only.')
    : new HttpError(403, 'forbidden', REFUSAL_MESSAGES[permission]);
}

export function assertPermission(
  access: ProjectAccess,
  permission: ProjectPermission,
): void {
  if (!access.permissions.includes(permission)) {
    throw createRefusalError(access, permission);
  }
}

/** Throws 404 for a project that `viewer` cannot see, and 403 without `permission`. */
export async function requireProjectAccess(
  executor: Executor,
  viewer: Viewer,
  projectId: string,
  permission: ProjectPermission = 'view',
): Promise<ProjectAccess> {
  const [access] = await listProjectAccess(executor, [viewer], projectId);
  if (!access) {
    throw createNotFoundError('item');
  }
  assertPermission(access, permission);
  return access;
}

async function requireWorkspaceRole(
  executor: Executor,
  viewer: UserViewer,
  workspaceId: string,
): Promise<WorkspaceRole> {
  const [member] = await executor
    .select({ role: members.role })
    .from(members)
    .where(
      and(
        eq(members.workspaceId, workspaceId),
        eq(members.userId, viewer.userId),
      ),
    );
  if (!member || !isWorkspaceInScope(viewer, workspaceId)) {
    throw createNotFoundError('workspace');
  }
  if (viewer.apiKey?.projectId) {
    throw new HttpError(403, 'forbidden', 'This API key is for one project.');
  }
  return member.role;
}

export async function requireWorkspaceAdmin(
  executor: Executor,
  viewer: UserViewer,
  workspaceId: string,
): Promise<void> {
  if ((await requireWorkspaceRole(executor, viewer, workspaceId)) !== 'admin') {
    throw new HttpError(403, 'forbidden', 'Only admins can do this.');
  }
}
