export type PanelSize = 'enlarged' | 'normal' | 'collapsed';

/** The value of the resize animation at each size. It grows downwards, as a drag does. */
export const PANEL_PROGRESS: Record<PanelSize, number> = {
  enlarged: -1,
  normal: 0,
  collapsed: 1,
};

/** The distance, in points, that the tabs move from the normal size to each other one. */
export interface PanelTravel {
  up: number;
  down: number;
}

const MIN_RESIZE_DISTANCE = 56;

/** The progress after a drag of `distance` points from `size`. */
export function getDragProgress(
  size: PanelSize,
  distance: number,
  { up, down }: PanelTravel,
): number {
  'worklet';
  const startOffset = PANEL_PROGRESS[size] * (size === 'enlarged' ? up : down);
  const offset = startOffset + distance;
  return offset < 0 ? Math.max(-1, offset / up) : Math.min(1, offset / down);
}

/** The size nearest to the end of a drag. Any deliberate drag moves by at least one size. */
export function chooseDraggedSize(
  size: PanelSize,
  distance: number,
  travel: PanelTravel,
): PanelSize {
  'worklet';
  if (Math.abs(distance) <= MIN_RESIZE_DISTANCE) {
    return size;
  }
  const direction = Math.sign(distance);
  const stopsMidway =
    PANEL_PROGRESS[size] === -direction &&
    getDragProgress(size, distance, travel) * direction < 0.5;
  if (stopsMidway) {
    return 'normal';
  }
  return direction < 0 ? 'enlarged' : 'collapsed';
}
