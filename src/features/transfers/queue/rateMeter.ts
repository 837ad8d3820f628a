const WINDOW_MS = 10_000;
const MIN_SPAN_MS = 1000;

/** The transfer rate over a sliding window. */
export class RateMeter {
  private samples: { timeMs: number; totalBytes: number }[] = [];
  private totalBytes = 0;

  /** Returns bytes per second, or null while the samples span too little time. */
  addBytes(byteCount: number, timeMs = Date.now()): number | null {
    this.totalBytes += byteCount;
    const sample = { timeMs, totalBytes: this.totalBytes };
    this.samples = [
      ...this.samples.filter(older => timeMs - older.timeMs <= WINDOW_MS),
      sample,
    ];
    const [oldest = sample] = this.samples;
    const spanMs = timeMs - oldest.timeMs;
    return spanMs < MIN_SPAN_MS
      ? null
      : ((this.totalBytes - oldest.totalBytes) / spanMs) * 1000;
  }
}
