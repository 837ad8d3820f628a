import {
  and,
  arrayContains,
  desc,
  eq,
  gt,
  inArray,
  isNull,
  ne,
  or,
} from 'drizzle-orm';
import { orderBy, pick, sortBy, uniqBy } from 'es-toolkit';
import {
  MAX_WAITING_REQUESTS,
  MAX_WAITING_VERSIONS,
} from '../../../../domain/limits';
import type {
  ApprovalRequest,
  PendingVersion,
  WaitingList,
} from '../../../../domain/schemas/approvals';
import type { Executor } from '../../platform/database';
import type { Services } from '../../platform/services';
import { listViewerAccess } from '../access/projectAccess';
import type { UserViewer } from '../access/viewer';
import { loadRequests, type StoredRequest } from '../decisions/storedRequests';
import { getUserRow } from '../users/records';
import { trackRequests, type TrackedRequest } from './pendingAnswers';
import { toRequestRecord } from './records';
import { approvalRequests, approvers } from './tables';

const SIGNED_OFF_PERIOD_MS = 7 * 24 * 3_600_000;

/** The newest active requests that the user follows or is asked in, except those signed off before `since`. */
function loadOwnRequests(
  executor: Executor,
  user: { id: string; email: string },
  since: Date,
): Promise<StoredRequest[]> {
  const ownIds = executor
    .select({ id: approvers.requestId })
    .from(approvers)
    .where(eq(approvers.email, user.email))
    .unionAll(
      executor
        .select({ id: approvalRequests.id })
        .from(approvalRequests)
        .where(arrayContains(approvalRequests.followerIds, [user.id])),
    );
  const listedIds = executor
    .select({ id: approvalRequests.id })
    .from(approvalRequests)
    .where(
      and(
        inArray(approvalRequests.id, ownIds),
        isNull(approvalRequests.cancelledAt),
        isNull(approvalRequests.nextRequestId),
        or(
          ne(approvalRequests.reportedState, 'approved'),
          gt(approvalRequests.reportedAt, since),
        ),
      ),
    )
    .orderBy(
      eq(approvalRequests.reportedState, 'approved'),
      desc(approvalRequests.createdAt),
    )
    .limit(MAX_WAITING_REQUESTS);
  return loadRequests(executor, inArray(approvalRequests.id, listedIds));
}

function listPendingVersions(
  request: TrackedRequest,
  email: string,
): PendingVersion[] {
  const approver = request.approvers.find(entry => entry.email === email);
  const share = approver?.route === 'share' ? request.share : null;
  // A passcode guards the names too.
  if (!approver?.route || share?.passcodeHash) {
    return [];
  }
  return approver.pendingVersions.map(version => ({
    ...pick(version, ['assetId', 'versionId', 'versionNumber', 'kind']),
    ...pick(request, ['projectId', 'requesterName']),
    name: share ? version.sharedTitle : version.name,
    // A session's media grant does not cover a share's media.
    thumbKey: share ? null : version.thumbKey,
    projectName: share?.title ?? request.project.name,
    shareToken: share?.token ?? null,
    dueAt: request.dueAt?.toISOString() ?? null,
  }));
}

function toSummaries(request: TrackedRequest, now: Date): ApprovalRequest[] {
  const version = request.versions.find(({ isTrashed }) => !isTrashed);
  const isOnHold = request.project.archived && request.state !== 'approved';
  return version && !isOnHold ? [toRequestRecord(request, now, [version])] : [];
}

export async function readWaitingList(
  { db, clock }: Services,
  viewer: UserViewer,
): Promise<WaitingList> {
  const now = clock.now();
  const user = await getUserRow(db, viewer.userId);
  const since = new Date(now.getTime() - SIGNED_OFF_PERIOD_MS);
  const requests = sortBy(
    await trackRequests(db, await loadOwnRequests(db, user, since), now),
    [({ dueAt }) => dueAt?.getTime() ?? Infinity, 'createdAt'],
  );
  const accessList = await listViewerAccess(
    db,
    viewer,
    requests.map(({ projectId }) => projectId),
  );
  const teamProjectIds = new Set(
    accessList
      .filter(({ permissions }) => permissions.includes('viewTeamThreads'))
      .map(({ project }) => project.id),
  );
  const summaries = requests
    .filter(({ projectId }) => teamProjectIds.has(projectId))
    .flatMap(request => toSummaries(request, now));
  const forYou = uniqBy(
    requests.flatMap(request => listPendingVersions(request, user.email)),
    ({ versionId }) => versionId,
  );
  // Someone else's request moves from the first list to the second once the user has answered.
  const isOnlyForYou = (summary: ApprovalRequest): boolean =>
    summary.requesterId !== user.id &&
    summary.approvers.some(
      ({ email, pendingCount }) => email === user.email && pendingCount > 0,
    );
  return {
    forYou: forYou.slice(0, MAX_WAITING_VERSIONS),
    forOthers: summaries.filter(
      summary => summary.state !== 'approved' && !isOnlyForYou(summary),
    ),
    signedOff: orderBy(
      summaries.filter(({ state }) => state === 'approved'),
      ['decidedAt'],
      ['desc'],
    ),
  };
}
