import { and, eq, sql } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';
import {
  applyFieldPatch,
  resolveFieldConflicts,
  type AssetFields,
  type FieldTimes,
} from '../../../../domain/fieldPatch';
import { MAX_TAGS_PER_ASSET } from '../../../../domain/limits';
import {
  isDecisionStatus,
  type ProjectPermission,
} from '../../../../domain/permissions';
import {
  TOO_MANY_TAGS_MESSAGE,
  type EditFieldsRequest,
  type EditTarget,
  type FieldPatch,
} from '../../../../domain/schemas/assets';
import type { ErrorBody, ItemResult } from '../../../../domain/schemas/common';
import { matchAnyId } from '../../platform/database';
import {
  createInvalidInputError,
  createNotFoundError,
} from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import type { Viewer } from '../access/viewer';
import { insertDecisions } from '../decisions/insertDecisions';
import { withdrawDecisions } from '../decisions/withdrawDecisions';
import {
  assertValidCustomValues,
  buildFieldSearchKey,
} from '../fields/customValues';
import { listFieldRows } from '../fields/records';
import type { FieldDefinitionRow } from '../fields/tables';
import { recordActivity } from '../notifications/activity';
import { isRepeatedEdit, resolveEditTime } from '../sync/queuedEdits';
import { writeProjectAs, type AuthorizedWrite } from '../sync/writeProject';
import { matchLiveVisibleVersions } from './records';
import { assets, versions } from './tables';

interface EditableAsset extends AssetFields {
  assetId: string;
  /** The version that the edit names. */
  versionId: string;
  isNewestVersion: boolean;
  fieldTimes: FieldTimes;
}

function getRequiredPermission({
  status,
  ...otherFields
}: FieldPatch): ProjectPermission {
  const isOnlyStatus = Object.values(otherFields).every(
    value => value === undefined,
  );
  return isOnlyStatus && isDecisionStatus(status) ? 'decide' : 'editFields';
}

async function loadTargets(
  { tx, access }: AuthorizedWrite,
  targets: EditTarget[],
): Promise<EditableAsset[]> {
  const versionIds = new Map(
    targets.map(target => [target.assetId, target.versionId]),
  );
  const rows = await tx
    .select({
      assetId: assets.id,
      versionId: versions.id,
      isNewestVersion: sql<boolean>`${versions.id} = ${assets.versionId}`,
      status: assets.status,
      rating: assets.rating,
      tags: assets.tags,
      custom: assets.custom,
      fieldTimes: assets.fieldTimes,
    })
    .from(assets)
    .innerJoin(versions, eq(versions.assetId, assets.id))
    .where(
      and(
        matchAnyId(assets.id, [...versionIds.keys()]),
        matchLiveVisibleVersions(access),
      ),
    );
  return rows.filter(row => {
    const versionId = versionIds.get(row.assetId);
    // A visitor sees one version, which need not be the newest.
    const isDefault = row.isNewestVersion || access.viewer.kind === 'visitor';
    return versionId ? row.versionId === versionId : isDefault;
  });
}

function mergeEdit(
  asset: EditableAsset,
  patch: FieldPatch,
  editTime: Date,
): EditableAsset {
  // A decision on an older version is recorded, and leaves Status alone.
  const keepsStatus = isDecisionStatus(patch.status) && !asset.isNewestVersion;
  const resolved = resolveFieldConflicts(
    keepsStatus ? { ...patch, status: undefined } : patch,
    editTime.getTime(),
    asset.fieldTimes,
  );
  return {
    ...applyFieldPatch(asset, resolved.patch),
    fieldTimes: resolved.fieldTimes,
  };
}

async function saveAssets(
  { tx, revision, now }: AuthorizedWrite,
  editedAssets: EditableAsset[],
  fields: FieldDefinitionRow[],
): Promise<void> {
  const rows = editedAssets.map(asset => ({
    ...asset,
    fieldSearchKey: buildFieldSearchKey(asset, fields),
  }));
  await tx.execute(sql`
    update assets
    set status = edited.status, rating = edited.rating, tags = edited.tags, custom = edited.custom,
        field_times = edited."fieldTimes", field_search_key = edited."fieldSearchKey",
        revision = ${revision}, updated_at = ${now.toISOString()}
    from jsonb_to_recordset(${JSON.stringify(rows)}::jsonb) as edited(
      "assetId" uuid, status text, rating int, tags jsonb, custom jsonb,
      "fieldTimes" jsonb, "fieldSearchKey" text)
    where assets.id = edited."assetId"`);
}

async function applyEdit(
  write: AuthorizedWrite,
  { targets, patch, updatedAt, editId, undoneStatus }: EditFieldsRequest,
): Promise<ItemResult[]> {
  const fields = await listFieldRows(write.tx, [
    write.access.project.workspaceId,
  ]);
  await assertValidCustomValues(write, fields, patch.custom);
  const editTime = resolveEditTime(write, updatedAt);

  const outcomes = new Map<string, ErrorBody | null>();
  const editedAssets: EditableAsset[] = [];
  const announcedIds: string[] = [];
  for (const asset of await loadTargets(write, targets)) {
    const edited = mergeEdit(asset, patch, editTime);
    if (edited.tags.length > MAX_TAGS_PER_ASSET) {
      outcomes.set(
        asset.assetId,
        createInvalidInputError(TOO_MANY_TAGS_MESSAGE).toBody(),
      );
      continue;
    }
    outcomes.set(asset.assetId, null);
    editedAssets.push(edited);
    if (edited.status !== asset.status || isDecisionStatus(patch.status)) {
      announcedIds.push(asset.assetId);
    }
  }

  if (editedAssets.length > 0 && !(await isRepeatedEdit(write, editId))) {
    await saveAssets(write, editedAssets, fields);
    if (isDecisionStatus(undoneStatus)) {
      await withdrawDecisions(write, editedAssets, undoneStatus);
    }
    if (isDecisionStatus(patch.status) && !undoneStatus) {
      await insertDecisions(write, editedAssets, patch.status, editTime);
    }
    if (patch.status && announcedIds.length > 0 && !undoneStatus) {
      await recordActivity(write, write.access.viewer, {
        type: 'status',
        assetIds: announcedIds,
        status: patch.status,
      });
    }
  }

  const notFound = createNotFoundError('item').toBody();
  return targets.map(({ assetId }) => {
    const outcome = outcomes.get(assetId);
    return { id: assetId, error: outcome === undefined ? notFound : outcome };
  });
}

/** Applies one patch to many assets of a project, with a result for each. */
export function editFields(
  services: Services,
  viewer: Viewer,
  projectId: string,
  request: EditFieldsRequest,
): Promise<ItemResult[]> {
  const targets = uniqBy(request.targets, target => target.assetId);
  return writeProjectAs(
    services,
    viewer,
    {
      projectId,
      permission: request.undoneStatus
        ? 'editFields'
        : getRequiredPermission(request.patch),
      event: 'field.updated',
      editId: request.editId,
    },
    write => applyEdit(write, { ...request, targets }),
  );
}
