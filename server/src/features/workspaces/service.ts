import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import {
  MAX_PROJECT_NAME_LENGTH,
  MAX_WORKSPACES_PER_USER,
} from '../../../../domain/limits';
import type {
  CreateWorkspaceRequest,
  Workspace,
} from '../../../../domain/schemas/projects';
import { truncateCharacters } from '../../../../domain/text';
import { getOnlyRow, type Executor } from '../../platform/database';
import {
  assertCountLimit,
  createDuplicateIdError,
  HttpError,
} from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import { isWorkspaceInScope } from '../access/apiKeyScope';
import { requireWorkspaceAdmin } from '../access/projectAccess';
import type { UserViewer } from '../access/viewer';
import { isSignUpAllowed } from '../users/signUpRules';
import { getUserRow } from '../users/records';
import type { UserRow } from '../users/tables';
import { announceToWorkspaces } from '../writing/announcements';
import { members, workspaces } from './tables';

export const INITIAL_WORKSPACE_NAME = 'My workspace';

function toWorkspaceRecord(
  row: typeof workspaces.$inferSelect,
  role: Workspace['role'],
): Workspace {
  return {
    ...pick(row, ['id', 'name', 'ownerId', 'logo', 'hasLogoFailed']),
    isLogoProcessing: row.pendingLogoId !== null,
    role,
  };
}

export async function listWorkspaces(
  executor: Executor,
  userId: string,
): Promise<Workspace[]> {
  const rows = await executor
    .select({ workspace: workspaces, role: members.role })
    .from(members)
    .innerJoin(workspaces, eq(workspaces.id, members.workspaceId))
    .where(eq(members.userId, userId))
    .orderBy(members.invitedAt, workspaces.id);
  return rows.map(({ workspace, role }) => toWorkspaceRecord(workspace, role));
}

export async function listViewerWorkspaces(
  executor: Executor,
  viewer: UserViewer,
): Promise<Workspace[]> {
  const userWorkspaces = await listWorkspaces(executor, viewer.userId);
  return userWorkspaces.filter(({ id }) => isWorkspaceInScope(viewer, id));
}

export async function insertWorkspace(
  tx: Executor,
  owner: UserRow,
  name: string,
  now: Date,
  id: string = randomUUID(),
): Promise<Workspace> {
  const [row] = await tx
    .insert(workspaces)
    .values({ id, name, ownerId: owner.id, createdAt: now })
    .onConflictDoNothing()
    .returning();
  if (!row) {
    throw createDuplicateIdError('workspace');
  }
  await tx.insert(members).values({
    workspaceId: id,
    userId: owner.id,
    email: owner.email,
    role: 'admin',
    invitedAt: now,
  });
  await announceToWorkspaces(tx, [id]);
  return toWorkspaceRecord(row, 'admin');
}

export async function createWorkspace(
  services: Services,
  viewer: UserViewer,
  { id = randomUUID(), name }: CreateWorkspaceRequest,
): Promise<Workspace> {
  const { db, clock, settings } = services;
  const user = await getUserRow(db, viewer.userId);
  if (!isSignUpAllowed(settings, user.email)) {
    throw new HttpError(
      403,
      'forbidden',
      "Your account can't create workspaces on this server.",
    );
  }
  const ownWorkspaces = await listWorkspaces(db, user.id);
  if (ownWorkspaces.some(workspace => workspace.id === id)) {
    return renameWorkspace(services, viewer, id, name);
  }
  assertCountLimit(
    ownWorkspaces.length + 1,
    MAX_WORKSPACES_PER_USER,
    'An account',
    'workspaces',
  );
  return db.transaction(tx => insertWorkspace(tx, user, name, clock.now(), id));
}

export async function renameWorkspace(
  { db }: Services,
  viewer: UserViewer,
  workspaceId: string,
  name: string,
): Promise<Workspace> {
  await requireWorkspaceAdmin(db, viewer, workspaceId);
  const row = getOnlyRow(
    await db
      .update(workspaces)
      .set({ name })
      .where(eq(workspaces.id, workspaceId))
      .returning(),
  );
  await announceToWorkspaces(db, [workspaceId]);
  return toWorkspaceRecord(row, 'admin');
}

/** Invitations show the workspace's name, where INITIAL_WORKSPACE_NAME would mean nothing. */
export async function nameInitialWorkspace(
  tx: Executor,
  ownerId: string,
  ownerName: string,
): Promise<void> {
  await tx
    .update(workspaces)
    .set({
      name: truncateCharacters(
        `${ownerName}'s workspace`,
        MAX_PROJECT_NAME_LENGTH,
      ),
    })
    .where(
      and(
        eq(workspaces.ownerId, ownerId),
        eq(workspaces.name, INITIAL_WORKSPACE_NAME),
      ),
    );
}
