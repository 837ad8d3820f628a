import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { ScrubSheet } from '../../../../../domain/schemas/media';
import { useDebouncedValue } from '../../../../shared/hooks/useDebouncedValue';
import {
  SCRUB_DEBOUNCE_MS,
  type PlaybackController,
} from '../../engine/playbackController';
import { getDetailPage, getDetailPageIndex } from '../../scrubGeometry';
import type { Size } from '../../zoomGeometry';
import { PlayheadTile } from '../stage/PlayheadTile';

interface Props {
  sheet: ScrubSheet;
  controller: PlaybackController;
  size: Size;
}

/** A long video's denser tile. Its image loads once the finger stays within it, so a sweep requests none. */
export function DetailTile({ sheet, controller, size }: Props): ReactNode {
  const pageIndex = useStore(controller.store, ({ scrubLevel, positionMs }) =>
    scrubLevel === null ? null : getDetailPageIndex(sheet, positionMs),
  );
  const isSettled =
    useDebouncedValue(pageIndex, SCRUB_DEBOUNCE_MS) === pageIndex;
  const page =
    isSettled && pageIndex !== null && getDetailPage(sheet, pageIndex);
  return page && <PlayheadTile {...page} controller={controller} size={size} />;
}
