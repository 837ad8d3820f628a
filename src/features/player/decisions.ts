import { orderBy, uniqBy } from 'es-toolkit';
import type { Decision } from '../../../domain/schemas/assets';
import { i18n } from '../../i18n';
import { formatAuthorName } from '../../shared/format';

export function sortNewestFirst<Item extends Decision>(
  decisions: Item[],
): Item[] {
  return orderBy(decisions, ['createdAt'], ['desc']);
}

/** Each person's standing decision among one version's `decisions`, newest first. */
export function listStandingDecisions<Item extends Decision>(
  decisions: Item[],
): Item[] {
  return uniqBy(
    sortNewestFirst(decisions.filter(({ state }) => state === 'standing')),
    decision => decision.authorId,
  );
}

/** "Mika Kim +2 approved", with "You" for `viewerId`. */
export function describeDecision(
  decision: Decision,
  viewerId: Decision['authorId'],
  otherCount = 0,
): string {
  const t = i18n.getFixedT(null, 'player', 'decisions');
  const name =
    decision.authorId === viewerId ? t('you') : formatAuthorName(decision);
  return t(decision.status, {
    name: otherCount > 0 ? t('withOthers', { name, count: otherCount }) : name,
  });
}
