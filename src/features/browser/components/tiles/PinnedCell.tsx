import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { MIN_TOUCH_SIZE } from '../../../../shared/theme/metrics';
import { defineStyles } from '../../../../shared/theme/theme';
import { useTileSettings } from '../../tileContext';

interface Props {
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

function TranslatedCell({ isSelected, style, children }: Props): ReactNode {
  const styles = useStyles();
  const { scrollX, metrics } = useTileSettings();
  const { maxScrollX } = metrics;
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: Math.min(scrollX.get() - maxScrollX, 0) }],
  }));
  return (
    <Animated.View style={[styles.cell, style, offsetStyle]}>
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.surface,
          isSelected && styles.selected,
        ]}
      />
      {children}
    </Animated.View>
  );
}

/** Holds a row's last cell at the visible right edge of a table that scrolls horizontally. */
export function PinnedCell(props: Props): ReactNode {
  const { maxScrollX } = useTileSettings().metrics;
  return maxScrollX > 0 ? <TranslatedCell {...props} /> : props.children;
}

const useStyles = defineStyles(colors => ({
  cell: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    backgroundColor: colors.backdrop,
  },
  surface: {
    borderLeftWidth: 1,
    borderColor: colors.line,
    pointerEvents: 'none',
  },
  selected: { backgroundColor: colors.tintWash },
}));
