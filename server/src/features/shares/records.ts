import { sum } from 'drizzle-orm';
import { differenceBy, groupBy, omit, pick, uniqBy } from 'es-toolkit';
import { allowsDownload } from '../../../../domain/permissions';
import type {
  HiddenAsset,
  Share,
  ShareDetails,
} from '../../../../domain/schemas/shares';
import { buildShareLink, canReviewMedia } from '../../../../domain/shareRules';
import { resolveVerdict } from '../../../../domain/verdict';
import { getOnlyRow, matchAnyId } from '../../platform/database';
import type { Services } from '../../platform/services';
import { requireProjectAccess } from '../access/projectAccess';
import { getShareState } from '../access/shareState';
import type { UserViewer } from '../access/viewer';
import {
  listCurrentDecisions,
  listRecipients,
  type CurrentDecision,
} from './recipients';
import {
  groupLiveVersions,
  listSharedAssets,
  listSharedVersions,
  selectNewestVersions,
  type SharedVersionRow,
} from './sharedAssets';
import { getShareRow } from './shareRows';
import { shareVisits, type ShareRow } from './tables';

function countApprovedAssets(
  assets: SharedVersionRow[],
  decisions: CurrentDecision[],
): number {
  const decisionsByAsset = groupBy(decisions, decision => decision.assetId);
  return assets.filter(
    ({ id }) =>
      resolveVerdict({ decisions: decisionsByAsset[id] ?? [] }) === 'approved',
  ).length;
}

function resolveSharedVerdict(
  decisions: CurrentDecision[],
): ShareDetails['assets'][number]['verdict'] {
  const verdict = resolveVerdict({ decisions });
  return verdict === 'waiting' ? null : verdict;
}

export async function buildShareRecords(
  { db, clock, settings }: Services,
  rows: ShareRow[],
): Promise<Share[]> {
  const shareIds = rows.map(row => row.id);
  const allSharedAssets = await listSharedAssets(db, shareIds);
  const assetsByShare = groupBy(allSharedAssets, asset => asset.shareId);
  const decisionsByShare = groupBy(
    await listCurrentDecisions(db, allSharedAssets),
    decision => decision.shareId ?? '',
  );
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
    return {
      ...omit(row, ['passcodeHash', 'gateVersion', 'revision', 'revokedAt']),
      url: buildShareLink(settings.PUBLIC_URL, row.token),
      state: getShareState(row, clock.now()),
      hasPasscode: row.passcodeHash !== null,
      assetIds: sharedAssets.map(asset => asset.id),
      thumbKey: sharedAssets.find(asset => asset.thumbKey)?.thumbKey ?? null,
      viewCount: viewCounts.get(row.id) ?? 0,
      reviewableCount: reviewableAssets.length,
      approvedCount: countApprovedAssets(
        reviewableAssets,
        decisionsByShare[row.id] ?? [],
      ),
      expiresAt: row.expiresAt?.toISOString() ?? null,
      createdAt: row.createdAt.toISOString(),
    };
  });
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
  const decisionsByAsset = groupBy(decisions, decision => decision.assetId);
  return {
    ...(await buildShareRecord(services, row)),
    assets: sharedAssets.map(asset => ({
      ...toAssetFacts(asset),
      verdict: resolveSharedVerdict(decisionsByAsset[asset.id] ?? []),
      versions: (liveRowsByAssetId[asset.id] ?? []).map(version => ({
        ...pick(version, ['versionId', 'versionNumber', 'kind', 'thumbKey']),
        isHidden: version.state === 'restored',
      })),
    })),
    hiddenAssets: listHiddenAssets(versionRows),
    recipients: await listRecipients(db, row, sharedAssets, decisions),
  };
}
