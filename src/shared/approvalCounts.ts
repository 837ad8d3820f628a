import type { ApprovalCounts, Version } from '../../domain/schemas/assets';
import { i18n } from '../i18n';

/** Undefined with no request, and for a reviewer whose counts would leave approvers out. */
export function findApprovalCounts({
  approval,
}: Pick<Version, 'approval'>): ApprovalCounts | undefined {
  return approval?.requests.some(request => request.hasHiddenApprovers)
    ? undefined
    : approval;
}

/** `2 of 3 approved`, counting people. */
export function formatApprovalCounts({
  approvedCount,
  approverCount,
}: ApprovalCounts): string {
  return i18n.t('approvedCount', { approvedCount, total: approverCount });
}
