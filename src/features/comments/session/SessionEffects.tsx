import { useEffect, useEffectEvent, useRef } from 'react';
import { findCurrentThread } from './commentTiming';
import { useDraftStore } from '../drafts/draftContext';
import { useCommentSelection } from './useCommentSelection';
import { useCommentSession, useThreads } from './sessionContext';
import { flattenThreads, sortThreads } from './threads';

/** Selects the current comment during playback. It renders nothing until that comment changes. */
function useFollowPlayhead(): void {
  const { playhead, store } = useCommentSession();
  const threads = useThreads();
  useEffect(() => {
    const threadsByTime = sortThreads(threads, 'timecode');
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
  const comment = flattenThreads(useThreads()).find(
    entry => entry.comment.id === commentId,
  )?.comment;
  const isReady = Boolean(comment && (playhead || comment.timecodeMs === null));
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

/** An exit that cannot ask first, such as a browser's Back, keeps the strokes in the draft. */
function useKeepInterruptedDrawing(): void {
  const { versionId, store, drawingEditor } = useCommentSession();
  const drafts = useDraftStore();
  useEffect(
    () => () => {
      const { stageMode, drawingTime: time } = store.getState();
      const { strokes } = drawingEditor.store.getState();
      if (versionId && stageMode === 'draw' && strokes.length > 0) {
        drafts.updateDraft(versionId, { strokes, time, isTimed: true });
      }
    },
    [drafts, drawingEditor, store, versionId],
  );
}

export function SessionEffects({
  initialCommentId,
}: {
  initialCommentId: string | undefined;
}): null {
  useFollowPlayhead();
  useInitialSelection(initialCommentId);
  useKeepInterruptedDrawing();
  return null;
}
