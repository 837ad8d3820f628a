import { findBaseRendition } from '../../../../domain/baseRendition';
import type { UnavailableReason } from '../../../../domain/schemas/comparisons';
import type { Pair } from '../../media/matching/pair';
import type { MediaRow } from '../media/tables';

const MAX_DURATION_MS = 4 * 3_600_000;
const MAX_FRAME_COUNT = 450_000;

function isTooLong({ durationMs, previews }: MediaRow): boolean {
  return (
    (durationMs ?? 0) > MAX_DURATION_MS ||
    (previews.frameTiming?.frameCount ?? 0) > MAX_FRAME_COUNT
  );
}

/** Why the pair cannot be matched, even once its processing ends. Null if it can. */
export function findUnavailableReason({
  from,
  to,
}: Pair<MediaRow>): UnavailableReason | null {
  const rows = [from, to];
  const hasKnownKind = (row: MediaRow): boolean =>
    !row.processing || row.previews.renditions.length > 0;
  if (rows.every(hasKnownKind) && from.kind !== to.kind) {
    return 'different_kinds';
  }
  if (rows.some(row => row.previews.pageCount)) {
    return 'documents';
  }
  if (rows.some(row => !row.processing && !findBaseRendition(row.previews))) {
    return 'no_preview';
  }
  return rows.some(isTooLong) ? 'too_long' : null;
}
