import type { View } from 'react-native';

/**
 * A browser starts scrolling under a touch even after a gesture has activated, and cancels the
 * gesture. Only a non-passive listener that predates the touch can prevent that.
 */
export function blockTouchScroll(
  view: View,
  isBlocked: () => boolean,
): () => void {
  const element = view as unknown as HTMLElement;
  const handleTouchMove = (event: TouchEvent): void => {
    if (event.cancelable && isBlocked()) {
      event.preventDefault();
    }
  };
  element.addEventListener('touchmove', handleTouchMove, { passive: false });
  return () => element.removeEventListener('touchmove', handleTouchMove);
}
