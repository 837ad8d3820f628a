import { useContext, useState } from 'react';
import { useStore } from 'zustand';
import {
  LocalMediaContext,
  useMediaUrlResolver,
} from '../../../shared/api/viewerContext';
import { useDevice } from '../../../shared/device/device';
import type { PlaybackState } from '../engine/playbackState';
import type { Playback } from './usePlayback';
import { useRendition } from './useRendition';
import { useStreamAdmission } from './useStreamAdmission';

interface Source {
  sourceKey: string;
  uri: string;
  isStream: boolean;
}

export interface PlayerSource extends Source {
  /** Identifies the native player. */
  playerIndex: number;
  /** Whether it took over from another player, in place of loading under a cover. */
  isPreloaded: boolean;
}

function useChosenSource(playback: Playback): Source | undefined {
  const { readsSegmentIndex } = useDevice();
  const localUris = useContext(LocalMediaContext);
  const isPlaying = useStore(
    playback.controller.store,
    state => state.isPlaying,
  );
  const resolveMediaUrl = useMediaUrlResolver({ isPlaying });
  const { rendition } = useRendition(playback);
  const isAdmitted = useStreamAdmission(rendition) === 'admitted';
  if (!rendition || !isAdmitted || playback.clipStatus !== 'success') {
    return undefined;
  }
  const { key, label, playlistKey, isWatermarked = false } = rendition;
  const needsPlaylist = !readsSegmentIndex && !localUris.has(key);
  const uri = resolveMediaUrl((needsPlaylist && playlistKey) || key);
  return uri
    ? { sourceKey: key, uri, isStream: label === 'stream' || isWatermarked }
    : undefined;
}

/** Changes with each seek, and is null unless the picture is moving. */
function selectRunIndex(state: PlaybackState): number | null {
  const isRunning =
    state.isPlaying &&
    state.isSourceReady &&
    !state.isBuffering &&
    !state.failedKeys.includes(state.sourceKey ?? '');
  return isRunning ? state.seekCount : null;
}

/**
 * What the native players load. A source that Auto chooses during playback is `next`, and loads in a
 * second player until `activateNext`. Any other change, or any interruption, replaces `active` at once.
 */
export function usePlayerSources(playback: Playback): {
  active?: PlayerSource;
  next?: PlayerSource;
  activateNext: () => void;
} {
  const { controller, version, resolution, programmeId } = playback;
  const { canAutoplay } = useDevice();
  const chosen = useChosenSource(playback);
  const runIndex = useStore(controller.store, selectRunIndex);
  const runId =
    canAutoplay && runIndex !== null
      ? [runIndex, version?.versionId, resolution, programmeId].join()
      : null;
  const [state, setState] = useState({
    source: chosen,
    playerIndex: 0,
    isPreloaded: false,
    runId,
  });
  const { source, playerIndex, isPreloaded } = state;
  const hasChanged = chosen?.uri !== source?.uri;
  const isSameRun = runId !== null && runId === state.runId;
  if (hasChanged && !(chosen && isSameRun)) {
    setState({ source: chosen, playerIndex, isPreloaded: false, runId });
  } else if (runId !== state.runId) {
    setState({ ...state, runId });
  }
  const nextPlayer = { playerIndex: playerIndex + 1, isPreloaded: true };
  return {
    active: source && { ...source, playerIndex, isPreloaded },
    next: hasChanged && chosen ? { ...chosen, ...nextPlayer } : undefined,
    activateNext: () => setState({ source: chosen, ...nextPlayer, runId }),
  };
}
