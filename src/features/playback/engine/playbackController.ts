import { createStore, type StoreApi } from 'zustand/vanilla';
import type {
  FrameSeekPoint,
  MediaEvent,
  MediaHandle,
} from '../../../shared/device/playback';
import { FINEST_SCRUB_LEVEL } from '../scrubGeometry';
import {
  getSeekTargetMs,
  isAtEnd,
  locateTime,
  normalizePosition,
  type Clip,
  type Position,
  type TimeRange,
} from './clip';
import { createPlaybackState, type PlaybackState } from './playbackState';
import { PositionTransfer } from './positionTransfer';
import { SourceSession } from './sourceSession';

/** A coarse scrub loads the real frame only once the finger has been still for this long. */
export const SCRUB_DEBOUNCE_MS = 200;

/** The playhead of one asset. It outlives native players, so a change of source keeps frame and pause. */
export class PlaybackController {
  readonly store: StoreApi<PlaybackState>;
  readonly transfer: PositionTransfer;
  /** False while a linked player decides what follows the end. */
  canLoop = true;
  private session: SourceSession | null = null;
  private settings = { speed: 1, isLooping: false };
  private speedFactor = 1;
  private pendingPause = Promise.resolve();
  private scrubTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly seekPoint: FrameSeekPoint,
    clip: Clip,
    start: Position = { positionMs: 0, frame: null },
  ) {
    this.store = createStore(() =>
      createPlaybackState(clip, normalizePosition(clip, start)),
    );
    this.transfer = new PositionTransfer(this.store, () => {
      this.sendSeek();
      this.stopIfAtEnd();
    });
  }

  private get state(): PlaybackState {
    return this.store.getState();
  }

  private get repeatsAtEnd(): boolean {
    return (
      this.state.loopRange !== null || (this.settings.isLooping && this.canLoop)
    );
  }

  get speed(): number {
    return this.settings.speed;
  }

  /** Whether there is no load or seek to wait for. */
  get isSettled(): boolean {
    const { sourceKey, clip } = this.state;
    return (
      sourceKey === null ||
      Boolean(this.session?.driver.isSettled(clip.timeline !== null))
    );
  }

  /**
   * Connects a native player that has begun to load `sourceKey`, or that `isPreloaded` at the playhead.
   * Returns the detach function.
   */
  attachSource(
    handle: MediaHandle,
    sourceKey: string,
    { isStream = false, isPreloaded = false } = {},
  ): () => void {
    const session = new SourceSession(this.store, sourceKey, handle, isStream);
    this.session = session;
    if (isPreloaded) {
      session.driver.markLoaded();
      session.publishStatus();
    } else {
      this.sendSeek();
    }
    this.sendSpeed();
    return () => {
      this.session = null;
      session.close();
    };
  }

  applySettings(settings: { speed: number; isLooping: boolean }): void {
    this.settings = settings;
    this.sendSpeed();
  }

  /** Scales the native player's speed. 0 stops it, while `isPlaying` stays true. */
  setSpeedFactor(speedFactor: number): void {
    this.speedFactor = speedFactor;
    this.sendSpeed();
  }

  /** Takes position and intent from a linked player. Unlike `play`, it never starts over. */
  followPosition(position: Position, isPlaying: boolean): void {
    clearTimeout(this.scrubTimer);
    this.transfer.resetOrigin();
    this.updateIntent({
      isPlaying,
      needsExactFrame: !isPlaying,
      scrubLevel: null,
    });
    this.seekToPosition(normalizePosition(this.state.clip, position));
  }

  /** The native player's clock, or null while it has none. */
  async readClockMs(): Promise<number | null> {
    return (await this.session?.driver.readPositionMs()) ?? null;
  }

  /** From the end, it starts over. */
  play(): void {
    if (isAtEnd(this.state.clip, this.state)) {
      this.seekToTime(0);
    }
    this.updateIntent({ isPlaying: true, needsExactFrame: false });
  }

  /** Resolves once `store` holds the frame that playback stopped on. */
  pause(): Promise<void> {
    if (this.state.isPlaying) {
      this.updateIntent({ isPlaying: false, loopRange: null });
      this.pendingPause = this.snapToFrame();
    }
    return this.pendingPause;
  }

  togglePlayback(): void {
    if (this.state.isPlaying) {
      this.pause();
    } else {
      this.play();
    }
  }

  async pauseAtExactFrame(): Promise<Position> {
    await this.pause();
    this.store.setState({ needsExactFrame: true });
    return { positionMs: this.state.positionMs, frame: this.state.frame };
  }

  /** Pauses on `position`, by its frame if it has one. */
  showPosition(position: Position): void {
    this.transfer.resetOrigin();
    this.updateIntent({
      isPlaying: false,
      loopRange: null,
      needsExactFrame: true,
    });
    this.seekToPosition(normalizePosition(this.state.clip, position));
  }

  async stepFrames(frameCount: number): Promise<void> {
    await this.pause();
    const { positionMs, frame } = this.state;
    if (frame !== null) {
      this.showPosition({ positionMs, frame: frame + frameCount });
    }
  }

  /** Returns the distance moved, which is shorter at the ends. Playing or paused stays as it is. */
  skipTime(offsetMs: number): number {
    const startMs = this.state.positionMs;
    this.store.setState({ loopRange: null });
    this.seekToTime(startMs + offsetMs);
    const distanceMs = this.state.positionMs - startMs;
    this.stopIfAtEnd();
    return distanceMs;
  }

  /** Repeats `range`. Null ends the repetition, and playback carries on. */
  playRange(range: TimeRange | null): void {
    this.store.setState({ loopRange: range });
    if (range) {
      this.seekToTime(range.startMs);
      this.updateIntent({ isPlaying: true });
    }
  }

  updateScrub(timeMs: number, scrubLevel: number): void {
    clearTimeout(this.scrubTimer);
    this.updateIntent({
      seekCount: this.state.seekCount + 1,
      ...locateTime(this.state.clip, timeMs),
      scrubLevel,
      loopRange: null,
    });
    // Each part of a stream that a seek reaches costs an encode.
    const followsFinger = this.session?.isStream
      ? scrubLevel === FINEST_SCRUB_LEVEL
      : scrubLevel > 0;
    if (followsFinger) {
      this.sendSeek();
    } else {
      this.scrubTimer = setTimeout(() => this.sendSeek(), SCRUB_DEBOUNCE_MS);
    }
  }

  finishScrub(): void {
    if (this.state.scrubLevel === null) {
      return;
    }
    clearTimeout(this.scrubTimer);
    this.sendSeek();
    this.stopIfAtEnd();
    this.updateIntent({
      scrubLevel: null,
      needsExactFrame: !this.state.isPlaying,
    });
  }

  handleEvent(event: MediaEvent): void {
    const wasSeeking = this.session?.driver.isSeeking;
    this.session?.handleEvent(event);
    if (event.type === 'systemRequest') {
      if (event.shouldPlay !== this.state.isPlaying) {
        this.togglePlayback();
      }
    } else if (event.type === 'playRefused') {
      this.pause();
    } else if (event.type === 'systemSeek') {
      this.seekToTime(event.positionMs);
    } else if (!wasSeeking && this.state.scrubLevel === null) {
      this.followPlayer(event);
    }
  }

  /** Takes the position from the native player, for events that no command of ours has outdated. */
  private followPlayer(event: MediaEvent): void {
    const { clip, isPlaying, loopRange, completionCount } = this.state;
    if (event.type === 'ended' && isPlaying) {
      if (!this.repeatsAtEnd) {
        this.store.setState({ completionCount: completionCount + 1 });
      }
      this.handleEnd();
    } else if (event.type === 'progress' && isPlaying) {
      if (loopRange && event.positionMs >= loopRange.endMs) {
        this.seekToTime(loopRange.startMs);
      } else {
        this.store.setState(locateTime(clip, event.positionMs));
      }
    }
  }

  private stopIfAtEnd(): void {
    const { clip, isPlaying } = this.state;
    if (isPlaying && isAtEnd(clip, this.state)) {
      this.handleEnd();
    }
  }

  private handleEnd(): void {
    const { clip, loopRange } = this.state;
    // The native player has stopped by itself, and needs a new `play` command to repeat.
    this.session?.driver.requestSpeed(null);
    if (this.repeatsAtEnd) {
      this.seekToTime(loopRange?.startMs ?? 0);
      this.sendSpeed();
    } else {
      this.updateIntent({
        ...locateTime(clip, clip.durationMs),
        isPlaying: false,
      });
    }
  }

  /** The playback clock is not the displayed frame's timestamp, so a pause ends with a seek. */
  private async snapToFrame(): Promise<void> {
    const { seekCount } = this.state;
    const clockMs = await this.readClockMs();
    if (seekCount === this.state.seekCount && !this.state.isPlaying) {
      this.seekToTime(clockMs ?? this.state.positionMs);
    }
  }

  private seekToTime(timeMs: number): void {
    this.seekToPosition(locateTime(this.state.clip, timeMs));
  }

  private seekToPosition(position: Position): void {
    this.store.setState({ ...position, seekCount: this.state.seekCount + 1 });
    this.sendSeek();
  }

  private updateIntent(change: Partial<PlaybackState>): void {
    const startsPlayback = change.isPlaying && !this.state.isPlaying;
    this.store.setState(change);
    this.sendSpeed();
    if (startsPlayback) {
      this.session?.driver.requestPlayPermission();
    }
    this.session?.publishStatus();
  }

  private sendSeek(): void {
    this.session?.driver.requestSeek(
      getSeekTargetMs(this.state.clip, this.state, this.seekPoint),
    );
  }

  private sendSpeed(): void {
    const { isPlaying, scrubLevel } = this.state;
    const speed = this.settings.speed * this.speedFactor;
    this.session?.driver.requestSpeed(
      isPlaying && scrubLevel === null && speed > 0 ? speed : null,
    );
  }
}
