import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../../../shared/theme/metrics';
import { defineStyles } from '../../../../shared/theme/theme';
import { Icon, type IconName } from '../../../../shared/ui/Icon';
import { Text } from '../../../../shared/ui/Text';
import {
  Touchable,
  type TouchableProps,
} from '../../../../shared/ui/Touchable';
import type { DocumentPaging } from '../../../playback/documentPaging';
import { marksPicture, startsThread } from '../../drafts/drafts';
import { useDraftAccess, useDraftState } from '../../drafts/useDraft';
import { useDraftTime } from '../hooks/useDraftTime';
import { useFormatTime } from '../../session/useFormatTime';
import { usePictureMarking } from '../../overlay/hooks/usePictureMarking';
import { usePlayheadState } from '../../session/usePlayheadState';
import {
  useCommentSession,
  useCommentTarget,
} from '../../session/sessionContext';

interface ChipProps extends TouchableProps {
  icon: IconName;
  text: string;
  isActive: boolean;
}

function AnchorChip({
  icon,
  text,
  isActive,
  ...touchableProps
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isActive ? 'tint' : 'inkSoft';
  return (
    <Touchable {...touchableProps} style={styles.touchArea}>
      <View style={[styles.chip, isActive && styles.activeChip]}>
        <Icon name={icon} size={14} color={color} />
        <Text size={12} weight="bold" color={color} tabular>
          {text}
        </Text>
      </View>
    </Touchable>
  );
}

function TimeToggle(): ReactNode {
  const { t } = useTranslation('comments');
  const formatTime = useFormatTime();
  const { toggleTimed } = useDraftTime();
  const isTimed = useDraftState(draft => draft.isTimed);
  const heldTime = useDraftState(draft => draft.time);
  const time = usePlayheadState(({ positionMs, frame }) =>
    formatTime(heldTime ?? { timecodeMs: positionMs, frame }),
  );
  return (
    <AnchorChip
      role="switch"
      aria-checked={isTimed}
      aria-label={t('composer.anchorToTime', { time })}
      icon="schedule-outline"
      text={isTimed ? time : t('composer.noTime')}
      isActive={isTimed}
      onPress={toggleTimed}
    />
  );
}

function PageToggle({ paging }: { paging: DocumentPaging }): ReactNode {
  const { t } = useTranslation(['comments', 'playback']);
  const { getDraft, dispatchDraft } = useDraftAccess();
  const hasPage = useDraftState(draft => draft.isTimed);
  const page = useDraftState(draft => draft.page) ?? paging.page;
  const togglePage = (): void => {
    if (marksPicture(getDraft())) {
      paging.selectPage(page);
    } else if (hasPage) {
      dispatchDraft({ type: 'removeTime' });
    } else {
      dispatchDraft({ type: 'setPage', page: paging.page });
    }
  };
  return (
    <AnchorChip
      role="switch"
      aria-checked={hasPage}
      aria-label={t('composer.anchorToPage', { page })}
      icon="draft-outline"
      text={hasPage ? t('playback:pages.name', { page }) : t('composer.noPage')}
      isActive={hasPage}
      onPress={togglePage}
    />
  );
}

/** The chip inside the input: the time for video and audio, the page for a document, or a pin for an image. */
export function AnchorToggle(): ReactNode {
  const { t } = useTranslation('comments');
  const { playhead, paging } = useCommentSession();
  const { version } = useCommentTarget();
  const { canMark, startAnchoring } = usePictureMarking();
  const isNewThread = useDraftState(startsThread);
  const hasAnchor = useDraftState(draft => draft.anchor !== null);
  if (isNewThread && paging) {
    return <PageToggle paging={paging} />;
  }
  if (isNewThread && playhead && version.durationMs !== null) {
    return <TimeToggle />;
  }
  return (
    isNewThread &&
    canMark && (
      <AnchorChip
        aria-label={t(hasAnchor ? 'composer.movePinLabel' : 'composer.addPin')}
        icon="location-on-outline"
        text={t(hasAnchor ? 'composer.movePin' : 'pin')}
        isActive
        onPress={startAnchoring}
      />
    )
  );
}

const useStyles = defineStyles(colors => ({
  touchArea: {
    minHeight: MIN_TOUCH_SIZE - 2,
    justifyContent: 'center',
    paddingLeft: 4,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 6,
    paddingVertical: 4,
    borderRadius: 4,
  },
  activeChip: { backgroundColor: colors.tintWash },
}));
