import { range } from 'es-toolkit';
import {
  getChangeRange,
  hasOverlap,
  mapFrame,
} from '../../domain/frameMapping';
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

function listOverlapping(
  change: VersionChange,
  others: VersionChange[],
): VersionChange[] {
  return others.filter(
    other =>
      isSameChange(change, other) ||
      (other.kind === change.kind &&
        hasOverlap(getChangeRange(change), getChangeRange(other))),
  );
}

function listChangeFaults(
  expected: VersionChange[],
  actual: VersionChange[],
): string[] {
  return [
    ...expected.flatMap(change => {
      const found = listOverlapping(change, actual);
      if (found.length === 0) {
        return `missed ${JSON.stringify(change)}`;
      }
      return found.every(other => isSameChange(change, other))
        ? []
        : `inexact ${JSON.stringify(change)}, found as ${JSON.stringify(found)}`;
    }),
    ...actual
      .filter(change => listOverlapping(change, expected).length === 0)
      .map(change => `invented ${JSON.stringify(change)}`),
  ];
}

/** Scores a result against the known edit. Frames of `from` that a rate conversion repeated share an id. */
export function scoreRecut(
  expected: ComparisonResult,
  actual: ComparisonResult,
  getFrameId = (fromFrame: number) => fromFrame,
): RecutScore {
  const outcomes = expected.matches.flatMap(
    ({ fromFrame, toFrame, frameCount }) =>
      range(frameCount).map(offset => {
        const mapped = mapFrame(actual, 'to', toFrame + offset);
        return (
          mapped.hasCounterpart &&
          getFrameId(mapped.frame) === getFrameId(fromFrame + offset)
        );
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
      ...listChangeFaults(expected.changes, actual.changes),
    ],
  };
}

export function formatScore(
  name: string,
  { exactFrameCount, survivingFrameCount, faults }: RecutScore,
): string {
  return faults.length > 0
    ? `FAIL ${name}: ${faults.join('; ')}`
    : `ok   ${name}: ${exactFrameCount} of ${survivingFrameCount} frames map exactly`;
}
