import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EMPTY_FILTER } from '../../../../../domain/filtering';
import type { Collection } from '../../../../../domain/schemas/collections';
import type { Folder } from '../../../../../domain/schemas/folders';
import { EmptyState } from '../../../../shared/ui/EmptyState';
import { usePermissions } from '../../../../sync/overviewHooks';
import type { ProjectLoad } from '../../../../sync/recordHooks';
import type { FilterControls } from '../../hooks/useQueryControls';
import { useFolderPaths, useScopeAssetCount } from '../../queryScope';
import { EmptyCollection } from '../collections/EmptyCollection';
import { LoadingFolder } from './LoadingFolder';

interface Props extends FilterControls {
  folder: Folder;
  collection: Collection | undefined;
  load: ProjectLoad;
  onUpload: () => void;
  onRefresh: () => void;
}

/** Why a folder or collection shows no tiles, and the next step. */
export function EmptyFolder({
  folder: { id, projectId, parentId },
  collection,
  filter,
  updateFilter,
  load,
  onUpload,
  onRefresh,
}: Props): ReactNode {
  const { t } = useTranslation('browser');
  const canUpload = usePermissions(projectId).includes('upload');
  const count = useScopeAssetCount(projectId);
  const hasSubfolders = useFolderPaths().size > 1;

  if (!load.isComplete) {
    return (
      <LoadingFolder projectId={projectId} folderId={id} error={load.error} />
    );
  }
  if (collection) {
    return <EmptyCollection collection={collection} />;
  }
  if (count > 0) {
    const { includeSubfolders } = filter;
    return (
      <EmptyState
        icon="filter-list-off"
        title={t('states.noMatches')}
        message={t('states.noMatchesMessage', { count })}
        action={{
          label: t('filter.clear'),
          onPress: () => updateFilter({ ...EMPTY_FILTER, includeSubfolders }),
        }}
      />
    );
  }
  if (hasSubfolders) {
    return (
      <EmptyState
        icon="folder-outline"
        title={t('states.emptySubfolders')}
        message={t('states.emptySubfoldersMessage')}
        action={{
          label: t('states.showFolders'),
          onPress: () => updateFilter({ includeSubfolders: false }),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon={parentId ? 'folder-outline' : 'movie-outline'}
      title={t(parentId ? 'states.emptyFolder' : 'states.emptyProject')}
      message={t(canUpload ? 'states.emptyMessage' : 'states.emptyReadOnly')}
      action={
        canUpload
          ? { label: t('add.library'), icon: 'upload', onPress: onUpload }
          : { label: t('refresh'), icon: 'refresh', onPress: onRefresh }
      }
    />
  );
}
