import { range } from 'es-toolkit';
import type { FrameRange } from '../../../../../domain/frameMapping';
import type { FrameReader } from './planes';
import { computeSignatures, type Signatures } from './signatures';
import { findShotStarts } from './similarity';

export interface ShotSignatures extends Signatures {
  shotStarts: ReadonlySet<number>;
}

export function computeShotSignatures(
  reader: FrameReader,
  ignoredSamples: number[],
): ShotSignatures {
  const signatures = computeSignatures(reader, ignoredSamples);
  return { ...signatures, shotStarts: findShotStarts(signatures) };
}

/** Splits `ranges` before each frame for which `isShotStart` holds, unless a part would be shorter than `minLength`. */
export function splitIntoShots<Range extends FrameRange>(
  ranges: Range[],
  isShotStart: (frame: number, frames: Range) => boolean,
  minLength = 1,
): Range[] {
  return ranges.flatMap(frames => {
    const shots: Range[] = [];
    let { startFrame } = frames;
    for (const frame of range(startFrame, frames.endFrame)) {
      if (
        Math.min(frame - startFrame, frames.endFrame - frame) >= minLength &&
        isShotStart(frame, frames)
      ) {
        shots.push({ ...frames, startFrame, endFrame: frame });
        startFrame = frame;
      }
    }
    return [...shots, { ...frames, startFrame }];
  });
}
