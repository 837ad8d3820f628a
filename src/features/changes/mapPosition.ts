import { mapTime, type ComparisonSide } from '../../../domain/frameMapping';
import type { CutMapping } from '../../../domain/notePlacement';
import type { Position } from '../playback/engine/clip';

/** Maps a playhead position of `side` to the other version. */
export function mapPosition(
  { result, timelines }: CutMapping,
  side: ComparisonSide,
  position: Position,
): Position {
  if (!timelines) {
    return position;
  }
  const { timeMs, frame } = mapTime(
    result,
    side,
    position.positionMs,
    timelines,
  );
  return { positionMs: timeMs, frame };
}
