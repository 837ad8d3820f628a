import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Folder } from '../../../../../domain/schemas/folders';
import { EmptyState } from '../../../../shared/ui/EmptyState';
import { usePermissions } from '../../../../sync/overviewHooks';
import type { ProjectLoad } from '../../../../sync/recordHooks';
import { useSyncState } from '../../../../sync/syncContext';
import { selectChildCount } from '../../itemSets';
import { LoadingFolder } from './LoadingFolder';

interface Props {
  folder: Folder;
  load: ProjectLoad;
  onUpload: () => void;
  onClearFilter: () => void;
  onRefresh: () => void;
}

/** Why a folder shows no tiles, and the next step. */
export function EmptyFolder({
  folder: { id, projectId, parentId },
  load,
  onUpload,
  onClearFilter,
  onRefresh,
}: Props): ReactNode {
  const { t } = useTranslation('browser');
  const canUpload = usePermissions(projectId).includes('upload');
  const count = useSyncState(state => selectChildCount(state, projectId, id));

  if (!load.isComplete) {
    return (
      <LoadingFolder projectId={projectId} folderId={id} error={load.error} />
    );
  }
  if (count > 0) {
    return (
      <EmptyState
        icon="filter-list-off"
        title={t('states.noMatches')}
        message={t('states.noMatchesMessage', { count })}
        action={{ label: t('filter.clear'), onPress: onClearFilter }}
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
