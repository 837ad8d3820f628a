import { sql, type SQL } from 'drizzle-orm';

/** A subquery for the id of the user's membership of the workspace. */
export function selectMemberId(workspaceId: string, userId: string): SQL {
  return sql`(select id from members where workspace_id = ${workspaceId} and user_id = ${userId})`;
}
