import { and, eq, isNotNull, notExists, sql, type SQL } from 'drizzle-orm';
import { matchAnyId, type Executor } from '../../platform/database';
import { HttpError } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import type { UserViewer } from '../access/viewer';
import { trackAccessChanges } from '../activity/trackAccessChanges';
import { announceToWorkspaces } from '../writing/announcements';
import { lockWorkspaces } from '../workspaces/lockWorkspaces';
import { members, workspaces } from '../workspaces/tables';

/** Throws if one of `workspaceIds` has no active admin. An owner who is no longer one passes ownership on. */
export async function ensureAdminsRemain(
  tx: Executor,
  workspaceIds: string[],
): Promise<void> {
  const isActiveAdmin = and(
    eq(members.workspaceId, workspaces.id),
    eq(members.role, 'admin'),
    isNotNull(members.userId),
  );
  const owningAdmin = tx
    .select()
    .from(members)
    .where(and(isActiveAdmin, eq(members.userId, workspaces.ownerId)));
  const earliestAdminId = tx
    .select({ userId: members.userId })
    .from(members)
    .where(isActiveAdmin)
    .orderBy(members.invitedAt)
    .limit(1);
  const reassignedWorkspaces = await tx
    .update(workspaces)
    .set({ ownerId: sql`${earliestAdminId}` })
    .where(and(matchAnyId(workspaces.id, workspaceIds), notExists(owningAdmin)))
    .returning();
  const ownerlessWorkspace = reassignedWorkspaces.find(
    ({ ownerId }) => ownerId === null,
  );
  if (ownerlessWorkspace) {
    throw new HttpError(
      409,
      'last_admin',
      `You're the only admin of ${ownerlessWorkspace.name}. Make someone else an admin first.`,
    );
  }
}

/** Runs a change of the members who match `memberCondition`. It rolls back one that leaves no admin. */
export function writeMembers<Result>(
  { db, clock }: Services,
  viewer: UserViewer,
  {
    workspaceId,
    memberCondition,
  }: { workspaceId: string; memberCondition: SQL },
  write: (tx: Executor) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async tx => {
    await lockWorkspaces(tx, [workspaceId]);
    const result = await trackAccessChanges(
      { tx, now: clock.now() },
      viewer,
      and(eq(members.workspaceId, workspaceId), memberCondition),
      () => write(tx),
    );
    await ensureAdminsRemain(tx, [workspaceId]);
    await announceToWorkspaces(tx, [workspaceId]);
    return result;
  });
}
