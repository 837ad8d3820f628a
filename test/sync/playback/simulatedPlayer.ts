import { vi } from 'vitest';
import { getFrameStartMs } from '../../../domain/frames';
import type { Clip } from '../../../src/features/playback/engine/clip';
import { PlaybackController } from '../../../src/features/playback/engine/playbackController';
import type { MediaEvent } from '../../../src/shared/device/playback';

export const PLATFORMS = ['ios', 'android', 'web'] as const;
type Platform = (typeof PLATFORMS)[number];

export const STREAM_KEY = 'stream/index.m3u8';
const LOAD_MS = 40;
const PROGRESS_INTERVAL_MS = 50;

export function createConstantClip(
  rateNumerator: number,
  rateDenominator: number,
  frameCount: number,
  firstFrameMs = 0,
): Clip {
  return {
    durationMs: Math.round(
      firstFrameMs + (frameCount * 1000 * rateDenominator) / rateNumerator,
    ),
    timeline: {
      rateNumerator,
      rateDenominator,
      frameCount,
      firstFrameMs,
      frameTimesKey: null,
      frameTimesMs: null,
      startTimecode: null,
      dropFrame: false,
    },
  };
}

/**
 * A native player with one platform's rounding and events, as react-native-video's source has them.
 * Which frame each platform shows for a time is an assumption that only a device can confirm.
 */
export class SimulatedPlayer {
  readonly seekTargetsMs: number[] = [];
  maxConcurrentSeekCount = 0;
  clockMs = 0;
  speed: number | null = null;
  seekDurationMs = 30;
  bufferAheadMs = Infinity;
  reportsSeeks = true;
  answersPositionReads = true;
  private concurrentSeekCount = 0;
  private isLoaded = false;
  private readonly progressTimer: ReturnType<typeof setInterval>;

  constructor(
    protected readonly platform: Platform,
    protected readonly clip: Clip,
    readonly emitEvent: (event: MediaEvent) => void,
  ) {
    this.progressTimer = setInterval(() => this.tick(), PROGRESS_INTERVAL_MS);
    setTimeout(() => this.finishLoad(), LOAD_MS);
  }

  get shownFrame() {
    const { timeline } = this.clip;
    let [low, high] = [0, timeline.frameCount - 1];
    while (low < high) {
      const middle = Math.ceil((low + high) / 2);
      [low, high] =
        getFrameStartMs(timeline, middle) <= this.clockMs
          ? [middle, high]
          : [low, middle - 1];
    }
    // ExoPlayer drops every frame that is stamped before the target.
    const isDropped =
      this.platform === 'android' &&
      getFrameStartMs(timeline, low) < this.clockMs - 1e-6;
    return Math.min(low + Number(isDropped), timeline.frameCount - 1);
  }

  play(speed: number) {
    this.speed = speed;
  }

  pause() {
    // The clock runs on a little past the last progress event.
    this.clockMs +=
      this.speed === null || this.concurrentSeekCount > 0 ? 0 : 47;
    this.speed = null;
  }

  readPositionMs() {
    return this.answersPositionReads
      ? Promise.resolve(Math.round(Math.fround(this.clockMs / 1000) * 1000))
      : new Promise<number>(() => {});
  }

  seek(targetMs: number) {
    if (!this.isLoaded) {
      throw new Error(`seek(${targetMs}) was called before the source loaded`);
    }
    this.seekTargetsMs.push(targetMs);
    const nativeMs = this.toNativeMs(targetMs);
    if (this.platform === 'ios' && nativeMs === this.clockMs) {
      return;
    }
    this.concurrentSeekCount += 1;
    this.maxConcurrentSeekCount = Math.max(
      this.maxConcurrentSeekCount,
      this.concurrentSeekCount,
    );
    if (this.platform !== 'ios') {
      setTimeout(() =>
        this.emitEvent({ type: 'buffering', isBuffering: true }),
      );
    }
    setTimeout(() => this.finishSeek(targetMs, nativeMs), this.seekDurationMs);
  }

  close() {
    clearInterval(this.progressTimer);
  }

  private toNativeMs(targetMs: number) {
    const seconds = Math.fround(targetMs / 1000);
    return {
      ios: Math.round(seconds * 1000),
      android: Math.round(Math.fround(seconds * 1000)),
      web: targetMs,
    }[this.platform];
  }

  private finishLoad() {
    this.isLoaded = true;
    const pictureEvents = this.clip.timeline ? [{ type: 'pictureReady' }] : [];
    const events =
      this.platform === 'android'
        ? [...pictureEvents, { type: 'loaded' }]
        : [{ type: 'loaded' }, ...pictureEvents];
    events.forEach(event => this.emitEvent(event));
  }

  private finishSeek(targetMs: number, nativeMs: number) {
    this.concurrentSeekCount -= 1;
    this.clockMs = nativeMs;
    const bufferEnd = { type: 'buffering', isBuffering: false };
    const seeked = {
      type: 'seeked',
      targetMs: this.platform === 'android' ? nativeMs : targetMs,
    };
    const events = {
      ios: [seeked],
      android: this.speed === null ? [seeked, bufferEnd] : [bufferEnd, seeked],
      web: [bufferEnd, seeked],
    }[this.platform];
    events
      .filter(event => this.reportsSeeks || event !== seeked)
      .forEach(event => this.emitEvent(event));
  }

  protected get isRunning() {
    return this.speed !== null && this.concurrentSeekCount === 0;
  }

  protected tick() {
    const { isRunning } = this;
    if (isRunning) {
      this.clockMs = Math.min(
        this.clockMs + PROGRESS_INTERVAL_MS * this.speed,
        this.clip.durationMs,
      );
    }
    this.emitProgress();
    if (isRunning) {
      this.stopAtEnd();
    }
  }

  // During a seek this reports the old position. Android also polls while paused.
  protected emitProgress() {
    if (this.speed !== null || this.platform === 'android') {
      this.emitEvent({
        type: 'progress',
        positionMs: this.clockMs,
        bufferedMs: Math.min(
          this.clockMs + this.bufferAheadMs,
          this.clip.durationMs,
        ),
      });
    }
  }

  protected stopAtEnd() {
    if (this.clockMs === this.clip.durationMs) {
      this.speed = null;
      this.emitEvent({ type: 'ended' });
    }
  }
}

export function advanceTime(durationMs = 200) {
  return vi.advanceTimersByTimeAsync(durationMs);
}

export function attachPlayer(
  controller: PlaybackController,
  platform: Platform,
  sourceKey = '720p.mp4',
) {
  const player = new SimulatedPlayer(
    platform,
    controller.store.getState().clip,
    event => controller.handleEvent(event),
  );
  const detachSource = controller.attachSource(player, sourceKey, {
    isStream: sourceKey === STREAM_KEY,
  });
  const detachPlayer = () => {
    player.close();
    detachSource();
  };
  return { player, detachPlayer };
}

/** A controller whose source has loaded. Needs fake timers. */
export async function openClip(
  platform: Platform,
  clip: Clip,
  sourceKey?: string,
) {
  const controller = new PlaybackController(
    platform === 'android' ? 'start' : 'middle',
    clip,
  );
  const { player, detachPlayer } = attachPlayer(
    controller,
    platform,
    sourceKey,
  );
  await advanceTime();
  player.seekTargetsMs.length = 0;
  return {
    controller,
    player,
    detachPlayer,
    getState: controller.store.getState,
  };
}
