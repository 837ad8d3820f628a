import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { MIN_TOUCH_SIZE } from '../theme/metrics';
import { MEDIA_COLORS } from '../theme/palette';
import { defineStyles } from '../theme/theme';
import { Row, type RowProps } from './Row';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 18;

interface Props {
  label: string;
  checked: boolean;
  disabled?: boolean;
  onChange: (checked: boolean) => void;
}

function ToggleTrack({ checked }: Pick<Props, 'checked'>): ReactNode {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(checked ? THUMB_TRAVEL : 0, { duration: 120 }) },
    ],
  }));
  return (
    <View style={[styles.track, checked && styles.checkedTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

/** A switch on its own; `label` is for screen readers. */
export function Toggle({
  label,
  checked,
  disabled,
  onChange,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={styles.target}
    >
      <ToggleTrack checked={checked} />
    </Touchable>
  );
}

/** A row that is a switch as a whole. */
export function ToggleRow({
  checked,
  onChange,
  ...rowProps
}: Props &
  Pick<
    RowProps,
    'description' | 'maxDescriptionLines' | 'icon' | 'leading'
  >): ReactNode {
  return (
    <Row
      {...rowProps}
      role="switch"
      aria-checked={checked}
      trailing={<ToggleTrack checked={checked} />}
      onPress={() => onChange(!checked)}
    />
  );
}

const useStyles = defineStyles(colors => ({
  target: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: {
    width: 44,
    height: 26,
    padding: 2,
    borderRadius: 13,
    backgroundColor: colors.line,
  },
  checkedTrack: { backgroundColor: colors.tint },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: 11,
    backgroundColor: MEDIA_COLORS.onOverlay,
  },
}));
