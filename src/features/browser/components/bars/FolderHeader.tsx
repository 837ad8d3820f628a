import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Collection } from '../../../../../domain/schemas/collections';
import type { Folder } from '../../../../../domain/schemas/folders';
import type { Project } from '../../../../../domain/schemas/projects';
import { Header } from '../../../../shared/ui/Header';
import { IconButton } from '../../../../shared/ui/IconButton';
import { useChildFolders } from '../../../../sync/recordHooks';
import { useBrowserState } from '../../browserStore';
import { useScopeAssetCount } from '../../queryScope';

interface Props {
  project: Project;
  location: Folder | Collection;
  includesSubfolders: boolean;
  /** The number of assets that match the filter, if there is one. */
  matchCount: number | undefined;
  isLoading: boolean;
  onBack: () => void;
}

export function FolderHeader({
  project,
  location,
  includesSubfolders,
  matchCount,
  isLoading,
  onBack,
}: Props): ReactNode {
  const { t } = useTranslation(['browser', 'common', 'projects']);
  const navigation = useNavigation();
  const openSheet = useBrowserState(state => state.openSheet);
  const { id: projectId } = project;
  const isCollection = 'filter' in location;
  const total = useScopeAssetCount(projectId);
  const folderCount = useChildFolders(projectId, location.id).length;

  const formatCount = (): string => {
    if (isCollection) {
      return `${project.name} · ${t('assetCount', { count: matchCount ?? total })}`;
    }
    if (matchCount !== undefined) {
      return t('filteredCount', { matchCount, total });
    }
    return includesSubfolders
      ? t('assetCount', { count: total })
      : t('itemCount', { count: total + folderCount });
  };

  const openSearch = (): void =>
    navigation.navigate('Tabs', { screen: 'Search', params: { projectId } });

  return (
    <Header
      title={location.name}
      subtitle={compact([
        project.archived && t('projects:archived'),
        isLoading ? t('common:loading') : formatCount(),
      ]).join(' · ')}
      onBack={onBack}
      trailing={
        <>
          {!isCollection && (
            <IconButton
              icon="search"
              label={t('search')}
              onPress={openSearch}
            />
          )}
          <IconButton
            icon="more-horiz"
            label={t('common:more')}
            onPress={() => openSheet('folderMenu')}
          />
        </>
      }
    />
  );
}
