import { maxBy } from 'es-toolkit';
import type { Decision } from './schemas/assets';

// Each function takes one version's decisions, and returns the unchanged ones by identity.
// Timestamps are in `toISOString` format, so they compare as strings.

export type DecisionFacts = Pick<
  Decision,
  'authorId' | 'shareId' | 'status' | 'state' | 'createdAt' | 'updatedAt'
>;

export function findStandingDecision<Item extends DecisionFacts>(
  decisions: readonly Item[],
  authorId: Decision['authorId'],
): Item | undefined {
  return maxBy(
    decisions.filter(
      own => own.authorId === authorId && own.state === 'standing',
    ),
    own => Date.parse(own.createdAt),
  );
}

/** When its own author last acted on `decision`. */
function getAuthorTime(decision: DecisionFacts): string {
  return decision.state === 'set_aside'
    ? decision.createdAt
    : decision.updatedAt;
}

/**
 * Makes `incoming` its author's standing decision, unless they have acted since under any of
 * `authorIds`. A share counts only the decisions made in it, so the same decision given in two
 * shares stands in each.
 */
export function addDecision<Item extends DecisionFacts>(
  decisions: readonly Item[],
  incoming: Item,
  authorIds: readonly Decision['authorId'][] = [incoming.authorId],
): Item[] {
  const { authorId, shareId, status, updatedAt } = incoming;
  const standingDecisions = decisions.filter(
    own => own.authorId === authorId && own.state === 'standing',
  );
  const isRepeated = standingDecisions.some(
    own => own.status === status && own.shareId === shareId,
  );
  const added = isRepeated ? [] : [incoming];

  const isOutdated = decisions.some(
    own => authorIds.includes(own.authorId) && getAuthorTime(own) > updatedAt,
  );
  if (isOutdated) {
    return [
      ...decisions,
      ...added.map(decision => ({ ...decision, state: 'replaced' })),
    ];
  }
  const updateDecision = (decision: Item): Item => ({
    ...decision,
    state: decision.status === status ? 'standing' : 'replaced',
    updatedAt,
  });
  return [
    ...decisions.map(decision =>
      standingDecisions.includes(decision)
        ? updateDecision(decision)
        : decision,
    ),
    ...added,
  ];
}

/** Applies `ending` to the standing decision of `authorId`, unless that was given later. */
export function endDecision<Item extends DecisionFacts>(
  decisions: readonly Item[],
  authorId: Decision['authorId'],
  ending: Pick<DecisionFacts, 'state' | 'updatedAt'> & Partial<Item>,
): Item[] {
  return decisions.map(decision =>
    decision.authorId === authorId &&
    decision.state === 'standing' &&
    decision.updatedAt <= ending.updatedAt
      ? { ...decision, ...ending }
      : decision,
  );
}

/** For one person who has decided under several `authorIds`: their latest standing decision replaces the others, as in `addDecision`. */
export function mergeStandingDecisions<Item extends DecisionFacts>(
  decisions: readonly Item[],
  authorIds: readonly Decision['authorId'][],
): Item[] {
  const standingDecisions = decisions.filter(
    own => authorIds.includes(own.authorId) && own.state === 'standing',
  );
  const latest = maxBy(standingDecisions, own => Date.parse(own.updatedAt));
  return decisions.map(decision => {
    if (
      !latest ||
      decision === latest ||
      !standingDecisions.includes(decision)
    ) {
      return decision;
    }
    return decision.status === latest.status &&
      decision.shareId !== latest.shareId
      ? decision
      : { ...decision, state: 'replaced', updatedAt: latest.updatedAt };
  });
}
