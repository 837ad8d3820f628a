import { pick } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import {
  collectionSchema,
  type Collection,
  type CreateCollectionRequest,
  type UpdateCollectionRequest,
} from '../../../../domain/schemas/collections';
import { emptySchema } from '../../../../domain/schemas/common';
import { getErrorMessage } from '../../../shared/api/requestError';
import { useApi } from '../../../shared/api/viewerContext';
import { UNDO_DURATION_MS, useShowToast } from '../../../shared/ui/Toast';
import { useSync } from '../../../sync/syncContext';

/** Each action needs a connection, and resolves once the device has the changed record. */
interface CollectionActions {
  createCollection(body: CreateCollectionRequest): Promise<void>;
  updateCollection(id: string, body: UpdateCollectionRequest): Promise<void>;
  /** Offers Undo. `onDeleted` runs before the record leaves the device. */
  deleteCollection(
    collection: Collection,
    onDeleted: () => void,
  ): Promise<void>;
  showError(error: unknown): void;
}

export function useCollectionActions(projectId: string): CollectionActions {
  const { t } = useTranslation(['browser', 'common']);
  const api = useApi();
  const sync = useSync();
  const showToast = useShowToast();

  const showError = (error: unknown): void =>
    showToast({ message: getErrorMessage(error) });

  const createCollection: CollectionActions['createCollection'] =
    async body => {
      const path = `/projects/${projectId}/collections`;
      await api.request('POST', path, collectionSchema, { body });
      await sync.pullProject(projectId);
    };

  return {
    showError,
    createCollection,
    updateCollection: async (id, body) => {
      await api.request('PATCH', `/collections/${id}`, collectionSchema, {
        body,
      });
      await sync.pullProject(projectId);
    },
    deleteCollection: async (collection, onDeleted) => {
      await api.request('DELETE', `/collections/${collection.id}`, emptySchema);
      onDeleted();
      const body = pick(collection, [
        'id',
        'name',
        'folderId',
        'filter',
        'view',
      ]);
      showToast({
        message: t('collection.deleted', { name: collection.name }),
        details: [t('collection.deletedDetail')],
        durationMs: UNDO_DURATION_MS,
        action: {
          label: t('common:undo'),
          onPress: () => createCollection(body).catch(showError),
        },
      });
      await sync.pullProject(projectId);
    },
  };
}
