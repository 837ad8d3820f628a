import { useContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import type { Programme, Rendition } from '../../../../domain/schemas/media';
import {
  LocalMediaContext,
  useIsOnline,
} from '../../../shared/api/viewerContext';
import { chooseProgramme } from '../programmeChoice';
import { chooseRendition, type PlaybackConditions } from '../renditionChoice';
import type { Playback } from './usePlayback';
import { selectIsZoomed } from './useZoom';

/** The rendition to play now, and what it was chosen from. */
export function useRendition({
  controller,
  zoom,
  version,
  resolution,
  programmeId,
}: Playback): {
  programme: Programme | undefined;
  rendition: Rendition | undefined;
  conditions: PlaybackConditions;
} {
  const isOnline = useIsOnline();
  const localUris = useContext(LocalMediaContext);
  const isZoomed = useStore(zoom.store, selectIsZoomed);
  const playerConditions = useStore(
    controller.store,
    useShallow(state => ({
      displayWidthPx: state.displayWidthPx,
      hasZoomed: state.hasZoomed,
      isInspectingFrame: isZoomed && !state.isPlaying,
      bitsPerSecond: state.bitsPerSecond,
      durationMs: state.clip.durationMs,
      needsExactFrame: state.needsExactFrame,
      loadedKey: state.isSourceReady ? state.sourceKey : null,
      failedKeys: state.failedKeys,
      stalledKeys: state.stalledKeys,
    })),
  );
  const renditions = version?.renditions ?? [];
  const conditions = {
    ...playerConditions,
    resolution,
    isOnline,
    localKeys: renditions
      .concat(version?.programmes?.flatMap(entry => entry.renditions) ?? [])
      .map(({ key }) => key)
      .filter(key => localUris.has(key)),
  };
  const programme =
    version && chooseProgramme(version, programmeId, conditions);
  const rendition = chooseRendition(
    programme?.renditions ?? renditions,
    conditions,
  );
  return { programme, rendition, conditions };
}
