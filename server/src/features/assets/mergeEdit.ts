import { randomUUID } from 'node:crypto';
import { mapValues } from 'es-toolkit';
import {
  addDecision,
  mergeStandingDecisions,
} from '../../../../domain/decisions';
import {
  applyFieldPatch,
  resolveFieldConflicts,
  restrictPatchToVersion,
  type FieldTimes,
} from '../../../../domain/fieldPatch';
import { isDecisionStatus } from '../../../../domain/permissions';
import type { Decision, FieldPatch } from '../../../../domain/schemas/assets';
import { setsStatusDirectly } from '../../../../domain/verdict';
import { getAuthorColumns, getAuthorId } from '../access/authors';
import type { ProjectAccess } from '../access/projectAccess';
import type { Viewer } from '../access/viewer';
import type { StoredDecision } from '../decisions/storedDecisions';
import {
  deriveStatus,
  listChangedDecisions,
  type AssetChange,
  type EditableAsset,
} from './editableAssets';

export interface MergedEdit extends AssetChange {
  /** The previous time of each field that the edit wrote. */
  replacedTimes: FieldTimes;
}

function writeFields(
  asset: EditableAsset,
  patch: FieldPatch,
  editTime: Date,
  statusFollowsVerdict: boolean,
): Omit<MergedEdit, 'before'> {
  const editTimeMs = editTime.getTime();
  const { patch: latestPatch, replacedTimes } = resolveFieldConflicts(
    restrictPatchToVersion(patch, asset.isNewestVersion),
    editTimeMs,
    asset.fieldTimes,
  );
  const after = {
    ...applyFieldPatch(asset, latestPatch),
    statusFollowsVerdict: latestPatch.status
      ? statusFollowsVerdict
      : asset.statusFollowsVerdict,
    fieldTimes: {
      ...asset.fieldTimes,
      ...mapValues(replacedTimes, () => editTimeMs),
    },
  };
  return { after, replacedTimes };
}

/** Sets Status from the verdict, as a write at `editTime`. */
export function writeVerdictStatus(
  asset: EditableAsset,
  editTime: Date,
): Omit<MergedEdit, 'before'> {
  return writeFields(asset, { status: deriveStatus(asset) }, editTime, true);
}

function buildDecision(
  { assetId, versionId }: EditableAsset,
  viewer: Viewer,
  status: Decision['status'],
  editTime: Date,
): StoredDecision {
  const createdAt = editTime.toISOString();
  return {
    id: randomUUID(),
    assetId,
    versionId,
    authorId: getAuthorId(viewer),
    shareId: viewer.share?.id ?? null,
    status,
    state: 'standing',
    setAsideByUserId: null,
    createdAt,
    updatedAt: createdAt,
    ...getAuthorColumns(viewer),
  };
}

/** Applies `patch` and the decision that its Status implies. `ownAuthorIds` are all the viewer's ids. */
export function mergeEdit(
  before: EditableAsset,
  { viewer, role }: ProjectAccess,
  patch: FieldPatch,
  editTime: Date,
  ownAuthorIds: string[],
): MergedEdit {
  const decisions = isDecisionStatus(patch.status)
    ? mergeStandingDecisions(
        addDecision(
          before.decisions,
          buildDecision(before, viewer, patch.status, editTime),
          ownAuthorIds,
        ),
        ownAuthorIds,
      )
    : before.decisions;
  const after = { ...before, decisions };
  if (setsStatusDirectly(role, before)) {
    return { before, ...writeFields(after, patch, editTime, false) };
  }
  return listChangedDecisions({ before, after }).length > 0
    ? { before, ...writeVerdictStatus(after, editTime) }
    : { before, after, replacedTimes: {} };
}
