import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS } from '../../../../shared/theme/metrics';
import { MEDIA_COLORS } from '../../../../shared/theme/palette';
import { defineStyles } from '../../../../shared/theme/theme';
import { MediaThumbnail } from '../../../../shared/ui/MediaThumbnail';
import { Text } from '../../../../shared/ui/Text';
import { Touchable } from '../../../../shared/ui/Touchable';
import {
  CONTROL_ROW_HEIGHT,
  MAX_CONTROL_FONT_SCALE,
} from '../transport/transportMetrics';

const DOT_SIZE = 9;

interface Props {
  page: number;
  thumbKey: string | null;
  isCurrent: boolean;
  hasComments: boolean;
  onPress: () => void;
}

export function PageThumbnail({
  page,
  thumbKey,
  isCurrent,
  hasComments,
  onPress,
}: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('playback');
  return (
    <Touchable
      role="radio"
      aria-checked={isCurrent}
      aria-label={t(hasComments ? 'pages.withComments' : 'pages.name', {
        page,
      })}
      onPress={onPress}
      style={styles.touchArea}
    >
      <View style={[styles.outline, isCurrent && styles.currentOutline]}>
        <MediaThumbnail
          thumbKey={thumbKey}
          kind="file"
          resizeMode="contain"
          style={[styles.picture, !isCurrent && styles.dimmed]}
        />
        <Text
          size={11}
          weight="semibold"
          tabular
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.number}
        >
          {page}
        </Text>
        {hasComments && <View style={styles.dot} />}
      </View>
    </Touchable>
  );
}

const useStyles = defineStyles(colors => ({
  touchArea: { height: CONTROL_ROW_HEIGHT, justifyContent: 'center' },
  outline: {
    padding: 1,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.sm,
  },
  currentOutline: { borderColor: colors.tint },
  picture: {
    width: 45,
    height: 32,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: 3,
  },
  dimmed: { opacity: 0.7 },
  number: {
    position: 'absolute',
    left: 1,
    bottom: 1,
    paddingHorizontal: 3,
    overflow: 'hidden',
    borderRadius: 3,
    lineHeight: 13,
    color: MEDIA_COLORS.onOverlay,
    backgroundColor: MEDIA_COLORS.overlay,
  },
  dot: {
    position: 'absolute',
    top: 3,
    right: 3,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderWidth: 1,
    borderRadius: DOT_SIZE / 2,
    borderColor: MEDIA_COLORS.onPin,
    backgroundColor: MEDIA_COLORS.pin,
  },
}));
