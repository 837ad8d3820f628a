import { sum } from 'drizzle-orm';
import { differenceBy, groupBy, omit, pick, unionBy, uniqBy } from 'es-toolkit';
import { allowsDownload } from '../../../../domain/permissions';
import type {
  HiddenAsset,
  Share,
  ShareDetails,
} from '../../../../domain/schemas/shares';
import { buildShareLink, canReviewMedia } from '../../../../domain/shareRules';
import { getOnlyRow, matchAnyId } from '../../platform/database';
import type { Services } from '../../platform/services';
import { requireProjectAccess } from '../access/projectAccess';
import { getShareState } from '../access/shareState';
import type { UserViewer } from '../access/viewer';
import { listUnshownAssets } from './followedFolders';
import { listReceivedFiles } from './receivedFiles';
import { listCurrentDecisions, listRecipients } from './recipients';
import {
  groupLiveVersions,
  listSharedAssets,
  listSharedVersions,
  selectNewestVersions,
  type SharedVersionRow,
} from './sharedAssets';
import { loadShareReviews, type ReviewLookup } from './shareReviews';
import { getShareRow } from './shareRows';
import { shareVisits, type ShareRow } from './tables';

async function describeShares(
  { db, clock, settings }: Services,
  rows: ShareRow[],
  allSharedAssets: SharedVersionRow[],
  lookUpReview: ReviewLookup,
): Promise<Share[]> {
  const shareIds = rows.map(row => row.id);
  const assetsByShare = groupBy(allSharedAssets, asset => asset.shareId);
  const viewTotals = await db
    .select({
      shareId: shareVisits.shareId,
      total: sum(shareVisits.viewCount).mapWith(Number),
    })
    .from(shareVisits)
    .where(matchAnyId(shareVisits.shareId, shareIds))
    .groupBy(shareVisits.shareId);
  const viewCounts = new Map(viewTotals.map(row => [row.shareId, row.total]));

  return rows.map(row => {
    const sharedAssets = assetsByShare[row.id] ?? [];
    const reviewableAssets = sharedAssets.filter(asset =>
      canReviewMedia(asset.preview, allowsDownload(row)),
    );
    const reviews = reviewableAssets.map(lookUpReview);
    return {
      ...omit(row, [
        'passcodeHash',
        'gateVersion',
        'revision',
        'revokedAt',
        'revokedWith',
      ]),
      url: buildShareLink(settings.PUBLIC_URL, row.token),
      state: getShareState(row, clock.now()),
      paused: row.paused && !row.revokedAt,
      hasPasscode: row.passcodeHash !== null,
      assetIds: sharedAssets.map(asset => asset.id),
      thumbKey: sharedAssets.find(asset => asset.thumbKey)?.thumbKey ?? null,
      viewCount: viewCounts.get(row.id) ?? 0,
      reviewableCount: reviewableAssets.length,
      approvedCount: reviews.filter(({ verdict }) => verdict === 'approved')
        .length,
      approval: reviews.length === 1 ? reviews[0]?.approval : undefined,
      expiresAt: row.expiresAt?.toISOString() ?? null,
      createdAt: row.createdAt.toISOString(),
    };
  });
}

export async function buildShareRecords(
  services: Services,
  rows: ShareRow[],
): Promise<Share[]> {
  const sharedAssets = await listSharedAssets(
    services.db,
    rows.map(row => row.id),
  );
  const lookUpReview = await loadShareReviews(services.db, rows, sharedAssets);
  return describeShares(services, rows, sharedAssets, lookUpReview);
}

export async function buildShareRecord(
  services: Services,
  row: ShareRow,
): Promise<Share> {
  return getOnlyRow(await buildShareRecords(services, [row]));
}

function toAssetFacts(row: SharedVersionRow): Omit<HiddenAsset, 'reason'> {
  return omit(row, [
    'shareId',
    'folderId',
    'mediaId',
    'durationMs',
    'position',
    'preview',
    'state',
  ]);
}

/** The assets of which the share holds versions, but none that visitors see. */
function listHiddenAssets(versionRows: SharedVersionRow[]): HiddenAsset[] {
  const candidates = (['restored', 'trashed'] as const).flatMap(reason =>
    selectNewestVersions(versionRows, reason).map(row => ({
      ...toAssetFacts(row),
      reason,
    })),
  );
  return differenceBy(
    uniqBy(candidates, asset => asset.id),
    versionRows.filter(row => row.state === 'visible'),
    asset => asset.id,
  );
}

export async function readShareDetails(
  services: Services,
  viewer: UserViewer,
  shareId: string,
): Promise<ShareDetails> {
  const { db } = services;
  const row = await getShareRow(db, shareId);
  await requireProjectAccess(db, viewer, row.projectId, 'manageShares');
  const versionRows = await listSharedVersions(db, [shareId]);
  const sharedAssets = selectNewestVersions(versionRows, 'visible');
  const liveRowsByAssetId = groupLiveVersions(versionRows);
  const decisions = await listCurrentDecisions(db, sharedAssets);
  const lookUpReview = await loadShareReviews(db, [row], sharedAssets);
  return {
    ...getOnlyRow(
      await describeShares(services, [row], sharedAssets, lookUpReview),
    ),
    assets: sharedAssets.map(asset => ({
      ...toAssetFacts(asset),
      ...lookUpReview(asset),
      versions: (liveRowsByAssetId[asset.id] ?? []).map(version => ({
        ...pick(version, ['versionId', 'versionNumber', 'kind', 'thumbKey']),
        isHidden: version.state === 'restored',
      })),
    })),
    hiddenAssets: unionBy(
      await listUnshownAssets(db, row),
      listHiddenAssets(versionRows),
      asset => asset.id,
    ),
    receivedFiles: await listReceivedFiles(db, row),
    recipients: await listRecipients(db, row, sharedAssets, decisions),
  };
}
