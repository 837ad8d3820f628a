import { compact, uniq } from 'es-toolkit';
import type { Adjustment, RestoreResult } from '../../../domain/schemas/items';
import { i18n } from '../../i18n';
import { describeShareImpact } from '../../shared/describeShareImpact';
import { formatNameList } from './bulkReport';

function describeAdjustments(
  adjustments: Adjustment[],
  change: 'newName' | 'newParentName',
): string | null {
  const names = compact(adjustments.map(adjustment => adjustment[change]));
  const first = adjustments.find(adjustment => adjustment[change]);
  if (!first) {
    return null;
  }
  return i18n.t(`folders:trash.${change}`, {
    count: names.length,
    name: first.name,
    names: formatNameList(uniq(names).map(name => ({ name }))),
  });
}

/** What a restore of `subject` did, including all that the user would not expect. */
export function describeRestore(
  { results, adjustments, shareImpact, hiddenInShares }: RestoreResult,
  subject: string,
): { message: string; details: string[] } {
  const reasons = results.flatMap(result => result.error?.message ?? []);
  const totalCount = results.length;
  const doneCount = totalCount - reasons.length;
  const partialMessage =
    doneCount > 0 && i18n.t('folders:report.title', { doneCount, totalCount });
  const [message = '', ...details] = compact([
    reasons.length > 0
      ? partialMessage
      : i18n.t('folders:done.restore', { subject }),
    ...uniq(reasons),
    describeAdjustments(adjustments, 'newName'),
    describeAdjustments(adjustments, 'newParentName'),
    describeShareImpact('restore', shareImpact),
    describeShareImpact('hide', hiddenInShares),
  ]);
  return { message, details };
}
