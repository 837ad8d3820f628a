import { chunk } from 'es-toolkit';
import { v5 as deriveUuid } from 'uuid';
import {
  applyFieldPatch,
  restrictPatchToVersion,
} from '../../domain/fieldPatch';
import { MAX_BULK_ITEMS } from '../../domain/limits';
import { isDecisionStatus } from '../../domain/permissions';
import type {
  Asset,
  Decision,
  EditTarget,
  FieldPatch,
  Status,
} from '../../domain/schemas/assets';
import { bulkResultSchema, type ItemResult } from '../../domain/schemas/common';
import type { ApiClient } from '../shared/api/apiClient';
import type { QueuedEdit, RecordMap } from './state';

export interface FieldEdit {
  type: 'fields';
  targets: Required<EditTarget>[];
  patch: FieldPatch;
  /** Set on an Undo: the Status that the undone edit had set. */
  undoneStatus?: Status;
}

export type DecisionView = Decision & { isPending?: boolean };

export async function sendFieldEdit(
  api: ApiClient,
  edit: QueuedEdit<FieldEdit>,
): Promise<ItemResult[]> {
  const results: ItemResult[] = [];
  for (const [index, targets] of chunk(
    edit.targets,
    MAX_BULK_ITEMS,
  ).entries()) {
    const reply = await api.request(
      'POST',
      `/projects/${edit.projectId}/field-edits`,
      bulkResultSchema,
      {
        body: {
          targets,
          patch: edit.patch,
          undoneStatus: edit.undoneStatus,
          updatedAt: edit.createdAt,
          editId: deriveUuid(String(index), edit.id),
        },
      },
    );
    results.push(...reply.results);
  }
  return results;
}

export function overlayAssets(
  assets: RecordMap<Asset>,
  edits: QueuedEdit<FieldEdit>[],
): RecordMap<Asset> {
  const result = new Map(assets);
  for (const { targets, patch } of edits) {
    for (const { assetId, versionId } of targets) {
      const asset = result.get(assetId);
      if (asset) {
        result.set(
          assetId,
          applyFieldPatch(
            asset,
            restrictPatchToVersion(patch, asset.versionId === versionId),
          ),
        );
      }
    }
  }
  return result;
}

export function overlayDecisions(
  decisions: RecordMap<Decision>,
  edits: QueuedEdit<FieldEdit>[],
): RecordMap<DecisionView> {
  const result = new Map<string, DecisionView>(decisions);
  for (const {
    id: editId,
    author,
    createdAt,
    targets,
    patch,
    undoneStatus,
  } of edits) {
    if (isDecisionStatus(patch.status) && !undoneStatus) {
      for (const target of targets) {
        const id = `${editId}/${target.assetId}`;
        result.set(id, {
          ...author,
          ...target,
          id,
          status: patch.status,
          createdAt,
          shareId: null,
          isPending: true,
        });
      }
    }
  }
  return result;
}
