import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EMPTY_FILTER } from '../../../../domain/filtering';
import type { Folder } from '../../../../domain/schemas/folders';
import type { Project } from '../../../../domain/schemas/projects';
import { useHardwareBack } from '../../../shared/hooks/useHardwareBack';
import { useIsTablet } from '../../../shared/hooks/useIsTablet';
import { useHideTabBar } from '../../../shared/navigation/tabBarVisibility';
import { Banner } from '../../../shared/ui/Banner';
import { useAbsorbSecondTap } from '../../../shared/ui/DoubleTapGuard';
import type { ProjectLoad } from '../../../sync/recordHooks';
import { useItemActions } from '../../folders/hooks/useItemActions';
import { FileDropZone } from '../../transfers/components/FileDropZone';
import { useBrowserState, useIsSelecting } from '../browserStore';
import { useArrangement } from '../hooks/useArrangement';
import { useFolderFilter } from '../hooks/useFolderFilter';
import { useFolderNavigation } from '../hooks/useFolderNavigation';
import { useFolderRefresh } from '../hooks/useFolderRefresh';
import { useUploadToFolder } from '../hooks/useUploadToFolder';
import { useViewPrefs } from '../hooks/useViewPrefs';
import { AddButton } from './AddButton';
import { BulkBar } from './bars/BulkBar';
import { FolderBar } from './bars/FolderBar';
import { FolderHeader } from './bars/FolderHeader';
import { SelectionHeader } from './bars/SelectionHeader';
import { SelectionToolbar } from './bars/SelectionToolbar';
import { ViewToolbar } from './bars/ViewToolbar';
import { FolderSidebar } from './FolderSidebar';
import { ItemList } from './list/ItemList';
import { SelectionProvider } from './SelectionProvider';
import { FilterSheet } from './sheets/FilterSheet';
import { FolderMenu } from './sheets/FolderMenu';
import { GroupSheet } from './sheets/GroupSheet';
import { ItemSheets } from './sheets/ItemSheets';
import { LazySheets } from './sheets/LazySheets';
import { SortSheet } from './sheets/SortSheet';
import { VersionSheets } from './sheets/VersionSheets';
import { ViewSheet } from './sheets/ViewSheet';
import { EmptyFolder } from './states/EmptyFolder';

interface Props {
  project: Project;
  folder: Folder;
  load: ProjectLoad;
}

export function FolderView({ project, folder, load }: Props): ReactNode {
  const { t } = useTranslation('browser');
  const { id: folderId, projectId } = folder;
  const isTablet = useIsTablet();
  const isFocused = useIsFocused();
  const isSelecting = useIsSelecting();
  const endSelection = useBrowserState(state => state.endSelection);
  const viewControls = useViewPrefs(projectId, folderId);
  const { view } = viewControls;
  const [filter, setFilter] = useFolderFilter(folderId);
  const { arrangement, matches } = useArrangement(folder, view, filter);
  const { openFolder, goUp } = useFolderNavigation(projectId, folder);
  const refresh = useFolderRefresh(projectId);
  const renewArrangement = useBrowserState(state => state.renewArrangement);
  const actions = useItemActions(projectId, renewArrangement);
  const uploader = useUploadToFolder(folder);

  useAbsorbSecondTap(`${folderId} ${isSelecting}`);
  useHideTabBar(isFocused && isSelecting);
  // An open sheet is a modal, which takes Back before this does.
  useHardwareBack(isFocused, isSelecting ? endSelection : goUp);

  const canUpload = project.permissions.includes('upload');
  const shownCount = arrangement.folderIds.length + arrangement.assetIds.length;

  return (
    <SelectionProvider
      folder={folder}
      arrangement={arrangement}
      matches={matches}
      canSelectAll={load.isSettled}
    >
      {isSelecting ? (
        <SelectionHeader arrangement={arrangement} />
      ) : (
        <FolderHeader
          folder={folder}
          matchCount={matches?.size}
          isLoading={!load.isComplete && !load.error}
          onBack={goUp}
        />
      )}
      <View style={styles.body}>
        {isTablet && (
          <FolderSidebar
            project={project}
            folder={folder}
            onOpen={openFolder}
          />
        )}
        <View style={styles.main}>
          <FolderBar folder={folder} onOpenFolder={openFolder}>
            {isSelecting ? (
              <SelectionToolbar projectId={projectId} actions={actions} />
            ) : (
              <ViewToolbar projectId={projectId} view={view} filter={filter} />
            )}
          </FolderBar>
          {shownCount > 0 && !load.isComplete && load.error && (
            <Banner
              icon="error-outline"
              message={t('states.partialLoad')}
              onPress={refresh.refreshFolder}
            />
          )}
          <FileDropZone
            disabled={!canUpload || !isFocused}
            onFiles={uploader.uploadFiles}
          >
            {shownCount > 0 ? (
              <ItemList
                key={folderId}
                orderKey={`${view.sortField} ${view.sortDir} ${JSON.stringify(filter)}`}
                folder={folder}
                arrangement={arrangement}
                viewControls={viewControls}
                refresh={refresh}
                onOpenFolder={openFolder}
              />
            ) : (
              <EmptyFolder
                folder={folder}
                load={load}
                onUpload={() => uploader.pickAndUpload('library')}
                onClearFilter={() => setFilter(EMPTY_FILTER)}
                onRefresh={refresh.refreshFolder}
              />
            )}
          </FileDropZone>
          {canUpload && !isSelecting && (
            <AddButton
              folderName={folder.name}
              onUpload={uploader.pickAndUpload}
              onCreateFolder={() => actions.createFolder(folderId)}
            />
          )}
        </View>
      </View>
      {isSelecting && <BulkBar projectId={projectId} actions={actions} />}

      <LazySheets>
        <ViewSheet projectId={projectId} {...viewControls} />
        <SortSheet projectId={projectId} {...viewControls} />
        <GroupSheet projectId={projectId} {...viewControls} />
        <FilterSheet
          folder={folder}
          filter={filter}
          matchCount={arrangement.assetIds.length}
          onChange={setFilter}
        />
        <FolderMenu
          project={project}
          folder={folder}
          canSelect={shownCount > 0}
          onRefresh={refresh.refreshFolder}
        />
        <ItemSheets folder={folder} actions={actions} />
        <VersionSheets folder={folder} />
      </LazySheets>
      {actions.sheets}
      {uploader.conflictSheet}
    </SelectionProvider>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
});
