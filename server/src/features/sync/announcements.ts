import { sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import type { ProjectEvent, UserEvent } from '../../../../domain/schemas/sync';
import type { Executor } from '../../platform/database';

export const LIVE_CHANNEL = 'circletake_live';

// A NOTIFY payload is limited to 8,000 bytes.
const USER_IDS_PER_ANNOUNCEMENT = 150;

export type Announcement =
  | { projectId: string; revision: number }
  | { userIds: string[]; event: UserEvent }
  | { workspaceId: string }
  | { email: string };

/**
 * Comments and shares are excluded: reviewers must not learn of those they cannot see. A purge is
 * excluded because it changes nothing that is live.
 */
export function changesOverview(event: ProjectEvent): boolean {
  return (
    !event.startsWith('comment.') &&
    event !== 'share.updated' &&
    event !== 'trash.purged'
  );
}

async function announce(
  executor: Executor,
  announcement: Announcement,
): Promise<void> {
  await executor.execute(
    sql`select pg_notify(${LIVE_CHANNEL}, ${JSON.stringify(announcement)})`,
  );
}

/** Sends `event` to every socket of `userIds` when the transaction commits. */
export async function announceToUsers(
  executor: Executor,
  userIds: string[],
  event: UserEvent,
): Promise<void> {
  for (const batch of chunk(userIds, USER_IDS_PER_ANNOUNCEMENT)) {
    await announce(executor, { userIds: batch, event });
  }
}

/** Sends `overview.changed` to the workspace's current members when the transaction commits. */
export function announceToWorkspace(
  executor: Executor,
  workspaceId: string,
): Promise<void> {
  return announce(executor, { workspaceId });
}

/**
 * Sends `overview.changed` to the account of `email`, if any, when the transaction commits. The
 * listener looks the account up, so the request does the same work for every address.
 */
export function announceToAddress(
  executor: Executor,
  email: string,
): Promise<void> {
  return announce(executor, { email });
}
