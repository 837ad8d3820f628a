import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../../../shared/ui/Toast';
import { createDefaultRange } from '../../drafts/defaultRange';
import { marksPicture } from '../../drafts/drafts';
import {
  useCommentSession,
  useCommentTarget,
} from '../../session/sessionContext';
import { useDraftAccess } from '../../drafts/useDraft';

interface DraftTimeActions {
  /** Pauses and holds the frame or page on screen, unless the draft already holds one. */
  holdFrame(): Promise<void>;
  moveStartToPlayhead(): Promise<void>;
  moveEndToPlayhead(): Promise<void>;
  toggleTimed(): void;
  addEndTime(): Promise<void>;
}

export function useDraftTime(): DraftTimeActions {
  const { playhead, paging } = useCommentSession();
  const { version } = useCommentTarget();
  const { t } = useTranslation('comments');
  const showToast = useShowToast();
  const { getDraft, dispatchDraft } = useDraftAccess();

  const moveStartToPlayhead = async (): Promise<void> => {
    if (playhead) {
      dispatchDraft({ type: 'setRange', time: await playhead.pauseAtFrame() });
    }
  };

  const moveEndToPlayhead = async (): Promise<void> => {
    if (playhead) {
      dispatchDraft({
        type: 'setRange',
        endTime: await playhead.pauseAtFrame(),
      });
    }
  };

  const holdFrame = async (): Promise<void> => {
    if (paging) {
      dispatchDraft({ type: 'holdPage', page: paging.page });
    } else if (playhead && !getDraft().time) {
      dispatchDraft({ type: 'holdFrame', time: await playhead.pauseAtFrame() });
    }
  };

  const toggleTimed = (): void => {
    const draft = getDraft();
    if (draft.time && marksPicture(draft)) {
      playhead?.seekTo(draft.time);
    } else if (draft.isTimed) {
      dispatchDraft({ type: 'removeTime' });
    } else {
      moveStartToPlayhead();
    }
  };

  const addEndTime = async (): Promise<void> => {
    if (!playhead) {
      return;
    }
    const start = getDraft().time ?? (await playhead.pauseAtFrame());
    const range = createDefaultRange(start, version);
    if (range.time !== start && marksPicture(getDraft())) {
      showToast({ message: t('composer.noRoomForRange') });
    } else {
      dispatchDraft({ type: 'setRange', ...range });
    }
  };

  return {
    holdFrame,
    moveStartToPlayhead,
    moveEndToPlayhead,
    toggleTimed,
    addEndTime,
  };
}
