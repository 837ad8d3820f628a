import { chunk } from 'es-toolkit';
import { v5 as deriveUuid } from 'uuid';
import { MAX_BULK_ITEMS } from '../../domain/limits';
import type {
  Asset,
  EditTarget,
  FieldPatch,
} from '../../domain/schemas/assets';
import {
  bulkResultSchema,
  emptySchema,
  type ItemResult,
} from '../../domain/schemas/common';
import type { ApiClient } from '../shared/api/apiClient';
import type { QueuedEdit } from './state';

export type VersionTarget = Required<EditTarget>;

export interface FieldEdit {
  type: 'fields';
  targets: VersionTarget[];
  patch: FieldPatch;
  /** Set when the user is offered an Undo. */
  undoId?: string;
}

/** The server reverts from its own log. `patch` and `inverse` only predict the result. */
export interface FieldUndo {
  type: 'undoFields';
  undoId: string;
  patch: FieldPatch;
  targets: (VersionTarget & { inverse: FieldPatch })[];
}

interface Withdrawal {
  type: 'withdrawal';
  targets: VersionTarget[];
  /** The person whose decision is set aside. Without it, the viewer withdraws their own. */
  authorId?: string;
}

export type AssetEdit = FieldEdit | FieldUndo | Withdrawal;

/** `versionId` is the version on screen. */
export function toEditTarget({
  id,
  versionId,
}: Pick<Asset, 'id' | 'versionId'>): VersionTarget {
  return { assetId: id, versionId };
}

async function sendInChunks(
  api: ApiClient,
  edit: QueuedEdit<AssetEdit>,
  route: string,
  content: object,
): Promise<ItemResult[]> {
  const results: ItemResult[] = [];
  const chunks = chunk(edit.targets, MAX_BULK_ITEMS);
  for (const [index, targets] of chunks.entries()) {
    const reply = await api.request('POST', route, bulkResultSchema, {
      body: {
        ...content,
        targets,
        updatedAt: edit.createdAt,
        editId: deriveUuid(String(index), edit.id),
      },
    });
    results.push(...reply.results);
  }
  return results;
}

export async function sendAssetEdit(
  api: ApiClient,
  edit: QueuedEdit<AssetEdit>,
): Promise<ItemResult[]> {
  const projectRoute = `/projects/${edit.projectId}`;
  switch (edit.type) {
    case 'fields':
      return sendInChunks(api, edit, `${projectRoute}/field-edits`, {
        patch: edit.patch,
        undoId: edit.undoId,
      });
    case 'withdrawal':
      return sendInChunks(api, edit, `${projectRoute}/decisions/withdraw`, {
        authorId: edit.authorId,
      });
    case 'undoFields':
      await api.request(
        'POST',
        `${projectRoute}/field-edits/undo`,
        emptySchema,
        {
          body: { undoId: edit.undoId },
        },
      );
      return [];
  }
}
