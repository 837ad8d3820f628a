import { getFromFrame, getMatchRange } from '../../../../domain/frameMapping';
import {
  getFrameDurationMs,
  getFrameStartMs,
  type FrameTimeline,
} from '../../../../domain/frames';
import type { Match } from '../../../../domain/schemas/comparisons';
import { toTimeRange } from '../../changes/changeItems';
import type { TimeRange } from '../../playback/engine/clip';
import type { BySide, Segment } from './alignment';

export function getFrameSpan(
  timeline: FrameTimeline,
  frame: number,
): TimeRange {
  return toTimeRange(timeline, { startFrame: frame, endFrame: frame + 1 });
}

function intersectSpans(first: TimeRange, second: TimeRange): TimeRange {
  return {
    startMs: Math.max(first.startMs, second.startMs),
    endMs: Math.min(first.endMs, second.endMs),
  };
}

/** The clock offsets at which the first and the last frame of `match` start within their counterparts. */
function findOffsetBounds(
  { from, to }: BySide<FrameTimeline>,
  match: Match,
): TimeRange {
  const getBounds = (toFrame: number): TimeRange => {
    const { startMs, endMs } = getFrameSpan(from, getFromFrame(match, toFrame));
    const toMs = getFrameStartMs(to, toFrame);
    return { startMs: startMs - toMs, endMs: endMs - toMs };
  };
  return intersectSpans(
    getBounds(match.toFrame),
    getBounds(match.toFrame + match.frameCount - 1),
  );
}

/**
 * A variable rate splits a shot into many matches, whose lengths say nothing about speed, since one
 * frame can last seconds. Matches therefore join while one clock offset fits them all.
 */
export function listVariableRateSegments(
  timelines: BySide<FrameTimeline>,
  matches: Match[],
): Segment[] {
  const halfFrameMs =
    Math.min(
      getFrameDurationMs(timelines.from),
      getFrameDurationMs(timelines.to),
    ) / 2;
  const groups: (Segment & { bounds: TimeRange })[] = [];
  for (const match of matches) {
    const from = toTimeRange(timelines.from, getMatchRange(match, 'from'));
    const to = toTimeRange(timelines.to, getMatchRange(match, 'to'));
    const bounds = findOffsetBounds(timelines, match);
    const last = groups.at(-1);
    const shared = intersectSpans(last?.bounds ?? bounds, bounds);
    if (
      last &&
      to.startMs - last.to.endMs < halfFrameMs &&
      shared.startMs - shared.endMs < halfFrameMs
    ) {
      last.from.endMs = from.endMs;
      last.to.endMs = to.endMs;
      last.bounds = shared;
    } else {
      groups.push({ from, to, bounds });
    }
  }
  // A frame is matched at its start, to the middle of its counterpart.
  return groups.map(({ from, to, bounds }) => ({
    from,
    to,
    offsetMs: (bounds.startMs + bounds.endMs) / 2 - halfFrameMs,
  }));
}
