import { desc, eq, sql } from 'drizzle-orm';
import { groupBy, sortBy, uniqBy } from 'es-toolkit';
import { isListedInGallery } from '../../../../domain/captionFiles';
import { allowsDownload } from '../../../../domain/permissions';
import type { SharedAsset } from '../../../../domain/schemas/shares';
import type { PreviewFacts } from '../../../../domain/shareRules';
import { sortByName } from '../../../../domain/sorting';
import { matchAnyId, type Executor } from '../../platform/database';
import {
  assets,
  versions,
  VERSION_THUMB_KEY,
  VERSION_TITLE,
} from '../assets/tables';
import { media } from '../media/tables';
import { shareAssets, shares, type ShareRow } from './tables';

export interface SharedVersionRow extends Omit<
  SharedAsset,
  'verdict' | 'versions'
> {
  shareId: string;
  folderId: string;
  mediaId: string;
  durationMs: number | null;
  position: number;
  preview: PreviewFacts;
  state: 'visible' | 'trashed' | 'restored';
}

/** For a join of `assets`, `versions` and `media`. */
export const ASSET_FACT_COLUMNS = {
  id: assets.id,
  name: VERSION_TITLE,
  kind: media.kind,
  thumbKey: VERSION_THUMB_KEY,
  versionId: versions.id,
  versionNumber: versions.number,
  isLatest: sql<boolean>`${versions.id} = ${assets.versionId}`,
};

/** Every version that the shares hold, by descending version number. */
export function listSharedVersions(
  executor: Executor,
  shareIds: string[],
): Promise<SharedVersionRow[]> {
  return executor
    .select({
      shareId: shareAssets.shareId,
      folderId: assets.folderId,
      mediaId: media.id,
      durationMs: media.durationMs,
      // A followed folder is ordered by name alone.
      position: sql<number>`case when ${shares.folderId} is null then ${shareAssets.position} else 0 end`,
      preview: {
        kind: media.kind,
        renditions: sql<
          PreviewFacts['renditions']
        >`${media.previews} -> 'renditions'`,
        previewError: media.previewError,
      },
      state: sql<SharedVersionRow['state']>`case
        when ${assets.deleted} or ${versions.deletedAt} is not null then 'trashed'
        when ${shareAssets.hidden} then 'restored'
        else 'visible' end`,
      ...ASSET_FACT_COLUMNS,
    })
    .from(shareAssets)
    .innerJoin(shares, eq(shares.id, shareAssets.shareId))
    .innerJoin(assets, eq(assets.id, shareAssets.assetId))
    .innerJoin(versions, eq(versions.id, shareAssets.versionId))
    .innerJoin(media, eq(media.id, versions.mediaId))
    .where(matchAnyId(shareAssets.shareId, shareIds))
    .orderBy(desc(versions.number));
}

/** Each asset's newest version in `state`, in display order. */
export function selectNewestVersions(
  rows: SharedVersionRow[],
  state: SharedVersionRow['state'],
): SharedVersionRow[] {
  const newestRows = uniqBy(
    rows.filter(row => row.state === state),
    row => `${row.shareId} ${row.id}`,
  );
  return sortBy(sortByName(newestRows), ['position']);
}

/** The version at which visitors open each asset, in display order. */
export async function listSharedAssets(
  executor: Executor,
  shareIds: string[],
): Promise<SharedVersionRow[]> {
  return selectNewestVersions(
    await listSharedVersions(executor, shareIds),
    'visible',
  );
}

/** The shared assets that the share's page lists. */
export async function listGalleryAssets(
  executor: Executor,
  share: ShareRow,
): Promise<SharedVersionRow[]> {
  const rows = await listSharedAssets(executor, [share.id]);
  return rows.filter(({ name, preview }) =>
    isListedInGallery({ name, ...preview }, allowsDownload(share)),
  );
}

/** One share's versions that are not in the Trash, by asset id. */
export function groupLiveVersions(
  rows: SharedVersionRow[],
): Record<string, SharedVersionRow[]> {
  return groupBy(
    rows.filter(row => row.state !== 'trashed'),
    row => row.id,
  );
}
