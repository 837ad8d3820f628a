import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { compact } from 'es-toolkit';
import { formatEmail } from '../../../domain/emailDomain';
import type {
  ApprovalRequest,
  Approver,
} from '../../../domain/schemas/approvals';
import { i18n } from '../../i18n';
import { formatApprovalCounts } from '../../shared/approvalCounts';
import { formatDate } from '../../shared/format';
import type { ColorName } from '../../shared/theme/palette';
import type { IconName } from '../../shared/ui/Icon';
import { VERDICT_STYLES } from '../../shared/ui/verdictStyles';

const t = i18n.getFixedT(null, 'approvals');

const DAYS_PER_WEEK = 7;

export const ENDED_STYLE = { icon: 'history', color: 'inkSoft' } as const;
export const PROBLEM_STYLE = {
  icon: 'error-outline',
  color: 'needsReview',
} as const;

export interface StatusLine {
  icon: IconName;
  color: ColorName;
  text: string;
}

type Person = Pick<Approver, 'email' | 'name'>;

export function formatPersonName({ name, email }: Person): string {
  return name ?? formatEmail(email);
}

/** `Rae Silva`, `Rae Silva and Lee Park`, `Rae Silva and 2 others`. */
export function formatNames(people: Person[]): string {
  const [first = '', second] = people.map(formatPersonName);
  if (people.length > 2) {
    return t('manyNames', { first, count: people.length - 1 });
  }
  return second ? t('twoNames', { first, second }) : first;
}

/** A weekday within a week of `now`, or else the date. */
export function formatNearDay(instant: string, now: Date): string {
  const date = parseISO(instant);
  const dayCount = differenceInCalendarDays(date, now);
  if (dayCount === 0 || dayCount === 1) {
    return t(dayCount === 0 ? 'due.today' : 'due.tomorrow');
  }
  return Math.abs(dayCount) < DAYS_PER_WEEK
    ? format(date, 'EEEE')
    : formatDate(instant, now);
}

/** In this device's time zone, with the time unless that is the end of the day. */
export function describeDueDate(dueAt: string, now: Date): StatusLine {
  const dueDate = parseISO(dueAt);
  const lateDayCount = differenceInCalendarDays(now, dueDate);
  const icon = 'schedule-outline';
  if (dueDate < now) {
    const text =
      lateDayCount > 0
        ? t('due.late', { count: lateDayCount })
        : t('due.overdue');
    return { icon, color: 'rejected', text };
  }
  const day = formatNearDay(dueAt, now);
  const time = format(dueDate, 'HH:mm');
  return {
    icon,
    color: lateDayCount === 0 ? 'needsReview' : 'inkSoft',
    text: time === '23:59' ? t('due.on', { day }) : t('due.at', { day, time }),
  };
}

function describeOpenRequest(
  { approvers, dueAt }: ApprovalRequest,
  now: Date,
): StatusLine {
  const awaited = approvers.filter(({ pendingCount }) => pendingCount > 0);
  const blocked = awaited.filter(({ canDecide }) => !canDecide);
  if (awaited.length === 0) {
    return { ...PROBLEM_STYLE, text: t('status.unavailable') };
  }
  if (blocked.length > 0) {
    return {
      ...PROBLEM_STYLE,
      text: t('status.noAccess', { names: formatNames(blocked) }),
    };
  }
  const names = formatNames(awaited);
  if (!dueAt) {
    return {
      icon: 'schedule-outline',
      color: 'inkSoft',
      text: t('status.waitingFor', { names }),
    };
  }
  const due = describeDueDate(dueAt, now);
  return { ...due, text: `${names} · ${due.text}` };
}

/** Who holds the request up or, once it is signed off, when that was. */
export function describeRequestStatus(
  request: ApprovalRequest,
  now: Date,
): StatusLine {
  const { state, approvers, nextRequestId, decidedAt, createdAt } = request;
  switch (state) {
    case 'cancelled':
      return { ...ENDED_STYLE, text: t('status.cancelled') };
    case 'approved':
      return {
        ...VERDICT_STYLES.approved,
        text: t('status.signedOff', {
          day: formatNearDay(decidedAt ?? createdAt, now),
        }),
      };
    case 'changes_requested': {
      const names = formatNames(
        approvers.filter(({ rejectedCount }) => rejectedCount > 0),
      );
      return {
        ...VERDICT_STYLES.rejected,
        text: t('status.changesRequested', { names }),
      };
    }
    case 'open':
      return nextRequestId
        ? { ...ENDED_STYLE, text: t('status.superseded') }
        : describeOpenRequest(request, now);
  }
}

export function formatRequestTitle({
  versions,
  versionCount,
}: ApprovalRequest): string {
  const name = versions[0]?.name ?? '';
  return versionCount > 1
    ? t('withOtherFiles', { name, count: versionCount - 1 })
    : name;
}

/** `v2 · 2 of 3 approved`. Of several files, it counts the people who approved all. */
export function describeRequestProgress({
  approvers,
  versions,
  versionCount,
}: ApprovalRequest): string {
  return compact([
    versionCount > 1
      ? t('fileCount', { count: versionCount })
      : versions[0] && t('version', { number: versions[0].versionNumber }),
    formatApprovalCounts({
      approvedCount: approvers.filter(
        ({ approvedCount }) => approvedCount === versionCount,
      ).length,
      approverCount: approvers.length,
    }),
  ]).join(' · ');
}
