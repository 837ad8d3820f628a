import type { MediaEvent, MediaHandle } from '../../../shared/device/playback';
import type { PlaybackController } from './playbackController';
import { PlayerDriver } from './playerDriver';

/** How far ahead of the playhead the next source waits. It doubles each time that proves too little. */
const INITIAL_LEAD_MS = 1000;
// A progress event's interval, plus the render that starts the next source.
const SWITCH_LATENCY_MS = 60;
// After a late progress event, a switch would play this much again.
const MAX_REPEAT_MS = 150;
// The playing source covers the wait, so a slow seek need not be taken for an unreported one.
const SEEK_TIMEOUT_MS = 10_000;

/** Holds a second native player paused ahead of the playhead, so that it can take over with no gap. */
export class SourcePreload {
  private readonly driver: PlayerDriver;
  private leadMs = INITIAL_LEAD_MS;
  /** Infinity until the source has loaded, and if the clip ends too soon. */
  private targetMs = Infinity;
  private readonly unsubscribe: () => void;

  /** `onTargetReached` is called once, when playback arrives where the player waits. */
  constructor(
    private readonly controller: PlaybackController,
    handle: MediaHandle,
    private readonly sourceKey: string,
    private readonly onTargetReached: () => void,
  ) {
    this.driver = new PlayerDriver(handle, SEEK_TIMEOUT_MS);
    this.unsubscribe = controller.store.subscribe(() => this.checkTarget());
  }

  handleEvent(event: MediaEvent): void {
    this.driver.handleEvent(event);
    if (event.type === 'loaded') {
      this.seekAhead();
    } else if (event.type === 'failed') {
      this.controller.store.setState(({ failedKeys }) => ({
        failedKeys: [...failedKeys, this.sourceKey],
      }));
    }
  }

  close(): void {
    this.unsubscribe();
    this.driver.dispose();
  }

  private checkTarget(): void {
    const { store, speed } = this.controller;
    const { clip, positionMs } = store.getState();
    const remainingMs = (this.targetMs - positionMs) / speed;
    if (remainingMs > SWITCH_LATENCY_MS) {
      return;
    }
    if (!this.driver.isSettled(clip.timeline !== null)) {
      this.leadMs *= 2;
      this.seekAhead();
    } else if (remainingMs < -MAX_REPEAT_MS) {
      this.seekAhead();
    } else {
      this.close();
      this.onTargetReached();
    }
  }

  private seekAhead(): void {
    const { store, speed } = this.controller;
    const { clip, positionMs } = store.getState();
    const timeMs = positionMs + speed * this.leadMs;
    if (timeMs >= clip.durationMs) {
      this.targetMs = Infinity;
      return;
    }
    this.targetMs = timeMs;
    this.driver.requestSeek(this.targetMs);
  }
}
