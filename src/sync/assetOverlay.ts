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
  Verdict,
  Version,
} from '../../domain/schemas/assets';
import { getVerdictStatus, resolveVerdict } from '../../domain/verdict';
import type { AssetEdit, VersionTarget } from './fieldEdits';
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

/** A reviewer does not receive visitors' decisions, and can tell of them only by the verdict. */
function predictVerdict(
  { versionId, verdict }: Version,
  storedDecisions: Decision[],
  editedDecisions: Decision[],
): Verdict {
  const filterByVersion = (decisions: Decision[]): Decision[] =>
    decisions.filter(decision => decision.versionId === versionId);
  const hiddenDecisions =
    verdict !== 'waiting' &&
    verdict !== resolveVerdict({ decisions: filterByVersion(storedDecisions) })
      ? [{ status: verdict, state: 'standing' as const }]
      : [];
  return resolveVerdict({
    decisions: [...hiddenDecisions, ...filterByVersion(editedDecisions)],
  });
}

function predictPatch(
  asset: Asset,
  { edit, target }: TargetEdit,
  verdict: Verdict,
): FieldPatch {
  if (edit.type === 'withdrawal') {
    return { status: getVerdictStatus(verdict) };
  }
  if (!target.inverse) {
    return edit.patch;
  }
  const isStillInEffect = isEqual(applyFieldPatch(asset, edit.patch), asset);
  return isStillInEffect ? target.inverse : {};
}

function overlayAsset(
  stored: Asset,
  storedDecisions: Decision[],
  targetEdits: TargetEdit[],
): Asset {
  let asset = stored;
  let decisions = storedDecisions;
  const getVerdict = (version: Version): Verdict =>
    predictVerdict(version, storedDecisions, decisions);
  for (const targetEdit of targetEdits) {
    decisions = editAssetDecisions(decisions, targetEdit);
    const patch = predictPatch(asset, targetEdit, getVerdict(stored));
    const isNewestVersion = targetEdit.target.versionId === stored.versionId;
    asset = applyFieldPatch(
      asset,
      restrictPatchToVersion(patch, isNewestVersion),
    );
  }
  return {
    ...asset,
    verdict: getVerdict(stored),
    olderVersions: stored.olderVersions.map(version => {
      const verdict = getVerdict(version);
      return verdict === version.verdict ? version : { ...version, verdict };
    }),
  };
}

export function overlayAssets(
  assets: RecordMap<Asset>,
  edits: QueuedEdit<AssetEdit>[],
  listStoredDecisions: (assetId: string) => Decision[],
): RecordMap<Asset> {
  const result = new Map(assets);
  groupEditsByAsset(edits).forEach((targetEdits, assetId) => {
    const asset = assets.get(assetId);
    if (asset) {
      result.set(
        assetId,
        overlayAsset(asset, listStoredDecisions(assetId), targetEdits),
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
