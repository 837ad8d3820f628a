import { and, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { groupBy, uniq } from 'es-toolkit';
import type {
  ApprovalState,
  RequestedVersion,
} from '../../../../domain/schemas/approvals';
import type { Decision } from '../../../../domain/schemas/assets';
import {
  filterByApprovers,
  isRequirementMet,
  resolveRequestState,
  resolveRequestVerdict,
} from '../../../../domain/verdict';
import { chooseVersionTitle } from '../../../../domain/versionNames';
import { matchAnyId, type Executor } from '../../platform/database';
import { createNotFoundError } from '../../platform/http/errors';
import {
  matchCoveredVersion,
  selectSharedTitle,
} from '../access/shareCoverage';
import {
  approvalRequests,
  approvalVersions,
  approvers,
  type ApprovalRequestRow,
  type ApproverRow,
} from '../approvals/tables';
import { assets, VERSION_THUMB_KEY, versions } from '../assets/tables';
import { media } from '../media/tables';
import { projects, type ProjectRow } from '../projects/tables';
import { shareMailOptOuts, shares, type ShareRow } from '../shares/tables';
import { users } from '../users/tables';
import { selectAuthorIds, selectKnownName } from './addressOwners';
import { DECISION_COLUMNS } from './records';
import { decisions } from './tables';

export interface StoredApprover extends ApproverRow {
  /** A decision is theirs if its `authorId` is one of these. */
  authorIds: string[];
  /** Never for a reply: it tells whether the address has an account. */
  userId: string | null;
  name: string | null;
  hasStoppedMail: boolean;
}

export interface StoredVersion extends Omit<RequestedVersion, 'approvedCount'> {
  mediaId: string;
  /** Its asset is live, and the newest version is this or a later one. */
  canRepeat: boolean;
  /** Whether the request's share shows it, and under which name. */
  isShared: boolean;
  sharedTitle: string;
  isMet: boolean;
  /** The approvers' standing decisions. */
  decisions: Pick<Decision, 'authorId' | 'status' | 'state' | 'createdAt'>[];
}

export interface StoredRequest extends ApprovalRequestRow {
  state: ApprovalState;
  project: ProjectRow;
  share: ShareRow | null;
  requesterName: string | null;
  approvers: StoredApprover[];
  /** Includes those in the Trash. */
  versions: StoredVersion[];
}

function listApprovers(
  executor: Executor,
  requestIds: string[],
): Promise<StoredApprover[]> {
  return executor
    .select({
      ...getTableColumns(approvers),
      authorIds: sql<
        string[]
      >`(${selectAuthorIds(approvers.email)} || ${approvers.formerAuthorIds})::text[]`,
      userId: users.id,
      name: selectKnownName(approvers.email, approvalRequests.projectId),
      hasStoppedMail: sql<boolean>`${shareMailOptOuts.email} is not null`,
    })
    .from(approvers)
    .innerJoin(approvalRequests, eq(approvalRequests.id, approvers.requestId))
    .leftJoin(users, eq(users.email, approvers.email))
    .leftJoin(
      shareMailOptOuts,
      and(
        eq(shareMailOptOuts.shareId, approvalRequests.shareId),
        eq(shareMailOptOuts.email, approvers.email),
      ),
    )
    .where(matchAnyId(approvers.requestId, requestIds))
    .orderBy(approvers.position);
}

function listVersions(executor: Executor, requestIds: string[]) {
  const { shareId } = approvalRequests;
  return executor
    .select({
      requestId: approvalRequests.id,
      assetId: assets.id,
      assetName: assets.name,
      versionId: versions.id,
      versionName: versions.name,
      versionNumber: versions.number,
      mediaId: media.id,
      kind: media.kind,
      thumbKey: VERSION_THUMB_KEY,
      isLatest: sql<boolean>`${versions.id} = ${assets.versionId}`,
      isTrashed: sql<boolean>`${assets.deleted} or ${versions.deletedAt} is not null`,
      isShared: matchCoveredVersion(shareId, versions.id).mapWith(Boolean),
      sharedTitle: selectSharedTitle(shareId, versions.id),
      canRepeat: sql<boolean>`not ${assets.deleted} and ${versions.number} <= (
        select newest.number from ${versions} as newest where newest.id = ${assets.versionId})`,
    })
    .from(approvalVersions)
    .innerJoin(
      approvalRequests,
      eq(approvalRequests.id, approvalVersions.requestId),
    )
    .innerJoin(versions, eq(versions.id, approvalVersions.versionId))
    .innerJoin(assets, eq(assets.id, versions.assetId))
    .innerJoin(media, eq(media.id, versions.mediaId))
    .where(matchAnyId(approvalRequests.id, requestIds))
    .orderBy(approvalVersions.position);
}

function listStandingDecisions(executor: Executor, versionIds: string[]) {
  const { versionId, authorId, status, state, createdAt } = DECISION_COLUMNS;
  return executor
    .select({ versionId, authorId, status, state, createdAt })
    .from(decisions)
    .where(
      and(
        matchAnyId(decisions.versionId, uniq(versionIds)),
        eq(decisions.state, 'standing'),
      ),
    );
}

/** Newest first, without those whose files were all deleted for good. It does not check access. */
export async function loadRequests(
  executor: Executor,
  condition: SQL | undefined,
): Promise<StoredRequest[]> {
  const rows = await executor
    .select({
      request: approvalRequests,
      project: projects,
      share: shares,
      requesterName: users.displayName,
    })
    .from(approvalRequests)
    .innerJoin(projects, eq(projects.id, approvalRequests.projectId))
    .leftJoin(shares, eq(shares.id, approvalRequests.shareId))
    .leftJoin(users, eq(users.id, approvalRequests.requesterId))
    .where(condition)
    .orderBy(desc(approvalRequests.createdAt));
  if (rows.length === 0) {
    return [];
  }
  const requestIds = rows.map(row => row.request.id);
  const approversByRequestId = groupBy(
    await listApprovers(executor, requestIds),
    row => row.requestId,
  );
  const versionRows = await listVersions(executor, requestIds);
  const versionsByRequestId = groupBy(versionRows, row => row.requestId);
  const decisionsByVersionId = groupBy(
    await listStandingDecisions(
      executor,
      versionRows.map(row => row.versionId),
    ),
    row => row.versionId,
  );

  return rows.flatMap(({ request, ...related }) => {
    const requirement = {
      rule: request.rule,
      approvers: approversByRequestId[request.id] ?? [],
    };
    const namedVersions = versionsByRequestId[request.id]?.map(row => {
      const ownDecisions = filterByApprovers(
        decisionsByVersionId[row.versionId] ?? [],
        requirement.approvers,
      );
      return {
        ...row,
        name: chooseVersionTitle(row.assetName, row.versionName),
        decisions: ownDecisions,
        isMet: isRequirementMet(requirement, ownDecisions),
        verdict: resolveRequestVerdict(requirement, ownDecisions),
      };
    });
    if (!namedVersions) {
      return [];
    }
    const state = resolveRequestState(
      namedVersions.map(({ verdict }) => verdict),
      request.cancelledAt !== null,
    );
    return {
      ...request,
      ...related,
      ...requirement,
      versions: namedVersions,
      state,
    };
  });
}

/** It does not check access. */
export async function getStoredRequest(
  executor: Executor,
  requestId: string,
): Promise<StoredRequest> {
  const [request] = await loadRequests(
    executor,
    eq(approvalRequests.id, requestId),
  );
  if (!request) {
    throw createNotFoundError('item');
  }
  return request;
}
