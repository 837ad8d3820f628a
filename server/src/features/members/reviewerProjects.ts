import { and, eq, type SQL } from 'drizzle-orm';
import { matchAnyId, type Executor } from '../../platform/database';
import { createNotFoundError } from '../../platform/http/errors';
import { projectReviewers, projects } from '../projects/tables';
import { members } from '../workspaces/tables';

/** Adds the workspace's reviewers that match `memberCondition` to each of `projectIds`. */
export async function addReviewersToProjects(
  tx: Executor,
  workspaceId: string,
  memberCondition: SQL,
  projectIds: string[],
): Promise<void> {
  const projectCondition = and(
    eq(projects.workspaceId, workspaceId),
    matchAnyId(projects.id, projectIds),
  );
  if (
    (await tx.$count(projects, projectCondition)) < new Set(projectIds).size
  ) {
    throw createNotFoundError('project');
  }
  await tx
    .insert(projectReviewers)
    .select(
      tx
        .select({ projectId: projects.id, memberId: members.id })
        .from(projects)
        .innerJoin(members, eq(members.workspaceId, projects.workspaceId))
        .where(
          and(projectCondition, memberCondition, eq(members.role, 'reviewer')),
        ),
    )
    .onConflictDoNothing();
}
