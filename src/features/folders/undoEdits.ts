import { v4 as createUuid } from 'uuid';
import { invertFieldPatch } from '../../../domain/fieldPatch';
import type { Asset, FieldPatch } from '../../../domain/schemas/assets';
import {
  toEditTarget,
  type FieldEdit,
  type FieldUndo,
} from '../../sync/fieldEdits';

/** The edit that applies `patch` to `assets`, and the edit that undoes it. */
export function buildUndoableEdit(
  assets: readonly Asset[],
  patch: FieldPatch,
): { edit: FieldEdit; undo: FieldUndo } {
  const undoId = createUuid();
  const undoTargets = assets.map(asset => ({
    inverse: invertFieldPatch(asset, patch),
    ...toEditTarget(asset),
  }));
  return {
    edit: { type: 'fields', undoId, patch, targets: assets.map(toEditTarget) },
    undo: { type: 'undoFields', undoId, patch, targets: undoTargets },
  };
}
