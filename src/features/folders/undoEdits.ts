import { difference, groupBy, mapValues } from 'es-toolkit';
import { applyFieldPatch } from '../../../domain/fieldPatch';
import type { Asset, FieldPatch } from '../../../domain/schemas/assets';
import type { FieldEdit } from '../../sync/fieldEdits';

function invertPatch(asset: Asset, patch: FieldPatch): FieldPatch {
  const { tags } = applyFieldPatch(asset, patch);
  return {
    status: patch.status && asset.status,
    rating: patch.rating === undefined ? undefined : asset.rating,
    addTags: patch.removeTags && difference(asset.tags, tags),
    removeTags: patch.addTags && difference(tags, asset.tags),
    custom:
      patch.custom &&
      mapValues(
        patch.custom,
        (_value, fieldId) => asset.custom[fieldId] ?? null,
      ),
  };
}

/** The edits that return `assets`, as they were before `patch`, to their own previous values. */
export function buildUndoEdits(
  assets: readonly Asset[],
  patch: FieldPatch,
): FieldEdit[] {
  const assetsByInverse = groupBy(assets, asset =>
    JSON.stringify(invertPatch(asset, patch)),
  );
  return Object.entries(assetsByInverse).map(([inverse, group]) => ({
    type: 'fields',
    targets: group.map(({ id, versionId }) => ({ assetId: id, versionId })),
    patch: JSON.parse(inverse),
    undoneStatus: patch.status,
  }));
}
