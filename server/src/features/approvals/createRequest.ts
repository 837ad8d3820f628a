import { and, eq } from 'drizzle-orm';
import { compact } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { formatEmail } from '../../../../domain/emailDomain';
import type {
  ApprovalRequest,
  NewApproval,
} from '../../../../domain/schemas/approvals';
import { createDuplicateIdError, HttpError } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import type { UserViewer } from '../access/viewer';
import { changeRequirements } from '../assets/changeRequirements';
import { getAssetProjectId } from '../assets/records';
import { getStoredRequest } from '../decisions/storedRequests';
import {
  createMissingAssetError,
  mapNewestVersionIds,
} from '../shares/writeSharedAssets';
import type { AuthorizedWrite } from '../writing/writeProject';
import { insertApprovers, listOutsideEmails } from './approverRows';
import {
  assertRequestLimit,
  findEarlierShare,
  isLimitedTo,
  listApproverEmails,
  listLiveAssetIds,
  loadEarlierRequests,
  supersedeEarlierRounds,
} from './earlierRequests';
import { limitRequestMail, notifyApprovers } from './notifyApprovers';
import { getTrackedRequest, type TrackedRequest } from './pendingAnswers';
import { saveRequestedNames } from './record/requestHistory';
import { hasOutdatedVersion } from './records';
import { inviteToShare, type ShareChoice } from './requestShare';
import { approvalRequests, approvalVersions } from './tables';
import { updateRequest } from './updateRequest';
import {
  assertActiveRequest,
  recordRequestChange,
  writeRequest,
  writeRequests,
} from './writeRequest';

async function listNewestVersionIds(
  write: AuthorizedWrite,
  assetIds: string[],
): Promise<string[]> {
  const newestIds = await mapNewestVersionIds(write, assetIds);
  if (newestIds.size < assetIds.length) {
    throw createMissingAssetError();
  }
  return compact(assetIds.map(assetId => newestIds.get(assetId)));
}

async function insertRows(
  write: AuthorizedWrite,
  requestId: string,
  { approvers, rule, dueAt, timeZone, message }: NewApproval,
  versionIds: string[],
): Promise<void> {
  const { tx, projectId, now, access } = write;
  const requesterId = access.viewer.userId;
  const { rowCount } = await tx
    .insert(approvalRequests)
    .values({
      id: requestId,
      projectId,
      requesterId,
      followerIds: compact([requesterId]),
      rule,
      dueAt: dueAt ? new Date(dueAt) : null,
      timeZone,
      message,
      createdAt: now,
    })
    .onConflictDoNothing();
  if (!rowCount) {
    throw createDuplicateIdError('request');
  }
  await tx.insert(approvalVersions).values(
    versionIds.map((versionId, position) => ({
      requestId,
      versionId,
      position,
    })),
  );
  await insertApprovers(write, requestId, approvers);
}

async function insertRequest(
  write: AuthorizedWrite,
  approval: NewApproval,
  { earlierShare, withheldVersionIds }: Omit<ShareChoice, 'watermark'> = {},
): Promise<string> {
  const { tx, now } = write;
  const { id = randomUUID(), assetIds } = approval;
  const versionIds = await listNewestVersionIds(write, assetIds);
  await changeRequirements(write, versionIds, async () => {
    await insertRows(write, id, approval, versionIds);
    const request = await getStoredRequest(tx, id);
    const earlierRequests = await loadEarlierRequests(tx, request);
    assertRequestLimit(request, earlierRequests);
    await supersedeEarlierRounds(tx, request, earlierRequests);
    await inviteToShare(write, request, listOutsideEmails(request.approvers), {
      watermark: approval.watermark,
      withheldVersionIds,
      earlierShare:
        earlierShare ??
        findEarlierShare(request, earlierRequests, approval, now),
    });
    await recordRequestChange(write, request, 'created');
  });
  const request = await getTrackedRequest(tx, id, now);
  await saveRequestedNames(tx, request);
  await notifyApprovers(write, request, request.approvers, {
    notice: 'approval_requested',
    senderId: request.requesterId,
  });
  return id;
}

/** A retry applies its own settings, since the user may have changed them after the first attempt. */
export async function createRequest(
  services: Services,
  viewer: UserViewer,
  approval: NewApproval,
): Promise<ApprovalRequest> {
  const { db } = services;
  const { id, assetIds, ...settings } = approval;
  const isRetry =
    id !== undefined &&
    (await db.$count(
      approvalRequests,
      and(
        eq(approvalRequests.id, id),
        eq(approvalRequests.requesterId, viewer.userId),
      ),
    )) > 0;
  if (isRetry) {
    return updateRequest(services, viewer, id, settings);
  }
  await limitRequestMail(db, viewer);
  const projectId = await getAssetProjectId(db, assetIds[0] ?? '');
  return writeRequests(services, viewer, projectId, write =>
    insertRequest(write, approval),
  );
}

function assertCanAskAgain(request: TrackedRequest): void {
  assertActiveRequest(request);
  if (!hasOutdatedVersion(request)) {
    throw new HttpError(
      409,
      'no_new_version',
      'There is no newer version to ask about.',
    );
  }
  // Asking them would give someone who was removed a new way in.
  const lostApprover = request.approvers.find(({ route }) => route === null);
  if (lostApprover) {
    throw new HttpError(
      409,
      'approver_has_no_access',
      `${lostApprover.name ?? formatEmail(lostApprover.email)} can no longer approve here. Change the approvers, or make a new request.`,
    );
  }
}

/** Asks the same people about the newest versions, on the same share if it admits nobody else. Idempotent. */
export async function askAgain(
  services: Services,
  viewer: UserViewer,
  requestId: string,
): Promise<ApprovalRequest> {
  await limitRequestMail(services.db, viewer);
  return writeRequest(services, viewer, requestId, async (write, previous) => {
    const { nextRequestId, rule, dueAt, timeZone, share } = previous;
    if (nextRequestId) {
      return nextRequestId;
    }
    assertCanAskAgain(previous);
    const approval = {
      assetIds: listLiveAssetIds(previous),
      approvers: listApproverEmails(previous),
      dueAt: dueAt && dueAt > write.now ? dueAt.toISOString() : null,
      rule,
      timeZone,
      watermark: share?.watermark,
    };
    return insertRequest(write, approval, {
      earlierShare: isLimitedTo(share, approval.approvers) ? share : null,
      // What the team took off the share does not return.
      withheldVersionIds: previous.versions
        .filter(({ isShared }) => share && !isShared)
        .map(({ versionId }) => versionId),
    });
  });
}
