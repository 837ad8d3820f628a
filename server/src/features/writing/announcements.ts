import { sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import type { ProjectEvent, UserEvent } from '../../../../domain/schemas/sync';
import type { Executor } from '../../platform/database';

export const LIVE_CHANNEL = 'circletake_live';

// A NOTIFY payload is limited to 8,000 bytes.
const USER_IDS_PER_ANNOUNCEMENT = 150;
const EMAILS_PER_ANNOUNCEMENT = 30;

export type Announcement =
  | { projectId: string; revision: number }
  | { userIds: string[]; event: UserEvent }
  | { workspaceId: string }
  | { emails: string[] };

/**
 * Comments, shares and collections are excluded: reviewers must not learn of those they cannot see.
 * A purge and an encode's progress change nothing that the overview shows.
 */
export function changesOverview(event: ProjectEvent): boolean {
  return (
    !event.startsWith('comment.') &&
    event !== 'share.updated' &&
    event !== 'collection.updated' &&
    event !== 'trash.purged' &&
    event !== 'upload.progressed'
  );
}

async function sendAnnouncements(
  executor: Executor,
  announcements: Announcement[],
): Promise<void> {
  const payloads = announcements.map(entry => JSON.stringify(entry));
  await executor.execute(
    sql`select pg_notify(${LIVE_CHANNEL}, unnest(${sql.param(payloads)}::text[]))`,
  );
}

/** Sends `event` to every socket of `userIds` when the transaction commits. */
export function announceToUsers(
  executor: Executor,
  userIds: string[],
  event: UserEvent,
): Promise<void> {
  const batches = chunk(userIds, USER_IDS_PER_ANNOUNCEMENT);
  return sendAnnouncements(
    executor,
    batches.map(batch => ({ userIds: batch, event })),
  );
}

/** Sends `overview.changed` to the current members of `workspaceIds` when the transaction commits. */
export function announceToWorkspaces(
  executor: Executor,
  workspaceIds: string[],
): Promise<void> {
  return sendAnnouncements(
    executor,
    workspaceIds.map(workspaceId => ({ workspaceId })),
  );
}

/**
 * Sends `overview.changed` to the accounts of `emails`, if any, when the transaction commits. The
 * listener looks the accounts up, so the request does the same work for every address.
 */
export function announceToAddresses(
  executor: Executor,
  emails: string[],
): Promise<void> {
  const batches = chunk(emails, EMAILS_PER_ANNOUNCEMENT);
  return sendAnnouncements(
    executor,
    batches.map(batch => ({ emails: batch })),
  );
}
