import axios from 'axios';

/** A weak mobile connection, which is assumed until a measurement shows more. */
export const ASSUMED_BITS_PER_SECOND = 1_000_000;
export const ESTIMATE_LIFETIME_MS = 10 * 60_000;
const PROBE_BYTES = 1_500_000;
const PROBE_TIMEOUT_MS = 1500;

/** Estimates how fast the server's media arrives. Native players report no throughput for a file. */
export class BandwidthMeter {
  private estimate: { bitsPerSecond: number; expiresAtMs: number } | undefined;

  getBitsPerSecond(): number {
    return this.estimate && Date.now() < this.estimate.expiresAtMs
      ? this.estimate.bitsPerSecond
      : ASSUMED_BITS_PER_SECOND;
  }

  clearEstimate(): void {
    this.estimate = undefined;
  }

  /** Times a download of the start of `url`. The result includes latency, so it errs low. */
  async measureBitsPerSecond(
    url: string,
    signal: AbortSignal,
  ): Promise<number> {
    const startMs = Date.now();
    let bitsPerSecond = 0;
    await axios
      .get(url, {
        signal,
        timeout: PROBE_TIMEOUT_MS,
        responseType: 'blob',
        headers: {
          Range: `bytes=0-${PROBE_BYTES - 1}`,
          'Cache-Control': 'no-cache',
        },
        onDownloadProgress: ({ loaded }) => {
          bitsPerSecond = (loaded * 8000) / Math.max(Date.now() - startMs, 1);
        },
      })
      // On a slow connection the timeout ends the probe, and what has arrived is the measurement.
      .catch(() => {});
    if (!signal.aborted) {
      this.estimate = {
        bitsPerSecond,
        expiresAtMs: Date.now() + ESTIMATE_LIFETIME_MS,
      };
    }
    return bitsPerSecond;
  }
}
