import { and, eq, isNull, or, sql, type Column, type SQL } from 'drizzle-orm';
import { matchAnyId, type Executor } from '../../platform/database';
import { listUserMemberships } from '../access/projectAccess';
import { matchCoveredVersion } from '../access/shareCoverage';
import { matchAdmittedVisits } from '../access/viewer';
import { comments } from '../comments/tables';
import { notifications, REQUIRED_PERMISSIONS } from './tables';

/** Whether the user has passed the gate of the selected comment's share, and could open it now. */
export function matchShareReader(userIdColumn: Column, now: Date): SQL {
  return sql`exists (
    select from shares
    join share_visits on share_visits.share_id = shares.id
    join users on users.id = share_visits.user_id
    where shares.id = ${comments.shareId}
      and ${matchCoveredVersion(comments.shareId, comments.versionId)}
      and users.id = ${userIdColumn}
      and ${matchAdmittedVisits(now)})`;
}

/** The user's notifications that their present access allows. The query must join `comments`. */
export async function matchVisibleNotifications(
  executor: Executor,
  userId: string,
  now: Date,
): Promise<SQL | undefined> {
  const memberships = await listUserMemberships(executor, { userId });
  const membershipConditions = REQUIRED_PERMISSIONS.map(permission => {
    const projectIds = memberships
      .filter(({ permissions }) => permissions.includes(permission))
      .map(({ project }) => project.id);
    return and(
      eq(notifications.requiredPermission, permission),
      matchAnyId(notifications.projectId, projectIds),
    );
  });
  const visitorCondition = and(
    isNull(notifications.requiredPermission),
    matchShareReader(notifications.userId, now),
  );
  return and(
    eq(notifications.userId, userId),
    or(...membershipConditions, visitorCondition),
  );
}
