import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

interface Props {
  index: number;
  isCurrent: boolean;
  /** Null keeps the page at the centre. */
  pagerPosition: SharedValue<number> | null;
  /** The distance between two pages, with their gap. */
  pageLength: number;
  isVertical?: boolean;
  children: ReactNode;
}

/** Places one page beside the others, or above or below them. */
export function StagePage({
  index,
  isCurrent,
  pagerPosition,
  pageLength,
  isVertical,
  children,
}: Props): ReactNode {
  const slideStyle = useAnimatedStyle(() => {
    const offset = (index - (pagerPosition?.get() ?? index)) * pageLength;
    return {
      transform: [isVertical ? { translateY: offset } : { translateX: offset }],
    };
  });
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
