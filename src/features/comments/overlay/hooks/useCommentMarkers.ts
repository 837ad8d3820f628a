import { useShallow } from 'zustand/shallow';
import { startsThread } from '../../drafts/drafts';
import { hasKnownPlace } from '../../session/earlierNotes';
import type { ClipTime, TimeRange } from '../../session/playhead';
import { sortThreads } from '../../session/threads';
import { useCommentSelection } from '../../session/useCommentSelection';
import { useDraftAccess, useDraftState } from '../../drafts/useDraft';
import { useFilteredThreads } from '../../session/useFilteredThreads';

interface CommentMarker {
  id: string;
  startMs: number;
  endMs: number | null;
  authorName: string | null;
}

interface CommentMarkers {
  /** Ascending by `startMs`. */
  markers: CommentMarker[];
  onSelect: (commentId: string) => void;
  draftRange: (TimeRange & { onChange: (range: TimeRange) => void }) | null;
}

/** Keeps the exact frame of a handle that did not move. */
function moveTime(time: ClipTime | null, positionMs: number): ClipTime {
  const timecodeMs = Math.round(positionMs);
  return time?.timecodeMs === timecodeMs ? time : { timecodeMs, frame: null };
}

/** What the scrub bar draws: a marker for each timed thread, and the handles of the draft's range. */
export function useCommentMarkers(): CommentMarkers {
  const threads = useFilteredThreads();
  const { selectComment } = useCommentSelection();
  const { getDraft, dispatchDraft } = useDraftAccess();
  const range = useDraftState(
    useShallow(draft =>
      draft.time && draft.endTime && startsThread(draft)
        ? { startMs: draft.time.timecodeMs, endMs: draft.endTime.timecodeMs }
        : null,
    ),
  );

  const changeRange = ({ startMs, endMs }: TimeRange): void => {
    const draft = getDraft();
    dispatchDraft({
      type: 'setRange',
      time: moveTime(draft.time, startMs),
      endTime: moveTime(draft.endTime, endMs),
    });
  };

  const markers = sortThreads(threads, 'timecode').flatMap(({ root }) =>
    root.timecodeMs === null || !hasKnownPlace(root)
      ? []
      : {
          id: root.id,
          startMs: root.timecodeMs,
          endMs: root.endTimecodeMs,
          authorName: root.authorName,
        },
  );
  return {
    markers,
    onSelect: selectComment,
    draftRange: range && { ...range, onChange: changeRange },
  };
}
