import { useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { useDevice } from '../../../shared/device/device';
import type { Zoom } from './useZoom';

/** Returns the ref of the view over which a mouse wheel or trackpad zooms. */
export function useWheelZoom(
  { scale, zoomTo }: Zoom,
  isEnabled: boolean,
): RefObject<View | null> {
  const { watchWheel } = useDevice();
  const viewRef = useRef<View>(null);
  useEffect(() => {
    if (isEnabled && viewRef.current) {
      return watchWheel?.(viewRef.current, ({ scaleChange, x, y }) =>
        zoomTo(scale.get() * scaleChange, { x, y }, false),
      );
    }
  }, [isEnabled, watchWheel, scale, zoomTo]);
  return viewRef;
}
