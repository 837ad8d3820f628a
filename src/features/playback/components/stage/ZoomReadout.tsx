import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { SPACE } from '../../../../shared/theme/metrics';
import { MEDIA_COLORS } from '../../../../shared/theme/palette';
import { Icon } from '../../../../shared/ui/Icon';
import { Text } from '../../../../shared/ui/Text';
import { Touchable } from '../../../../shared/ui/Touchable';
import type { Zoom } from '../../hooks/useZoom';
import { MIN_SCALE } from '../../zoomGeometry';
import { STAGE_PILL_STYLE } from './stagePillStyle';

const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

/** A text input is the one view whose text the UI thread can set without a React render. */
function LivePercent({ scale }: Pick<Zoom, 'scale'>): ReactNode {
  const animatedProps = useAnimatedProps(() => {
    const text = `${Math.round(scale.get() * 100)}%`;
    return { text, defaultValue: text };
  });
  return (
    <View aria-hidden style={[styles.target, styles.inert]}>
      <View style={STAGE_PILL_STYLE}>
        <AnimatedTextInput
          readOnly
          allowFontScaling={false}
          animatedProps={animatedProps}
          style={styles.liveText}
        />
      </View>
    </View>
  );
}

export function ZoomReadout({ zoom }: { zoom: Zoom }): ReactNode {
  const { t } = useTranslation('playback');
  const { targetScale, isPinching } = useStore(zoom.store);
  if (isPinching) {
    return <LivePercent scale={zoom.scale} />;
  }
  const percent = Math.round(targetScale * 100);
  return (
    <Touchable
      aria-label={t('zoom.reset', { percent })}
      onPress={() => zoom.zoomTo(MIN_SCALE, null, true)}
      style={styles.target}
    >
      <View style={STAGE_PILL_STYLE}>
        <Text size={12} weight="semibold" tabular>
          {percent}%
        </Text>
        <Icon name="close" size={14} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', top: 0, left: 2, padding: SPACE.sm },
  inert: { pointerEvents: 'none' },
  liveText: {
    width: 38,
    padding: 0,
    fontSize: 12,
    fontWeight: '600',
    fontVariant: ['tabular-nums'],
    color: MEDIA_COLORS.onOverlay,
  },
});
