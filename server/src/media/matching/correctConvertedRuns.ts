import { mean, sortBy } from 'es-toolkit';
import { getFrameDurationMs } from '../../../../domain/frames';
import {
  listFramePairs,
  shiftRun,
  UNMATCHED_COST,
  type CostModel,
  type Run,
} from './alignment/alignment';
import { finishRuns, reselectRuns } from './alignment/alignVersions';
import { findCheapestShiftMs } from './alignment/offsetCosts';
import { correctOffset } from './alignment/refineOffset';
import { getRangeLength, intersectRanges, listGaps } from './frameRanges';
import { MAX_LAG_MS, type SoundInputs } from './sound/soundChanges';
import {
  alignBySound,
  measureCutTieCost,
  refineSoundOffset,
} from './sound/soundRuns';

// A cut of the sound may be this far from that of the picture.
const CUT_MARGIN_FRAMES = 2;
const MIN_SOUND_RUN_FRAMES = 4;
const MAX_MEAN_ADDED_COST = 0.015;
const SYNC_SOUND_BONUS = 0.3;

function listSoundRuns(inputs: SoundInputs): Run[] {
  return alignBySound(inputs)
    .map(run => ({
      ...run,
      startFrame: run.startFrame + CUT_MARGIN_FRAMES,
      endFrame: run.endFrame - CUT_MARGIN_FRAMES,
    }))
    .filter(run => getRangeLength(run) >= MIN_SOUND_RUN_FRAMES)
    .map(run => refineSoundOffset(inputs, run));
}

/** The frame of `from` for each frame of `to` that is in one of `runs`. */
function indexCounterparts(
  { timelines }: CostModel,
  runs: Run[],
): Map<number, number> {
  return new Map(
    runs
      .flatMap(run => listFramePairs(timelines, run))
      .map(({ from, to }) => [to, from]),
  );
}

/** The sound runs that fit the picture as well as its own runs do, unlike music that runs on under a trim. */
function selectSyncRuns(
  model: CostModel,
  soundRuns: Run[],
  pictureRuns: Run[],
): Run[] {
  const counterparts = indexCounterparts(model, pictureRuns);
  return soundRuns.filter(run => {
    const addedCosts = listFramePairs(model.timelines, run).map(
      ({ from, to }) => {
        const counterpart = counterparts.get(to);
        return counterpart === undefined
          ? 0
          : model.measureFrameCost(from, to) -
              model.measureFrameCost(counterpart, to);
      },
    );
    return (
      mean(addedCosts) < MAX_MEAN_ADDED_COST &&
      addedCosts.every(cost => cost < UNMATCHED_COST)
    );
  });
}

/**
 * Between frame rates, the picture of a slow shot doesn't show which frames were dropped or repeated.
 * The sound gives each run's offset but for one lag, which the shots that move then give.
 */
export function correctConvertedRuns(
  inputs: SoundInputs,
  model: CostModel,
  pictureRuns: Run[],
): Run[] {
  if (!pictureRuns.some(run => run.alignment.speed === 1)) {
    return pictureRuns;
  }
  const soundRuns = listSoundRuns(inputs);
  const lagMs = findCheapestShiftMs(
    model,
    soundRuns,
    MAX_LAG_MS + getFrameDurationMs(model.timelines.from) / 2,
  );
  const syncRuns = selectSyncRuns(
    model,
    soundRuns.map(run => correctOffset(model, shiftRun(run, lagMs))),
    pictureRuns,
  );
  if (syncRuns.length === 0) {
    return pictureRuns;
  }
  const counterparts = indexCounterparts(model, syncRuns);
  const measureFrameCost = (fromFrame: number, toFrame: number): number =>
    model.measureFrameCost(fromFrame, toFrame) -
    (counterparts.get(toFrame) === fromFrame ? SYNC_SOUND_BONUS : 0);
  const otherRuns = intersectRanges(
    pictureRuns,
    listGaps(syncRuns, model.timelines.to.frameCount),
  );
  return finishRuns(
    model,
    reselectRuns(
      { ...model, measureFrameCost },
      sortBy([...syncRuns, ...otherRuns], ['startFrame']),
    ),
    ({ offsetMs, speed }, toFrame) =>
      measureCutTieCost(inputs, { offsetMs: offsetMs - lagMs, speed }, toFrame),
  );
}
