import { debounce } from 'es-toolkit';
import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

const DOUBLE_TAP_TIMEOUT_MS = 350;
/** How far the second tap may be from the first. */
const DOUBLE_TAP_SLOP = 24;

type Position = { left: number; top: number } | null;

const guardStore = createStore<{ lastTouch: Position; blocker: Position }>(
  () => ({ lastTouch: null, blocker: null }),
);

const scheduleBlockerRemoval = debounce(
  () => guardStore.setState({ blocker: null }),
  DOUBLE_TAP_TIMEOUT_MS,
);

/**
 * Call this when a press replaces what was under the finger. The second tap of a double tap is then
 * ignored. Taps elsewhere, and repeated taps on a control that stays in place, are unaffected.
 */
export function absorbSecondTap(): void {
  const { lastTouch } = guardStore.getState();
  if (lastTouch) {
    guardStore.setState({ blocker: lastTouch });
    scheduleBlockerRemoval();
  }
}

/** Calls `absorbSecondTap` when the component mounts or unmounts, and when `contentKey` changes. */
export function useAbsorbSecondTap(contentKey?: string | boolean): void {
  useLayoutEffect(() => {
    absorbSecondTap();
    return absorbSecondTap;
  }, [contentKey]);
}

function recordTouch({ nativeEvent }: GestureResponderEvent): boolean {
  guardStore.setState({
    lastTouch: { left: nativeEvent.pageX, top: nativeEvent.pageY },
  });
  return false;
}

/** Wraps the whole content of a native window, so each modal needs its own. */
export function DoubleTapGuard({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const blocker = useStore(guardStore, state => state.blocker);
  return (
    <View style={styles.window} onStartShouldSetResponderCapture={recordTouch}>
      {children}
      {blocker && (
        <View
          testID="tap-blocker"
          collapsable={false}
          style={[styles.blocker, blocker]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  blocker: {
    position: 'absolute',
    width: 2 * DOUBLE_TAP_SLOP,
    height: 2 * DOUBLE_TAP_SLOP,
    margin: -DOUBLE_TAP_SLOP,
  },
});
