import { eq } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import { matchAnyId } from '../../platform/database';
import { recordActivity } from '../activity/recordActivity';
import { approvalRequests } from '../approvals/tables';
import type { UndoEntryRow } from '../assets/tables';
import type { AuthorizedWrite, ProjectWrite } from '../writing/writeProject';
import type { StoredReview } from './selectReview';
import { loadRequests } from './storedRequests';

interface SettlementCause {
  /** Set for an edit that can be undone. */
  undoId?: string;
  /** Set for an Undo. */
  undoneEntries?: Pick<UndoEntryRow, 'inverse' | 'createdAt'>[];
}

/** Call last in a write that changed `reviews`. Records each of their requests that it settled. */
export async function recordSettlements(
  write: AuthorizedWrite,
  reviews: Pick<StoredReview, 'requests'>[],
  { undoId, undoneEntries = [] }: SettlementCause = {},
): Promise<void> {
  const { tx, now, access } = write;
  const requestIds = uniq(
    reviews.flatMap(({ requests }) => requests.map(({ id }) => id)),
  );
  if (requestIds.length === 0) {
    return;
  }
  const requests = await loadRequests(
    tx,
    matchAnyId(approvalRequests.id, requestIds),
  );
  for (const { id, state, reportedState, reportedAt, versions } of requests) {
    if (state === reportedState) {
      continue;
    }
    await tx
      .update(approvalRequests)
      .set({ reportedState: state, reportedAt: now })
      .where(eq(approvalRequests.id, id));
    if (state === 'approved' || state === 'changes_requested') {
      const reversedEntry = undoneEntries.find(
        ({ inverse, createdAt }) =>
          createdAt.getTime() === reportedAt?.getTime() &&
          inverse.review?.requestStates?.[id] === state,
      );
      await recordActivity(write, access.viewer, {
        type: 'approval_settled',
        requestId: id,
        assetIds: uniq(versions.map(({ assetId }) => assetId)),
        state,
        undoId,
        undoneEditAt: reversedEntry?.createdAt.toISOString(),
      });
    }
  }
}

/**
 * Call after requests have lost files to a purge. Nobody decided their new states, so those are
 * saved with no activity or time, and the next write does not report them as its result.
 */
export async function saveLapsedStates(
  { tx }: ProjectWrite,
  requestIds: string[],
): Promise<void> {
  const requests = await loadRequests(
    tx,
    matchAnyId(approvalRequests.id, requestIds),
  );
  for (const { id, state } of requests.filter(
    request => request.state !== request.reportedState,
  )) {
    await tx
      .update(approvalRequests)
      .set({ reportedState: state, reportedAt: null })
      .where(eq(approvalRequests.id, id));
  }
}
