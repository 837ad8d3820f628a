import { countDaysBetween, toWallClock } from '../../../../domain/dueDates';
import type { TrackedApprover, TrackedRequest } from './pendingAnswers';

// Days and hours are those of the requester's time zone.

const FIRST_REMINDER_HOUR = 9;

/** Whether a reminder would reach them, and they have something to decide. */
export function isAwaited(approver: TrackedApprover): boolean {
  const { route, hasStoppedMail, pendingVersions } = approver;
  const isReachable = route === 'share' ? !hasStoppedMail : route !== null;
  return isReachable && pendingVersions.length > 0;
}

/** An approver gets at most one reminder a day, of any kind. */
export function listRemindableApprovers(
  { approvers, timeZone }: TrackedRequest,
  now: Date,
): TrackedApprover[] {
  return approvers
    .filter(isAwaited)
    .filter(
      ({ remindedAt }) =>
        !remindedAt || countDaysBetween(remindedAt, now, timeZone) > 0,
    );
}

/** The automatic reminder that the approver has yet to get at `now`. */
export function findDueReminder(
  { dueAt, timeZone }: TrackedRequest,
  { askedAt, sentReminder }: TrackedApprover,
  now: Date,
): TrackedApprover['sentReminder'] {
  if (
    !dueAt ||
    countDaysBetween(now, dueAt, timeZone) > 1 ||
    toWallClock(now, timeZone).getUTCHours() < FIRST_REMINDER_HOUR
  ) {
    return null;
  }
  const isLate = now > dueAt;
  const reminder = isLate ? 'approval_late' : 'approval_due';
  // On the day of the request, the only news is that the due date has passed since.
  const hasNews =
    countDaysBetween(askedAt, now, timeZone) > 0 ||
    (isLate && askedAt <= dueAt);
  return hasNews && reminder !== sentReminder ? reminder : null;
}
