import { useState } from 'react';

/** The greatest `height` seen at this `width`: the height without an on-screen keyboard. */
export function useUncoveredHeight(width: number, height: number): number {
  const [largest, setLargest] = useState({ width, height });
  if (width !== largest.width || height > largest.height) {
    setLargest({ width, height });
    return height;
  }
  return largest.height;
}
