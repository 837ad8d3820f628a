import { mean, range, sortBy, sumBy } from 'es-toolkit';
import {
  getFrameDurationMs,
  POSITION_TOLERANCE_MS,
} from '../../../../domain/frames';
import {
  listFramePairs,
  shiftRun,
  UNMATCHED_COST,
  type CostModel,
  type Run,
} from './alignment/alignment';
import { finishRuns, reselectRuns } from './alignment/alignVersions';
import { findCheapestShiftMs } from './alignment/offsetCosts';
import { findEditPeriodMs } from './alignment/rateConversion';
import { correctOffset, measureRunCost } from './alignment/refineOffset';
import { getRangeLength, intersectRanges, listGaps } from './frameRanges';
import { addDetailCosts } from './picture/detailCosts';
import type { PictureInputs } from './picture/pictureChanges';
import { placeTrims } from './placeTrims';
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
const NOISE_LAG_COST = 0.03;
const MAX_PHASE_SHIFT_FRAMES = 0.2;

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

/** Prefers the lag under which a frame shows what plays at its start, since pictures leave a range of lags. */
function findLagMs(detailModel: CostModel, soundRuns: Run[]): number {
  const halfFrameMs = getFrameDurationMs(detailModel.timelines.from) / 2;
  const usualLagMs = -halfFrameMs - POSITION_TOLERANCE_MS;
  const fittedLagMs = findCheapestShiftMs(
    detailModel,
    soundRuns,
    MAX_LAG_MS + halfFrameMs,
  );
  const measureLagCost = (lagMs: number): number =>
    sumBy(soundRuns, run => measureRunCost(detailModel, shiftRun(run, lagMs)));
  return measureLagCost(usualLagMs) <
    measureLagCost(fittedLagMs) + NOISE_LAG_COST
    ? usualLagMs
    : fittedLagMs;
}

interface SyncSound {
  syncRuns: Run[];
  /** What was added to the sound's offsets to fit the picture. */
  lagMs: number;
}

/** The sound gives each run's offset but for one lag, which the shots that move then give. */
function findSyncSound(
  inputs: SoundInputs,
  model: CostModel,
  detailModel: CostModel,
  pictureRuns: Run[],
): SyncSound {
  const soundRuns = pictureRuns.some(run => run.alignment.speed === 1)
    ? listSoundRuns(inputs)
    : [];
  const lagMs = findLagMs(detailModel, soundRuns);
  const syncRuns = selectSyncRuns(
    model,
    soundRuns.map(run => correctOffset(model, shiftRun(run, lagMs))),
    pictureRuns,
  );
  return { syncRuns, lagMs };
}

/** The frames of `to` where the sound cuts, with no shot start within `CUT_MARGIN_FRAMES`. */
function listSoundOnlyCuts(model: CostModel, syncRuns: Run[]): number[] {
  const offsets = range(-CUT_MARGIN_FRAMES, CUT_MARGIN_FRAMES + 1);
  return syncRuns
    .map(run => run.startFrame - CUT_MARGIN_FRAMES)
    .filter(cut => !offsets.some(offset => model.isShotStart(cut + offset)));
}

function applySyncSound(
  inputs: SoundInputs,
  model: CostModel,
  { syncRuns, lagMs }: SyncSound,
  pictureRuns: Run[],
): Run[] {
  const counterparts = indexCounterparts(model, syncRuns);
  const measureFrameCost = (fromFrame: number, toFrame: number): number =>
    model.measureFrameCost(fromFrame, toFrame) -
    (counterparts.get(toFrame) === fromFrame ? SYNC_SOUND_BONUS : 0);
  // A cut of the sound counts as a visible one, since a short run's bonus is less than a full jump's cost.
  const soundCutFrames = new Set(listSoundOnlyCuts(model, syncRuns));
  const isShotStart = (toFrame: number): boolean =>
    model.isShotStart(toFrame) || soundCutFrames.has(toFrame);
  const otherRuns = intersectRanges(
    pictureRuns,
    listGaps(syncRuns, model.timelines.to.frameCount),
  );
  return finishRuns(
    model,
    reselectRuns(
      { ...model, measureFrameCost, isShotStart },
      sortBy([...syncRuns, ...otherRuns], ['startFrame']),
    ),
    ({ offsetMs, speed }, toFrame) =>
      measureCutTieCost(inputs, { offsetMs: offsetMs - lagMs, speed }, toFrame),
  );
}

/** Shots that move leave a range of phases, which slow shots narrow. */
function refinePhase(detailModel: CostModel, runs: Run[]): Run[] {
  const shiftMs = findCheapestShiftMs(
    detailModel,
    runs,
    MAX_PHASE_SHIFT_FRAMES * getFrameDurationMs(detailModel.timelines.from),
  );
  return runs.map(run => shiftRun(run, shiftMs));
}

/**
 * Between frame rates, the signatures of a slow shot don't show which frames were dropped, repeated
 * or trimmed. Sound that was cut with the picture does, and else the picture's detail.
 */
export function correctConvertedRuns(
  inputs: SoundInputs & PictureInputs,
  model: CostModel,
  fromShotStarts: ReadonlySet<number>,
  pictureRuns: Run[],
): Run[] {
  const detailModel = addDetailCosts(inputs, model);
  const sound = findSyncSound(inputs, model, detailModel, pictureRuns);
  const runs =
    sound.syncRuns.length > 0
      ? applySyncSound(inputs, model, sound, pictureRuns)
      : refinePhase(detailModel, pictureRuns);
  const periodMs = findEditPeriodMs(model, runs);
  return finishRuns(
    model,
    placeTrims(
      { model: detailModel, fromShotStarts, periodMs },
      runs,
      sound.syncRuns,
    ),
  );
}
