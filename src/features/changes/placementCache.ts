import {
  placeNote,
  type CutMapping,
  type NotePlacement,
} from '../../../domain/notePlacement';
import type { Comment } from '../../../domain/schemas/comments';
import type { ComparisonResult } from '../../../domain/schemas/comparisons';

interface CacheEntry {
  /** A variable-rate table can arrive after a failed first load. */
  frameTimesMs: unknown;
  placement: NotePlacement | null;
}

const entriesByResult = new WeakMap<
  ComparisonResult,
  WeakMap<Comment, CacheEntry>
>();

/** `placeNote`, cached so that one new comment does not place all the others again. */
export function getNotePlacement(
  mapping: CutMapping,
  note: Comment,
): NotePlacement | null {
  const entries =
    entriesByResult.get(mapping.result) ?? new WeakMap<Comment, CacheEntry>();
  const frameTimesMs = mapping.timelines?.to.frameTimesMs;
  const cached = entries.get(note);
  if (cached && cached.frameTimesMs === frameTimesMs) {
    return cached.placement;
  }
  const placement = placeNote(mapping, note);
  entriesByResult.set(
    mapping.result,
    entries.set(note, { frameTimesMs, placement }),
  );
  return placement;
}
