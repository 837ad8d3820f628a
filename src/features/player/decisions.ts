import { orderBy, uniqBy } from 'es-toolkit';
import type { Decision } from '../../../domain/schemas/assets';

export function sortNewestFirst<Item extends Decision>(
  decisions: Item[],
): Item[] {
  return orderBy(decisions, ['createdAt'], ['desc']);
}

/** Each person's latest decision on a version, newest first. */
export function listCurrentDecisions<Item extends Decision>(
  decisions: Item[],
  versionId: string,
): Item[] {
  return uniqBy(
    sortNewestFirst(
      decisions.filter(decision => decision.versionId === versionId),
    ),
    decision => decision.authorId,
  );
}

/** The latest decision of `authorId` on a version. */
export function findCurrentDecision<Item extends Decision>(
  decisions: Item[],
  versionId: string,
  authorId: Decision['authorId'],
): Item | undefined {
  return listCurrentDecisions(decisions, versionId).find(
    decision => decision.authorId === authorId,
  );
}
