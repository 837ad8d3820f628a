import { useEffect, useEffectEvent } from 'react';
import type { Anchor } from '../../../../domain/schemas/comments';
import { useRevealRequest } from '../../comments/session/useRevealRequest';
import type { Point } from '../../playback/zoomGeometry';
import { usePlayer } from '../playerContext';

const PAN_DURATION_MS = 200;
/** How far a region's pin may be from the stage's centre, as a fraction of the stage. */
const MAX_PIN_OFFSET = 0.35;

function getAnchorCenter({ x, y, w = 0, h = 0 }: Anchor, scale: number): Point {
  const maxOffset = MAX_PIN_OFFSET / scale;
  return {
    x: x + Math.min(w / 2, maxOffset),
    y: y + Math.min(h / 2, maxOffset),
  };
}

/** When the user asks for a comment, pans to its pin and calls `showCommentList`. */
export function useCommentReveal(showCommentList: () => void): void {
  const { zoom } = usePlayer().playback;
  const request = useRevealRequest();
  const revealComment = useEffectEvent((anchor: Anchor | null) => {
    showCommentList();
    if (anchor) {
      const { targetScale } = zoom.store.getState();
      zoom.setCenter(getAnchorCenter(anchor, targetScale), PAN_DURATION_MS);
    }
  });
  useEffect(() => {
    if (request) {
      revealComment(request.anchor);
    }
  }, [request]);
}
