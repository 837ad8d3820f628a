import { getFrameAt } from '../../../domain/frames';
import { SimulatedPlayer } from './simulatedPlayer';

const CLOCK_STEP_MS = 5;
const IOS_RATE_DELAY_MS = 100;

/** A simulated player whose clock also runs between progress events, for comparing two of them. */
export class ContinuousPlayer extends SimulatedPlayer {
  /** From `play` until the clock moves. */
  startDelayMs = 0;
  /** The clock's error, as a factor. */
  clockRate = 1;
  pauseCount = 0;
  readonly requestedSpeeds = new Set<number>();
  private isStalled = false;
  private startsAtMs = 0;
  private rate = 1;
  private appliesRateAtMs = 0;
  private playedClockMs: number | null = null;
  private readonly clockTimer = setInterval(
    () => this.advanceClock(),
    CLOCK_STEP_MS,
  );

  get shownFrame() {
    return this.clockMs === this.playedClockMs
      ? getFrameAt(this.clip.timeline, this.clockMs)
      : super.shownFrame;
  }

  play(speed: number) {
    if (this.speed === null) {
      this.startsAtMs = Date.now() + this.startDelayMs;
    }
    // RCTVideo.setRate passes through 1 when it leaves any other rate.
    if (this.platform === 'ios' && this.rate !== 1 && speed !== this.rate) {
      this.appliesRateAtMs = Date.now() + IOS_RATE_DELAY_MS;
    }
    this.rate = speed;
    this.requestedSpeeds.add(speed);
    super.play(speed);
  }

  pause() {
    this.pauseCount += 1;
    this.speed = null;
  }

  setStalled(isStalled: boolean) {
    this.isStalled = isStalled;
    this.emitEvent({ type: 'buffering', isBuffering: isStalled });
  }

  close() {
    clearInterval(this.clockTimer);
    super.close();
  }

  protected tick() {
    this.emitProgress();
  }

  private advanceClock() {
    if (this.isRunning && !this.isStalled && Date.now() > this.startsAtMs) {
      const rate = Date.now() <= this.appliesRateAtMs ? 1 : this.rate;
      this.clockMs = Math.min(
        this.clockMs + CLOCK_STEP_MS * rate * this.clockRate,
        this.clip.durationMs,
      );
      this.playedClockMs = this.clockMs;
      this.stopAtEnd();
    }
  }
}
