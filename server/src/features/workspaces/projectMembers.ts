import { and, eq, exists, isNull, not, type SQL } from 'drizzle-orm';
import { matchAnyId, type Executor } from '../../platform/database';
import { createNotFoundError } from '../../platform/http/errors';
import { HAS_ACCESS_BY_ROLE } from '../access/projectAccess';
import { projectMembers, projects } from '../projects/tables';
import { members } from './tables';

/** Adds those who match `memberCondition` to each of `projectIds` that their role alone doesn't show. */
export async function addMembersToProjects(
  tx: Executor,
  workspaceId: string,
  memberCondition: SQL,
  projectIds: string[],
): Promise<void> {
  const projectCondition = and(
    eq(projects.workspaceId, workspaceId),
    matchAnyId(projects.id, projectIds),
    isNull(projects.deletedAt),
  );
  if (
    (await tx.$count(projects, projectCondition)) < new Set(projectIds).size
  ) {
    throw createNotFoundError('project');
  }
  await tx
    .insert(projectMembers)
    .select(
      tx
        .select({ projectId: projects.id, memberId: members.id })
        .from(projects)
        .innerJoin(members, eq(members.workspaceId, projects.workspaceId))
        .where(and(projectCondition, memberCondition, not(HAS_ACCESS_BY_ROLE))),
    )
    .onConflictDoNothing();
}

/** Call after a role or a project's privacy changes. A leftover row would grant access after the next change. */
export async function deleteRedundantProjectMembers(
  tx: Executor,
  condition: SQL,
): Promise<void> {
  const pairs = tx
    .select()
    .from(projects)
    .innerJoin(members, eq(members.id, projectMembers.memberId))
    .where(and(eq(projects.id, projectMembers.projectId), HAS_ACCESS_BY_ROLE));
  await tx.delete(projectMembers).where(and(condition, exists(pairs)));
}
