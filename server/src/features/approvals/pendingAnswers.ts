import { and } from 'drizzle-orm';
import { compact, uniq } from 'es-toolkit';
import { listPermissions } from '../../../../domain/permissions';
import { resolveAnswer } from '../../../../domain/verdict';
import { matchAnyId, type Executor } from '../../platform/database';
import { listMemberships } from '../access/projectAccess';
import { getShareState } from '../access/shareState';
import {
  getStoredRequest,
  type StoredApprover,
  type StoredRequest,
  type StoredVersion,
} from '../decisions/storedRequests';
import { projects } from '../projects/tables';
import { members } from '../workspaces/tables';

export interface TrackedApprover extends StoredApprover {
  /** Where they can decide now, if anywhere. */
  route: 'project' | 'share' | null;
  /** The versions that still need their approval. */
  unapprovedVersions: StoredVersion[];
  /** Those of `unapprovedVersions` that they have not decided on. */
  pendingVersions: StoredVersion[];
}

export interface TrackedRequest extends StoredRequest {
  approvers: TrackedApprover[];
}

/** Neither cancelled nor superseded. */
export function isActiveRequest(request: StoredRequest): boolean {
  return request.cancelledAt === null && request.nextRequestId === null;
}

export function canDecideInShare(
  { share, project }: StoredRequest,
  email: string,
  now: Date,
): boolean {
  return (
    share !== null &&
    getShareState(share, now) === 'live' &&
    share.invitees.includes(email) &&
    listPermissions({ role: 'visitor', share }, project).includes('decide')
  );
}

function trackApprover(
  request: StoredRequest,
  approver: StoredApprover,
  route: TrackedApprover['route'],
): TrackedApprover {
  const unapprovedVersions = request.versions.filter(
    ({ isTrashed, isMet, isShared, decisions }) =>
      isActiveRequest(request) &&
      !isTrashed &&
      !isMet &&
      (route !== 'share' || isShared) &&
      resolveAnswer(approver, decisions) !== 'approved',
  );
  return {
    ...approver,
    route,
    unapprovedVersions,
    pendingVersions: unapprovedVersions.filter(
      ({ decisions }) => resolveAnswer(approver, decisions) === 'waiting',
    ),
  };
}

/** The function adds to one of `requests` what each approver has left to do, and whether they can. */
async function loadTracker(
  executor: Executor,
  requests: StoredRequest[],
  now: Date,
): Promise<(request: StoredRequest) => TrackedRequest> {
  const userIds = requests.flatMap(({ approvers }) =>
    approvers.map(({ userId }) => userId),
  );
  const memberships = await listMemberships(
    executor,
    and(
      matchAnyId(projects.id, uniq(requests.map(({ projectId }) => projectId))),
      matchAnyId(members.userId, uniq(compact(userIds))),
    ),
  );
  const deciderKeys = new Set(
    memberships
      .filter(({ permissions }) => permissions.includes('decide'))
      .map(({ project, userId }) => `${project.id} ${userId}`),
  );
  return request => ({
    ...request,
    approvers: request.approvers.map(approver => {
      if (deciderKeys.has(`${request.projectId} ${approver.userId}`)) {
        return trackApprover(request, approver, 'project');
      }
      const hasShare = canDecideInShare(request, approver.email, now);
      return trackApprover(request, approver, hasShare ? 'share' : null);
    }),
  });
}

export async function trackRequests(
  executor: Executor,
  requests: StoredRequest[],
  now: Date,
): Promise<TrackedRequest[]> {
  return requests.length > 0
    ? requests.map(await loadTracker(executor, requests, now))
    : [];
}

/** It does not check access. */
export async function getTrackedRequest(
  executor: Executor,
  requestId: string,
  now: Date,
): Promise<TrackedRequest> {
  const request = await getStoredRequest(executor, requestId);
  const trackRequest = await loadTracker(executor, [request], now);
  return trackRequest(request);
}
