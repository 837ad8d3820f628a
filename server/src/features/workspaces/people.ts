import { and, eq, sql } from 'drizzle-orm';
import { countBy } from 'es-toolkit';
import type { Person, Workspace } from '../../../../domain/schemas/projects';
import { toNameKey } from '../../../../domain/text';
import { matchAnyId } from '../../platform/database';
import type { Services } from '../../platform/services';
import { buildAvatarUrl } from '../users/avatarKeys';
import { projectMembers } from '../projects/tables';
import { users } from '../users/tables';
import { members } from './tables';

function getWorkspaceNameKey(
  person: Pick<Person, 'workspaceId' | 'displayName'>,
): string {
  return person.workspaceId + toNameKey(person.displayName);
}

/** The team sees everyone; a reviewer sees the team and the reviewers of shared projects. */
export async function listVisiblePeople(
  { db, settings }: Services,
  workspaces: Workspace[],
  visibleProjectIds: string[],
): Promise<Person[]> {
  const people = await db
    .select({
      id: users.id,
      displayName: users.displayName,
      email: users.email,
      avatarId: users.avatarId,
      workspaceId: members.workspaceId,
      role: members.role,
      projectIds: sql<
        string[]
      >`array_remove(array_agg(${projectMembers.projectId}::text), null)`,
    })
    .from(members)
    .innerJoin(users, eq(users.id, members.userId))
    .leftJoin(
      projectMembers,
      and(
        eq(projectMembers.memberId, members.id),
        matchAnyId(projectMembers.projectId, visibleProjectIds),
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
  const nameCounts = countBy(people, getWorkspaceNameKey);
  return people
    .filter(
      person =>
        ownRoles.get(person.workspaceId) !== 'reviewer' ||
        person.role !== 'reviewer' ||
        person.projectIds.length > 0,
    )
    .map(({ avatarId, email, ...person }) => ({
      ...person,
      ...(ownRoles.get(person.workspaceId) !== 'reviewer' &&
        nameCounts[getWorkspaceNameKey(person)] !== 1 && { email }),
      avatarUrl: buildAvatarUrl(settings, avatarId),
    }));
}
