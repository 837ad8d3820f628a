import type {
  MediaEvent,
  MediaPlayerProps,
} from '../../shared/device/playback';
import { attachPlaylist } from './attachPlaylist';
import { isPooledElement } from './videoElementPool';

// `timeupdate` fires only about four times a second.
const PROGRESS_INTERVAL_MS = 50;
const REPAINT_DELAY_MS = 250;
// Chromium skips a seek to the current time. Targets are mid-frame, so this stays on the frame.
const REPAINT_OFFSET_SECONDS = 0.0001;

function isWebKitGtk(): boolean {
  return (
    navigator.vendor.startsWith('Apple') &&
    navigator.userAgent.includes('Linux')
  );
}

/** The end of the buffered range that holds the playhead. */
function getBufferedSeconds({
  buffered,
  currentTime,
}: HTMLVideoElement): number {
  for (let index = buffered.length - 1; index >= 0; index -= 1) {
    if (buffered.start(index) <= currentTime) {
      return buffered.end(index);
    }
  }
  return 0;
}

/** Whether the playhead is unbuffered, with a buffered range somewhere after it. */
function isBeforeBufferedRange(video: HTMLVideoElement): boolean {
  const { buffered, currentTime } = video;
  return (
    buffered.length > 0 &&
    currentTime < buffered.start(buffered.length - 1) &&
    currentTime >= getBufferedSeconds(video)
  );
}

/** One URI loaded in a video element, with the element's events translated to `MediaEvent`s. */
export class VideoElementSource {
  private readonly subscription = new AbortController();
  private progressTimer: ReturnType<typeof setInterval> | undefined;
  private requestedSeekMs: number | null = null;
  private shouldPlay = false;
  private lastPaintAtMs = -Infinity;
  private repaintTimer: ReturnType<typeof setTimeout> | undefined;
  private isRepainting = false;
  private readonly usesMediaSource: boolean;
  private isAwaitingSegment = false;

  constructor(
    private readonly video: HTMLVideoElement,
    { uri, maxBufferMs }: Pick<MediaPlayerProps, 'uri' | 'maxBufferMs'>,
    private readonly emitEvent: (event: MediaEvent) => void,
  ) {
    // Native HLS has no buffer limit, so it is only for Safari on an iPhone, which lacks MediaSource.
    this.usesMediaSource = uri.endsWith('.m3u8') && 'MediaSource' in window;
    const { signal } = this.subscription;
    video.addEventListener(
      // WebKitGTK fails a MediaSource that seeks before its first frame is decoded.
      this.usesMediaSource && isWebKitGtk() ? 'loadeddata' : 'loadedmetadata',
      () => {
        // The first frame is yet to be painted, just ahead of the first seek's.
        this.lastPaintAtMs = Infinity;
        emitEvent({ type: 'loaded' });
      },
      { signal },
    );
    const listeners = {
      loadeddata: () => emitEvent({ type: 'pictureReady' }),
      progress: () => this.emitProgress(),
      seeking: () =>
        emitEvent({ type: 'buffering', isBuffering: !this.isRepainting }),
      waiting: () => emitEvent({ type: 'buffering', isBuffering: true }),
      canplay: () =>
        emitEvent({
          type: 'buffering',
          isBuffering: video.seeking || this.isAwaitingSegment,
        }),
      seeked: () => this.handleSeeked(),
      play: () => this.handlePausedChange(),
      pause: () => this.handlePausedChange(),
      ended: () => emitEvent({ type: 'ended' }),
      error: () => emitEvent({ type: 'failed' }),
    };
    for (const [eventName, listener] of Object.entries(listeners)) {
      video.addEventListener(eventName, listener, { signal });
    }
    if (this.usesMediaSource) {
      const onFailure = (): void => {
        if (!signal.aborted) {
          emitEvent({ type: 'failed' });
        }
      };
      attachPlaylist(video, {
        uri,
        maxBufferMs,
        signal,
        onSegmentBuffered: () => this.repeatSeekOnceBuffered(),
        onFailure,
      }).catch(onFailure);
    } else {
      video.src = uri;
    }
  }

  play(speed: number): void {
    this.shouldPlay = true;
    this.video.playbackRate = speed;
    // The other rejections follow a `pause()` call or an `error` event.
    this.video.play().catch((error: DOMException) => {
      if (error.name === 'NotAllowedError') {
        this.emitEvent({ type: 'playRefused' });
      }
    });
  }

  /** For an element that predates the page's first gesture, as when a link opens the Player. */
  requestPlayPermission(): void {
    const { video } = this;
    // `play()` would rewind an element that has ended.
    if (video.paused && !video.ended && !isPooledElement(video)) {
      video.play().catch(() => {});
      video.pause();
    }
  }

  pause(): void {
    this.shouldPlay = false;
    // Playback paints its last frame just ahead of the next seek's.
    this.lastPaintAtMs = Infinity;
    this.video.pause();
  }

  seek(targetMs: number): void {
    clearTimeout(this.repaintTimer);
    this.isRepainting = false;
    this.requestedSeekMs = targetMs;
    this.video.currentTime = targetMs / 1000;
    this.isAwaitingSegment =
      this.usesMediaSource && isBeforeBufferedRange(this.video);
  }

  /** A paused element keeps its connection open, and a browser allows six to a host. */
  close(): void {
    this.subscription.abort();
    clearInterval(this.progressTimer);
    clearTimeout(this.repaintTimer);
    this.video.removeAttribute('src');
    this.video.load();
  }

  private emitProgress(): void {
    this.emitEvent({
      type: 'progress',
      positionMs: this.video.currentTime * 1000,
      bufferedMs: getBufferedSeconds(this.video) * 1000,
    });
  }

  /** Chromium ends a seek to just before a buffered range on that range's first frame, and stays there. */
  private repeatSeekOnceBuffered(): void {
    if (this.isAwaitingSegment && !isBeforeBufferedRange(this.video)) {
      this.isAwaitingSegment = false;
      this.video.currentTime += REPAINT_OFFSET_SECONDS;
    }
  }

  private handleSeeked(): void {
    if (this.video.seeking || this.isAwaitingSegment) {
      return;
    }
    if (this.isRepainting) {
      this.isRepainting = false;
      this.lastPaintAtMs = performance.now();
      return;
    }
    this.scheduleRepaint();
    const targetMs = this.requestedSeekMs;
    this.requestedSeekMs = null;
    // Safari on iOS sends no `loadeddata` before playback starts.
    this.emitEvent({ type: 'pictureReady' });
    this.emitEvent({ type: 'buffering', isBuffering: false });
    this.emitEvent(
      targetMs === null
        ? { type: 'systemSeek', positionMs: this.video.currentTime * 1000 }
        : { type: 'seeked', targetMs },
    );
    this.emitProgress();
  }

  /**
   * Chromium drops a frame while the compositor has yet to acknowledge the previous one, and a
   * paused video then keeps the older picture. A seek that closely follows a paint is repeated.
   */
  private scheduleRepaint(): void {
    const nowMs = performance.now();
    if (nowMs - this.lastPaintAtMs < REPAINT_DELAY_MS) {
      this.repaintTimer = setTimeout(() => {
        const { paused, seeking, currentTime } = this.video;
        if (paused && !seeking) {
          this.isRepainting = true;
          this.video.currentTime = currentTime + REPAINT_OFFSET_SECONDS;
        }
      }, REPAINT_DELAY_MS);
    }
    this.lastPaintAtMs = nowMs;
  }

  private handlePausedChange(): void {
    const isPlaying = !this.video.paused;
    clearInterval(this.progressTimer);
    if (isPlaying) {
      this.progressTimer = setInterval(
        () => this.emitProgress(),
        PROGRESS_INTERVAL_MS,
      );
    }
    if (isPlaying !== this.shouldPlay && !this.video.ended) {
      this.emitEvent({ type: 'systemRequest', shouldPlay: isPlaying });
    }
  }
}
