import { sum } from 'drizzle-orm';
import { groupBy, omit } from 'es-toolkit';
import type { Share, ShareDetails } from '../../../../domain/schemas/shares';
import { buildShareLink } from '../../../../domain/shareRules';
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
import { listHiddenAssets, listSharedAssets } from './sharedAssets';
import { getShareRow } from './shareRows';
import { shareVisits, type ShareRow } from './tables';

function countApprovedAssets(decisions: CurrentDecision[]): number {
  return Object.values(groupBy(decisions, decision => decision.assetId)).filter(
    assetDecisions =>
      resolveVerdict({ decisions: assetDecisions }) === 'approved',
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
  const assetsByShare = groupBy(
    await listSharedAssets(db, shareIds),
    asset => asset.shareId,
  );
  const decisionsByShare = groupBy(
    await listCurrentDecisions(db, shareIds),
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
    return {
      ...omit(row, ['passcodeHash', 'gateVersion', 'revision', 'revokedAt']),
      url: buildShareLink(settings.PUBLIC_URL, row.token),
      state: getShareState(row, clock.now()),
      hasPasscode: row.passcodeHash !== null,
      assetIds: sharedAssets.map(asset => asset.id),
      thumbKey: sharedAssets.find(asset => asset.thumbKey)?.thumbKey ?? null,
      viewCount: viewCounts.get(row.id) ?? 0,
      approvedCount: countApprovedAssets(decisionsByShare[row.id] ?? []),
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

export async function readShareDetails(
  services: Services,
  viewer: UserViewer,
  shareId: string,
): Promise<ShareDetails> {
  const { db } = services;
  const row = await getShareRow(db, shareId);
  await requireProjectAccess(db, viewer, row.projectId, 'manageShares');
  const decisions = await listCurrentDecisions(db, [shareId]);
  const decisionsByAsset = groupBy(decisions, decision => decision.assetId);
  const sharedAssets = await listSharedAssets(db, [shareId]);
  return {
    ...(await buildShareRecord(services, row)),
    assets: sharedAssets.map(asset => ({
      ...omit(asset, ['shareId', 'mediaId']),
      verdict: resolveSharedVerdict(decisionsByAsset[asset.id] ?? []),
    })),
    hiddenAssets: (await listHiddenAssets(db, shareId)).map(asset =>
      omit(asset, ['shareId', 'mediaId']),
    ),
    recipients: await listRecipients(db, row, decisions),
  };
}
