import { isTeamRole } from './permissions';
import type { ApprovalState } from './schemas/approvals';
import type {
  ApprovalCounts,
  ApprovalRule,
  Asset,
  Decision,
  Status,
  Verdict,
} from './schemas/assets';
import type { ProjectRole } from './schemas/projects';

type Decisions = readonly Pick<Decision, 'authorId' | 'status' | 'state'>[];

/** An address, as the authors who have proven it. */
interface ApproverIdentity {
  authorIds: readonly string[];
}

/** What an approval request needs of each version that it names. */
interface Requirement {
  rule: ApprovalRule;
  approvers: readonly ApproverIdentity[];
}

/** Everything that one version's verdict depends on. */
export interface Review {
  decisions: Decisions;
  /** Without the cancelled ones. */
  requests: readonly Requirement[];
}

export function filterByApprovers<Item extends Decisions[number]>(
  decisions: readonly Item[],
  approvers: readonly ApproverIdentity[],
): Item[] {
  const authorIds = new Set<string | null>(
    approvers.flatMap(approver => approver.authorIds),
  );
  return decisions.filter(({ authorId }) => authorIds.has(authorId));
}

/** One approver's standing decision among a version's `decisions`, or `waiting`. */
export function resolveAnswer(
  approver: ApproverIdentity,
  decisions: Decisions,
): Verdict {
  // This runs for each pair of approver and version, so it builds no set.
  const ownDecisions = decisions.filter(({ authorId }) =>
    approver.authorIds.some(id => id === authorId),
  );
  return ownDecisions.length > 0
    ? resolveVerdict({ decisions: ownDecisions, requests: [] })
    : 'waiting';
}

export function countApprovals(
  approvers: readonly ApproverIdentity[],
  decisions: Decisions,
): ApprovalCounts {
  return {
    approvedCount: approvers.filter(
      approver => resolveAnswer(approver, decisions) === 'approved',
    ).length,
    approverCount: approvers.length,
  };
}

export function isRequirementMet(
  { rule, approvers }: Requirement,
  decisions: Decisions,
): boolean {
  const { approvedCount, approverCount } = countApprovals(approvers, decisions);
  return approvedCount >= (rule === 'everyone' ? approverCount : 1);
}

/** An approval never hides a request for changes. */
export function resolveVerdict({ decisions, requests }: Review): Verdict {
  const statuses = decisions
    .filter(({ state }) => state === 'standing')
    .map(({ status }) => status);
  if (statuses.includes('rejected')) {
    return 'rejected';
  }
  return statuses.includes('approved') &&
    requests.every(request => isRequirementMet(request, decisions))
    ? 'approved'
    : 'waiting';
}

/** A version's verdict by one request and its approvers' decisions alone. */
export function resolveRequestVerdict(
  request: Requirement,
  decisions: Decisions,
): Verdict {
  return resolveVerdict({
    decisions: filterByApprovers(decisions, request.approvers),
    requests: [request],
  });
}

/** `verdicts` holds the result of `resolveRequestVerdict` for each version of the request. */
export function resolveRequestState(
  verdicts: readonly Verdict[],
  isCancelled: boolean,
): ApprovalState {
  if (isCancelled) {
    return 'cancelled';
  }
  if (verdicts.includes('rejected')) {
    return 'changes_requested';
  }
  return verdicts.includes('waiting') ? 'open' : 'approved';
}

/** Whether a decision by `role` becomes the Status. Otherwise Status follows the verdict. */
export function setsStatusDirectly(
  role: ProjectRole,
  { decisions, requests }: Review,
): boolean {
  return role === 'reviewer'
    ? requests.every(
        request => resolveRequestVerdict(request, decisions) === 'approved',
      )
    : isTeamRole(role);
}

export function getVerdictStatus(verdict: Verdict): Status {
  return verdict === 'waiting' ? 'needs_review' : verdict;
}

/** The asset's verdict, if its Status says Approved and the verdict does not. */
export function findConflictingVerdict({
  status,
  verdict,
}: Pick<Asset, 'status' | 'verdict'>): Exclude<Verdict, 'approved'> | null {
  return status === 'approved' && verdict !== 'approved' ? verdict : null;
}
