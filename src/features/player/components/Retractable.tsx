import type { ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type DerivedValue,
} from 'react-native-reanimated';

interface Props {
  /** From 0, shown whole, to 1, gone. */
  fraction: DerivedValue<number>;
  /** Reports the height when shown whole. */
  onHeightChange?: (height: number) => void;
  children: ReactNode;
}

/** A row that fades and gives up its height to what follows it. */
export function Retractable({
  fraction,
  onHeightChange,
  children,
}: Props): ReactNode {
  const fullHeight = useSharedValue(0);
  const style = useAnimatedStyle(() => ({
    display: fraction.get() === 1 ? 'none' : 'flex',
    opacity: 1 - fraction.get(),
    marginBottom: -fullHeight.get() * fraction.get(),
  }));
  return (
    <Animated.View
      style={style}
      onLayout={event => {
        const { height } = event.nativeEvent.layout;
        if (fraction.get() < 1) {
          fullHeight.set(height);
          onHeightChange?.(height);
        }
      }}
    >
      {children}
    </Animated.View>
  );
}
