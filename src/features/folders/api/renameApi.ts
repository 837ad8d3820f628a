import { maxBy } from 'es-toolkit';
import { MAX_BULK_ITEMS, MAX_JSON_BODY_BYTES } from '../../../../domain/limits';
import { countUtf8Bytes } from '../../../../domain/fileNames';
import {
  bulkResultSchema,
  type ItemResult,
} from '../../../../domain/schemas/common';
import {
  renameResultSchema,
  type NamedItem,
  type RenameResult,
} from '../../../../domain/schemas/items';
import type { ApiClient } from '../../../shared/api/apiClient';
import { sendInBatches } from './sendInBatches';

export function requestBulkRename(
  api: ApiClient,
  projectId: string,
  renames: readonly NamedItem[],
): Promise<{ results: ItemResult[]; replies: RenameResult[] }> {
  const entries = renames.map(({ type, id, name }) => ({ type, id, name }));
  // With long names, a full batch would exceed the limit on a request's body.
  const entrySizes = entries.map(entry =>
    countUtf8Bytes(JSON.stringify([entry])),
  );
  const maxEntryBytes = maxBy(entrySizes, size => size) ?? 1;
  return sendInBatches(
    api,
    entries,
    items =>
      api.request(
        'POST',
        `/projects/${projectId}/items/bulk-rename`,
        renameResultSchema,
        { body: { items } },
      ),
    Math.min(MAX_BULK_ITEMS, Math.floor(MAX_JSON_BODY_BYTES / maxEntryBytes)),
  );
}

/** Undoes the batches last to first, since a later one may have taken names from an earlier one. */
export async function requestRenameUndo(
  api: ApiClient,
  projectId: string,
  replies: RenameResult[],
): Promise<ItemResult[]> {
  let undoResults: ItemResult[] = [];
  for (const { renameId, results } of [...replies].reverse()) {
    const outcome = await sendInBatches(
      api,
      results.filter(({ error }) => !error),
      () =>
        api.request(
          'POST',
          `/projects/${projectId}/items/bulk-rename/undo`,
          bulkResultSchema,
          { body: { renameId } },
        ),
    );
    undoResults = undoResults.concat(outcome.results);
  }
  return undoResults;
}
