import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import type { ComparisonSide } from '../../../../domain/frameMapping';
import { usePreference } from '../../../shared/preferences/preferenceStore';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../../../shared/theme/metrics';
import { MEDIA_COLORS } from '../../../shared/theme/palette';
import { Icon } from '../../../shared/ui/Icon';
import { Text } from '../../../shared/ui/Text';
import { Touchable } from '../../../shared/ui/Touchable';
import { MAX_CONTROL_FONT_SCALE } from '../../playback/components/transport/transportMetrics';
import { useTimeFormatter } from '../../playback/hooks/useTimeFormatter';
import { isPlayable } from '../../playback/mediaKinds';
import { MUTE_PREFERENCE } from '../../playback/preferences';
import type { ComparedPlayback, CompareSession } from '../compareContext';

function PositionText({
  playback: { controller, version },
}: {
  playback: ComparedPlayback;
}): ReactNode {
  const { t } = useTranslation('versions');
  const formatTime = useTimeFormatter();
  const time = useStore(
    controller.store,
    state => isPlayable(version) && formatTime(state.clip, state),
  );
  return (
    <Text
      size={12}
      weight="bold"
      tabular
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
    >
      {compact([t('label', { number: version.versionNumber }), time]).join(
        ' · ',
      )}
    </Text>
  );
}

interface Props {
  compare: CompareSession;
  side: ComparisonSide;
  /** Positions it on the stage. */
  style: StyleProp<ViewStyle>;
}

/** A version's number and time. A tap plays its sound. */
export function PaneLabel({ compare, side, style }: Props): ReactNode {
  const { t } = useTranslation('compare');
  const [isMuted, setIsMuted] = usePreference(MUTE_PREFERENCE);
  const playback = compare.playbacks[side];
  const isAudible = compare.isLinked && side === compare.audibleSide;
  const pill = (
    <View style={styles.pill}>
      <PositionText playback={playback} />
      {isAudible && (
        <Icon
          name={isMuted ? 'volume-off-outline' : 'volume-up-outline'}
          size={15}
        />
      )}
    </View>
  );
  return compare.isLinked ? (
    <Touchable
      role="radio"
      aria-checked={isAudible}
      aria-label={t('sound.option', { number: playback.version.versionNumber })}
      onPress={() => {
        compare.setAudibleSide(side);
        setIsMuted(false);
      }}
      style={[styles.target, style]}
    >
      {pill}
    </Touchable>
  ) : (
    <View style={[styles.target, styles.inert, style]}>{pill}</View>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', minHeight: MIN_TOUCH_SIZE, padding: 8 },
  inert: { pointerEvents: 'none' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: SPACE.xs,
    paddingVertical: 2,
    borderRadius: RADIUS.sm,
    backgroundColor: MEDIA_COLORS.overlay,
  },
});
