import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsTablet } from '../../../shared/hooks/useIsTablet';
import { useStructuralSharing } from '../../../shared/hooks/useStructuralSharing';
import { measureTiles, type TileMetrics } from '../tileMetrics';
import type { ViewPrefs } from '../viewPrefs';

export const FOLDER_TREE_WIDTH = 272;

/** Derived from the window rather than measured, so that tiles are drawn in the first frame. */
export function useListWidth(): number {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const treeWidth = useIsTablet() ? FOLDER_TREE_WIDTH : 0;
  return width - left - right - treeWidth;
}

/** A new sort or grouping keeps their identity, by which tiles and gestures are memoized. */
export function useTileMetrics(view: ViewPrefs): TileMetrics {
  return useStructuralSharing(
    measureTiles(view, useListWidth(), useIsTablet()),
  );
}
