import { sortBy } from 'es-toolkit';
import {
  locateChange,
  type FrameRange,
} from '../../../../../domain/frameMapping';
import {
  type ChangeKind,
  type Comparison,
  type Match,
  type VersionChange,
} from '../../../../../domain/schemas/comparisons';
import { getRangeLength, listGaps } from '../frameRanges';
import {
  createReadyComparison,
  createUnavailableComparison,
} from '../outcomes';
import {
  getFromRange,
  getRateRatio,
  projectFrame,
  type Run,
  type Timelines,
} from './alignment';
import type { Pair } from '../pair';
import { listMovedRuns } from './runOrder';

const MAX_RESULT_ENTRIES = 5000;
const MIN_PHASE_INTERVAL = 1e-6;

interface Findings {
  runs: Run[];
  picture: FrameRange[];
  sound: FrameRange[];
  /** An unmatched range of at most this many frames is rounding, not an edit. */
  maxIgnoredGap: Pair<number>;
}

/** The longest match that starts at the first frame of `run` and advances by `fromStep`. */
function fitMatch(timelines: Timelines, run: Run, fromStep: number): Match {
  const getFromFrame = (offset: number): number =>
    projectFrame(timelines, run.alignment, run.startFrame + offset) ?? 0;
  const fromFrame = getFromFrame(0);
  let minPhase = 0;
  let maxPhase = 1;
  let frameCount = 1;
  for (; frameCount < getRangeLength(run); frameCount += 1) {
    const phase = getFromFrame(frameCount) - fromFrame - frameCount * fromStep;
    if (
      Math.min(maxPhase, phase + 1) - Math.max(minPhase, phase) <
      MIN_PHASE_INTERVAL
    ) {
      break;
    }
    minPhase = Math.max(minPhase, phase);
    maxPhase = Math.min(maxPhase, phase + 1);
  }
  const match = { fromFrame, toFrame: run.startFrame, frameCount };
  return fromStep === 1
    ? match
    : { ...match, fromStep, fromPhase: (minPhase + maxPhase) / 2 };
}

/** One match between constant rates. A variable rate needs one for each regular stretch. */
function listMatches(timelines: Timelines, run: Run): Match[] {
  const steps = [1, run.alignment.speed * getRateRatio(timelines), 0];
  const matches: Match[] = [];
  let { startFrame } = run;
  while (startFrame < run.endFrame) {
    const longest = steps
      .map(step => fitMatch(timelines, { ...run, startFrame }, step))
      .reduce((best, match) =>
        match.frameCount > best.frameCount ? match : best,
      );
    matches.push(longest);
    startFrame += longest.frameCount;
  }
  return matches;
}

export function describeChanges(
  kind: ChangeKind,
  ranges: FrameRange[],
): VersionChange[] {
  return ranges.map(range => {
    const frameCount = getRangeLength(range);
    return kind === 'removed'
      ? { kind, fromFrame: range.startFrame, frameCount }
      : { kind, toFrame: range.startFrame, frameCount };
  });
}

export function describeRuns(
  timelines: Timelines,
  { runs, picture, sound, maxIgnoredGap }: Findings,
): Comparison {
  if (runs.length === 0) {
    return createUnavailableComparison('unrelated');
  }
  const listUnmatched = (
    side: keyof Timelines,
    ranges: FrameRange[],
  ): FrameRange[] =>
    listGaps(ranges, timelines[side].frameCount).filter(
      gap => getRangeLength(gap) > maxIgnoredGap[side],
    );
  const matches = runs.flatMap(run => listMatches(timelines, run));
  const fromRanges = runs.map(run => getFromRange(timelines, run));
  const changes = [
    ...describeChanges('removed', listUnmatched('from', fromRanges)),
    ...describeChanges('added', listUnmatched('to', runs)),
    ...describeChanges('moved', listMovedRuns(timelines, runs)),
    ...describeChanges('picture', picture),
    ...describeChanges('sound', sound),
  ];
  if (matches.length + changes.length > MAX_RESULT_ENTRIES) {
    return createUnavailableComparison('too_many_changes');
  }
  const located = changes.map(change => ({
    change,
    frame: locateChange({ matches, changes }, change).startFrame,
  }));
  return createReadyComparison({
    matches,
    changes: sortBy(located, ['frame']).map(({ change }) => change),
  });
}
