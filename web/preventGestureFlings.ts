/** Safari reports the shorter moves of a tap too, and cancelling one would drop its click. */
const MAX_TAP_DISTANCE = 10;

/** Whether `touch-action: none` applies to `element`. A scroll container ends its effect. */
function isGestureSurface(element: Element | null): boolean {
  if (!element) {
    return false;
  }
  const { touchAction, overflow } = getComputedStyle(element);
  return (
    touchAction === 'none' ||
    (!/auto|scroll/.test(overflow) && isGestureSurface(element.parentElement))
  );
}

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
        if (isGestureSurface(touch.target as Element)) {
          cancelMovesOfTouch(touch);
        }
      }
    },
    { capture: true, passive: true },
  );
}
