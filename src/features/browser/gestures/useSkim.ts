import { useEffect, useRef } from 'react';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import type { Point } from '../../../shared/geometry';
import { SPACE } from '../../../shared/theme/metrics';
import { selectAssets } from '../../../sync/selectors';
import { useSync } from '../../../sync/syncContext';
import { usePointerStore } from '../pointerStore';
import { getSkimFraction, getSkimWidth } from '../skimGeometry';
import { findTile } from '../tileHitTest';
import type { TileMetrics } from '../tileMetrics';
import type { GestureTarget } from './gestureTarget';

const MIN_SKIM_DISTANCE = 12;
/** A touch that first moves this far vertically is a scroll. */
const MIN_SCROLL_DISTANCE = 8;

interface Skim {
  /** A sideways finger. It stays with the tile that it started on. */
  gesture: PanGesture;
  /** For a hovering pointer, at `point` of the list's viewport. */
  skimAt: (point: Point) => void;
  endSkim: () => void;
}

export function useSkim(
  { projectId, getLayout, markActivation }: GestureTarget,
  metrics: TileMetrics,
  isGestureEnabled: boolean,
): Skim {
  const sync = useSync();
  const pointerStore = usePointerStore();
  const originRef = useRef<Point>({ x: 0, y: 0 });
  useEffect(() => () => pointerStore.setState({ skim: null }), [pointerStore]);

  const skimTile = (origin: Point, x: number): void => {
    const tile = findTile(getLayout(), origin);
    const asset =
      tile && selectAssets(sync.store.getState(), projectId).get(tile.id);
    const fraction = getSkimFraction(metrics, origin.x, x);
    pointerStore.setState({
      skim:
        asset?.scrubSheet && fraction !== null
          ? { assetId: asset.id, fraction }
          : null,
    });
  };
  const endSkim = (): void => pointerStore.setState({ skim: null });

  const gesture = usePanGesture({
    enabled: isGestureEnabled,
    activeOffsetX: [-MIN_SKIM_DISTANCE, MIN_SKIM_DISTANCE],
    failOffsetY: [-MIN_SCROLL_DISTANCE, MIN_SCROLL_DISTANCE],
    // The margin is left to the system's back swipe.
    hitSlop: { left: -SPACE.md, width: getSkimWidth(metrics) },
    maxPointers: 1,
    disableReanimated: true,
    onBegin: ({ x, y }) => {
      originRef.current = { x, y };
    },
    onActivate: ({ x }) => {
      markActivation();
      skimTile(originRef.current, x);
    },
    onUpdate: ({ x }) => skimTile(originRef.current, x),
    onFinalize: endSkim,
  });

  return { gesture, skimAt: point => skimTile(point, point.x), endSkim };
}
