import { isEqual, partition } from 'es-toolkit';
import { addDecision, endDecision } from '../../domain/decisions';
import {
  applyFieldPatch,
  restrictPatchToVersion,
} from '../../domain/fieldPatch';
import { groupToMap } from '../../domain/groupToMap';
import { isDecisionStatus } from '../../domain/permissions';
import type {
  Asset,
  Decision,
  FieldPatch,
  Version,
} from '../../domain/schemas/assets';
import type { ProjectRole } from '../../domain/schemas/projects';
import {
  getVerdictStatus,
  resolveVerdict,
  setsStatusDirectly,
  type Review,
} from '../../domain/verdict';
import type { AssetEdit, VersionTarget } from './fieldEdits';
import { applyReview, predictReview } from './predictReview';
import type { QueuedEdit, RecordMap } from './state';

export type DecisionView = Decision & { isPending?: boolean };

/** One edit's effect on one asset. */
interface TargetEdit {
  edit: QueuedEdit<AssetEdit>;
  target: VersionTarget & { inverse?: FieldPatch };
}

/** In queue order, without the edits whose Undo is queued too. */
function groupEditsByAsset(
  edits: QueuedEdit<AssetEdit>[],
): Map<string, TargetEdit[]> {
  const undoneIds = new Set<string | undefined>(
    edits.flatMap(edit => (edit.type === 'undoFields' ? edit.undoId : [])),
  );
  return groupToMap(
    edits
      .filter(edit => edit.type !== 'fields' || !undoneIds.has(edit.undoId))
      .flatMap(edit => edit.targets.map(target => ({ edit, target }))),
    ({ target }) => target.assetId,
  );
}

function editVersionDecisions(
  decisions: DecisionView[],
  { edit, target: { assetId, versionId } }: TargetEdit,
): DecisionView[] {
  const { author, createdAt } = edit;
  if (edit.type === 'withdrawal') {
    return endDecision(decisions, edit.authorId ?? author.authorId, {
      state: edit.authorId ? 'set_aside' : 'withdrawn',
      setAsideByName: edit.authorId ? author.authorName : null,
      updatedAt: createdAt,
      isPending: true,
    });
  }
  if (edit.type === 'undoFields' || !isDecisionStatus(edit.patch.status)) {
    return decisions;
  }
  return addDecision(decisions, {
    id: `${edit.id}/${assetId}`,
    assetId,
    versionId,
    shareId: null,
    status: edit.patch.status,
    state: 'standing',
    setAsideByName: null,
    createdAt,
    updatedAt: createdAt,
    isPending: true,
    ...author,
  });
}

function editAssetDecisions(
  decisions: DecisionView[],
  targetEdit: TargetEdit,
): DecisionView[] {
  const [edited, others] = partition(
    decisions,
    ({ versionId }) => versionId === targetEdit.target.versionId,
  );
  return [...others, ...editVersionDecisions(edited, targetEdit)];
}

function predictPatch(
  asset: Asset,
  { edit, target }: TargetEdit,
  role: ProjectRole | undefined,
  reviews: { before: Review; after: Review },
): FieldPatch {
  const verdictPatch = {
    status: getVerdictStatus(resolveVerdict(reviews.after)),
  };
  if (edit.type === 'withdrawal') {
    return verdictPatch;
  }
  if (!target.inverse) {
    return role === 'reviewer' && !setsStatusDirectly(role, reviews.before)
      ? verdictPatch
      : edit.patch;
  }
  const isStillInEffect = isEqual(applyFieldPatch(asset, edit.patch), asset);
  return isStillInEffect ? target.inverse : {};
}

function overlayAsset(
  stored: Asset,
  storedDecisions: Decision[],
  targetEdits: TargetEdit[],
  role: ProjectRole | undefined,
): Asset {
  let asset = stored;
  let decisions = storedDecisions;
  const getReview = (version: Version): Review =>
    predictReview(version, storedDecisions, decisions);
  for (const targetEdit of targetEdits) {
    const before = getReview(stored);
    decisions = editAssetDecisions(decisions, targetEdit);
    const after = getReview(stored);
    const patch = predictPatch(asset, targetEdit, role, { before, after });
    const isNewestVersion = targetEdit.target.versionId === stored.versionId;
    asset = applyFieldPatch(
      asset,
      restrictPatchToVersion(patch, isNewestVersion),
    );
  }
  return {
    ...applyReview(asset, getReview(stored)),
    olderVersions: stored.olderVersions.map(version =>
      applyReview(version, getReview(version)),
    ),
  };
}

export function overlayAssets(
  assets: RecordMap<Asset>,
  edits: QueuedEdit<AssetEdit>[],
  listStoredDecisions: (assetId: string) => Decision[],
  role: ProjectRole | undefined,
): RecordMap<Asset> {
  const result = new Map(assets);
  groupEditsByAsset(edits).forEach((targetEdits, assetId) => {
    const asset = assets.get(assetId);
    if (asset) {
      result.set(
        assetId,
        overlayAsset(asset, listStoredDecisions(assetId), targetEdits, role),
      );
    }
  });
  return result;
}

export function overlayDecisions(
  decisions: RecordMap<Decision>,
  edits: QueuedEdit<AssetEdit>[],
): RecordMap<DecisionView> {
  const result = new Map<string, DecisionView>(decisions);
  const decisionsByAsset = groupToMap(
    decisions.values(),
    ({ assetId }) => assetId,
  );
  groupEditsByAsset(edits).forEach((targetEdits, assetId) =>
    targetEdits
      .reduce(editAssetDecisions, decisionsByAsset.get(assetId) ?? [])
      .forEach(decision => result.set(decision.id, decision)),
  );
  return result;
}
