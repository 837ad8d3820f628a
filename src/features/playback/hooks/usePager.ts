import { useLayoutEffect, useRef } from 'react';
import {
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const SLIDE_EASING = Easing.out(Easing.exp);
/** Points per millisecond. A page shorter than a phone's width takes less time, and so is no slower. */
const MIN_SLIDE_SPEED = 1.85;
const MAX_SLIDE_MS = 220;
/** A swipe pages once its distance, plus this much of its velocity, passes the threshold. */
const PROJECTION_SECONDS = 0.15;
const MAX_PAGING_THRESHOLD = 110;
/** A swipe is reported once its page is within this fraction of a page from the centre. */
const ARRIVAL_DISTANCE = 0.2;
const OVERSCROLL_RESISTANCE = 0.25;

interface PagerOptions {
  index: number;
  pageCount: number;
  pageLength: number;
  onIndexChange: (index: number) => void;
}

/** The functions are worklets. */
export interface Pager {
  /** The index at the stage's centre; fractional during a swipe. */
  position: SharedValue<number>;
  dragPages: (translation: number) => void;
  releasePages: (translation: number, velocity: number) => void;
}

export function usePager({
  index,
  pageCount,
  pageLength,
  onIndexChange,
}: PagerOptions): Pager {
  const position = useSharedValue(index);
  // Ahead of `index` between a swipe's release and React's render.
  const targetIndex = useSharedValue(index);
  const hasUnreportedSwipe = useSharedValue(false);
  const swipedIndexRef = useRef<number | null>(null);

  useLayoutEffect(() => {
    if (swipedIndexRef.current !== index) {
      targetIndex.set(index);
      position.set(index);
    }
    swipedIndexRef.current = null;
  }, [index, position, targetIndex]);

  const reportSwipe = (nextIndex: number): void => {
    swipedIndexRef.current = nextIndex;
    onIndexChange(nextIndex);
  };

  // Mounting the next asset's player and panel at release would stall the start of the slide.
  useAnimatedReaction(
    () =>
      hasUnreportedSwipe.get() &&
      Math.abs(position.get() - targetIndex.get()) < ARRIVAL_DISTANCE,
    hasArrived => {
      if (hasArrived) {
        hasUnreportedSwipe.set(false);
        scheduleOnRN(reportSwipe, targetIndex.get());
      }
    },
  );

  const hasPage = (pageIndex: number): boolean => {
    'worklet';
    return pageIndex >= 0 && pageIndex < pageCount;
  };

  const dragPages = (translation: number): void => {
    'worklet';
    const neighborIndex = targetIndex.get() - Math.sign(translation);
    const edgeResistance = pageCount > 1 ? OVERSCROLL_RESISTANCE : 0;
    const resistance = hasPage(neighborIndex) ? 1 : edgeResistance;
    position.set(targetIndex.get() - (translation / pageLength) * resistance);
  };

  const releasePages = (translation: number, velocity: number): void => {
    'worklet';
    const direction = Math.sign(translation);
    const projectedDistance =
      direction * (translation + velocity * PROJECTION_SECONDS);
    const neighborIndex = targetIndex.get() - direction;
    if (
      projectedDistance > Math.min(pageLength / 4, MAX_PAGING_THRESHOLD) &&
      hasPage(neighborIndex)
    ) {
      targetIndex.set(neighborIndex);
      hasUnreportedSwipe.set(true);
    }
    const duration = Math.min(pageLength / MIN_SLIDE_SPEED, MAX_SLIDE_MS);
    position.set(
      withTiming(targetIndex.get(), { duration, easing: SLIDE_EASING }),
    );
  };

  return { position, dragPages, releasePages };
}
