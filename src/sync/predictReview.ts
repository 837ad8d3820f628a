import { uniqBy } from 'es-toolkit';
import type { Decision, Version } from '../../domain/schemas/assets';
import {
  countApprovals,
  resolveVerdict,
  type Review,
} from '../../domain/verdict';

/** Stands for all the people whose decisions the viewer does not receive. */
const HIDDEN_AUTHOR_ID = 'hidden';

/** A reviewer does not receive visitors' decisions, and can tell of them only by the verdict. */
export function predictReview(
  { versionId, verdict, approval }: Version,
  storedDecisions: Decision[],
  editedDecisions: Decision[],
): Review {
  const filterByVersion = (decisions: Decision[]): Decision[] =>
    decisions.filter(decision => decision.versionId === versionId);
  const requests = (approval?.requests ?? []).map(
    ({ rule, approvers, hasHiddenApprovers }) => ({
      rule,
      approvers: hasHiddenApprovers
        ? [...approvers, { authorIds: [HIDDEN_AUTHOR_ID] }]
        : approvers,
    }),
  );
  const knownVerdict = resolveVerdict({
    decisions: filterByVersion(storedDecisions),
    requests,
  });
  const hiddenDecisions: Review['decisions'] =
    verdict !== 'waiting' && verdict !== knownVerdict
      ? [{ authorId: HIDDEN_AUTHOR_ID, status: verdict, state: 'standing' }]
      : [];
  return {
    decisions: [...hiddenDecisions, ...filterByVersion(editedDecisions)],
    requests,
  };
}

/** `version` with the verdict and counts of `review`. It is the same object if they are unchanged. */
export function applyReview<Item extends Version>(
  version: Item,
  review: Review,
): Item {
  const { approval } = version;
  const verdict = resolveVerdict(review);
  if (!approval?.requests.length) {
    return verdict === version.verdict ? version : { ...version, verdict };
  }
  const { approvedCount } = countApprovals(
    uniqBy(
      approval.requests.flatMap(({ approvers }) => approvers),
      ({ authorIds }) => authorIds.join(),
    ),
    review.decisions,
  );
  return { ...version, verdict, approval: { ...approval, approvedCount } };
}
