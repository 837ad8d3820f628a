import { sumBy } from 'es-toolkit';
import { getChangedRegion } from '../../../domain/notePlacement';
import type { ChangedRegion } from '../../../domain/schemas/comparisons';
import type { Media } from '../../../domain/schemas/media';
import { formatClock } from '../../../domain/timeFormat';
import { i18n } from '../../i18n';
import { mergeRanges, type ChangeItem } from './changeItems';

const MAX_SECONDS_SHOWN = 99;
const MIN_WHOLE_PICTURE_AREA = 0.7;
const ROW_NAMES = ['top', 'middle', 'bottom'] as const;
const COLUMN_NAMES = ['left', 'center', 'right'] as const;

function formatLength(durationMs: number): string {
  const seconds =
    durationMs < 1000
      ? Math.ceil(durationMs / 100) / 10
      : Math.round(durationMs / 1000);
  return seconds > MAX_SECONDS_SHOWN
    ? i18n.t('changes:lengths.minutes', { minutes: Math.round(seconds / 60) })
    : i18n.t('changes:lengths.seconds', { seconds });
}

export function describeRegion(region: ChangedRegion | undefined): string {
  if (!region || region.width * region.height >= MIN_WHOLE_PICTURE_AREA) {
    return i18n.t('changes:areas.whole');
  }
  const { x, y, width, height } = region;
  const row = ROW_NAMES[Math.floor(3 * (y + height / 2))] ?? 'bottom';
  const column = COLUMN_NAMES[Math.floor(3 * (x + width / 2))] ?? 'right';
  return i18n.t(`changes:areas.${row}.${column}`);
}

/** A change's length or, on a still, its place. */
export function describeExtent(
  item: ChangeItem,
  media: Pick<Media, 'kind'>,
): string {
  const { change, kind, position, durationMs, sourceStartMs } = item;
  if (!position) {
    return describeRegion(getChangedRegion(change));
  }
  const length =
    media.kind === 'video' && Math.round(durationMs) < 1000
      ? i18n.t('changes:lengths.frames', { count: change.frameCount })
      : formatLength(durationMs);
  const time = formatClock(Math.ceil(sourceStartMs));
  return i18n.t(`changes:details.${kind}`, { length, time });
}

export function summarizeChanges(
  items: ChangeItem[],
  media: Pick<Media, 'kind' | 'durationMs'>,
): string {
  if (items.length === 0) {
    return i18n.t('changes:summary.none');
  }
  if (media.kind === 'image') {
    return i18n.t('changes:summary.areas', { count: items.length });
  }
  const changedMs = sumBy(
    mergeRanges(items),
    ({ startMs, endMs }) => endMs - startMs,
  );
  return changedMs > 0
    ? i18n.t('changes:summary.changed', {
        length: formatLength(changedMs),
        total: formatLength(Math.max(changedMs, media.durationMs ?? 0)),
      })
    : i18n.t('changes:summary.removed', {
        length: formatLength(sumBy(items, ({ durationMs }) => durationMs)),
      });
}
