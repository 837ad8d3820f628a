import { and, eq, sql, type SQL } from 'drizzle-orm';
import { groupBy, maxBy, partition, xorBy } from 'es-toolkit';
import type { AssetFields, FieldTimes } from '../../../../domain/fieldPatch';
import type { EditTarget, Status } from '../../../../domain/schemas/assets';
import type { ErrorBody, ItemResult } from '../../../../domain/schemas/common';
import { getVerdictStatus, resolveVerdict } from '../../../../domain/verdict';
import { matchAnyId, type Executor } from '../../platform/database';
import { createNotFoundError } from '../../platform/http/errors';
import {
  loadReviewResolver,
  selectRequestIds,
  type CountedRequest,
} from '../decisions/selectReview';
import {
  loadDecisions,
  saveDecisions,
  type StoredDecision,
} from '../decisions/storedDecisions';
import { buildFieldSearchKey } from '../fields/customValues';
import { listFieldRows } from '../fields/records';
import type { AuthorizedWrite } from '../writing/writeProject';
import { matchLiveVisibleVersions } from './records';
import { assets, versions } from './tables';

export interface EditableAsset extends AssetFields {
  assetId: string;
  /** The version that the edit names. */
  versionId: string;
  versionNumber: number;
  isNewestVersion: boolean;
  /** Everyone's decisions on that version. */
  decisions: StoredDecision[];
  requests: CountedRequest[];
  statusFollowsVerdict: boolean;
  fieldTimes: FieldTimes;
}

export interface AssetChange {
  before: EditableAsset;
  after: EditableAsset;
}

/** One entry for each version that matches `condition`. */
export async function loadEditableAssets(
  executor: Executor,
  condition: SQL | undefined,
): Promise<EditableAsset[]> {
  const rows = await executor
    .select({
      assetId: assets.id,
      versionId: versions.id,
      versionNumber: versions.number,
      isNewestVersion: sql<boolean>`${versions.id} = ${assets.versionId}`,
      status: assets.status,
      statusFollowsVerdict: assets.statusFollowsVerdict,
      rating: assets.rating,
      tags: assets.tags,
      custom: assets.custom,
      fieldTimes: assets.fieldTimes,
      requestIds: selectRequestIds(versions.id),
    })
    .from(assets)
    .innerJoin(versions, eq(versions.assetId, assets.id))
    .where(condition);
  const versionIds = rows.map(row => row.versionId);
  const resolveReview = await loadReviewResolver(executor, rows);
  const decisionsByVersionId = groupBy(
    await loadDecisions(executor, versionIds),
    decision => decision.versionId,
  );
  return rows.map(({ requestIds, ...row }) => {
    const { decisions, requests } = resolveReview({
      requestIds,
      decisions: decisionsByVersionId[row.versionId] ?? [],
    });
    return { decisions, requests, ...row };
  });
}

export async function loadTargets(
  { tx, access }: AuthorizedWrite,
  targets: EditTarget[],
): Promise<EditableAsset[]> {
  const versionIds = new Map(
    targets.map(target => [target.assetId, target.versionId]),
  );
  const candidates = await loadEditableAssets(
    tx,
    and(
      matchAnyId(assets.id, [...versionIds.keys()]),
      matchLiveVisibleVersions(access),
    ),
  );
  const candidatesByAssetId = groupBy(candidates, ({ assetId }) => assetId);
  return [...versionIds].flatMap(([assetId, versionId]) => {
    const visibleVersions = candidatesByAssetId[assetId] ?? [];
    // The newest version that a visitor sees need not be the asset's newest.
    const target = versionId
      ? visibleVersions.find(version => version.versionId === versionId)
      : maxBy(visibleVersions, version => version.versionNumber);
    return target ?? [];
  });
}

/** One result for each asset of `targets`. An asset that `outcomes` lacks was not found. */
export function listTargetResults(
  targets: EditTarget[],
  outcomes: ReadonlyMap<string, ErrorBody | null>,
): ItemResult[] {
  const notFound = createNotFoundError('item').toBody();
  return [...new Set(targets.map(target => target.assetId))].map(id => {
    const outcome = outcomes.get(id);
    return { id, error: outcome === undefined ? notFound : outcome };
  });
}

/** The decisions that began or ceased to stand. */
export function listChangedDecisions({
  before,
  after,
}: AssetChange): StoredDecision[] {
  const listStanding = ({ decisions }: EditableAsset): StoredDecision[] =>
    decisions.filter(({ state }) => state === 'standing');
  return xorBy(listStanding(before), listStanding(after), ({ id }) => id);
}

export function deriveStatus(asset: EditableAsset): Status {
  return getVerdictStatus(resolveVerdict(asset));
}

async function saveFields(
  { tx, revision, now, access }: AuthorizedWrite,
  editedAssets: EditableAsset[],
): Promise<void> {
  const fields = await listFieldRows(tx, [access.project.workspaceId]);
  const rows = editedAssets.map(asset => ({
    assetId: asset.assetId,
    status:
      asset.isNewestVersion && asset.statusFollowsVerdict
        ? deriveStatus(asset)
        : asset.status,
    statusFollowsVerdict: asset.statusFollowsVerdict,
    rating: asset.rating,
    tags: asset.tags,
    custom: asset.custom,
    fieldTimes: asset.fieldTimes,
    fieldSearchKey: buildFieldSearchKey(asset, fields),
  }));
  await tx.execute(sql`
    update assets
    set status = edited.status, status_follows_verdict = edited."statusFollowsVerdict",
        rating = edited.rating, tags = edited.tags, custom = edited.custom,
        field_times = edited."fieldTimes", field_search_key = edited."fieldSearchKey",
        revision = ${revision}, updated_at = ${now.toISOString()}
    from jsonb_to_recordset(${JSON.stringify(rows)}::jsonb) as edited(
      "assetId" uuid, status text, "statusFollowsVerdict" boolean, rating int, tags jsonb,
      custom jsonb, "fieldTimes" jsonb, "fieldSearchKey" text)
    where assets.id = edited."assetId"`);
}

/** Keeps the Status that an older version would bring back in line with its verdict. */
async function saveOlderStatuses(
  { tx }: AuthorizedWrite,
  changes: AssetChange[],
): Promise<void> {
  const rows = changes
    .filter(({ after }) => !after.isNewestVersion)
    .filter(
      change =>
        listChangedDecisions(change).length > 0 ||
        deriveStatus(change.before) !== deriveStatus(change.after),
    )
    .map(({ after }) => ({ id: after.versionId, status: deriveStatus(after) }));
  if (rows.length > 0) {
    await tx.execute(sql`
      update versions set saved_status = edited.status
      from json_to_recordset(${JSON.stringify(rows)}::json) as edited(id uuid, status text)
      where versions.id = edited.id`);
  }
}

export async function saveAssetChanges(
  write: AuthorizedWrite,
  changes: AssetChange[],
): Promise<void> {
  await saveFields(
    write,
    changes.map(({ after }) => after),
  );
  await saveDecisions(
    write,
    changes.flatMap(({ before }) => before.decisions),
    changes.flatMap(({ after }) => after.decisions),
  );
  await saveOlderStatuses(write, changes);
}

/** Like `saveAssetChanges`, for `changes` that may hold several versions of one asset. */
export async function saveVersionChanges(
  write: AuthorizedWrite,
  changes: AssetChange[],
): Promise<void> {
  // Each change carries its asset's fields, so that of the newest version is saved last.
  const groups = partition(changes, ({ after }) => !after.isNewestVersion);
  for (const group of groups.filter(({ length }) => length > 0)) {
    await saveAssetChanges(write, group);
  }
}
