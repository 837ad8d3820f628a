import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/shallow';
import { SvgStrokes } from '../../../annotations/components/SvgStrokes';
import type { PictureGeometry } from '../../../annotations/components/TouchSurface';
import { isAtTime } from '../../session/commentTiming';
import { startsThread } from '../../drafts/drafts';
import { useDraftState } from '../../drafts/useDraft';
import { useCommentSession } from '../../session/sessionContext';
import { usePlayheadState } from '../../session/usePlayheadState';
import { AnchorMark } from './AnchorMark';

export function DraftMarks(geometry: PictureGeometry): ReactNode {
  const { t } = useTranslation('comments');
  const { paging } = useCommentSession();
  const { anchor, strokes, time, page, isNewThread } = useDraftState(
    useShallow(draft => ({
      anchor: draft.anchor,
      strokes: draft.strokes,
      time: draft.time,
      page: draft.page,
      isNewThread: startsThread(draft),
    })),
  );
  const isOnScreen = usePlayheadState(state => !time || isAtTime(state, time));
  if (!isNewThread || !isOnScreen || (paging && page !== paging.page)) {
    return null;
  }
  return (
    <>
      {strokes.length > 0 && (
        <SvgStrokes
          width={geometry.width}
          height={geometry.height}
          strokes={strokes}
        />
      )}
      {anchor && (
        <AnchorMark
          {...geometry}
          anchor={anchor}
          series="project"
          number={null}
          icon="add"
          label={t('composer.newPin')}
          isSelected
        />
      )}
    </>
  );
}
