const MAX_STALL_COUNT = 3;
/** A stall that goes on counts again after each interval. */
export const STALL_INTERVAL_MS = 1500;

/** Calls `onLimit` once a source has stalled too often, or for too long. */
export class StallMonitor {
  private stallCount = 0;
  private timer: ReturnType<typeof setInterval> | null = null;

  constructor(private readonly onLimit: () => void) {}

  setStalled(isStalled: boolean): void {
    if (isStalled && this.timer === null) {
      this.timer = setInterval(() => this.countStall(), STALL_INTERVAL_MS);
      this.countStall();
    } else if (!isStalled && this.timer !== null) {
      clearInterval(this.timer);
      this.timer = null;
    }
  }

  private countStall(): void {
    this.stallCount += 1;
    if (this.stallCount === MAX_STALL_COUNT) {
      this.onLimit();
    }
  }
}
