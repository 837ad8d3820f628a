import { useLayoutEffect, useState } from 'react';
import {
  Easing,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  FITTED_VIEWPORT,
  MIN_SCALE,
  zoomViewport,
  type Point,
  type StageGeometry,
  type Viewport,
} from '../zoomGeometry';

const ZOOM_ANIMATION_MS = 200;
const UNMEASURED_SIZE = { width: 1, height: 1 };

/** What React needs of the zoom. It changes at the ends of a gesture, never during one. */
interface ZoomState {
  targetScale: number;
  isPinching: boolean;
}

/** The viewport lives on the UI thread. The functions are worklets, and run on either thread. */
export interface Zoom {
  store: StoreApi<ZoomState>;
  scale: SharedValue<number>;
  centerX: SharedValue<number>;
  centerY: SharedValue<number>;
  geometry: SharedValue<StageGeometry>;
  getViewport: () => Viewport;
  /** Leaves any animation of the scale running. */
  setCenter: (center: Point, animationMs: number) => void;
  setViewport: (viewport: Viewport, animationMs: number) => void;
  /** Zooms around `focalPoint`, or the stage's centre if it is null, and updates `store`. */
  zoomTo: (scale: number, focalPoint: Point | null, animated: boolean) => void;
}

function animateTo(value: number, duration: number): number {
  'worklet';
  return duration > 0
    ? withTiming(value, { duration, easing: Easing.out(Easing.cubic) })
    : value;
}

/** The zoom returns to 100% whenever `resetKey` changes. */
export function useZoom(resetKey: string): Zoom {
  const [store] = useState(() =>
    createStore<ZoomState>(() => ({
      targetScale: MIN_SCALE,
      isPinching: false,
    })),
  );
  const scale = useSharedValue(FITTED_VIEWPORT.scale);
  const centerX = useSharedValue(FITTED_VIEWPORT.x);
  const centerY = useSharedValue(FITTED_VIEWPORT.y);
  const geometry = useSharedValue<StageGeometry>({
    stage: UNMEASURED_SIZE,
    picture: UNMEASURED_SIZE,
  });

  useLayoutEffect(() => {
    scale.set(FITTED_VIEWPORT.scale);
    centerX.set(FITTED_VIEWPORT.x);
    centerY.set(FITTED_VIEWPORT.y);
    store.setState(store.getInitialState());
  }, [resetKey, scale, centerX, centerY, store]);

  const publishScale = (targetScale: number): void =>
    store.setState({ targetScale, isPinching: false });

  const getViewport = (): Viewport => {
    'worklet';
    return { scale: scale.get(), x: centerX.get(), y: centerY.get() };
  };

  const setCenter = ({ x, y }: Point, animationMs: number): void => {
    'worklet';
    centerX.set(animateTo(x, animationMs));
    centerY.set(animateTo(y, animationMs));
  };

  const setViewport = (viewport: Viewport, animationMs: number): void => {
    'worklet';
    scale.set(animateTo(viewport.scale, animationMs));
    setCenter(viewport, animationMs);
  };

  const zoomTo: Zoom['zoomTo'] = (requestedScale, focalPoint, animated) => {
    'worklet';
    const { stage } = geometry.get();
    const viewport = zoomViewport(
      getViewport(),
      requestedScale,
      focalPoint ?? { x: stage.width / 2, y: stage.height / 2 },
      geometry.get(),
    );
    setViewport(viewport, animated ? ZOOM_ANIMATION_MS : 0);
    scheduleOnRN(publishScale, viewport.scale);
  };

  return {
    store,
    scale,
    centerX,
    centerY,
    geometry,
    getViewport,
    setCenter,
    setViewport,
    zoomTo,
  };
}

export function selectIsZoomed({
  isPinching,
  targetScale,
}: ZoomState): boolean {
  return isPinching || targetScale > MIN_SCALE;
}

/** Zooms in (1) or out (-1) to the next multiple of 100%. */
export function stepZoom(zoom: Zoom, direction: 1 | -1): void {
  const { targetScale } = zoom.store.getState();
  const nextScale =
    direction > 0 ? Math.floor(targetScale) + 1 : Math.ceil(targetScale) - 1;
  zoom.zoomTo(nextScale, null, true);
}
