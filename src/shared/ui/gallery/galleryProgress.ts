import { i18n } from '../../../i18n';
import { formatApprovalCounts } from '../../approvalCounts';
import type { GalleryItem } from './galleryItem';

/** Counts the people asked about a single file, or else the approved files. */
export function describeProgress(
  items: Pick<GalleryItem, 'verdict' | 'approval'>[],
): { fraction: number; text: string } {
  const approval = items.length === 1 ? items[0]?.approval : undefined;
  if (approval) {
    return {
      fraction: approval.approvedCount / approval.approverCount,
      text: formatApprovalCounts(approval),
    };
  }
  const total = items.length;
  const approvedCount = items.filter(
    ({ verdict }) => verdict === 'approved',
  ).length;
  const countsPeopleToo = items.some(item => item.approval);
  return {
    fraction: approvedCount / total,
    text: i18n.t(countsPeopleToo ? 'approvedFileCount' : 'approvedCount', {
      approvedCount,
      total,
    }),
  };
}
