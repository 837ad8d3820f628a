import { pick } from 'es-toolkit';
import type {
  ApprovalRequest,
  Approver,
  RequestedVersion,
} from '../../../../domain/schemas/approvals';
import {
  countApprovals,
  filterByApprovers,
  resolveAnswer,
} from '../../../../domain/verdict';
import type { Executor } from '../../platform/database';
import { HttpError } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import {
  requireProjectAccess,
  type ProjectAccess,
} from '../access/projectAccess';
import type { UserViewer, Viewer } from '../access/viewer';
import type { StoredRequest, StoredVersion } from '../decisions/storedRequests';
import {
  getTrackedRequest,
  isActiveRequest,
  type TrackedApprover,
  type TrackedRequest,
} from './pendingAnswers';
import { listRemindableApprovers } from './reminderRules';

/** Requests are the team's, since they name a share's visitors. */
export async function requireTeamAccess(
  executor: Executor,
  viewer: Viewer,
  projectId: string,
): Promise<ProjectAccess> {
  const access = await requireProjectAccess(executor, viewer, projectId);
  if (!access.permissions.includes('viewTeamThreads')) {
    throw new HttpError(
      403,
      'forbidden',
      'Only the team can make and see approval requests.',
    );
  }
  return access;
}

export function hasOutdatedVersion({ versions }: StoredRequest): boolean {
  return versions.some(version => !version.isLatest && version.canRepeat);
}

function findLatestTime(decisions: StoredVersion['decisions']): string | null {
  const times = decisions.map(({ createdAt }) => createdAt);
  return times.sort().at(-1) ?? null;
}

function toApproverRecord(
  { versions }: TrackedRequest,
  approver: TrackedApprover,
): Approver {
  const answers = versions.map(({ decisions }) =>
    resolveAnswer(approver, decisions),
  );
  return {
    ...pick(approver, ['email', 'name', 'isOutside', 'hasStoppedMail']),
    canDecide: approver.route !== null,
    approvedCount: answers.filter(answer => answer === 'approved').length,
    rejectedCount: answers.filter(answer => answer === 'rejected').length,
    pendingCount: approver.pendingVersions.length,
    decidedAt: findLatestTime(
      filterByApprovers(
        versions.flatMap(({ decisions }) => decisions),
        [approver],
      ),
    ),
    remindedAt: approver.remindedAt?.toISOString() ?? null,
  };
}

function toVersionRecord(
  { approvers }: TrackedRequest,
  version: StoredVersion,
): RequestedVersion {
  return {
    ...pick(version, [
      'assetId',
      'versionId',
      'versionNumber',
      'name',
      'kind',
      'isLatest',
      'isTrashed',
      'verdict',
    ]),
    thumbKey: version.isTrashed ? null : version.thumbKey,
    approvedCount: countApprovals(approvers, version.decisions).approvedCount,
  };
}

export function toRequestRecord(
  request: TrackedRequest,
  now: Date,
  listedVersions: StoredVersion[] = request.versions,
): ApprovalRequest {
  const { approvers, versions } = request;
  return {
    ...pick(request, [
      'id',
      'projectId',
      'state',
      'rule',
      'timeZone',
      'message',
      'requesterId',
      'requesterName',
      'shareId',
      'nextRequestId',
    ]),
    watermark: request.share?.watermark ?? false,
    canRemind: listRemindableApprovers(request, now).length > 0,
    canAskAgain: isActiveRequest(request) && hasOutdatedVersion(request),
    approvers: approvers.map(approver => toApproverRecord(request, approver)),
    versionCount: versions.length,
    versions: listedVersions.map(version => toVersionRecord(request, version)),
    dueAt: request.dueAt?.toISOString() ?? null,
    decidedAt: findLatestTime(versions.flatMap(({ decisions }) => decisions)),
    createdAt: request.createdAt.toISOString(),
  };
}

export async function readRequest(
  { db, clock }: Services,
  viewer: UserViewer,
  requestId: string,
): Promise<ApprovalRequest> {
  const request = await getTrackedRequest(db, requestId, clock.now());
  await requireTeamAccess(db, viewer, request.projectId);
  return toRequestRecord(request, clock.now());
}
