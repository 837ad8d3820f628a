import type { ListLayout } from '../tileHitTest';

/** What each of the list's gestures works on. */
export interface GestureTarget {
  projectId: string;
  /** Null until the list has mounted. */
  getLayout: () => ListLayout | null;
  /** Keeps the current press from also scrolling the list or clicking a tile. */
  markActivation: () => void;
}
