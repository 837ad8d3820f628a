import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/metrics';
import { MEDIA_COLORS } from '../theme/palette';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  reason: string;
  /** With 0, only the icon shows. */
  lineCount: number;
}

/** Covers a thumbnail, since a poster alone would make a broken file look healthy. */
export function PreviewErrorCover({ reason, lineCount }: Props): ReactNode {
  return (
    <View accessible role="img" aria-label={reason} style={styles.cover}>
      <Icon name="error-outline" size={20} fill={MEDIA_COLORS.pin} />
      {lineCount > 0 && (
        <Text
          size={11}
          centered
          numberOfLines={lineCount}
          maxFontSizeMultiplier={1.2}
          style={styles.reason}
        >
          {reason}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACE.xs,
    backgroundColor: MEDIA_COLORS.overlay,
  },
  reason: { color: MEDIA_COLORS.onOverlay },
});
