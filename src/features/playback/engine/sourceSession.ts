import type { StoreApi } from 'zustand/vanilla';
import type { MediaEvent, MediaHandle } from '../../../shared/device/playback';
import type { PlaybackState } from './playbackState';
import {
  PlayerDriver,
  SEEK_TIMEOUT_MS,
  STREAM_SEEK_TIMEOUT_MS,
} from './playerDriver';
import { StallMonitor } from './stallMonitor';

const BUFFER_RESERVE_MS = 4000;
// A rendition's tracks can end slightly before the clip does.
const BUFFER_END_TOLERANCE_MS = 250;
/** iOS reports no buffer while paused, so a source that stays paused this long counts as buffered. */
export const PAUSED_BUFFERING_MS = 2000;

/** The life of one rendition in the native player: it publishes readiness, stalls and failure. */
export class SourceSession {
  readonly driver: PlayerDriver;
  private readonly stallMonitor: StallMonitor;
  private pauseTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly store: StoreApi<PlaybackState>,
    private readonly sourceKey: string,
    handle: MediaHandle,
    readonly isStream: boolean,
  ) {
    this.driver = new PlayerDriver(
      handle,
      isStream ? STREAM_SEEK_TIMEOUT_MS : SEEK_TIMEOUT_MS,
      () => this.publishStatus(),
    );
    this.stallMonitor = new StallMonitor(() =>
      store.setState(({ stalledKeys }) => ({
        stalledKeys: [...stalledKeys, sourceKey],
      })),
    );
    store.setState({ sourceKey });
  }

  handleEvent(event: MediaEvent): void {
    this.driver.handleEvent(event);
    if (event.type === 'failed') {
      this.store.setState(({ failedKeys }) => ({
        failedKeys: [...failedKeys, this.sourceKey],
      }));
    } else if (event.type === 'progress') {
      this.publishBuffer(event.positionMs, event.bufferedMs);
    } else {
      this.publishStatus();
    }
  }

  publishStatus(): void {
    const { driver } = this;
    const { clip, isPlaying, isSourceReady } = this.store.getState();
    this.store.setState({
      isBuffering: driver.isBuffering,
      isSourceReady: isSourceReady || driver.isSettled(clip.timeline !== null),
    });
    this.stallMonitor.setStalled(
      isPlaying && isSourceReady && driver.isBuffering && !driver.isSeeking,
    );
    this.restartPauseTimer();
  }

  close(): void {
    this.driver.dispose();
    clearTimeout(this.pauseTimer);
    this.stallMonitor.setStalled(false);
    this.store.setState({
      sourceKey: null,
      isSourceReady: false,
      isBuffering: false,
      hasSpareBandwidth: false,
      bufferedMs: 0,
    });
  }

  private publishBuffer(positionMs: number, bufferedMs: number): void {
    const { clip, isSourceReady, isPlaying, hasSpareBandwidth } =
      this.store.getState();
    const requiredMs = Math.min(
      positionMs + BUFFER_RESERVE_MS,
      clip.durationMs - BUFFER_END_TOLERANCE_MS,
    );
    this.store.setState({
      bufferedMs,
      hasSpareBandwidth:
        (isSourceReady && bufferedMs >= requiredMs) ||
        (hasSpareBandwidth && !isPlaying),
    });
  }

  private restartPauseTimer(): void {
    clearTimeout(this.pauseTimer);
    const { isSourceReady, isPlaying, isBuffering } = this.store.getState();
    if (isSourceReady && !isPlaying && !isBuffering) {
      this.pauseTimer = setTimeout(
        () => this.store.setState({ hasSpareBandwidth: true }),
        PAUSED_BUFFERING_MS,
      );
    }
  }
}
