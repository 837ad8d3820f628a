import { Keyboard } from 'react-native';
import type { Anchor } from '../../../../../domain/schemas/comments';
import { marksPicture } from '../../drafts/drafts';
import type { ClipTime } from '../../session/playhead';
import {
  useCommentSession,
  useCommentTarget,
} from '../../session/sessionContext';
import { useDraftAccess } from '../../drafts/useDraft';

interface PictureMarking {
  /** Whether the media is of a kind that can take marks. */
  canMark: boolean;
  startAnchoring(): Promise<void>;
  saveAnchor(anchor: Anchor): Promise<void>;
  startDrawing(): Promise<void>;
  saveDrawing(): void;
  discardDrawing(): void;
  cancelAnchoring(): void;
}

/** Enters and leaves the stage modes that add a pin, a region or a drawing to the draft. */
export function usePictureMarking(): PictureMarking {
  const { playhead, paging, store, drawingEditor } = useCommentSession();
  const { kind, renditions } = useCommentTarget().version;
  const { getDraft, dispatchDraft } = useDraftAccess();

  /** Pauses at `time`, or at the frame on screen if `time` is null. */
  const pauseAt = async (time: ClipTime | null): Promise<ClipTime | null> => {
    if (!playhead) {
      return null;
    }
    const markedTime = time ?? (await playhead.pauseAtFrame());
    // In Compare, a seek makes this version lead, so that a late match moves only the other.
    playhead.seekTo(markedTime);
    return markedTime;
  };

  /** Turns to `page`, or stays on the page on screen if it is null. */
  const showPage = (page: number | null): number | undefined => {
    if (page) {
      paging?.selectPage(page);
    }
    return page ?? paging?.page;
  };

  const getDrawingPage = (): number | null =>
    getDraft().strokes.length > 0 ? getDraft().page : null;

  const returnToComposer = (): void =>
    store.setState({ stageMode: 'view', isFocusRequested: true });

  return {
    canMark:
      renditions.length > 0 &&
      (kind === 'image' ||
        paging !== null ||
        (kind === 'video' && playhead !== null)),
    startAnchoring: async () => {
      Keyboard.dismiss();
      store.setState({ stageMode: 'anchor', selectedCommentId: null });
      showPage(getDrawingPage());
      await pauseAt(getDraft().time);
    },
    saveAnchor: async anchor => {
      // The user may have stepped to another frame, but a drawing or a range keeps its own.
      const { strokes, time, endTime } = getDraft();
      const anchorTime = await pauseAt(
        strokes.length > 0 || endTime ? time : null,
      );
      dispatchDraft({
        type: 'setAnchor',
        anchor,
        time: anchorTime,
        page: showPage(getDrawingPage()),
      });
      returnToComposer();
    },
    startDrawing: async () => {
      Keyboard.dismiss();
      const drawingTime = await pauseAt(getDraft().time);
      showPage(marksPicture(getDraft()) ? getDraft().page : null);
      drawingEditor.loadStrokes(getDraft().strokes);
      store.setState({
        stageMode: 'draw',
        drawingTime,
        previousDrawing: getDraft(),
        selectedCommentId: null,
      });
    },
    saveDrawing: returnToComposer,
    discardDrawing: () => {
      const { previousDrawing } = store.getState();
      if (previousDrawing) {
        dispatchDraft({ type: 'setDrawing', drawing: previousDrawing });
      }
      store.setState({ stageMode: 'view' });
    },
    cancelAnchoring: () => store.setState({ stageMode: 'view' }),
  };
}
