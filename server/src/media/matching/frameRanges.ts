import { sortBy } from 'es-toolkit';
import { hasOverlap, type FrameRange } from '../../../../domain/frameMapping';

/** Joins ascending ranges that are at most `maxGap` frames apart. */
export function mergeRanges(ranges: FrameRange[], maxGap = 0): FrameRange[] {
  const merged: FrameRange[] = [];
  for (const { startFrame, endFrame } of ranges) {
    const last = merged.at(-1);
    if (last && startFrame - last.endFrame <= maxGap) {
      last.endFrame = Math.max(last.endFrame, endFrame);
    } else {
      merged.push({ startFrame, endFrame });
    }
  }
  return merged;
}

/** The ranges of consecutive numbers in the ascending `frames`. */
export function groupFrames(frames: number[]): FrameRange[] {
  return mergeRanges(
    frames.map(frame => ({ startFrame: frame, endFrame: frame + 1 })),
  );
}

export function getRangeLength({ startFrame, endFrame }: FrameRange): number {
  return endFrame - startFrame;
}

/** The frames below `frameCount` that are in none of `ranges`. */
export function listGaps(
  ranges: FrameRange[],
  frameCount: number,
): FrameRange[] {
  const merged = mergeRanges(sortBy(ranges, ['startFrame']));
  return [...merged, null]
    .map((range, index) => ({
      startFrame: merged[index - 1]?.endFrame ?? 0,
      endFrame: range?.startFrame ?? frameCount,
    }))
    .filter(gap => getRangeLength(gap) > 0);
}

/** The parts of `ranges` that lie inside `bounds`. */
export function intersectRanges<Range extends FrameRange>(
  ranges: Range[],
  bounds: FrameRange[],
): Range[] {
  return ranges.flatMap(range =>
    bounds
      .filter(bound => hasOverlap(range, bound))
      .map(bound => ({
        ...range,
        startFrame: Math.max(range.startFrame, bound.startFrame),
        endFrame: Math.min(range.endFrame, bound.endFrame),
      })),
  );
}
