import { createContext, useContext } from 'react';
import type { View } from 'react-native';
import { measureView, type Point, type Rect } from '../geometry';

/** Where the next menu of one window opens: beside the button or the point that was last pressed. */
export class MenuAnchor {
  private view: View | null = null;
  private point: Point | null = null;

  setView(view: View | null): void {
    this.view = view;
    this.point = null;
  }

  setPoint(point: Point): void {
    this.view = null;
    this.point = point;
  }

  /** Null before any press, and once the button is unmounted. */
  measureRect(): Rect | null {
    if (this.point) {
      return { ...this.point, width: 0, height: 0 };
    }
    const rect = this.view && measureView(this.view);
    return rect?.width ? rect : null;
  }
}

/** Each sheet has its own, so a menu that replaces another opens beside the same button. */
export const MenuAnchorContext = createContext(new MenuAnchor());

export function useMenuAnchor(): MenuAnchor {
  return useContext(MenuAnchorContext);
}
