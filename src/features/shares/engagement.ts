/** Playback is polled: announcing each report would make every share manager reload. */
export const ENGAGEMENT_REFRESH_MS = 15_000;

/** Anything that was played shows as at least 1%. */
export function getPlayedPercent(fraction: number): number {
  return Math.max(1, Math.round(fraction * 100));
}
