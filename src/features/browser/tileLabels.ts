import { memoize } from 'es-toolkit';
import type { TFunction } from 'i18next';
import type { ApprovalCounts, Verdict } from '../../../domain/schemas/assets';
import { formatApprovalCounts } from '../../shared/approvalCounts';

/** The texts of tiles. Each is translated once: a translation costs more than rendering a view. */
export interface TileLabels {
  formatMenuLabel(name: string): string;
  formatStatusLabel(name: string, status: string): string;
  formatRatingLabel(name: string, rating: number): string;
  formatConflict(verdict: Exclude<Verdict, 'approved'>): string;
  formatApprovals(counts: ApprovalCounts): string;
  formatVersion(versionNumber: number): string;
  formatOpenComments(count: number): string;
}

/** No translation contains it. */
const NAME_PLACEHOLDER = '\0';

export function createTileLabels(t: TFunction<'browser'>): TileLabels {
  const splitAtName = (translate: (name: string) => string): string[] =>
    translate(NAME_PLACEHOLDER).split(NAME_PLACEHOLDER);
  const menuParts = splitAtName(name => t('tile.actions', { name }));
  const getStatusParts = memoize((status: string) =>
    splitAtName(name => t('tile.editStatus', { name, status })),
  );
  const getRatingParts = memoize((count: number) =>
    splitAtName(name => t('tile.editRating', { name, count })),
  );
  const getApprovalFormatter = memoize((approverCount: number) =>
    memoize((approvedCount: number) =>
      formatApprovalCounts({ approvedCount, approverCount }),
    ),
  );
  return {
    formatApprovals: ({ approvedCount, approverCount }) =>
      getApprovalFormatter(approverCount)(approvedCount),
    formatMenuLabel: name => menuParts.join(name),
    formatStatusLabel: (name, status) => getStatusParts(status).join(name),
    formatRatingLabel: (name, rating) => getRatingParts(rating).join(name),
    formatConflict: memoize((verdict: Exclude<Verdict, 'approved'>) =>
      t(`tile.conflicts.${verdict}`),
    ),
    formatVersion: memoize((number: number) => t('tile.version', { number })),
    formatOpenComments: memoize((count: number) =>
      t('tile.openComments', { count }),
    ),
  };
}
