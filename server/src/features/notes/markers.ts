import { groupBy, sortBy, uniq } from 'es-toolkit';
import { locateNote } from '../../../../domain/noteTimeline';
import type { FrameTiming } from '../../../../domain/schemas/media';
import type { Sequence } from '../exports/formats/sequence';
import { formatNoteAuthor, type NoteThread } from './noteThreads';

export interface Marker {
  /** Counted from the timeline's first frame. */
  frame: number;
  /** 1 for a point. A range includes its last frame. */
  frameCount: number;
  name: string;
  /** The notes have no text until the file is streamed. */
  threads: NoteThread[];
  isResolved: boolean;
}

export interface MarkerSequence extends Sequence {
  markers: Marker[];
}

export interface MarkerFormat {
  /** The whole file, with `textPlaceholder` in place of each marker's text. */
  writeTemplate(sequence: MarkerSequence, textPlaceholder: string): string;
  /** Encodes one note's part of a marker's text. Each part but the first starts with a line break. */
  encodeText(part: string, isFirstPart: boolean): string;
}

/** Replaces tabs, line breaks and other control characters with spaces. */
export function toSingleLine(text: string): string {
  return text.replace(/[\p{Cc}\p{Zl}\p{Zp}]+/gu, ' ');
}

/** One marker per frame, since editing programs keep only one. Untimed threads go on frame 0. */
export function buildMarkers(
  threads: NoteThread[],
  timeline: FrameTiming,
): Marker[] {
  const located = threads.map(thread => {
    const { firstFrame, lastFrame } = locateNote(timeline, thread.root);
    const frame = firstFrame ?? 0;
    return { ...thread, frame, lastFrame: lastFrame ?? frame };
  });
  const markers = Object.entries(groupBy(located, ({ frame }) => frame)).map(
    ([frameKey, group]) => {
      const frame = Number(frameKey);
      const lastFrame = Math.max(
        frame,
        ...group.map(thread => thread.lastFrame),
      );
      return {
        frame,
        frameCount: lastFrame - frame + 1,
        name: uniq(group.map(({ root }) => formatNoteAuthor(root))).join(', '),
        threads: group,
        isResolved: group.every(({ root }) => root.resolved),
      };
    },
  );
  return sortBy(markers, ['frame']);
}
