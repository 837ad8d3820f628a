import { memoize } from 'es-toolkit';

const DAY_MS = 24 * 3_600_000;

const getClockFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    }),
);

/** A date whose UTC fields are what a clock in `timeZone` shows at `instant`, to the minute. */
export function toWallClock(instant: Date, timeZone: string): Date {
  const [month = 1, day, year = 0, hour = 0, minute] = (
    getClockFormat(timeZone).format(instant).match(/\d+/g) ?? []
  ).map(Number);
  // Some engines write midnight as hour 24.
  return new Date(Date.UTC(year, month - 1, day, hour % 24, minute));
}

/** How many midnights of `timeZone` lie between the two. Negative if `to` is the earlier. */
export function countDaysBetween(
  from: Date,
  to: Date,
  timeZone: string,
): number {
  const getDayIndex = (instant: Date): number =>
    Math.floor(toWallClock(instant, timeZone).getTime() / DAY_MS);
  return getDayIndex(to) - getDayIndex(from);
}

/** `Friday 15 January`. Unless `dueAt` ends that day, `Friday 15 January, 14:00 (Europe/Oslo)`. */
export function formatDueDate(dueAt: Date, timeZone: string): string {
  const wallClock = toWallClock(dueAt, timeZone);
  const formatPart = (options: Intl.DateTimeFormatOptions): string =>
    wallClock.toLocaleDateString('en-US', { ...options, timeZone: 'UTC' });
  const day = `${formatPart({ weekday: 'long' })} ${wallClock.getUTCDate()} ${formatPart({ month: 'long' })}`;
  const time = wallClock.toISOString().slice(11, 16);
  return time === '23:59'
    ? day
    : `${day}, ${time} (${timeZone.replace(/_/g, ' ')})`;
}
