import { and, eq, type SQL } from 'drizzle-orm';
import { differenceBy, groupBy } from 'es-toolkit';
import type { WorkspaceRole } from '../../../../domain/schemas/projects';
import type { Executor } from '../../platform/database';
import { matchMemberships } from '../access/projectAccess';
import type { Viewer } from '../access/viewer';
import { projects } from '../projects/tables';
import { members } from '../workspaces/tables';
import { recordActivities, type ActivityContext } from './recordActivity';

interface Grant {
  projectId: string;
  userId: string | null;
  email: string;
  role: WorkspaceRole | null;
}

/** Includes the people who are only invited. */
function listGrants(
  tx: Executor,
  condition: SQL | undefined,
): Promise<Grant[]> {
  const { userId, email, role } = members;
  return tx
    .select({ projectId: projects.id, userId, email, role })
    .from(projects)
    .innerJoin(members, eq(members.workspaceId, projects.workspaceId))
    .where(and(condition, matchMemberships(tx)))
    .orderBy(members.invitedAt, email);
}

function getGrantKey({ projectId, email }: Grant): string {
  return `${projectId} ${email}`;
}

/**
 * Runs `applyChange`, and records in each project who gained or lost access, or took another role.
 * `condition` selects the `projects` and `members` that it may affect.
 */
export async function trackAccessChanges<Result>(
  write: ActivityContext,
  actor: Viewer,
  condition: SQL | undefined,
  applyChange: () => Promise<Result>,
): Promise<Result> {
  const before = await listGrants(write.tx, condition);
  const result = await applyChange();
  const after = await listGrants(write.tx, condition);
  const changedGrants: Grant[] = [
    ...differenceBy(before, after, getGrantKey).map(grant => ({
      ...grant,
      role: null,
    })),
    ...differenceBy(
      after,
      before,
      grant => `${getGrantKey(grant)} ${grant.role}`,
    ),
  ];
  const groups = groupBy(
    changedGrants,
    ({ projectId, role }) => `${projectId} ${role}`,
  );
  await recordActivities(
    write,
    actor,
    Object.values(groups).flatMap(grants => {
      const [first] = grants;
      const people = grants.map(({ userId, email }) => ({ userId, email }));
      return first
        ? {
            projectId: first.projectId,
            activity: { type: 'access' as const, role: first.role, people },
          }
        : [];
    }),
  );
  return result;
}
