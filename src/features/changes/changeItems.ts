import { sortBy } from 'es-toolkit';
import {
  getChangeRange,
  locateChange,
  mapFrame,
  type FrameRange,
} from '../../../domain/frameMapping';
import {
  getFrameMiddleMs,
  getFrameStartMs,
  type FrameTimeline,
} from '../../../domain/frames';
import type { CutMapping } from '../../../domain/notePlacement';
import type {
  ChangeKind,
  VersionChange,
} from '../../../domain/schemas/comparisons';
import type { ColorName } from '../../shared/theme/palette';
import type { IconName } from '../../shared/ui/Icon';
import type { Position, TimeRange } from '../playback/engine/clip';

/** How long a cut, or a change of a few frames, counts as being at the playhead. */
const MIN_SHOWN_DURATION_MS = 1000;

const KIND_APPEARANCES: Record<
  ChangeKind,
  { icon: IconName; color: ColorName }
> = {
  removed: { icon: 'content-cut', color: 'rejected' },
  added: { icon: 'add', color: 'approved' },
  moved: { icon: 'swap-horiz', color: 'tint' },
  picture: { icon: 'palette-outline', color: 'needsReview' },
  sound: { icon: 'graphic-eq', color: 'inProgress' },
};

/** A change, with its range in the newer version. That is empty for a cut, and on a still. */
export interface ChangeItem extends TimeRange {
  change: VersionChange;
  kind: ChangeKind;
  icon: IconName;
  color: ColorName;
  /** Its first frame in the newer version. Null on a still. */
  position: Position | null;
  /** For a cut, the length of what was removed. */
  durationMs: number;
  /** Where a cut or moved part started in the older version. Otherwise `startMs`. */
  sourceStartMs: number;
}

export function toTimeRange(
  timeline: FrameTimeline,
  { startFrame, endFrame }: FrameRange,
): TimeRange {
  const lastFrame = endFrame - 1;
  return {
    startMs: getFrameStartMs(timeline, startFrame),
    // A variable-rate table has no entry for the end of its last frame.
    endMs:
      2 * getFrameMiddleMs(timeline, lastFrame) -
      getFrameStartMs(timeline, lastFrame),
  };
}

function createChangeItem(
  { result, timelines }: CutMapping,
  change: VersionChange,
): ChangeItem {
  const { kind } = change;
  const item = { change, kind, ...KIND_APPEARANCES[kind] };
  if (!timelines) {
    return {
      ...item,
      position: null,
      startMs: 0,
      endMs: 0,
      durationMs: 0,
      sourceStartMs: 0,
    };
  }
  const isRemoved = change.kind === 'removed';
  const range = toTimeRange(
    isRemoved ? timelines.from : timelines.to,
    getChangeRange(change),
  );
  const frame = locateChange(result, change).startFrame;
  const startMs = getFrameStartMs(timelines.to, frame);
  return {
    ...item,
    position: { positionMs: Math.ceil(startMs), frame },
    startMs,
    endMs: isRemoved ? startMs : range.endMs,
    durationMs: range.endMs - range.startMs,
    sourceStartMs:
      kind === 'moved'
        ? getFrameStartMs(timelines.from, mapFrame(result, 'to', frame).frame)
        : range.startMs,
  };
}

export function listChangeItems(mapping: CutMapping): ChangeItem[] {
  return mapping.result.changes.map(change =>
    createChangeItem(mapping, change),
  );
}

export function getShownEndMs({ startMs, endMs }: TimeRange): number {
  return Math.max(endMs, startMs + MIN_SHOWN_DURATION_MS);
}

/** Ascending, with overlapping and adjacent ranges joined. */
export function mergeRanges(ranges: TimeRange[]): TimeRange[] {
  const merged: TimeRange[] = [];
  for (const { startMs, endMs } of sortBy(ranges, ['startMs'])) {
    const last = merged.at(-1);
    if (last && startMs <= last.endMs) {
      last.endMs = Math.max(last.endMs, endMs);
    } else {
      merged.push({ startMs, endMs });
    }
  }
  return merged;
}

/** Of the items at `positionMs`: `preferred`, or the last to start. With none, the next within `lookaheadMs`. */
export function findCurrentItem(
  items: ChangeItem[],
  positionMs: number,
  preferred: ChangeItem | null,
  lookaheadMs = 0,
): ChangeItem | undefined {
  const covering = items.filter(
    item => positionMs >= item.startMs && positionMs < getShownEndMs(item),
  );
  return (
    covering.find(item => item.change === preferred?.change) ??
    covering.filter(({ position }) => position).at(-1) ??
    items.find(
      ({ startMs }) =>
        startMs > positionMs && startMs - positionMs <= lookaheadMs,
    )
  );
}
