/* eslint-disable @typescript-eslint/no-non-null-assertion -- Loop bounds keep each index in range. */
import { clamp, range } from 'es-toolkit';
import type {
  ComparisonSide,
  FrameRange,
} from '../../../../../domain/frameMapping';
import { getTimebase } from '../../../../../domain/frames';
import {
  hasSameRate,
  listFramePairs,
  projectFrame,
  type Run,
  type Timelines,
} from '../alignment/alignment';
import { mapPair, type Pair } from '../pair';
import { groupFrames, mergeRanges } from '../frameRanges';
import { listChangedSamples, type PicturePair } from './changedSamples';
import { BT601, BT709, convertToRgb, convertToYuv } from './colorMatrices';
import { createFrameAverager } from './frameAverager';
import { countSamples, type FrameReader } from './planes';
import { registerPictures } from './registration';
import { splitIntoShots, type ShotSignatures } from './shots';

// Frames are averaged over a window, in which codec noise cancels and a real change does not.
const WINDOWS_PER_SECOND = 3;
const MAX_WINDOW_FRAMES = 40;
const MAX_PATTERN_SAMPLES = 1500;
const MIN_PATTERN_STRENGTH = 0.3;

export interface PictureInputs {
  timelines: Timelines;
  readers: Pair<FrameReader>;
  ignoredSamples: number[];
  /** Whether one version was cropped to the other's shape. */
  isCropped: boolean;
  /** The HD version, if the other is SD. Without colour tags, those are read with different matrices. */
  highDefinitionSide: ComparisonSide | null;
}

/** A rate conversion may blend frames, which shifts a window's mean by up to one frame's motion. */
function writeBlendSlack(
  reader: FrameReader,
  window: Pair<number>[],
  slack: Float32Array,
): void {
  const first = reader.readFrame(Math.max(0, window[0]!.from - 1)).slice();
  const last = reader.readFrame(
    Math.min(reader.frameCount - 1, window.at(-1)!.from + 1),
  );
  for (let index = 0; index < slack.length; index += 1) {
    slack[index] = Math.abs(last[index]! - first[index]!) / window.length;
  }
}

/** The result of the returned function is valid until its next call. */
function createWindowAverager({
  timelines,
  readers,
  ignoredSamples,
  isCropped,
}: PictureInputs): (window: Pair<number>[]) => PicturePair {
  const { size } = readers.to;
  const averagers = mapPair(readers, createFrameAverager);
  const slack = new Float32Array(countSamples(size));
  return window => {
    if (!hasSameRate(timelines)) {
      writeBlendSlack(readers.from, window, slack);
    }
    ignoredSamples.forEach(index => (slack[index] = Infinity));
    const means = mapPair(averagers, (averageFrames, side) =>
      averageFrames(window.map(pair => pair[side])),
    );
    if (isCropped) {
      registerPictures(size, means);
    }
    return { ...means, size, slack };
  };
}

function differsOnlyByMatrix(
  pictures: PicturePair,
  side: ComparisonSide,
): boolean {
  const { size } = pictures;
  const converted = convertToYuv(
    size,
    convertToRgb(size, pictures[side], BT601),
    BT709,
  );
  return listChangedSamples({ ...pictures, [side]: converted }).length === 0;
}

/** Measures how strongly a pair of frames shows the difference of `pictures`. Null if there is none. */
function findPattern(
  inputs: PictureInputs,
  pictures: PicturePair,
): ((pair: Pair<number>) => number) | null {
  const { readers, highDefinitionSide } = inputs;
  const changed = listChangedSamples(pictures);
  if (
    changed.length === 0 ||
    (highDefinitionSide && differsOnlyByMatrix(pictures, highDefinitionSide))
  ) {
    return null;
  }
  const stride = Math.ceil(changed.length / MAX_PATTERN_SAMPLES);
  return pair => {
    const from = readers.from.readFrame(pair.from);
    const to = readers.to.readFrame(pair.to);
    let strength = 0;
    for (let position = 0; position < changed.length; position += stride) {
      const index = changed[position]!;
      strength +=
        (to[index]! - from[index]!) *
        (pictures.to[index]! - pictures.from[index]!);
    }
    return strength;
  };
}

function splitIntoWindows(
  pairs: Pair<number>[],
  windowLength: number,
): Pair<number>[][] {
  const count = Math.max(1, Math.round(pairs.length / windowLength));
  const getBoundary = (index: number): number =>
    Math.round((index * pairs.length) / count);
  return range(count).map(index =>
    pairs.slice(getBoundary(index), getBoundary(index + 1)),
  );
}

/** The frames of `to`, within `runs`, that look different from the frames that they match. */
export function findPictureChanges(
  inputs: PictureInputs,
  signatures: Pair<ShotSignatures>,
  runs: Run[],
): FrameRange[] {
  const { timelines } = inputs;
  const windowLength = clamp(
    getTimebase(timelines.to) / WINDOWS_PER_SECOND,
    1,
    MAX_WINDOW_FRAMES,
  );
  const averageWindow = createWindowAverager(inputs);
  const changedFrames = new Set<number>();
  // In a window across a cut, the two halves of a dissolve that replaces it would cancel.
  const isCutInOneVersion = (toFrame: number, { alignment }: Run): boolean =>
    signatures.to.shotStarts.has(toFrame) !==
    signatures.from.shotStarts.has(
      projectFrame(timelines, alignment, toFrame) ?? -1,
    );
  for (const run of runs) {
    const windows = splitIntoShots(
      [run],
      isCutInOneVersion,
      windowLength,
    ).flatMap(shot =>
      splitIntoWindows(listFramePairs(timelines, shot), windowLength),
    );
    windows.forEach((window, index) => {
      const measureStrength = findPattern(inputs, averageWindow(window));
      if (!measureStrength) {
        return;
      }
      const threshold =
        MIN_PATTERN_STRENGTH * Math.max(...window.map(measureStrength));
      // The change may begin or end in a neighbouring window, too briefly to show in its mean.
      for (const pair of windows
        .slice(Math.max(0, index - 1), index + 2)
        .flat()) {
        if (!changedFrames.has(pair.to) && measureStrength(pair) >= threshold) {
          changedFrames.add(pair.to);
        }
      }
    });
  }
  const frames = [...changedFrames].sort((first, second) => first - second);
  return mergeRanges(groupFrames(frames), windowLength);
}
