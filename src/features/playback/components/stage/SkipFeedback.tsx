import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MEDIA_COLORS } from '../../../../shared/theme/palette';
import { Icon } from '../../../../shared/ui/Icon';
import { Text } from '../../../../shared/ui/Text';
import type { SkipTotal } from '../../hooks/useSkip';

export function SkipFeedback({ direction, distanceMs }: SkipTotal): ReactNode {
  const { t } = useTranslation('playback');
  const isForward = direction > 0;
  const seconds = Math.round(distanceMs / 1000);
  return (
    <View style={[styles.third, isForward ? styles.right : styles.left]}>
      <View role="status" style={styles.disc}>
        <Icon name={isForward ? 'fast-forward' : 'fast-rewind'} size={26} />
        <Text size={13} weight="bold" tabular>
          {seconds > 0
            ? t(isForward ? 'skipped.forward' : 'skipped.back', { seconds })
            : t(isForward ? 'skipped.end' : 'skipped.start')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  third: {
    position: 'absolute',
    width: '33%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  left: { left: 0 },
  right: { right: 0 },
  disc: {
    minWidth: 76,
    minHeight: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 38,
    backgroundColor: MEDIA_COLORS.overlay,
  },
});
