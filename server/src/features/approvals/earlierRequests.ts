import { and, eq, inArray, isNull, ne } from 'drizzle-orm';
import { isSubset, union, xor } from 'es-toolkit';
import { MAX_VERSION_REQUESTS } from '../../../../domain/limits';
import { matchAnyId, type Executor } from '../../platform/database';
import { assertCountLimit } from '../../platform/http/errors';
import { versions } from '../assets/tables';
import { loadRequests, type StoredRequest } from '../decisions/storedRequests';
import type { ShareRow } from '../shares/tables';
import { listOutsideEmails } from './approverRows';
import { canDecideInShare, isActiveRequest } from './pendingAnswers';
import { hasOutdatedVersion } from './records';
import { approvalRequests, approvalVersions } from './tables';
import { listVersionIds } from './writeRequest';

/** The assets of a next round. One that has fallen back to an older version is left out. */
export function listLiveAssetIds(request: StoredRequest): string[] {
  const liveVersions = request.versions.filter(row => row.canRepeat);
  return [...new Set(liveVersions.map(({ assetId }) => assetId))];
}

export function listApproverEmails({ approvers }: StoredRequest): string[] {
  return approvers.map(({ email }) => email);
}

/** The other requests on any version of the assets of `request`, except cancelled ones. */
export function loadEarlierRequests(
  tx: Executor,
  request: StoredRequest,
): Promise<StoredRequest[]> {
  const requestIds = tx
    .select({ id: approvalVersions.requestId })
    .from(approvalVersions)
    .innerJoin(versions, eq(versions.id, approvalVersions.versionId))
    .where(matchAnyId(versions.assetId, listLiveAssetIds(request)));
  return loadRequests(
    tx,
    and(
      inArray(approvalRequests.id, requestIds),
      ne(approvalRequests.id, request.id),
      isNull(approvalRequests.cancelledAt),
    ),
  );
}

export function assertRequestLimit(
  request: StoredRequest,
  earlierRequests: StoredRequest[],
): void {
  const namedIds = earlierRequests
    .filter(isActiveRequest)
    .flatMap(listVersionIds);
  for (const versionId of listVersionIds(request)) {
    assertCountLimit(
      namedIds.filter(id => id === versionId).length + 1,
      MAX_VERSION_REQUESTS,
      'A version',
      'approval requests',
    );
  }
}

/** Whether `request` asks the same of the same people as `earlier`, about newer versions of its files. */
function isNextRound(request: StoredRequest, earlier: StoredRequest): boolean {
  return (
    request.rule === earlier.rule &&
    xor(listApproverEmails(request), listApproverEmails(earlier)).length ===
      0 &&
    isSubset(listLiveAssetIds(request), listLiveAssetIds(earlier)) &&
    hasOutdatedVersion(earlier)
  );
}

/** False once the share's editor has opened it to anyone but `emails`. */
export function isLimitedTo(share: ShareRow | null, emails: string[]): boolean {
  return share?.visibility === 'invite' && isSubset(emails, share.invitees);
}

/** An earlier round's share, if it admits exactly the outside approvers and serves no other request. */
export function findEarlierShare(
  request: StoredRequest,
  earlierRequests: StoredRequest[],
  { watermark }: { watermark?: boolean },
  now: Date,
): ShareRow | null {
  const emails = listOutsideEmails(request.approvers);
  const busyShareIds = earlierRequests
    .filter(other => isActiveRequest(other) && !isNextRound(request, other))
    .map(({ shareId }) => shareId);
  const round = earlierRequests.find(
    earlier =>
      isNextRound(request, earlier) &&
      !busyShareIds.includes(earlier.shareId) &&
      isLimitedTo(earlier.share, emails) &&
      emails.every(email => canDecideInShare(earlier, email, now)),
  );
  // Reusing it would take the mark off the earlier versions too.
  const wouldUnmark = round?.share?.watermark && watermark === false;
  return wouldUnmark ? null : (round?.share ?? null);
}

/** The earlier rounds stop waiting, and their followers follow `request`. */
export async function supersedeEarlierRounds(
  tx: Executor,
  request: StoredRequest,
  earlierRequests: StoredRequest[],
): Promise<void> {
  const rounds = earlierRequests.filter(
    earlier => isActiveRequest(earlier) && isNextRound(request, earlier),
  );
  if (rounds.length === 0) {
    return;
  }
  const roundIds = rounds.map(({ id }) => id);
  await tx
    .update(approvalRequests)
    .set({ nextRequestId: request.id })
    .where(matchAnyId(approvalRequests.id, roundIds));
  await tx
    .update(approvalVersions)
    .set({ isCarriedOver: true })
    .where(
      and(
        matchAnyId(approvalVersions.requestId, roundIds),
        matchAnyId(approvalVersions.versionId, listVersionIds(request)),
      ),
    );
  const followerIds = rounds.flatMap(round => round.followerIds);
  await tx
    .update(approvalRequests)
    .set({ followerIds: union(request.followerIds, followerIds) })
    .where(eq(approvalRequests.id, request.id));
}
