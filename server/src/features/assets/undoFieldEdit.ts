import { and, desc, eq, not, sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import {
  applyFieldPatch,
  filterFieldPatch,
  invertFieldPatch,
} from '../../../../domain/fieldPatch';
import type { FieldPatch } from '../../../../domain/schemas/assets';
import { matchAnyId } from '../../platform/database';
import type { Services } from '../../platform/services';
import { getAuthorId } from '../access/authors';
import type { UserViewer } from '../access/viewer';
import { recordActivity } from '../activity/recordActivity';
import { recordSettlements } from '../decisions/recordSettlements';
import type { StoredDecision } from '../decisions/storedDecisions';
import { writeProjectAs, type AuthorizedWrite } from '../writing/writeProject';
import {
  loadEditableAssets,
  saveAssetChanges,
  type EditableAsset,
} from './editableAssets';
import type { MergedEdit } from './mergeEdit';
import {
  assets,
  undoEntries,
  versions,
  type EditInverse,
  type UndoEntryRow,
} from './tables';

function buildInverse(
  { before, replacedTimes }: MergedEdit,
  patch: FieldPatch,
  ownAuthorIds: StoredDecision['authorId'][],
): EditInverse {
  const decisions = Object.fromEntries(
    before.decisions
      .filter(decision => ownAuthorIds.includes(decision.authorId))
      .map(({ id, state, updatedAt }) => [id, { state, updatedAt }]),
  );
  const requestStates = Object.fromEntries(
    before.requests.map(({ id, reportedState }) => [id, reportedState]),
  );
  const { statusFollowsVerdict } = before;
  return {
    review: patch.status
      ? { statusFollowsVerdict, decisions, requestStates }
      : null,
    patch: invertFieldPatch(before, patch),
    fieldTimes: replacedTimes,
  };
}

export async function insertUndoEntries(
  { tx, now, access }: AuthorizedWrite,
  edits: MergedEdit[],
  {
    undoId,
    patch,
    editTime,
    ownAuthorIds,
  }: {
    undoId: string;
    patch: FieldPatch;
    editTime: Date;
    ownAuthorIds: string[];
  },
): Promise<void> {
  const authorId = getAuthorId(access.viewer);
  const rows = edits.map(edit => ({
    assetId: edit.before.assetId,
    versionId: edit.before.versionId,
    inverse: buildInverse(edit, patch, ownAuthorIds),
  }));
  await tx.execute(sql`
    insert into undo_entries (asset_id, version_id, inverse, undo_id, author_id, edited_at, created_at)
    select edited.*, ${undoId}, ${authorId}, ${editTime.toISOString()}, ${now.toISOString()}
    from jsonb_to_recordset(${JSON.stringify(rows)}::jsonb) as edited(
      "assetId" uuid, "versionId" uuid, inverse jsonb)
    on conflict do nothing`);
}

/** Restores the editor's decisions, unless anyone has acted on them since. */
function revertDecisions(
  decisions: StoredDecision[],
  { authorId, editedAt, inverse: { review } }: UndoEntryRow,
): StoredDecision[] {
  const editTime = editedAt.toISOString();
  // The edit may have replaced a decision that the editor gave as a guest.
  const ownAuthorIds = [
    authorId,
    ...decisions
      .filter(({ id }) => review?.decisions[id])
      .map(own => own.authorId),
  ];
  const ownDecisions = decisions.filter(own =>
    ownAuthorIds.includes(own.authorId),
  );
  if (!review || ownDecisions.some(({ updatedAt }) => updatedAt > editTime)) {
    return decisions;
  }
  const edited = ownDecisions.filter(({ updatedAt }) => updatedAt === editTime);
  return decisions.flatMap(decision => {
    if (!edited.includes(decision)) {
      return decision;
    }
    const previous = review.decisions[decision.id];
    return previous ? { ...decision, ...previous } : [];
  });
}

/** Restores the value and the time of each field whose last write is the edit of `entry`. */
function revertEdit(asset: EditableAsset, entry: UndoEntryRow): EditableAsset {
  const { patch, fieldTimes, review } = entry.inverse;
  const restoredTimes = Object.fromEntries(
    Object.entries(fieldTimes).filter(
      ([fieldKey]) => asset.fieldTimes[fieldKey] === entry.editedAt.getTime(),
    ),
  );
  const restoredPatch = filterFieldPatch(patch, key => key in restoredTimes);
  const { statusFollowsVerdict } =
    review && restoredPatch.status ? review : asset;
  return {
    ...applyFieldPatch(asset, restoredPatch),
    statusFollowsVerdict,
    fieldTimes: { ...asset.fieldTimes, ...restoredTimes },
    decisions: revertDecisions(asset.decisions, entry),
  };
}

async function applyUndo(
  write: AuthorizedWrite,
  undoId: string,
): Promise<void> {
  const { tx, projectId, access } = write;
  const rows = await tx
    .update(undoEntries)
    .set({ undone: true })
    .from(assets)
    .where(
      and(
        eq(undoEntries.undoId, undoId),
        eq(undoEntries.authorId, getAuthorId(access.viewer)),
        not(undoEntries.undone),
        eq(assets.id, undoEntries.assetId),
        eq(assets.projectId, projectId),
      ),
    )
    .returning({
      versionId: undoEntries.versionId,
      inverse: undoEntries.inverse,
      createdAt: undoEntries.createdAt,
    });
  if (rows.length === 0) {
    return;
  }
  const versionIds = rows.map(row => row.versionId);
  // Reverting this edit may uncover an earlier one, whose own Undo found this one on top of it.
  const entriesByVersionId = groupBy(
    await tx
      .select()
      .from(undoEntries)
      .where(
        and(matchAnyId(undoEntries.versionId, versionIds), undoEntries.undone),
      )
      .orderBy(desc(undoEntries.editedAt)),
    entry => entry.versionId,
  );
  const editedAssets = await loadEditableAssets(
    tx,
    matchAnyId(versions.id, versionIds),
  );
  await saveAssetChanges(
    write,
    editedAssets.map(before => ({
      before,
      after: (entriesByVersionId[before.versionId] ?? []).reduce(
        revertEdit,
        before,
      ),
    })),
  );
  await recordActivity(write, access.viewer, { type: 'undo', undoId });
  await recordSettlements(write, editedAssets, { undoneEntries: rows });
}

/** Reverts the viewer's own edit, except where a later write has replaced it. Idempotent. */
export function undoFieldEdit(
  services: Services,
  viewer: UserViewer,
  projectId: string,
  undoId: string,
): Promise<void> {
  return writeProjectAs(
    services,
    viewer,
    { projectId, permission: 'decide', event: 'field.updated' },
    write => applyUndo(write, undoId),
  );
}
