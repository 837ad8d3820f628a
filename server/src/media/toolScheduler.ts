// A viewer waits for a tool of up to this niceness.
const MAX_FOREGROUND_NICENESS = 1;
const MIN_BACKGROUND_NICENESS = 10;
const CORES_PER_FOREGROUND_TOOL = 4;
// Under a crowd, the foreground never ends unless the renditions make progress.
export const MAX_SUSPENSION_MS = 3000;

interface RunningTool {
  niceness: number;
  sendSignal(signal: 'STOP' | 'CONT'): void;
}

/**
 * Suspends the background tools while foreground ones can use every core. With niceness alone, they
 * took a quarter of two cores from a viewer's seek.
 */
export class ToolScheduler {
  private readonly tools = new Set<RunningTool>();
  private isSaturated = false;
  private isSuspended = false;
  private resumeTimer: NodeJS.Timeout | undefined;

  constructor(private readonly coreCount: number) {}

  /** Returns the function to call when the tool has exited. */
  registerTool(tool: RunningTool): () => void {
    this.tools.add(tool);
    this.updateSuspension();
    return () => {
      this.tools.delete(tool);
      this.updateSuspension();
    };
  }

  private updateSuspension(): void {
    const foreground = [...this.tools].filter(
      ({ niceness }) => niceness <= MAX_FOREGROUND_NICENESS,
    );
    const wasSaturated = this.isSaturated;
    this.isSaturated =
      foreground.length * CORES_PER_FOREGROUND_TOOL >= this.coreCount;
    if (this.isSaturated && !wasSaturated) {
      this.isSuspended = true;
      this.resumeTimer = setTimeout(
        () => this.resumeBackground(),
        MAX_SUSPENSION_MS,
      );
    }
    if (!this.isSaturated) {
      this.resumeBackground();
    } else if (this.isSuspended) {
      this.signalBackground('STOP');
    }
  }

  private resumeBackground(): void {
    clearTimeout(this.resumeTimer);
    if (this.isSuspended) {
      this.isSuspended = false;
      this.signalBackground('CONT');
    }
  }

  private signalBackground(signal: 'STOP' | 'CONT'): void {
    for (const tool of this.tools) {
      if (tool.niceness >= MIN_BACKGROUND_NICENESS) {
        tool.sendSignal(signal);
      }
    }
  }
}
