import { range } from 'es-toolkit';
import { getChangeRange, mapFrame } from '../../domain/frameMapping';
import type {
  ComparisonResult,
  VersionChange,
} from '../../domain/schemas/comparisons';

const MIN_EXACT_SHARE = 0.99;
const MAX_EDGE_ERROR_FRAMES = 2;

export interface RecutScore {
  survivingFrameCount: number;
  exactFrameCount: number;
  faults: string[];
}

function isSameChange(first: VersionChange, second: VersionChange): boolean {
  const [firstRange, secondRange] = [first, second].map(getChangeRange);
  return (
    first.kind === second.kind &&
    Math.abs(firstRange.startFrame - secondRange.startFrame) <=
      MAX_EDGE_ERROR_FRAMES &&
    Math.abs(firstRange.endFrame - secondRange.endFrame) <=
      MAX_EDGE_ERROR_FRAMES
  );
}

function describeUnpaired(
  label: string,
  changes: VersionChange[],
  others: VersionChange[],
): string[] {
  return changes
    .filter(change => !others.some(other => isSameChange(change, other)))
    .map(change => `${label} ${JSON.stringify(change)}`);
}

/** Scores a result against the known edit. */
export function scoreRecut(
  expected: ComparisonResult,
  actual: ComparisonResult,
): RecutScore {
  const outcomes = expected.matches.flatMap(
    ({ fromFrame, toFrame, frameCount }) =>
      range(frameCount).map(offset => {
        const mapped = mapFrame(actual, 'to', toFrame + offset);
        return mapped.hasCounterpart && mapped.frame === fromFrame + offset;
      }),
  );
  const exactFrameCount = outcomes.filter(Boolean).length;
  return {
    survivingFrameCount: outcomes.length,
    exactFrameCount,
    faults: [
      ...(exactFrameCount < MIN_EXACT_SHARE * outcomes.length
        ? [`only ${exactFrameCount} of ${outcomes.length} frames map exactly`]
        : []),
      ...describeUnpaired('missed', expected.changes, actual.changes),
      ...describeUnpaired('invented', actual.changes, expected.changes),
    ],
  };
}
