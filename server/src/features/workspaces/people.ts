import { and, eq, sql } from 'drizzle-orm';
import type { Person, Workspace } from '../../../../domain/schemas/projects';
import { matchAnyId, type Executor } from '../../platform/database';
import { users } from '../auth/tables';
import { projectReviewers } from '../projects/tables';
import { members } from './tables';

/** The team sees everyone; a reviewer sees the team and the reviewers of shared projects. */
export async function listVisiblePeople(
  executor: Executor,
  workspaces: Workspace[],
  visibleProjectIds: string[],
): Promise<Person[]> {
  const people = await executor
    .select({
      id: users.id,
      displayName: users.displayName,
      avatarUrl: users.avatarUrl,
      workspaceId: members.workspaceId,
      role: members.role,
      projectIds: sql<
        string[]
      >`array_remove(array_agg(${projectReviewers.projectId}::text), null)`,
    })
    .from(members)
    .innerJoin(users, eq(users.id, members.userId))
    .leftJoin(
      projectReviewers,
      and(
        eq(projectReviewers.memberId, members.id),
        matchAnyId(projectReviewers.projectId, visibleProjectIds),
      ),
    )
    .where(
      matchAnyId(
        members.workspaceId,
        workspaces.map(({ id }) => id),
      ),
    )
    .groupBy(users.id, members.id)
    .orderBy(users.displayName, members.id);

  const ownRoles = new Map(workspaces.map(({ id, role }) => [id, role]));
  return people.filter(
    person =>
      ownRoles.get(person.workspaceId) !== 'reviewer' ||
      person.role !== 'reviewer' ||
      person.projectIds.length > 0,
  );
}
