import { mean, median, minBy, round } from 'es-toolkit';
import {
  getFrameAt,
  getFrameDurationMs,
  getFrameStartMs,
  getTimebase,
  rescaleTimecode,
  type FrameTimeline,
} from '../../../domain/frames';
import { getStartFrame } from '../../../domain/timeFormat';
import type { FrameRate, VideoSource } from './source';

const STANDARD_RATES: FrameRate[] = [
  ...[24, 25, 30, 48, 50, 60, 100, 120].map(rate => ({
    rateNumerator: rate,
    rateDenominator: 1,
  })),
  ...[24, 30, 60, 120].map(rate => ({
    rateNumerator: rate * 1000,
    rateDenominator: 1001,
  })),
];
const NOMINAL_RATE_TOLERANCE = 0.02;
const MAX_UNDECODABLE_FRACTION = 0.1;
// ffprobe prints times to the microsecond.
const PRINT_PRECISION_MS = 0.002;

/** Players seek in whole milliseconds, so a frame may be off only within the predicted one. */
function predictsEveryFrame(rate: FrameRate, timesMs: number[]): boolean {
  const [firstMs = 0] = timesMs;
  return timesMs.every((timeMs, frame) => {
    const expectedMs = firstMs + frame * getFrameDurationMs(rate);
    return (
      timeMs >= Math.floor(expectedMs) - PRINT_PRECISION_MS &&
      timeMs < expectedMs + 1
    );
  });
}

/** The rate that a variable-rate clip keeps most of the time, for its label and timecode. */
function estimateNominalRate(
  declaredRates: FrameRate[],
  timesMs: number[],
): FrameRate {
  const intervalsMs = timesMs
    .slice(1)
    .map((timeMs, index) => timeMs - (timesMs[index] ?? 0));
  const medianMs = median(intervalsMs);
  // Averaging the intervals near the median cancels the rounding of a coarse time base.
  const typicalMs =
    mean(
      intervalsMs.filter(
        intervalMs => Math.abs(intervalMs / medianMs - 1) < 0.25,
      ),
    ) || medianMs;
  const getError = (rate: FrameRate): number =>
    Math.abs(getFrameDurationMs(rate) / typicalMs - 1);
  const closeRates = STANDARD_RATES.filter(
    rate => getError(rate) < NOMINAL_RATE_TOLERANCE,
  );
  const declaredIntervalsMs = declaredRates.map(getFrameDurationMs);
  return (
    closeRates.find(rate =>
      declaredIntervalsMs.includes(getFrameDurationMs(rate)),
    ) ??
    minBy(closeRates, getError) ?? {
      rateNumerator: Math.max(1, Math.round(1000 / typicalMs)),
      rateDenominator: 1,
    }
  );
}

/** Adds the file's start timecode, unless it is invalid at the clip's rate. */
function addTimecode(
  timeline: FrameTimeline,
  { timecode, timecodeBase }: VideoSource,
): FrameTimeline {
  if (!timecode) {
    return timeline;
  }
  const counted = { ...timeline, dropFrame: /[;.]/.test(timecode) };
  // Above 30 fps, many cameras count timecode at half the frame rate.
  const timebase = timecodeBase || getTimebase(timeline);
  const result = {
    ...counted,
    startTimecode: rescaleTimecode(timecode, timebase, counted),
  };
  try {
    getStartFrame(result);
    return result;
  } catch {
    return timeline;
  }
}

/** Describes frames that start at `timesMs` by a constant rate if one fits, or else by a table. */
export function buildTimeline(
  source: VideoSource,
  timesMs: number[],
): FrameTimeline {
  const { video } = source;
  const frameTimesMs = timesMs.map(timeMs => round(timeMs, 3));
  const constantRate = [...video.declaredRates, ...STANDARD_RATES].find(rate =>
    predictsEveryFrame(rate, frameTimesMs),
  );
  const timeline = {
    ...(constantRate ?? estimateNominalRate(video.declaredRates, frameTimesMs)),
    frameCount: frameTimesMs.length,
    firstFrameMs: frameTimesMs[0] ?? 0,
    frameTimesMs: constantRate ? null : frameTimesMs,
    frameTimesKey: null,
    startTimecode: null,
    dropFrame: false,
  };
  return addTimecode(timeline, source);
}

/** Whether frames that start at `timesMs` are those of `timeline`, less a few that did not decode. */
export function fitsTimeline(
  timeline: FrameTimeline,
  timesMs: number[],
): boolean {
  const startsAt = (frame: number, timeMs: number): boolean =>
    Math.abs(getFrameStartMs(timeline, frame) - timeMs) <= 1;
  // The first frame may have been extended back to time 0.
  const [, secondMs, ...laterMs] = timesMs;
  return (
    timesMs.length >= timeline.frameCount * (1 - MAX_UNDECODABLE_FRACTION) &&
    (secondMs === undefined || startsAt(1, secondMs)) &&
    laterMs.every(timeMs => startsAt(getFrameAt(timeline, timeMs), timeMs))
  );
}
