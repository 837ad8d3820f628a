import { clamp, debounce } from 'es-toolkit';
import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

const DOUBLE_TAP_TIMEOUT_MS = 350;
/** How far the second tap may be from the first. */
const DOUBLE_TAP_SLOP = 24;
/** A touch that lasts longer is a hold or a drag. */
const MAX_TAP_DURATION_MS = 300;

interface Position {
  left: number;
  top: number;
}

interface GuardState {
  lastTouch: Position | null;
  lastTouchAtMs: number;
  blocker: Position | 'window' | null;
}

const guardStore = createStore<GuardState>(() => ({
  lastTouch: null,
  lastTouchAtMs: 0,
  blocker: null,
}));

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

/** Call this when content is replaced without a press. A tap that was aimed at the old content is then ignored. */
export function absorbLateTap(): void {
  guardStore.setState({ blocker: 'window' });
  scheduleBlockerRemoval();
}

/** Whether an input at this moment was aimed at the content that `absorbLateTap` was called for. */
export function isLateInput(): boolean {
  return guardStore.getState().blocker === 'window';
}

/** How long a tap that has already started may take to end. */
export function getRemainingTapMs(): number {
  const elapsedMs = Date.now() - guardStore.getState().lastTouchAtMs;
  return clamp(MAX_TAP_DURATION_MS - elapsedMs, 0, MAX_TAP_DURATION_MS);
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
    lastTouchAtMs: Date.now(),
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
          style={
            blocker === 'window'
              ? StyleSheet.absoluteFill
              : [styles.blocker, blocker]
          }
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
