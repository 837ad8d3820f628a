import { and, eq, inArray } from 'drizzle-orm';
import type { ProjectEvent } from '../../../../domain/schemas/sync';
import type { Database } from '../../platform/database';
import { listMemberships } from '../access/projectAccess';
import { projects } from '../projects/tables';
import { users } from '../users/tables';
import type { Announcement } from '../writing/announcements';
import { revisions } from '../writing/tables';
import { members } from '../workspaces/tables';

/** The ids of the users whose sockets get a user event for `announcement`. */
export async function listAnnouncedUserIds(
  db: Database,
  announcement: Announcement,
): Promise<string[]> {
  if ('userIds' in announcement) {
    return announcement.userIds;
  }
  if ('emails' in announcement) {
    const rows = await db
      .select({ id: users.id })
      .from(users)
      .where(inArray(users.email, announcement.emails));
    return rows.map(row => row.id);
  }
  if ('workspaceId' in announcement) {
    const rows = await db
      .select({ userId: members.userId })
      .from(members)
      .where(eq(members.workspaceId, announcement.workspaceId));
    return rows.flatMap(row => row.userId ?? []);
  }
  return listProjectUserIds(db, announcement.projectId);
}

export async function listProjectUserIds(
  db: Database,
  projectId: string,
): Promise<string[]> {
  const memberships = await listMemberships(db, eq(projects.id, projectId));
  return memberships.map(membership => membership.userId);
}

export async function findRevisionEvent(
  db: Database,
  { projectId, revision }: { projectId: string; revision: number },
): Promise<ProjectEvent | undefined> {
  const [row] = await db
    .select({ event: revisions.event })
    .from(revisions)
    .where(
      and(eq(revisions.projectId, projectId), eq(revisions.revision, revision)),
    );
  return row?.event;
}
