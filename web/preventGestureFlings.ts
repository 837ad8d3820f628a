/** react-native-gesture-handler sets this on the elements whose touches are all its own. */
const GESTURE_SURFACE_SELECTOR = '[style*="touch-action: none"]';
/** Safari reports the shorter moves of a tap too, and cancelling one would drop its click. */
const MAX_TAP_DISTANCE = 10;

function cancelMovesOfTouch({ target, clientX, clientY }: Touch): void {
  const subscription = new AbortController();
  const options = { passive: false, signal: subscription.signal };
  const cancelMove = (event: TouchEvent): void => {
    const isDrag = [...event.changedTouches].some(
      touch =>
        Math.hypot(touch.clientX - clientX, touch.clientY - clientY) >
        MAX_TAP_DISTANCE,
    );
    if (isDrag && event.cancelable) {
      event.preventDefault();
    }
  };
  const element = target as HTMLElement;
  element.addEventListener('touchmove', cancelMove, options);
  element.addEventListener('touchend', () => subscription.abort(), options);
  element.addEventListener('touchcancel', () => subscription.abort(), options);
}

/**
 * After a quick swipe or stroke, Chromium runs an invisible fling even under `touch-action: none`,
 * and spends the next tap on stopping it. It starts no fling when the moves are cancelled.
 */
export function preventGestureFlings(): void {
  document.addEventListener(
    'touchstart',
    ({ changedTouches }) => {
      for (const touch of changedTouches) {
        if ((touch.target as Element).closest(GESTURE_SURFACE_SELECTOR)) {
          cancelMovesOfTouch(touch);
        }
      }
    },
    { capture: true, passive: true },
  );
}
