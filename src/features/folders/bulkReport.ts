import { groupBy } from 'es-toolkit';
import type { ItemResult } from '../../../domain/schemas/common';
import type { Deletion } from '../../../domain/schemas/items';
import { i18n } from '../../i18n';

const MAX_LISTED_NAMES = 3;

/** The error code of an item whose request got no reply. */
export const UNCONFIRMED_CODE = 'unconfirmed';

export interface ReportedItem {
  id: string;
  name: string;
}

export interface BulkReport {
  doneCount: number;
  totalCount: number;
  isUnconfirmed: boolean;
  failures: { reason: string; items: ReportedItem[] }[];
}

export function buildBulkReport(
  items: readonly ReportedItem[],
  results: ItemResult[],
): BulkReport {
  const reasonsById = new Map(
    results.map(({ id, error }) => [id, error?.message]),
  );
  const failedItems = items.filter(item => reasonsById.get(item.id));
  const itemsByReason = groupBy(
    failedItems,
    item => reasonsById.get(item.id) ?? '',
  );
  return {
    doneCount: items.length - failedItems.length,
    totalCount: items.length,
    isUnconfirmed: results.some(
      ({ error }) => error?.code === UNCONFIRMED_CODE,
    ),
    failures: Object.entries(itemsByReason).map(([reason, group]) => ({
      reason,
      items: group,
    })),
  };
}

export function listFailedIds(results: ItemResult[]): string[] {
  return results.filter(result => result.error).map(result => result.id);
}

export function omitFailedItems<Item extends ReportedItem>(
  items: readonly Item[],
  results: ItemResult[],
): Item[] {
  const failedIds = new Set(listFailedIds(results));
  return items.filter(item => !failedIds.has(item.id));
}

type Named = Pick<ReportedItem, 'name'>;

function quoteName({ name }: Named): string {
  return i18n.t('quotedName', { ns: 'folders', name });
}

/** `"Cut.mov"` for one item, `3 items` for several. */
export function formatSubject(items: readonly Named[]): string {
  const [firstItem] = items;
  return firstItem && items.length === 1
    ? quoteName(firstItem)
    : i18n.t('items', { ns: 'folders', count: items.length });
}

/** `"A", "B", "C" and 4 more`. */
export function formatNameList(
  items: readonly Named[],
  maxCount = MAX_LISTED_NAMES,
): string {
  const names = items.slice(0, maxCount).map(quoteName).join(', ');
  const count = items.length - maxCount;
  return count > 0
    ? i18n.t('report.moreNames', { ns: 'folders', names, count })
    : names;
}

export function formatDeletionName({ name, version }: Deletion): string {
  return version
    ? i18n.t('folders:trash.versionName', { name, number: version.number })
    : name;
}
