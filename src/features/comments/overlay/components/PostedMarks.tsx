import { compact, uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/shallow';
import { formatAuthorName } from '../../../../shared/format';
import { SvgStrokes } from '../../../annotations/components/SvgStrokes';
import type { PictureGeometry } from '../../../annotations/components/TouchSurface';
import {
  AUDIENCE_ICONS,
  formatShareName,
} from '../../audience/audienceAppearance';
import { getPinAppearance } from '../../audience/pinAppearance';
import { useIsTeam, useShareAudiences } from '../../audience/useAudience';
import { listEntriesOnScreen } from '../../session/commentTiming';
import { hasPictureOnScreen } from '../../session/earlierNotes';
import { useCommentSelection } from '../../session/useCommentSelection';
import { useDraftState } from '../../drafts/useDraft';
import { useFilteredThreads } from '../../session/useFilteredThreads';
import { usePlayheadState } from '../../session/usePlayheadState';
import {
  useCommentSession,
  useSessionState,
} from '../../session/sessionContext';
import { flattenThreads, type ThreadEntry } from '../../session/threads';
import { AnchorMark } from './AnchorMark';

function hasMarks({ comment }: ThreadEntry): boolean {
  return comment.anchor !== null || comment.annotation !== null;
}

function countPinnedShares(entries: ThreadEntry[]): number {
  const shareIds = entries.map(
    ({ comment }) => comment.anchor && comment.shareId,
  );
  return uniq(compact(shareIds)).length;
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
  const { paging } = useCommentSession();
  const allEntries = flattenThreads(useFilteredThreads());
  const markedEntries = allEntries.filter(
    entry =>
      hasMarks(entry) &&
      hasPictureOnScreen(entry.comment) &&
      (!paging || entry.comment.page === paging.page),
  );
  const isTeam = useIsTeam();
  const hasSeveralShares = countPinnedShares(markedEntries) > 1;
  const shares = useShareAudiences(hasSeveralShares);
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

  const renderPin = ({ comment }: ThreadEntry): ReactNode => {
    const { id, anchor, pinNumber, shareId, origin } = comment;
    const { series, textKey } = getPinAppearance(comment, isTeam);
    const name = formatAuthorName(comment);
    const seriesIcon =
      series === 'project' ? undefined : AUDIENCE_ICONS[series];
    const versionName =
      origin && t('earlier.version', { number: origin.version.versionNumber });
    const shareName =
      hasSeveralShares && shareId && (formatShareName(shareId, shares) ?? name);
    // Voice control needs the label to contain all of the pin's text, in order.
    const pinText = compact([pinNumber, versionName, shareName]).join(', ');
    const label = t(`pins.${textKey}.label`, { number: pinText, name });
    return (
      anchor && (
        <AnchorMark
          key={id}
          {...geometry}
          anchor={anchor}
          series={series}
          number={pinNumber}
          icon={pinNumber === null ? 'schedule-outline' : seriesIcon}
          caption={compact([versionName, shareName]).join(' · ') || undefined}
          label={label}
          isSelected={id === selectedId}
          onPress={() => selectComment(id)}
        />
      )
    );
  };

  return (
    <>
      {strokes.length > 0 && (
        <SvgStrokes
          width={geometry.width}
          height={geometry.height}
          strokes={strokes}
        />
      )}
      {entries.map(renderPin)}
    </>
  );
}
