import { endOfDay } from 'date-fns/endOfDay';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** The last instant of a `YYYY-MM-DD` date in this device's time zone. */
export function toDeadline(date: string): string {
  return endOfDay(parseISO(date)).toISOString();
}

export function toDeadlineDate(deadline: string | null): string | null {
  return deadline && format(parseISO(deadline), 'yyyy-MM-dd');
}
