import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import { max } from 'date-fns/max';
import { parseISO } from 'date-fns/parseISO';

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
