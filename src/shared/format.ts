import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import prettyBytes from 'pretty-bytes';
import { formatEmail } from '../../domain/emailDomain';
import type { Author } from '../../domain/schemas/assets';
import type { Member } from '../../domain/schemas/members';
import { i18n } from '../i18n';

/** `Jan 12`, with the year when it is not this one. Takes an instant or a `YYYY-MM-DD` date. */
export function formatDate(isoValue: string, now = new Date()): string {
  const date = parseISO(isoValue);
  return format(date, isSameYear(date, now) ? 'MMM d' : 'MMM d, yyyy');
}

function formatRecentDuration(minutes: number): string {
  return minutes < 60
    ? i18n.t('time.minutes', { count: minutes })
    : i18n.t('time.hours', { count: Math.floor(minutes / 60) });
}

/** `now`, `20 min`, `2 h`, `Yesterday`, `Jan 3`. The long form reads `20 min ago`. */
export function formatAge(
  isoValue: string,
  form: 'short' | 'long' = 'short',
  now = new Date(),
): string {
  const date = parseISO(isoValue);
  const minutes = differenceInMinutes(now, date);
  if (minutes < 1) {
    return i18n.t(form === 'short' ? 'time.now' : 'time.justNow');
  }
  if (minutes < 24 * 60) {
    const duration = formatRecentDuration(minutes);
    return form === 'short' ? duration : i18n.t('time.ago', { duration });
  }
  return isSameDay(date, subDays(now, 1))
    ? i18n.t('time.yesterday')
    : formatDate(isoValue, now);
}

/** The time until something deleted can no longer be restored. */
export function formatDaysLeft(purgeAt: string): string {
  const dayCount = Math.ceil(differenceInHours(purgeAt, Date.now()) / 24);
  return i18n.t('folders:trash.daysLeft', { count: Math.max(1, dayCount) });
}

export function formatBytes(sizeBytes: number): string {
  return prettyBytes(sizeBytes);
}

/** `42%`. Unfinished work never reads 100%. */
export function formatProgressPercent(progress: number): string {
  return i18n.t('processing.percent', {
    percent: Math.min(Math.round(progress * 100), 99),
  });
}

/** `Processing 42%`, or only `label` while the media's `progress` is unknown. */
export function formatProcessing(
  progress: number | null,
  label: string = i18n.t('processing.label'),
): string {
  return progress === null
    ? label
    : i18n.t('processing.labelWithPercent', {
        label,
        percent: formatProgressPercent(progress),
      });
}

export function formatAuthorName({
  authorName,
  authorIsGuest,
}: Author): string {
  if (!authorName) {
    return i18n.t('deletedUser');
  }
  return authorIsGuest ? i18n.t('guestName', { name: authorName }) : authorName;
}

/** An invited person has only an address. */
export function formatMemberName({ displayName, email }: Member): string {
  return displayName || formatEmail(email);
}
