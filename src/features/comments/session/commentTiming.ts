import type { Comment } from '../../../../domain/schemas/comments';
import type { ClipTime, PlayheadState } from './playhead';
import type { Thread, ThreadEntry } from './threads';

// How long a comment without an end stays current during playback.
const POINT_DURATION_MS = 3000;
// Applies where a frame number is unknown, as for audio.
const SAME_TIME_TOLERANCE_MS = 100;
export const MAX_MARKS_ON_SCREEN = 200;

export function isAtTime(state: PlayheadState, time: ClipTime): boolean {
  return state.frame !== null && time.frame !== null
    ? state.frame === time.frame
    : Math.abs(state.positionMs - time.timecodeMs) <= SAME_TIME_TOLERANCE_MS;
}

function coversPosition(
  { timecodeMs, endTimecodeMs }: Comment,
  positionMs: number,
): boolean {
  return (
    timecodeMs !== null &&
    positionMs >= timecodeMs &&
    positionMs <= (endTimecodeMs ?? timecodeMs + POINT_DURATION_MS)
  );
}

/** Of the threads that cover `positionMs`, the one that started last. */
export function findCurrentThread(
  threadsByTime: Thread[],
  positionMs: number,
): Thread | undefined {
  return threadsByTime
    .filter(({ root }) => coversPosition(root, positionMs))
    .at(-1);
}

/** Whether the picture on screen is the one that the comment's pin or drawing refers to. */
function isOnScreen(comment: Comment, state: PlayheadState): boolean {
  const { timecodeMs, endTimecodeMs, frame } = comment;
  return (
    timecodeMs === null ||
    (endTimecodeMs !== null && coversPosition(comment, state.positionMs)) ||
    (!state.isPlaying && isAtTime(state, { timecodeMs, frame }))
  );
}

/** The entries whose pin or drawing may show: the selected one, and the last of the unresolved ones. */
export function listEntriesOnScreen(
  entries: ThreadEntry[],
  state: PlayheadState,
  selectedCommentId: string | null,
): ThreadEntry[] {
  const isSelected = ({ comment }: ThreadEntry): boolean =>
    comment.id === selectedCommentId;
  const candidates = entries.filter(
    entry =>
      (!entry.thread.root.resolved || isSelected(entry)) &&
      isOnScreen(entry.comment, state),
  );
  const firstShownIndex = candidates.length - MAX_MARKS_ON_SCREEN;
  return candidates.filter(
    (entry, index) => index >= firstShownIndex || isSelected(entry),
  );
}
