import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

interface Props {
  index: number;
  isCurrent: boolean;
  pagerPosition: SharedValue<number>;
  /** The distance between two pages, with their gap. */
  pageWidth: number;
  children: ReactNode;
}

/** Places one page beside the others. */
export function StagePage({
  index,
  isCurrent,
  pagerPosition,
  pageWidth,
  children,
}: Props): ReactNode {
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - pagerPosition.get()) * pageWidth }],
  }));
  return (
    <Animated.View
      aria-hidden={!isCurrent}
      // As a style, Reanimated would hand this to a browser as CSS, which has no such value.
      pointerEvents="box-none"
      style={[styles.page, slideStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  page: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
