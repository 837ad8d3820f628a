import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import { format } from 'date-fns/format';
import { max } from 'date-fns/max';
import { parseISO } from 'date-fns/parseISO';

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
