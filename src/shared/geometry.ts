import type { View } from 'react-native';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Point, Size {}

/** In window coordinates. All zeros for a view that is unmounted. */
export function measureView(view: View): Rect {
  // React Native's views implement this DOM method, but the `View` type omits it.
  const element = view as View & { getBoundingClientRect(): Rect };
  const { x, y, width, height } = element.getBoundingClientRect();
  return { x, y, width, height };
}

export function containsPoint(rect: Rect, { x, y }: Point): boolean {
  return (
    x >= rect.x &&
    x < rect.x + rect.width &&
    y >= rect.y &&
    y < rect.y + rect.height
  );
}
