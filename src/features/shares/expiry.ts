import { addDays, endOfDay, format, max, parseISO } from 'date-fns';

/** The last instant of a `YYYY-MM-DD` date in this device's time zone. */
export function toExpiryInstant(date: string): string {
  return endOfDay(parseISO(date)).toISOString();
}

export function toExpiryDate(expiresAt: string | null): string | null {
  return expiresAt && format(parseISO(expiresAt), 'yyyy-MM-dd');
}

/** Counts from `now` once `expiresAt` has passed. */
export function extendExpiry(
  expiresAt: string,
  dayCount: number,
  now = new Date(),
): string {
  return endOfDay(
    addDays(max([parseISO(expiresAt), now]), dayCount),
  ).toISOString();
}
