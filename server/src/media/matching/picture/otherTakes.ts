import { sumBy } from 'es-toolkit';
import type { FrameRange } from '../../../../../domain/frameMapping';
import {
  listFramePairs,
  type Run,
  type Timelines,
} from '../alignment/alignment';
import { getRangeLength, intersectRanges, listGaps } from '../frameRanges';
import type { Pair } from '../pair';
import type { Signatures } from './signatures';
import { sharesMotion } from './similarity';

const MIN_CHANGED_SOUND_SHARE = 0.6;
const MAX_OVERSHOOT_FRAMES = 2;

/**
 * The changed ranges that are another take from the same camera position, which looks alike enough
 * to align: both its motion and its sound differ, or a run has only overshot into it.
 */
export function findOtherTakes(
  timelines: Timelines,
  signatures: Pair<Signatures>,
  {
    runs,
    picture,
    sound,
  }: { runs: Run[]; picture: FrameRange[]; sound: FrameRange[] },
): FrameRange[] {
  const gapEdges = new Set(
    listGaps(runs, timelines.to.frameCount).flatMap(gap => [
      gap.startFrame,
      gap.endFrame,
    ]),
  );
  return picture.filter(range => {
    const length = getRangeLength(range);
    if (length <= MAX_OVERSHOOT_FRAMES) {
      return gapEdges.has(range.startFrame) || gapEdges.has(range.endFrame);
    }
    return (
      sumBy(intersectRanges(sound, [range]), getRangeLength) >=
        MIN_CHANGED_SOUND_SHARE * length &&
      !sharesMotion(
        signatures,
        intersectRanges(runs, [range]).flatMap(run =>
          listFramePairs(timelines, run),
        ),
      )
    );
  });
}
