import { isEqual } from 'es-toolkit';
import type { StoreApi } from 'zustand/vanilla';
import {
  normalizePosition,
  transferPosition,
  type Clip,
  type Position,
} from './clip';
import type { PlaybackState } from './playbackState';

/** Once playback has run this far from a switch of version, a correction would be a surprising jump. */
const MAX_CORRECTION_DRIFT_MS = 2000;

/** The latest run of clip changes. */
interface Transfer {
  /** Where the playhead was before them. */
  origin: PlaybackState;
  /** Where they left it. */
  resultMs: number;
  correction?: { versionId: string; position: Position };
}

/** Carries the playhead from one version's clip to the next. */
export class PositionTransfer {
  private lastTransfer: Transfer | undefined;

  /** `syncPlayer` sends the position in `store` to the native player. */
  constructor(
    private readonly store: StoreApi<PlaybackState>,
    private readonly syncPlayer: () => void,
  ) {}

  /** A shorter clip clamps the playhead. Unless it moves meanwhile, a longer one restores it. */
  setClip(clip: Clip, versionId?: string): void {
    const state = this.store.getState();
    const transfer =
      this.lastTransfer?.resultMs === state.positionMs
        ? this.lastTransfer
        : { origin: { ...state, versionId: state.versionId ?? versionId } };
    this.applyTransfer(clip, versionId, transfer);
  }

  /** Replaces the position that the switch to `versionId` chose, unless the user has moved since. */
  correctPosition(
    versionId: string,
    mapPosition: (origin: Position) => Position,
  ): void {
    const state = this.store.getState();
    if (!this.lastTransfer || versionId !== state.versionId) {
      return;
    }
    const { origin, resultMs } = this.lastTransfer;
    const correction = { versionId, position: mapPosition(origin) };
    const maxDriftMs = state.isPlaying ? MAX_CORRECTION_DRIFT_MS : 0;
    if (
      Math.abs(state.positionMs - resultMs) <= maxDriftMs &&
      !isEqual(correction, this.lastTransfer.correction)
    ) {
      this.applyTransfer(state.clip, versionId, { origin, correction });
    }
  }

  /** Makes the present position the origin of the next clip change. */
  resetOrigin(): void {
    this.lastTransfer = undefined;
  }

  private applyTransfer(
    clip: Clip,
    versionId: string | undefined,
    { origin, correction }: Omit<Transfer, 'resultMs'>,
  ): void {
    const { store } = this;
    const position =
      correction && correction.versionId === versionId
        ? normalizePosition(clip, correction.position)
        : transferPosition(origin, origin.clip, clip);
    const hasMoved = position.positionMs !== store.getState().positionMs;
    store.setState({
      clip,
      versionId,
      originVersionId: origin.versionId,
      ...position,
    });
    if (hasMoved || !store.getState().isPlaying) {
      this.syncPlayer();
    }
    const resultMs = store.getState().positionMs;
    this.lastTransfer = { origin, correction, resultMs };
  }
}
