import type { MediaEvent, MediaHandle } from '../../../shared/device/playback';

/** Phones leave some seeks unreported; the next seek waits no longer than this. */
export const SEEK_TIMEOUT_MS = 800;
/** A seek in a stream waits for an encode, which the next seek would abandon. */
export const STREAM_SEEK_TIMEOUT_MS = 3000;
const READ_POSITION_TIMEOUT_MS = 300;
// Seek targets come back as 32-bit floats of seconds.
const TARGET_TOLERANCE_MS = 1.5;

/** Commands the native player of one source. It keeps one seek in flight, and only the newest waiting. */
export class PlayerDriver {
  isBuffering = false;
  private isLoaded = false;
  private hasPicture = false;
  private inFlightTargetMs: number | null = null;
  private pendingTargetMs: number | null = null;
  /** The last seek target, until playback moves away from it. iOS ignores a seek to it. */
  private pausedTargetMs: number | null = 0;
  /** Null means paused. */
  private requestedSpeed: number | null = null;
  private appliedSpeed: number | null = null;
  private seekTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly handle: MediaHandle,
    private readonly seekTimeoutMs: number,
    private readonly onSeekTimeout?: () => void,
  ) {}

  get isSeeking(): boolean {
    return this.inFlightTargetMs !== null || this.pendingTargetMs !== null;
  }

  /** Whether the player has arrived at the last target. Sound never reports a picture. */
  isSettled(needsPicture: boolean): boolean {
    return (
      this.isLoaded &&
      !this.isSeeking &&
      (!needsPicture || (this.hasPicture && !this.isBuffering))
    );
  }

  /** For a player that another driver has loaded and moved. */
  markLoaded(): void {
    this.isLoaded = true;
    this.hasPicture = true;
    this.pausedTargetMs = null;
  }

  requestSeek(targetMs: number): void {
    this.pendingTargetMs = targetMs;
    this.sendPendingSeek();
  }

  requestPlayPermission(): void {
    this.handle.requestPlayPermission?.();
  }

  /** Null pauses. */
  requestSpeed(speed: number | null): void {
    this.requestedSpeed = speed;
    this.applySpeed();
  }

  /** Null when the player is between positions or does not answer. */
  readPositionMs(): Promise<number | null> {
    if (!this.isLoaded || this.isSeeking) {
      return Promise.resolve(null);
    }
    return new Promise(resolve => {
      const timer = setTimeout(() => resolve(null), READ_POSITION_TIMEOUT_MS);
      this.handle
        .readPositionMs()
        .then(resolve, () => resolve(null))
        .finally(() => clearTimeout(timer));
    });
  }

  handleEvent(event: MediaEvent): void {
    switch (event.type) {
      case 'loaded':
        this.isLoaded = true;
        this.sendPendingSeek();
        this.applySpeed();
        break;
      case 'pictureReady':
        this.hasPicture = true;
        break;
      case 'buffering':
        this.isBuffering = event.isBuffering;
        break;
      case 'seeked':
        if (this.isInFlightTarget(event.targetMs)) {
          this.finishSeek();
        }
        break;
      case 'systemSeek':
        this.pausedTargetMs = null;
        break;
      case 'ended':
        // Android answers a seek to the very end with this event alone.
        this.isBuffering = false;
        this.hasPicture = true;
        this.finishSeek();
        break;
    }
  }

  dispose(): void {
    clearTimeout(this.seekTimer);
  }

  private isInFlightTarget(targetMs: number): boolean {
    return (
      this.inFlightTargetMs !== null &&
      Math.abs(targetMs - this.inFlightTargetMs) <= TARGET_TOLERANCE_MS
    );
  }

  private applySpeed(): void {
    if (!this.isLoaded || this.requestedSpeed === this.appliedSpeed) {
      return;
    }
    this.appliedSpeed = this.requestedSpeed;
    if (this.appliedSpeed === null) {
      this.handle.pause();
    } else {
      this.pausedTargetMs = null;
      this.handle.play(this.appliedSpeed);
    }
  }

  // Before `loaded`, iOS would seek with a tolerance of 100 ms, and Android not at all.
  private sendPendingSeek(): void {
    const targetMs = this.pendingTargetMs;
    if (!this.isLoaded || this.inFlightTargetMs !== null || targetMs === null) {
      return;
    }
    this.pendingTargetMs = null;
    if (targetMs === this.pausedTargetMs) {
      return;
    }
    this.inFlightTargetMs = targetMs;
    this.pausedTargetMs = this.appliedSpeed === null ? targetMs : null;
    this.seekTimer = setTimeout(() => {
      this.finishSeek();
      this.onSeekTimeout?.();
    }, this.seekTimeoutMs);
    this.handle.seek(targetMs);
  }

  private finishSeek(): void {
    clearTimeout(this.seekTimer);
    this.inFlightTargetMs = null;
    this.sendPendingSeek();
  }
}
