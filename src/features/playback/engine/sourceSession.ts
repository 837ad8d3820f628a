import type { StoreApi } from 'zustand/vanilla';
import type { MediaEvent, MediaHandle } from '../../../shared/device/playback';
import type { PlaybackState } from './playbackState';
import { PlayerDriver } from './playerDriver';
import { StallMonitor } from './stallMonitor';

/** The life of one rendition in the native player: it publishes readiness, stalls and failure. */
export class SourceSession {
  readonly driver: PlayerDriver;
  private readonly stallMonitor: StallMonitor;

  constructor(
    private readonly store: StoreApi<PlaybackState>,
    private readonly sourceKey: string,
    handle: MediaHandle,
  ) {
    this.driver = new PlayerDriver(handle, () => this.publishStatus());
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
      this.store.setState({ bufferedMs: event.bufferedMs });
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
  }

  close(): void {
    this.driver.dispose();
    this.stallMonitor.setStalled(false);
    this.store.setState({
      sourceKey: null,
      isSourceReady: false,
      isBuffering: false,
      bufferedMs: 0,
    });
  }
}
