import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACE } from '../../../shared/theme/metrics';
import { defineStyles } from '../../../shared/theme/theme';
import { HighlightedText } from '../../../shared/ui/HighlightedText';
import { IconButton } from '../../../shared/ui/IconButton';
import { Text } from '../../../shared/ui/Text';
import { Touchable } from '../../../shared/ui/Touchable';
import { usePermissions } from '../../../sync/overviewHooks';
import { useStartQuote } from '../../comments/composer/hooks/useStartQuote';
import { useCommentTarget } from '../../comments/session/sessionContext';
import { useFormatTime } from '../../comments/session/useFormatTime';
import type { AlignedCue } from '../alignCues';
import { useCaptions, useCueClock } from '../captionsContext';
import { isCueActive } from '../cueClock';
import { CueText } from './CueText';

interface Props {
  cue: AlignedCue;
  searchWords: string[];
  hasComment: boolean;
}

export function CueRow({ cue, searchWords, hasComment }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('captions');
  const { controller } = useCaptions().playback;
  const { projectId } = useCommentTarget().asset;
  const canComment = usePermissions(projectId).includes('comment');
  const formatTime = useFormatTime();
  const startQuote = useStartQuote();
  const isActive = useCueClock(timeMs => isCueActive(cue, timeMs));
  const text = cue.text.replace(/\s+/g, ' ');

  const pauseAtCue = (): void => {
    Keyboard.dismiss();
    controller.showPosition({ positionMs: cue.startMs, frame: cue.time.frame });
  };
  const seekToCue = (): void => {
    const { isPlaying } = controller.store.getState();
    pauseAtCue();
    if (isPlaying) {
      controller.play();
    }
  };
  const commentOnCue = (): void => {
    pauseAtCue();
    startQuote({ text, time: cue.time, endTime: cue.endTime });
  };

  return (
    <View style={[styles.row, isActive && styles.active]}>
      <Touchable aria-current={isActive} onPress={seekToCue} style={styles.cue}>
        <Text size={12} weight="bold" color="tint" tabular style={styles.time}>
          {formatTime(cue.time)}
        </Text>
        <Text style={styles.text}>
          {searchWords.length > 0 ? (
            <HighlightedText text={cue.text} words={searchWords} />
          ) : (
            <CueText cue={cue} />
          )}
        </Text>
      </Touchable>
      {canComment && (
        <IconButton
          icon={hasComment ? 'chat-bubble' : 'add-comment-outline'}
          iconSize={20}
          color={hasComment ? 'tint' : 'inkSoft'}
          label={t(hasComment ? 'list.commentAgain' : 'list.comment', { text })}
          onPress={commentOnCue}
        />
      )}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingRight: 4,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  active: { backgroundColor: colors.tintWash },
  cue: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    gap: 12,
    paddingLeft: SPACE.md,
    paddingVertical: 12,
  },
  time: { paddingTop: 2 },
  text: { flex: 1 },
}));
