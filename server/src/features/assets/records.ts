import { and, desc, eq, isNull, not, sql, type SQL } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import type { Asset, Version } from '../../../../domain/schemas/assets';
import {
  definePreparedQuery,
  matchAnyId,
  type Executor,
} from '../../platform/database';
import { createNotFoundError } from '../../platform/http/errors';
import type { ProjectAccess } from '../access/projectAccess';
import { matchVisibleAssets, matchVisibleVersions } from '../access/rowFilters';
import { defineScopedQuery, type RowScope } from '../access/scopedQuery';
import { selectSharedTitle } from '../access/shareCoverage';
import { listCaptionTracks } from '../captions/records';
import {
  loadReviewResolver,
  selectReview,
  type StoredReview,
} from '../decisions/selectReview';
import {
  describeProjectReview,
  describeShareReview,
  loadCountedInvitees,
  type Invitee,
} from '../decisions/visibleReviews';
import { media, type MediaRow } from '../media/tables';
import { getOfferedPreviews } from '../media/watermark/markedPreviews';
import type { ShareRow } from '../shares/tables';
import {
  assets,
  VERSION_THUMB_KEY,
  versions,
  type AssetRow,
  type VersionRow,
} from './tables';

interface JoinedRow {
  assets: AssetRow;
  versions: VersionRow;
  media: MediaRow;
  thumbKey: string | null;
  sharedTitle: string;
}

/** A visitor's asset has the title of its `newest` shared version. Without downloads, they read only titles. */
function getVisitorVersionName(
  access: ProjectAccess,
  row: JoinedRow,
  newest: JoinedRow,
): string | null {
  const name =
    (access.permissions.includes('downloadOriginal') && row.versions.name) ||
    row.sharedTitle;
  return name === newest.sharedTitle ? null : name;
}

// The spreads in these records come last: V8 is much slower at adding properties after one.
function toVersionRecord(
  access: ProjectAccess,
  row: JoinedRow,
  newest: JoinedRow,
  review: StoredReview,
  inviteesByShareId: Record<string, Invitee[]>,
): Version {
  const { versions: version, media: mediaRow } = row;
  const { share } = access.viewer;
  const { verdict, approval } = share
    ? describeShareReview(review, share.id, inviteesByShareId[share.id])
    : describeProjectReview(review, access);
  const hasOriginal = access.permissions.includes('downloadOriginal');
  const previews = getOfferedPreviews(access.viewer, mediaRow.previews);
  return {
    storageKey: hasOriginal ? mediaRow.storageKey : null,
    kind: mediaRow.kind,
    mime: mediaRow.mime,
    sizeBytes: mediaRow.sizeBytes,
    durationMs: mediaRow.durationMs,
    width: mediaRow.width,
    height: mediaRow.height,
    thumbKey: row.thumbKey,
    processing: mediaRow.processing,
    progress: mediaRow.progress,
    previewError: mediaRow.previewError,
    versionId: version.id,
    versionNumber: version.number,
    versionName: share
      ? getVisitorVersionName(access, row, newest)
      : version.name,
    formerAssetIds:
      version.formerAssetIds.length > 0 ? version.formerAssetIds : undefined,
    versionCreatedAt: version.createdAt.toISOString(),
    versionUploaderId: access.permissions.includes('viewFields')
      ? version.uploaderId
      : null,
    verdict,
    approval,
    ...previews,
    thumbnails: version.thumbnails ?? previews.thumbnails,
    renditions: previews.renditions.filter(
      rendition => hasOriginal || rendition.label !== 'original',
    ),
  };
}

function toTeamAsset(
  row: AssetRow,
  newest: Version,
  olderVersions: Version[],
): Asset {
  return {
    id: row.id,
    projectId: row.projectId,
    folderId: row.folderId,
    name: row.name,
    status: row.status,
    rating: row.rating,
    tags: row.tags,
    custom: row.custom,
    uploaderId: row.uploaderId,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
    deleted: row.deleted,
    olderVersions,
    ...newest,
  };
}

/** The allow-list for share visitors: the id, the name and the shared versions. The rest is constant. */
function toVisitorAsset(
  row: Pick<AssetRow, 'id' | 'name'>,
  sharedVersion: Version,
  olderVersions: Version[],
  share: ShareRow,
): Asset {
  return {
    ...sharedVersion,
    id: row.id,
    name: row.name,
    projectId: share.projectId,
    folderId: share.id,
    createdAt: sharedVersion.versionCreatedAt,
    updatedAt: sharedVersion.versionCreatedAt,
    olderVersions,
    status: 'none',
    rating: 0,
    tags: [],
    custom: {},
    uploaderId: null,
    deleted: false,
  };
}

const listVersionRows = defineScopedQuery((executor, scope) =>
  executor
    .select({
      assets,
      versions,
      media,
      thumbKey: VERSION_THUMB_KEY,
      review: selectReview(versions.id),
      sharedTitle: scope.viewer.share
        ? selectSharedTitle(scope.viewer.share.id, versions.id)
        : sql<string>`''`,
    })
    .from(assets)
    .innerJoin(versions, eq(versions.assetId, assets.id))
    .innerJoin(media, eq(media.id, versions.mediaId))
    .where(
      and(
        matchAnyId(assets.id, sql.placeholder('assetIds')),
        matchLiveVisibleVersions(scope),
      ),
    )
    .orderBy(desc(versions.number)),
);

/** The live assets among `assetIds`, as `access` may see them. */
export async function listAssetRecords(
  executor: Executor,
  access: ProjectAccess,
  assetIds: string[],
): Promise<Asset[]> {
  const { share } = access.viewer;
  const rows = await listVersionRows(executor, access, { assetIds });
  const tracksByVersionId = await listCaptionTracks(
    executor,
    access,
    rows.filter(row => row.media.kind === 'video').map(row => row.versions.id),
  );
  const resolveReview = await loadReviewResolver(
    executor,
    rows.map(row => row.review),
  );
  const inviteesByShareId = await loadCountedInvitees(
    executor,
    share ? [share] : [],
  );

  return Object.values(groupBy(rows, row => row.assets.id)).flatMap(
    assetRows => {
      const [newest, ...olderVersions] = assetRows.map(row => {
        const version = toVersionRecord(
          access,
          row,
          assetRows[0] ?? row,
          resolveReview(row.review),
          inviteesByShareId,
        );
        const captionTracks = tracksByVersionId[version.versionId];
        return captionTracks ? { captionTracks, ...version } : version;
      });
      if (!assetRows[0] || !newest) {
        return [];
      }
      const { assets: asset, sharedTitle } = assetRows[0];
      return share
        ? toVisitorAsset(
            { id: asset.id, name: sharedTitle },
            newest,
            olderVersions,
            share,
          )
        : toTeamAsset(asset, newest, olderVersions);
    },
  );
}

/** For a join of `assets` and `versions`. */
export function matchLiveVisibleVersions(access: RowScope): SQL | undefined {
  return and(
    matchVisibleAssets(access),
    matchVisibleVersions(access),
    not(assets.deleted),
    isNull(versions.deletedAt),
  );
}

export async function getAssetRecord(
  executor: Executor,
  access: ProjectAccess,
  assetId: string,
): Promise<Asset> {
  const [asset] = await listAssetRecords(executor, access, [assetId]);
  if (!asset) {
    throw createNotFoundError('item');
  }
  return asset;
}

const getProjectIdQuery = definePreparedQuery(executor =>
  executor
    .select({ projectId: assets.projectId })
    .from(assets)
    .where(eq(assets.id, sql.placeholder('assetId')))
    .prepare('find_asset_project'),
);

/** Finds the project to lock or check. It does not check access. */
export async function getAssetProjectId(
  executor: Executor,
  assetId: string,
): Promise<string> {
  const [row] = await getProjectIdQuery(executor).execute({ assetId });
  if (!row) {
    throw createNotFoundError('item');
  }
  return row.projectId;
}
