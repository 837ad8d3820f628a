import type { Arrangement } from '../arrangement';
import type { FilterMatches } from '../filterMatches';
import type { RowModel } from '../rows';
import type { ListLayout } from '../tileHitTest';

export interface ListContents {
  arrangement: Arrangement;
  model: RowModel;
  matches: FilterMatches;
}

/** What each of the list's gestures works on. */
export interface GestureTarget {
  projectId: string;
  getContents: () => ListContents;
  /** Null until the list has mounted. */
  getLayout: () => ListLayout | null;
  /** Keeps the current press from also scrolling the list or clicking a tile. */
  markActivation: () => void;
}
