import { useEffect, useEffectEvent, useRef } from 'react';
import type { Stroke } from '../../../../domain/schemas/annotations';
import type { Version } from '../../../../domain/schemas/assets';
import { findCurrentThread } from './commentTiming';
import { isDraftEmpty, startsThread } from '../drafts/drafts';
import { useDraftAccess, useDraftState } from '../drafts/useDraft';
import { hasKnownPlace } from './earlierNotes';
import {
  useCommentSession,
  useSessionState,
  useThreads,
} from './sessionContext';
import { useCommentSelection } from './useCommentSelection';
import { useCrop } from './useCrop';
import { flattenThreads, sortThreads } from './threads';

/** Selects the current comment during playback. It renders nothing until that comment changes. */
function useFollowPlayhead(): void {
  const { playhead, store } = useCommentSession();
  const threads = useThreads();
  useEffect(() => {
    const threadsByTime = sortThreads(
      threads.filter(({ root }) => hasKnownPlace(root)),
      'timecode',
    );
    return playhead?.store.subscribe((state, previous) => {
      const { isPlaying, positionMs, loopRange } = state;
      const { loopingCommentId, selectedCommentId } = store.getState();
      if (isPlaying && !previous.isPlaying) {
        store.setState({ isComposing: false });
      }
      if (loopingCommentId && !loopRange) {
        store.setState({ loopingCommentId: null });
      }
      if (isPlaying && !loopRange) {
        const currentId =
          findCurrentThread(threadsByTime, positionMs)?.root.id ?? null;
        if (currentId !== selectedCommentId) {
          store.setState({ selectedCommentId: currentId });
        }
      }
    });
  }, [playhead, store, threads]);
}

function useInitialSelection(commentId: string | undefined): void {
  const { playhead } = useCommentSession();
  const { selectComment } = useCommentSelection();
  const { comment, thread } =
    flattenThreads(useThreads()).find(
      entry => entry.comment.id === commentId,
    ) ?? {};
  const timecodeMs = comment?.timecodeMs ?? thread?.root.timecodeMs;
  const isReady = Boolean(comment && (playhead || timecodeMs === null));
  const handledIdRef = useRef<string>(undefined);

  const selectOnce = useEffectEvent(() => {
    if (comment && handledIdRef.current !== comment.id) {
      handledIdRef.current = comment.id;
      selectComment(comment.id);
    }
  });
  useEffect(() => {
    if (isReady) {
      selectOnce();
    }
  }, [isReady, commentId]);
}

/** A note that is opened before it has been placed takes the playhead along, unless that has moved or is on a new comment's frame. */
function useFollowPlacement(): void {
  const { playhead } = useCommentSession();
  const isMarking = useSessionState(state => state.stageMode !== 'view');
  const isFrameHeld = useDraftState(
    draft => isMarking || (startsThread(draft) && draft.time !== null),
  );
  const openThreadId = useSessionState(state => state.openThreadId);
  const note = useThreads().find(({ root }) => root.id === openThreadId)?.root;
  const previousRef = useRef(note);

  useEffect(() => {
    const previous = previousRef.current;
    previousRef.current = note;
    const state = playhead?.store.getState();
    if (
      note?.origin?.placement &&
      note.timecodeMs !== null &&
      previous?.id === note.id &&
      !hasKnownPlace(previous) &&
      state?.positionMs === previous.timecodeMs &&
      !state.isPlaying &&
      !isFrameHeld
    ) {
      playhead?.seekTo({ timecodeMs: note.timecodeMs, frame: note.frame });
    }
  }, [note, playhead, isFrameHeld]);
}

/** The draft follows the canvas, so that strokes survive a restart or a browser's Back. */
function useSaveStrokes(): void {
  const { store, drawingEditor, paging } = useCommentSession();
  const { dispatchDraft } = useDraftAccess();
  const saveStrokes = useEffectEvent((strokes: Stroke[]) => {
    const { stageMode, drawingTime: time } = store.getState();
    if (stageMode === 'draw') {
      const drawing = {
        strokes,
        time,
        page: paging?.page ?? null,
        isTimed: true,
      };
      dispatchDraft({ type: 'setDrawing', drawing });
    }
  });
  useEffect(
    () =>
      drawingEditor.store.subscribe(({ strokes }, previous) => {
        if (strokes !== previous.strokes) {
          saveStrokes(strokes);
        }
      }),
    [drawingEditor],
  );
}

/** A draft takes the frame guide that shows when it is begun. */
function useHoldCrop(version: Version | undefined): void {
  const { crop } = useCrop(version);
  const { dispatchDraft } = useDraftAccess();
  const isEmpty = useDraftState(isDraftEmpty);
  const holdCrop = useEffectEvent(() => {
    if (crop) {
      dispatchDraft({ type: 'holdCrop', crop });
    }
  });
  const versionId = version?.versionId;
  useEffect(() => {
    if (!isEmpty) {
      holdCrop();
    }
  }, [isEmpty, versionId]);
}

export function SessionEffects({
  version,
  initialCommentId,
}: {
  version: Version | undefined;
  initialCommentId: string | undefined;
}): null {
  useFollowPlayhead();
  useInitialSelection(initialCommentId);
  useFollowPlacement();
  useSaveStrokes();
  useHoldCrop(version);
  return null;
}
