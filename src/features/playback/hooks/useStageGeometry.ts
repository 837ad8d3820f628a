import { useLayoutEffect, useMemo } from 'react';
import { fitStagePicture } from '../documentPaging';
import type { Size, StageGeometry } from '../zoomGeometry';
import type { Playback } from './usePlayback';

/** Fits the picture into the given size, and makes that the geometry that zoom and pan work in. */
export function useStageGeometry(
  { picture, zoom }: Playback,
  { width, height }: Size,
): StageGeometry {
  const geometry = useMemo(() => {
    const stage = { width, height };
    return { stage, picture: fitStagePicture(picture, stage) };
  }, [picture, width, height]);
  useLayoutEffect(() => {
    zoom.geometry.set(geometry);
  }, [zoom.geometry, geometry]);
  return geometry;
}
