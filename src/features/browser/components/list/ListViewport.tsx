import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactNode, type RefObject } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {
  useListGestures,
  type ListGestureOptions,
} from '../../gestures/useListGestures';
import type { BrowserRow } from '../../rows';
import { TileProvider } from './TileProvider';

interface Props extends ListGestureOptions {
  listRef: RefObject<FlashListRef<BrowserRow> | null>;
  showsPaths: boolean;
  tableHeader: ReactNode;
  /** The list of `listRef`. */
  children: ReactNode;
}

/**
 * The gestures on the list, and a table's horizontal scrolling. No prop changes with the items or
 * their order, since a render configures the native gesture handlers again.
 */
export function ListViewport({
  listRef,
  showsPaths,
  tableHeader,
  children,
  ...gestureOptions
}: Props): ReactNode {
  const { projectId, view, metrics } = gestureOptions;
  const viewportRef = useRef<View>(null);
  const { gesture, previewScale, viewportProps, onPressItem } = useListGestures(
    viewportRef,
    listRef,
    gestureOptions,
  );
  const previewStyle = useAnimatedStyle(() => ({
    transform: [{ scale: previewScale.get() }],
  }));

  const scrollX = useSharedValue(0);
  const trackScrollX = useAnimatedScrollHandler(event => {
    scrollX.set(event.contentOffset.x);
  });

  const touchAction = metrics.maxScrollX > 0 ? 'manipulation' : 'pan-y';
  // In a browser, each disabled gesture clears the styles that the detector has set on its view.
  const gestureStyle = Platform.select<object>({
    web: { touchAction, userSelect: 'none' },
  });

  return (
    <TileProvider
      projectId={projectId}
      showsPaths={showsPaths}
      view={view}
      metrics={metrics}
      scrollX={scrollX}
      onPressItem={onPressItem}
    >
      <Animated.ScrollView
        horizontal
        scrollsToTop={false}
        scrollEnabled={metrics.variant === 'table'}
        bounces={false}
        onScroll={trackScrollX}
      >
        <View style={{ width: metrics.contentWidth }}>
          {tableHeader}
          <GestureDetector gesture={gesture} touchAction={touchAction}>
            <View {...viewportProps} ref={viewportRef} style={styles.viewport}>
              <Animated.View style={[styles.list, gestureStyle, previewStyle]}>
                {children}
              </Animated.View>
            </View>
          </GestureDetector>
        </View>
      </Animated.ScrollView>
    </TileProvider>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  list: { flex: 1 },
});
