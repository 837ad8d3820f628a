import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { canHaveCrop } from '../../../../domain/commentRules';
import { useCrop } from '../../comments/session/useCrop';
import { FrameGuides } from '../../guides/components/FrameGuides';
import type { OverlayProps } from '../../playback/components/stage/StageSurface';
import { usePlayer } from '../playerContext';

/** The frame guides of a video or a still. The frame's handle shows only on a paused picture. */
export function PlayerGuides({
  isMovable,
  width,
  height,
}: OverlayProps & { isMovable: boolean }): ReactNode {
  const { version, playback } = usePlayer();
  const { crop, setCrop } = useCrop(version);
  const hasHandle = useStore(
    playback.controller.store,
    ({ isPlaying }) => crop !== null && isMovable && !isPlaying,
  );
  return (
    version &&
    canHaveCrop(version) && (
      <FrameGuides
        width={width}
        height={height}
        zoom={playback.zoom}
        crop={crop}
        onChange={hasHandle ? setCrop : undefined}
      />
    )
  );
}
