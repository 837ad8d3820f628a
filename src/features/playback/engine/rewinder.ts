import type { PlaybackController } from './playbackController';

const TICK_MS = 100;
const MAX_REWIND_SPEED = 8;

/** Plays backwards by repeated seeks, since native players have no negative speed. */
export class Rewinder {
  private timer: ReturnType<typeof setInterval> | null = null;
  private speed = 1;
  private expectedPositionMs = 0;

  constructor(private readonly controller: PlaybackController) {}

  /** Starts to rewind, or doubles the speed. */
  async accelerate(): Promise<void> {
    await this.controller.pause();
    if (this.timer === null) {
      this.speed = 1;
      this.expectedPositionMs = this.controller.store.getState().positionMs;
      this.timer = setInterval(() => this.stepBack(), TICK_MS);
    } else {
      this.speed = Math.min(this.speed * 2, MAX_REWIND_SPEED);
    }
  }

  /** Returns whether it was rewinding. */
  stop(): boolean {
    if (this.timer === null) {
      return false;
    }
    clearInterval(this.timer);
    this.timer = null;
    return true;
  }

  private stepBack(): void {
    const { isPlaying, positionMs } = this.controller.store.getState();
    const isOverridden = isPlaying || positionMs !== this.expectedPositionMs;
    if (isOverridden || positionMs === 0) {
      this.stop();
    } else {
      this.expectedPositionMs += this.controller.skipTime(
        -TICK_MS * this.speed,
      );
    }
  }
}
