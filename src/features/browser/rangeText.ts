import type { Range } from '../../../domain/schemas/filters';
import { i18n } from '../../i18n';

/** Such as "3 to 5" or "From Jan 9". Empty for a range with no bound. */
export function formatRange<Bound>(
  range: Range<Bound>,
  formatBound: (bound: Bound) => string,
): string {
  const [min = '', max = ''] = [range.min, range.max].map(bound =>
    bound === null ? '' : formatBound(bound),
  );
  if (min === max) {
    return min;
  }
  const oneSidedKey = min ? 'from' : 'upTo';
  const key = min && max ? 'between' : oneSidedKey;
  return i18n.t(`filter.range.${key}`, { ns: 'browser', min, max });
}
