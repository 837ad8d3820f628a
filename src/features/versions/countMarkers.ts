import { keepNoteTimes, type CutMapping } from '../../../domain/notePlacement';
import { locateNote } from '../../../domain/noteTimeline';
import type { Version } from '../../../domain/schemas/assets';
import type { Comment } from '../../../domain/schemas/comments';
import type { FrameTiming } from '../../../domain/schemas/media';
import { getNotePlacement } from '../changes/placementCache';

/** The frames of `version` that `notes` are exported on. `mappings` are those of earlier versions, by id. */
export function countMarkers(
  version: Version,
  timeline: FrameTiming,
  notes: Comment[],
  mappings: ReadonlyMap<string, CutMapping | null>,
): number {
  const placeEarlierNote = (note: Comment): Comment => {
    const mapping = mappings.get(note.versionId);
    const placement = mapping && getNotePlacement(mapping, note);
    return {
      ...note,
      ...(placement?.times ?? keepNoteTimes(note, version.durationMs)),
    };
  };
  const frames = notes
    .map(note =>
      note.versionId === version.versionId ? note : placeEarlierNote(note),
    )
    .map(note => locateNote(timeline, note).firstFrame ?? 0);
  return new Set(frames).size;
}
