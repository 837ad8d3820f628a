import { and, eq, inArray, isNull } from 'drizzle-orm';
import { difference, differenceBy, intersection, union } from 'es-toolkit';
import { MAX_APPROVERS } from '../../../../domain/limits';
import {
  NO_APPROVERS_MESSAGE,
  type ApprovalRequest,
  type ApprovalUpdate,
} from '../../../../domain/schemas/approvals';
import { matchAnyId } from '../../platform/database';
import {
  assertCountLimit,
  createInvalidInputError,
} from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import { assertPermission } from '../access/projectAccess';
import type { UserViewer } from '../access/viewer';
import { changeRequirements } from '../assets/changeRequirements';
import {
  getStoredRequest,
  loadRequests,
  type StoredRequest,
} from '../decisions/storedRequests';
import { trackShareChange } from '../shares/shareActivities';
import type { AuthorizedWrite } from '../writing/writeProject';
import { insertApprovers, listOutsideEmails } from './approverRows';
import { listApproverEmails } from './earlierRequests';
import { limitRequestMail, notifyApprovers } from './notifyApprovers';
import { getTrackedRequest } from './pendingAnswers';
import { logAmendment } from './record/requestHistory';
import {
  inviteToShare,
  updateRequestShare,
  withdrawFromShare,
} from './requestShare';
import { approvalRequests, approvalVersions, approvers } from './tables';
import {
  assertActiveRequest,
  listVersionIds,
  recordRequestChange,
  writeRequest,
} from './writeRequest';

async function saveSettings(
  write: AuthorizedWrite,
  request: StoredRequest,
  { rule = request.rule, dueAt, timeZone, message, watermark }: ApprovalUpdate,
): Promise<void> {
  const { tx } = write;
  const { id, share } = request;
  const dueDate = typeof dueAt === 'string' ? new Date(dueAt) : dueAt;
  await tx
    .update(approvalRequests)
    .set({ rule, dueAt: dueDate, timeZone, message })
    .where(eq(approvalRequests.id, id));
  if (dueDate && dueDate.getTime() !== request.dueAt?.getTime()) {
    await tx
      .update(approvers)
      .set({ sentReminder: null })
      .where(eq(approvers.requestId, id));
  }
  // A description that was written in the share's own editor stays.
  if (message !== undefined && share?.description === request.message) {
    await updateRequestShare(write, share, { description: message });
  }
  if (share && watermark !== undefined && watermark !== share.watermark) {
    assertPermission(write.access, 'manageShares');
    await trackShareChange(write, share.id, () =>
      updateRequestShare(write, share, { watermark }),
    );
  }
}

async function removeVersions(
  write: AuthorizedWrite,
  request: StoredRequest,
  { removedVersionIds = [] }: ApprovalUpdate,
): Promise<void> {
  const removedIds = intersection(listVersionIds(request), removedVersionIds);
  if (removedIds.length === request.versions.length) {
    throw createInvalidInputError(
      'A request needs at least one file. Cancel it instead.',
    );
  }
  await write.tx
    .delete(approvalVersions)
    .where(
      and(
        eq(approvalVersions.requestId, request.id),
        matchAnyId(approvalVersions.versionId, removedIds),
      ),
    );
  await withdrawFromShare(write, request.shareId, [], removedIds);
}

function applyApproverChanges(
  currentEmails: string[],
  update: ApprovalUpdate,
): string[] {
  const { addedApprovers = [], removedApprovers = [] } = update;
  const emails = union(
    difference(update.approvers ?? currentEmails, removedApprovers),
    addedApprovers,
  );
  if (emails.length === 0) {
    throw createInvalidInputError(NO_APPROVERS_MESSAGE);
  }
  assertCountLimit(emails.length, MAX_APPROVERS, 'A request', 'approvers');
  return emails;
}

async function saveApprovers(
  write: AuthorizedWrite,
  request: StoredRequest,
  update: ApprovalUpdate,
): Promise<void> {
  const { tx } = write;
  const { id, shareId } = request;
  const currentEmails = listApproverEmails(request);
  const emails = applyApproverChanges(currentEmails, update);
  const addedRows = await insertApprovers(
    write,
    id,
    difference(emails, currentEmails),
    (request.approvers.at(-1)?.position ?? 0) + 1,
  );
  const removedRows = await tx
    .delete(approvers)
    .where(
      and(
        eq(approvers.requestId, id),
        inArray(approvers.email, difference(currentEmails, emails)),
      ),
    )
    .returning();
  await inviteToShare(write, request, listOutsideEmails(addedRows), update);
  await withdrawFromShare(write, shareId, listOutsideEmails(removedRows), []);

  const outsideEmails = listOutsideEmails([...request.approvers, ...addedRows]);
  if (intersection(emails, outsideEmails).length === 0) {
    await tx
      .update(approvalRequests)
      .set({ shareId: null })
      .where(eq(approvalRequests.id, id));
  }
}

export async function updateRequest(
  services: Services,
  viewer: UserViewer,
  requestId: string,
  update: ApprovalUpdate,
): Promise<ApprovalRequest> {
  await limitRequestMail(services.db, viewer);
  return writeRequest(services, viewer, requestId, async (write, before) => {
    const { tx, now } = write;
    assertActiveRequest(before);
    await changeRequirements(write, listVersionIds(before), async () => {
      await saveSettings(write, before, update);
      await removeVersions(write, before, update);
      const request = await getStoredRequest(tx, requestId);
      await saveApprovers(write, request, update);
      await recordRequestChange(write, request, 'changed');
    });

    const after = await getTrackedRequest(tx, requestId, now);
    await logAmendment(write, before, after);
    const getEmail = ({ email }: { email: string }): string => email;
    const senderId = viewer.userId;
    await notifyApprovers(
      write,
      after,
      differenceBy(after.approvers, before.approvers, getEmail),
      { notice: 'approval_requested', senderId },
    );
    await notifyApprovers(
      write,
      before,
      differenceBy(before.approvers, after.approvers, getEmail),
      { notice: 'approval_cancelled', senderId },
    );
    return requestId;
  });
}

/** The share keeps the people and versions of its other requests. */
async function withdrawCancelledRequest(
  write: AuthorizedWrite,
  request: StoredRequest,
  shareId: string,
): Promise<void> {
  const others = await loadRequests(
    write.tx,
    and(
      eq(approvalRequests.shareId, shareId),
      isNull(approvalRequests.cancelledAt),
    ),
  );
  await withdrawFromShare(
    write,
    shareId,
    difference(
      listOutsideEmails(request.approvers),
      others.flatMap(listApproverEmails),
    ),
    difference(listVersionIds(request), others.flatMap(listVersionIds)),
  );
}

/** Idempotent. The decisions and Status stay. */
export function cancelRequest(
  services: Services,
  viewer: UserViewer,
  requestId: string,
): Promise<ApprovalRequest> {
  return writeRequest(services, viewer, requestId, async (write, request) => {
    if (request.cancelledAt) {
      return requestId;
    }
    await changeRequirements(write, listVersionIds(request), async () => {
      await write.tx
        .update(approvalRequests)
        .set({ cancelledAt: write.now })
        .where(eq(approvalRequests.id, requestId));
      await recordRequestChange(write, request, 'cancelled');
    });
    if (request.shareId) {
      await withdrawCancelledRequest(write, request, request.shareId);
    }
    await notifyApprovers(write, request, request.approvers, {
      notice: 'approval_cancelled',
      senderId: viewer.userId,
    });
    return requestId;
  });
}
