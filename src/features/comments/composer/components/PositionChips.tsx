import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../../shared/ui/Chip';
import type { IconName } from '../../../../shared/ui/Icon';
import { useShowToast } from '../../../../shared/ui/Toast';
import { isAtTime } from '../../session/commentTiming';
import { marksPicture, startsThread } from '../../drafts/drafts';
import { useDraftAccess, useDraftState } from '../../drafts/useDraft';
import { useDraftTime } from '../hooks/useDraftTime';
import { useCommentSession } from '../../session/sessionContext';
import { useFormatTime } from '../../session/useFormatTime';
import { usePlayheadState } from '../../session/usePlayheadState';
import { StripGroup } from './ComposerStrip';

interface RemovableChipProps {
  icon: IconName;
  label: string;
  onRemove: () => void;
}

function RemovableChip({
  icon,
  label,
  onRemove,
}: RemovableChipProps): ReactNode {
  const { t } = useTranslation('comments');
  return (
    <Chip
      active
      icon={icon}
      label={label}
      trailingIcon="close"
      aria-label={t('composer.remove', { name: label })}
      onPress={onRemove}
    />
  );
}

/** The draft's end time, pin and drawing, and offers to use the frame or page that is on screen now. */
export function PositionChips(): ReactNode {
  const { t } = useTranslation(['comments', 'common']);
  const showToast = useShowToast();
  const { paging } = useCommentSession();
  const formatTime = useFormatTime();
  const { dispatchDraft } = useDraftAccess();
  const { moveStartToPlayhead, moveEndToPlayhead } = useDraftTime();
  const draft = useDraftState(current => current);
  const { isTimed, time, endTime, anchor, strokes } = draft;
  // Set while the user has paused somewhere other than the held frame and its end.
  const pausedTime = usePlayheadState(state =>
    isTimed &&
    time &&
    !state.isPlaying &&
    !isAtTime(state, time) &&
    !(endTime && isAtTime(state, endTime))
      ? formatTime({ timecodeMs: state.positionMs, frame: state.frame })
      : null,
  );
  const isAfterStart = usePlayheadState(
    ({ positionMs }) => time !== null && positionMs > time.timecodeMs,
  );
  const otherPage =
    isTimed &&
    draft.page !== null &&
    draft.page !== paging?.page &&
    !marksPicture(draft)
      ? paging?.page
      : undefined;
  const hasChips =
    pausedTime !== null || otherPage || endTime || marksPicture(draft);
  if (!hasChips || !startsThread(draft)) {
    return null;
  }

  const removeDrawing = (): void => {
    dispatchDraft({ type: 'setDrawing', drawing: { ...draft, strokes: [] } });
    showToast({
      message: t('composer.drawingRemoved'),
      action: {
        label: t('common:undo'),
        onPress: () => dispatchDraft({ type: 'setDrawing', drawing: draft }),
      },
    });
  };

  return (
    <StripGroup>
      {otherPage !== undefined && (
        <Chip
          icon="draft-outline"
          label={t('composer.moveToPage', { page: otherPage })}
          onPress={() => dispatchDraft({ type: 'setPage', page: otherPage })}
        />
      )}
      {pausedTime !== null && !endTime && !marksPicture(draft) && (
        <Chip
          icon="schedule-outline"
          label={t('composer.moveTo', { time: pausedTime })}
          onPress={moveStartToPlayhead}
        />
      )}
      {pausedTime !== null && isAfterStart && (
        <Chip
          icon="arrow-range"
          label={t('composer.endAt', { time: pausedTime })}
          onPress={moveEndToPlayhead}
        />
      )}
      {endTime && (
        <RemovableChip
          icon="arrow-range"
          label={t('composer.endsAt', { time: formatTime(endTime) })}
          onRemove={() => dispatchDraft({ type: 'setRange', endTime: null })}
        />
      )}
      {anchor && (
        <RemovableChip
          icon={
            anchor.w === undefined ? 'location-on-outline' : 'rectangle-outline'
          }
          label={t(anchor.w === undefined ? 'pin' : 'region')}
          onRemove={() =>
            dispatchDraft({ type: 'setAnchor', anchor: null, time })
          }
        />
      )}
      {strokes.length > 0 && (
        <RemovableChip
          icon="draw-outline"
          label={t('drawing')}
          onRemove={removeDrawing}
        />
      )}
    </StripGroup>
  );
}
