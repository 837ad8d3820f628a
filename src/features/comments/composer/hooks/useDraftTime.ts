import { marksPicture } from '../../drafts/drafts';
import {
  useCommentSession,
  useCommentTarget,
} from '../../session/sessionContext';
import { useDraftAccess } from '../../drafts/useDraft';

const MIN_DEFAULT_RANGE_MS = 2000;
// Keeps the two handles of a new range apart on the scrub bar of a long clip.
const DEFAULT_RANGE_FRACTION = 0.1;

interface DraftTimeActions {
  /** Pauses and holds the frame on screen, unless the draft already holds one. */
  holdFrame(): Promise<void>;
  moveStartToPlayhead(): Promise<void>;
  moveEndToPlayhead(): Promise<void>;
  toggleTimed(): void;
  addEndTime(): Promise<void>;
}

export function useDraftTime(): DraftTimeActions {
  const { playhead } = useCommentSession();
  const durationMs = useCommentTarget().version.durationMs ?? 0;
  const { getDraft, updateDraft } = useDraftAccess();

  const moveStartToPlayhead = async (): Promise<void> => {
    if (playhead) {
      updateDraft({ time: await playhead.pauseAtFrame() });
    }
  };

  const moveEndToPlayhead = async (): Promise<void> => {
    if (playhead) {
      updateDraft({ endTime: await playhead.pauseAtFrame() });
    }
  };

  const holdFrame = async (): Promise<void> => {
    if (!getDraft().time) {
      await moveStartToPlayhead();
    }
  };

  const toggleTimed = (): void => {
    const draft = getDraft();
    if (draft.time && marksPicture(draft)) {
      playhead?.seekTo(draft.time);
    } else if (draft.isTimed) {
      updateDraft({ isTimed: false, endTime: null });
    } else {
      updateDraft({ isTimed: true });
      moveStartToPlayhead();
    }
  };

  const addEndTime = async (): Promise<void> => {
    if (!playhead) {
      return;
    }
    const start = getDraft().time ?? (await playhead.pauseAtFrame());
    const lengthMs = Math.round(
      Math.max(MIN_DEFAULT_RANGE_MS, durationMs * DEFAULT_RANGE_FRACTION),
    );
    const timecodeMs = Math.min(start.timecodeMs + lengthMs, durationMs);
    updateDraft({
      isTimed: true,
      time: start,
      endTime: { timecodeMs, frame: null },
    });
  };

  return {
    holdFrame,
    moveStartToPlayhead,
    moveEndToPlayhead,
    toggleTimed,
    addEndTime,
  };
}
