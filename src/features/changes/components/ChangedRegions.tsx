import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { getChangedRegion } from '../../../../domain/notePlacement';
import { BASE_COLORS, MEDIA_COLORS } from '../../../shared/theme/palette';
import { RegionOutline } from '../../annotations/components/RegionOutline';
import type { OverlayProps } from '../../playback/components/stage/StageSurface';
import { useChanges } from '../changesContext';

/** Outlines what differs in a still, while the Changes tab is open or Compare steps through it. It lies exactly over the picture. */
export function ChangedRegions({
  width,
  height,
  scale,
}: OverlayProps): ReactNode {
  const { items, navigator, compared } = useChanges();
  const { isListOpen, selectedItem } = useStore(navigator.store);
  return (
    (isListOpen || (compared && selectedItem)) &&
    items.map(({ change }, index) => {
      const region = getChangedRegion(change);
      return (
        region && (
          <RegionOutline
            key={index}
            scale={scale}
            color={
              change === selectedItem?.change
                ? MEDIA_COLORS.onOverlay
                : BASE_COLORS.dark.needsReview
            }
            bounds={{
              left: region.x * width,
              top: region.y * height,
              width: region.width * width,
              height: region.height * height,
            }}
          />
        )
      );
    })
  );
}
