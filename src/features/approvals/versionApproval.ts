import { compact } from 'es-toolkit';
import type { Asset, Version } from '../../../domain/schemas/assets';
import { i18n } from '../../i18n';
import {
  findApprovalCounts,
  formatApprovalCounts,
} from '../../shared/approvalCounts';
import { VERDICT_STYLES } from '../../shared/ui/verdictStyles';
import { describeDueDate, type StatusLine } from './describeRequest';

/** `2 of 3 approved`, with the earliest due date while the version is waiting. */
export function describeVersionApproval(
  version: Pick<Version, 'verdict' | 'approval'>,
  now: Date,
): StatusLine | null {
  const { verdict, approval } = version;
  const counts = findApprovalCounts(version);
  if (!approval || (!counts && verdict !== 'waiting')) {
    return null;
  }
  const [dueAt] = compact(
    approval.requests.map(request => !request.isSuperseded && request.dueAt),
  ).sort();
  const text = compact([
    counts
      ? formatApprovalCounts(counts)
      : i18n.t('requested', { ns: 'approvals' }),
    verdict === 'waiting' && dueAt && describeDueDate(dueAt, now).text,
  ]).join(' · ');
  return verdict === 'rejected'
    ? { icon: 'checklist', color: 'inkSoft', text }
    : { ...VERDICT_STYLES[verdict], text };
}

/** The latest request on an earlier version, while the newest has neither a request nor a verdict. */
export function findRequestToRepeat(
  asset: Asset,
): { id: string; versionNumber: number } | undefined {
  if (asset.approval || asset.verdict !== 'waiting') {
    return undefined;
  }
  return asset.olderVersions.flatMap(({ versionNumber, approval }) =>
    (approval?.requests ?? [])
      .filter(({ isSuperseded }) => !isSuperseded)
      .map(({ id }) => ({ id, versionNumber })),
  )[0];
}
