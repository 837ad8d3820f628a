import { endOfDay } from 'date-fns/endOfDay';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import type { Range } from '../../../domain/schemas/filters';

// A filter holds instants, so that a collection has the same assets in every time zone.

/** From the start of the first `YYYY-MM-DD` day to the end of the last, in the device's time zone. */
export function toInstantRange({ min, max }: Range<string>): Range<string> {
  return {
    min: min && parseISO(min).toISOString(),
    max: max && endOfDay(parseISO(max)).toISOString(),
  };
}

export function toDayRange({ min, max }: Range<string>): Range<string> {
  const toDay = (instant: string | null): string | null =>
    instant && formatISO(parseISO(instant), { representation: 'date' });
  return { min: toDay(min), max: toDay(max) };
}
