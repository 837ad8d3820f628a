import { range } from 'es-toolkit';
import {
  getFrameDurationMs,
  parseTimelineRate,
  type FrameRate,
  type TimelineRate,
} from '../../../domain/frames';
import type { Size } from '../../../server/src/media/sizes';
import { FOOTAGE_RATE } from './footage';

/** Silent black. */
export const BLACK_SHOT = 9;
/** Added to a frame id, it names a second use of the same frame. */
export const COPY_ID_OFFSET = 100_000;

/** One version of a pair. */
export interface Edit {
  /** The frame ids of each clip on the timeline. */
  clips: number[][];
  /** Frames are dropped or repeated. One phase converts the finished cut, and more convert each clip by itself. */
  conversion?: { rate: TimelineRate; phases: number[] };
  /** The frame that is mixed into a frame id, and its weight. */
  blends?: Record<number, { frameId: number; weight: number }>;
  /** What is heard under a frame id, in place of its own sound. */
  sounds?: Record<number, { frameId: number; gain: number }>;
  isSilent?: boolean;
  /** FFmpeg video filters. */
  filters?: string[];
  /** The size that `filters` produce, if they change it. */
  size?: Size;
  /** FFmpeg options for an export from which the rendition is made. */
  exportOptions?: string;
}

/** Frames that are converted together. */
interface Section {
  sourceIds: number[];
  shownIds: number[];
  /** In frames of `sourceIds`. */
  soundStart: number;
  soundLength: number;
}

export function getEditRate({ conversion }: Edit): FrameRate {
  return parseTimelineRate(conversion?.rate ?? `${FOOTAGE_RATE}`);
}

export function listSections(edit: Edit): Section[] {
  const phases = edit.conversion?.phases ?? [0];
  const step = (getFrameDurationMs(getEditRate(edit)) * FOOTAGE_RATE) / 1000;
  const isPerClip = phases.length > 1;
  return (isPerClip ? edit.clips : [edit.clips.flat()]).map(
    (sourceIds, index) => {
      const phase = phases[index];
      const frameCount = Math.floor((sourceIds.length - phase) / step);
      return {
        sourceIds,
        shownIds: range(frameCount).map(
          frame => sourceIds[Math.floor(phase + frame * step)],
        ),
        soundStart: isPerClip ? phase : 0,
        soundLength: frameCount * step,
      };
    },
  );
}

/** The id that each frame of the encoded version shows. */
export function listShownIds(edit: Edit): number[] {
  return listSections(edit).flatMap(section => section.shownIds);
}
