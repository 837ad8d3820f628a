import { clamp } from 'es-toolkit';

export const CLOCK_CHECK_INTERVAL_MS = 100;

const TRIM_CHECK_COUNT = 4;
// ExoPlayer applies a speed only after the audio that it has queued, so the result is measured later.
const SETTLE_CHECK_COUNT = 3;
const MAX_TRIM = 0.25;
/** ExoPlayer's clock advances in steps of this size. */
const CLOCK_RESOLUTION_MS = 10;
const INAUDIBLE_TRIM_FRACTION = 0.01;

/** Closes a small gap between two running clocks with a short change of speed, where a seek would stall. */
export class DriftCorrector {
  /** How much faster than the leader the follower runs, as a fraction. */
  private trim = 0;
  private remainingCheckCount = 0;

  constructor(private readonly frameMs: number) {}

  /** Call it once per check. `driftMs` is positive when the follower is ahead. */
  recordDrift(driftMs: number, speed: number): void {
    this.remainingCheckCount -= 1;
    const toleranceMs = Math.max(this.frameMs / 2, CLOCK_RESOLUTION_MS * speed);
    if (this.remainingCheckCount === SETTLE_CHECK_COUNT) {
      this.trim = 0;
    } else if (
      this.remainingCheckCount <= 0 &&
      Math.abs(driftMs) > toleranceMs
    ) {
      const playedMs = TRIM_CHECK_COUNT * CLOCK_CHECK_INTERVAL_MS * speed;
      this.trim = clamp(-driftMs / playedMs, -MAX_TRIM, MAX_TRIM);
      this.remainingCheckCount = TRIM_CHECK_COUNT + SETTLE_CHECK_COUNT;
    }
  }

  /** The silent player takes the correction. */
  getSpeedFactor(
    { isLeader, isAudible }: { isLeader: boolean; isAudible: boolean },
    speed: number,
  ): number {
    // iOS plays at 1× for 100 ms on leaving any other rate. A token change makes both players do so.
    const audibleFraction = speed === 1 ? 0 : INAUDIBLE_TRIM_FRACTION;
    return (
      1 +
      (isLeader ? -this.trim : this.trim) * (isAudible ? audibleFraction : 1)
    );
  }
}
