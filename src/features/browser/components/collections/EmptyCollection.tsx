import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Collection } from '../../../../../domain/schemas/collections';
import { EmptyState } from '../../../../shared/ui/EmptyState';
import { useProject } from '../../../../sync/overviewHooks';
import { useBrowserState } from '../../browserStore';
import { useCollectionActions } from '../../hooks/useCollectionActions';
import { useFolderPaths } from '../../queryScope';

export function EmptyCollection({
  collection: { id, projectId, filter },
}: {
  collection: Collection;
}): ReactNode {
  const { t } = useTranslation('browser');
  const { updateCollection, showError } = useCollectionActions(projectId);
  const rootFolderId = useProject(projectId)?.rootFolderId;
  const openSheet = useBrowserState(state => state.openSheet);
  const hasFolder = useFolderPaths().size > 0;

  const widenToProject = (): Promise<void> =>
    updateCollection(id, {
      folderId: rootFolderId,
      filter: { ...filter, includeSubfolders: true },
    }).catch(showError);

  return hasFolder ? (
    <EmptyState
      icon="bookmark-outline"
      title={t('collection.empty')}
      message={t('collection.emptyMessage')}
      action={{
        label: t('collection.editFilter'),
        onPress: () => openSheet('filter'),
      }}
    />
  ) : (
    <EmptyState
      icon="folder-off-outline"
      title={t('collection.missingFolder')}
      message={t('collection.missingFolderMessage')}
      action={{ label: t('collection.useProject'), onPress: widenToProject }}
    />
  );
}
