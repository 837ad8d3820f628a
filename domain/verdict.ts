import type { Asset, Decision, Status, Verdict } from './schemas/assets';

/** Everything that one version's verdict depends on. */
export interface Review {
  decisions: readonly Pick<Decision, 'status' | 'state'>[];
}

/** An approval never hides a request for changes. */
export function resolveVerdict({ decisions }: Review): Verdict {
  const statuses = decisions
    .filter(({ state }) => state === 'standing')
    .map(({ status }) => status);
  if (statuses.includes('rejected')) {
    return 'rejected';
  }
  return statuses.includes('approved') ? 'approved' : 'waiting';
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
