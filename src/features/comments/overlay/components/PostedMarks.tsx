import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/shallow';
import { formatAuthorName } from '../../../../shared/format';
import { SvgStrokes } from '../../../annotations/components/SvgStrokes';
import type { PictureGeometry } from '../../../annotations/components/TouchSurface';
import { listEntriesOnScreen } from '../../session/commentTiming';
import { useCommentSelection } from '../../session/useCommentSelection';
import { useDraftState } from '../../drafts/useDraft';
import { useFilteredThreads } from '../../session/useFilteredThreads';
import { usePlayheadState } from '../../session/usePlayheadState';
import { useSessionState } from '../../session/sessionContext';
import { flattenThreads, type ThreadEntry } from '../../session/threads';
import { AnchorMark } from './AnchorMark';

function hasMarks({ comment }: ThreadEntry): boolean {
  return comment.anchor !== null || comment.annotation !== null;
}

/** A reply with no marks of its own shows those of its thread. */
function findMarkOwnerId(
  entries: ThreadEntry[],
  commentId: string | null,
): string | null {
  const entry = entries.find(({ comment }) => comment.id === commentId);
  return entry && !hasMarks(entry) ? entry.thread.root.id : commentId;
}

export function PostedMarks(geometry: PictureGeometry): ReactNode {
  const { t } = useTranslation('comments');
  const { selectComment } = useCommentSelection();
  const selectedCommentId = useSessionState(state => state.selectedCommentId);
  const hasDraftDrawing = useDraftState(draft => draft.strokes.length > 0);
  const allEntries = flattenThreads(useFilteredThreads());
  const markedEntries = allEntries.filter(hasMarks);
  const selectedId = findMarkOwnerId(allEntries, selectedCommentId);
  const entries = usePlayheadState(
    useShallow(state => listEntriesOnScreen(markedEntries, state, selectedId)),
  );
  const selectedEntry = entries.find(
    ({ comment }) => comment.id === selectedId,
  );
  // All of a still's drawings share one picture, so only the selected one shows.
  const drawnEntries = selectedEntry
    ? [selectedEntry]
    : entries.filter(
        ({ comment }) => comment.timecodeMs !== null && !hasDraftDrawing,
      );
  const strokes = drawnEntries.flatMap(
    ({ comment }) => comment.annotation?.strokes ?? [],
  );

  return (
    <>
      {strokes.length > 0 && (
        <SvgStrokes
          width={geometry.width}
          height={geometry.height}
          strokes={strokes}
        />
      )}
      {entries.map(
        ({ comment, thread: { pinNumber } }) =>
          comment.anchor && (
            <AnchorMark
              key={comment.id}
              {...geometry}
              anchor={comment.anchor}
              number={pinNumber}
              label={t('pinLabel', {
                number: pinNumber ?? '',
                name: formatAuthorName(comment),
              })}
              isSelected={comment.id === selectedId}
              onPress={() => selectComment(comment.id)}
            />
          ),
      )}
    </>
  );
}
