import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../../shared/ui/IconButton';
import { startsThread } from '../../drafts/drafts';
import { useDraftState } from '../../drafts/useDraft';
import { useDraftTime } from '../hooks/useDraftTime';
import { useIsFrameShown } from '../../overlay/hooks/useIsFrameShown';
import { usePictureMarking } from '../../overlay/hooks/usePictureMarking';
import { useCommentSession } from '../../session/sessionContext';

/** The buttons that add a pin, an end time or a drawing, as far as the media allows each. */
export function MarkingButtons({
  drawOnly,
}: {
  drawOnly?: boolean;
}): ReactNode {
  const { t } = useTranslation('comments');
  const { playhead, paging } = useCommentSession();
  const { canMark, startAnchoring, startDrawing } = usePictureMarking();
  const isFrameShown = useIsFrameShown();
  const { addEndTime } = useDraftTime();
  const isNewThread = useDraftState(startsThread);
  const hasEndTime = useDraftState(draft => draft.endTime !== null);
  const showsTimedTools = playhead !== null && !drawOnly;
  // An image's pin button is the chip in the input.
  const showsPinButton = (playhead ?? paging) !== null && !drawOnly;
  if (!isNewThread) {
    return null;
  }
  return (
    <>
      {showsPinButton && canMark && (
        <IconButton
          icon="location-on-outline"
          label={t('composer.addPin')}
          disabled={!isFrameShown}
          onPress={startAnchoring}
        />
      )}
      {showsTimedTools && (
        <IconButton
          icon="arrow-range"
          label={t('composer.addEnd')}
          disabled={hasEndTime}
          onPress={addEndTime}
        />
      )}
      {canMark && (
        <IconButton
          icon="draw-outline"
          label={t('composer.draw')}
          disabled={!isFrameShown}
          onPress={startDrawing}
        />
      )}
    </>
  );
}
