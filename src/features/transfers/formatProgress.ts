import { compact } from 'es-toolkit';
import { i18n } from '../../i18n';
import { formatBytes } from '../../shared/format';

export function joinDetails(
  details: (string | false | null | undefined)[],
): string {
  return compact(details).join(' · ');
}

/** `412 of 560 MB`, or `900 kB of 560 MB` when the units differ. */
export function formatByteProgress(
  transferredBytes: number,
  totalBytes: number,
): string {
  const total = formatBytes(totalBytes);
  const unit = total.slice(total.indexOf(' '));
  const transferred = formatBytes(transferredBytes).replace(unit, '');
  return i18n.t('transfers:progress.bytesOfTotal', { transferred, total });
}

export function formatTimeLeft(seconds: number | null): string | null {
  if (seconds === null) {
    return null;
  }
  if (seconds <= 55) {
    // Steps of 5 s keep the estimate from flickering.
    const count = seconds <= 10 ? seconds : Math.ceil(seconds / 5) * 5;
    return i18n.t('transfers:progress.secondsLeft', { count });
  }
  const minutes = Math.round(seconds / 60);
  return minutes < 60
    ? i18n.t('transfers:progress.minutesLeft', { count: minutes })
    : i18n.t('transfers:progress.hoursLeft', {
        hours: Math.floor(minutes / 60),
        minutes: minutes % 60,
      });
}
