import { format } from 'date-fns/format';
import { compact, uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ItemRef, RenameResult } from '../../../../domain/schemas/items';
import { useApi } from '../../../shared/api/viewerContext';
import { useDialog } from '../../../shared/hooks/useDialog';
import {
  useProject,
  useProjectFields,
  useProjectPeople,
} from '../../../sync/overviewHooks';
import { getFolderPaths } from '../../../sync/queryRecords';
import {
  selectAssets,
  selectChildFolders,
  selectFolderAssets,
  selectFolders,
} from '../../../sync/selectors';
import { useSync } from '../../../sync/syncContext';
import { formatFieldValue } from '../../fields/formatFieldValue';
import { requestBulkRename, requestRenameUndo } from '../api/renameApi';
import { omitFailedItems } from '../bulkReport';
import { BulkRenameSheet } from '../components/BulkRenameSheet';
import { findCommonParentId, selectItems } from '../itemRecords';
import {
  isApplicable,
  type PlannedRename,
  type RenameSource,
  type RenameToken,
} from '../renamePlan';
import type { BulkFeedback, BulkOutcome } from './useBulkFeedback';

interface RenameItems {
  sheet: ReactNode;
  renameItems(refs: readonly ItemRef[]): Promise<BulkOutcome | null>;
}

/** The flow of renaming by pattern: preview, send, report, Undo. */
export function useRenameItems(
  projectId: string,
  { checkConnection, trackRequest, reportResults }: BulkFeedback,
): RenameItems {
  const { t } = useTranslation('folders');
  const api = useApi();
  const sync = useSync();
  const rootFolderId = useProject(projectId)?.rootFolderId ?? '';
  const fields = useProjectFields(projectId);
  const people = useProjectPeople(projectId);
  const { open: askRenames, element: sheet } = useDialog(BulkRenameSheet);

  const buildSource = (refs: readonly ItemRef[]): RenameSource => {
    const state = sync.store.getState();
    const assets = selectAssets(state, projectId);
    const folders = selectFolders(state, projectId);
    const items = selectItems(state, projectId, refs);
    const siblings = compact(uniq(items.map(item => item.parentId))).flatMap(
      parentId =>
        [
          ...selectChildFolders(state, projectId, parentId),
          ...selectFolderAssets(state, projectId, parentId),
        ].map(({ name }) => ({ parentId, name })),
    );
    const tokens: RenameToken[] = [
      ...fields.map((field): RenameToken => ({
        name: field.name,
        getValue: ({ id }) => {
          const value = assets.get(id)?.custom[field.id];
          // ISO dates sort by name.
          return field.type === 'date'
            ? String(value ?? '')
            : formatFieldValue(field, value, people);
        },
      })),
      {
        name: 'Folder',
        getValue: ({ parentId }) => folders.get(parentId ?? '')?.name ?? '',
      },
      {
        name: 'Uploaded',
        getValue: ({ id }) => {
          const record = assets.get(id) ?? folders.get(id);
          return record ? format(record.createdAt, 'yyyy-MM-dd') : '';
        },
      },
    ];
    const folderPaths =
      findCommonParentId(items) === null
        ? getFolderPaths(folders, rootFolderId, true)
        : undefined;
    return { items, siblings, tokens, folderPaths };
  };

  const undoRenames = async (
    items: PlannedRename[],
    replies: RenameResult[],
  ): Promise<void> => {
    reportResults({
      items,
      results: await trackRequest(
        'rename',
        requestRenameUndo(api, projectId, replies),
      ),
      successMessage: t('done.undoRename', { count: items.length }),
    });
  };

  const renameItems: RenameItems['renameItems'] = async refs => {
    const renames =
      checkConnection('rename') && (await askRenames(buildSource(refs)));
    if (!renames) {
      return null;
    }
    const sentRenames = renames.filter(isApplicable);
    const { results, replies } = await trackRequest(
      'rename',
      requestBulkRename(api, projectId, sentRenames),
    );
    const refusals = renames.flatMap(({ id, error }) =>
      error ? { id, error: { code: 'not_sent', message: error } } : [],
    );
    return reportResults({
      items: renames
        .filter(({ name, oldName }) => name !== oldName)
        .map(({ id, oldName }) => ({ id, name: oldName })),
      results: [...results, ...refusals],
      successMessage: t('done.rename', { count: sentRenames.length }),
      undo: () => undoRenames(omitFailedItems(sentRenames, results), replies),
    });
  };

  return { sheet, renameItems };
}
