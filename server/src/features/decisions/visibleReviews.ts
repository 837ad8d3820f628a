import { sql } from 'drizzle-orm';
import { groupBy, uniqBy } from 'es-toolkit';
import type { Version } from '../../../../domain/schemas/assets';
import { countApprovals, resolveVerdict } from '../../../../domain/verdict';
import { matchAnyId, type Executor } from '../../platform/database';
import type { ProjectAccess } from '../access/projectAccess';
import { shares, type ShareRow } from '../shares/tables';
import { selectAuthorIds } from './addressOwners';
import type {
  CountedPerson,
  CountedRequest,
  StoredReview,
} from './selectReview';

type VisibleReview = Pick<Version, 'verdict' | 'approval'>;
export type Invitee = Pick<CountedPerson, 'authorIds'>;

/** By share id, the invitees of each invite-only share on which several people may approve. */
export async function loadCountedInvitees(
  executor: Executor,
  shareRows: ShareRow[],
): Promise<Record<string, Invitee[]>> {
  const shareIds = shareRows
    .filter(share => share.visibility === 'invite' && share.allowApprove)
    .filter(share => share.invitees.length > 1)
    .map(share => share.id);
  if (shareIds.length === 0) {
    return {};
  }
  const { rows } = await executor.execute<Invitee & { id: string }>(sql`
    select ${shares.id}, ${selectAuthorIds(sql`invitee.email`)}::text[] as "authorIds"
    from ${shares}, unnest(${shares.invitees}) as invitee(email)
    where ${matchAnyId(shares.id, shareIds)}`);
  return groupBy(rows, row => row.id);
}

/** Both arguments must hold only what the viewer may know. */
function describeApproval(
  decisions: StoredReview['decisions'],
  requests: (CountedRequest & { hasHiddenApprovers?: boolean })[],
): Version['approval'] {
  if (requests.length === 0) {
    return undefined;
  }
  const deciderIds = new Set(decisions.map(({ authorId }) => authorId));
  const people = uniqBy(
    requests.flatMap(request => request.approvers),
    ({ email }) => email,
  );
  return {
    ...countApprovals(people, decisions),
    requests: requests.map(request => ({
      id: request.id,
      rule: request.rule,
      dueAt: request.dueAt,
      isSuperseded: request.isSuperseded,
      hasHiddenApprovers: request.hasHiddenApprovers ?? false,
      approvers: request.approvers.map(({ authorIds, knownUserId }) => ({
        authorIds: authorIds.filter(
          id => id === knownUserId || deciderIds.has(id),
        ),
      })),
    })),
  };
}

/** Counts only the share's people: its requests' outside approvers or, with no request, its `invitees`. */
export function describeShareReview(
  review: StoredReview,
  shareId: string,
  invitees: Invitee[] | undefined,
): VisibleReview {
  const decisions = review.decisions.filter(
    decision => decision.shareId === shareId,
  );
  const requests = review.requests
    .filter(request => request.shareId === shareId)
    .map(request => ({
      ...request,
      approvers: request.approvers.filter(({ isOutside }) => isOutside),
    }));
  return {
    verdict: resolveVerdict({ decisions, requests }),
    approval:
      describeApproval(decisions, requests) ??
      (invitees && { ...countApprovals(invitees, decisions), requests: [] }),
  };
}

/** A reviewer gets the whole verdict, and nothing else of a share's people. */
export function describeProjectReview(
  review: StoredReview,
  { permissions }: ProjectAccess,
): VisibleReview {
  const { decisions, requests } = review;
  const approval = permissions.includes('viewTeamThreads')
    ? describeApproval(decisions, requests)
    : describeApproval(
        decisions.filter(({ shareId }) => shareId === null),
        requests.map(request => ({
          ...request,
          approvers: request.approvers.filter(({ isOutside }) => !isOutside),
          hasHiddenApprovers: request.approvers.some(
            ({ isOutside }) => isOutside,
          ),
        })),
      );
  return { verdict: resolveVerdict(review), approval };
}
