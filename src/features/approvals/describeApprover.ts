import { compact } from 'es-toolkit';
import type { Approver } from '../../../domain/schemas/approvals';
import { i18n } from '../../i18n';
import { formatAge } from '../../shared/format';
import { VERDICT_STYLES } from '../../shared/ui/verdictStyles';
import {
  ENDED_STYLE,
  formatNearDay,
  PROBLEM_STYLE,
  type StatusLine,
} from './describeRequest';

const t = i18n.getFixedT(null, 'approvals', 'details');

/** Where one approver stands on a request of `versionCount` versions. */
export function describeApprover(
  approver: Approver,
  versionCount: number,
  now: Date,
): StatusLine {
  const { approvedCount, rejectedCount, decidedAt, remindedAt } = approver;
  if (rejectedCount > 0 || approvedCount === versionCount) {
    const verdict = rejectedCount > 0 ? 'rejected' : 'approved';
    const parts = [
      i18n.t(`verdicts.${verdict}`),
      decidedAt && formatAge(decidedAt, 'long', now),
    ];
    return { ...VERDICT_STYLES[verdict], text: compact(parts).join(' · ') };
  }
  const progress =
    approvedCount > 0 &&
    t('approvedSome', { count: approvedCount, total: versionCount });
  if (approver.pendingCount === 0) {
    return { ...ENDED_STYLE, text: progress || t('noAnswer') };
  }
  if (!approver.canDecide) {
    return { ...PROBLEM_STYLE, text: t('noAccess') };
  }
  const mailNote = approver.hasStoppedMail
    ? t('stoppedMail')
    : remindedAt && t('reminded', { day: formatNearDay(remindedAt, now) });
  return {
    ...VERDICT_STYLES.waiting,
    text: compact([progress || t('waiting'), mailNote]).join(' · '),
  };
}
