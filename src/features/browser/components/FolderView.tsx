import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Collection } from '../../../../domain/schemas/collections';
import type { Folder } from '../../../../domain/schemas/folders';
import type { Project } from '../../../../domain/schemas/projects';
import { useHardwareBack } from '../../../shared/hooks/useHardwareBack';
import { useIsTablet } from '../../../shared/hooks/useIsTablet';
import { useHideTabBar } from '../../../shared/navigation/tabBarVisibility';
import { Banner } from '../../../shared/ui/Banner';
import { useAbsorbSecondTap } from '../../../shared/ui/DoubleTapGuard';
import type { ProjectLoad } from '../../../sync/recordHooks';
import { FolderCaptionQuestion } from '../../captions/components/CaptionShareQuestion';
import { useItemActions } from '../../folders/hooks/useItemActions';
import { FileDropZone } from '../../transfers/components/FileDropZone';
import { useBrowserState, useIsSelecting } from '../browserStore';
import { useArrangement } from '../hooks/useArrangement';
import { useFolderNavigation } from '../hooks/useFolderNavigation';
import { useFolderRefresh } from '../hooks/useFolderRefresh';
import type { QueryControls } from '../hooks/useQueryControls';
import { useUploadToFolder } from '../hooks/useUploadToFolder';
import { useFolderPaths } from '../queryScope';
import { AddButton } from './AddButton';
import { BulkBar } from './bars/BulkBar';
import { FolderBar } from './bars/FolderBar';
import { FolderHeader } from './bars/FolderHeader';
import { FollowedFolderBanner } from './bars/FollowedFolderBanner';
import { SelectionHeader } from './bars/SelectionHeader';
import { SelectionToolbar } from './bars/SelectionToolbar';
import { ViewToolbar } from './bars/ViewToolbar';
import { CollectionStrip } from './collections/CollectionStrip';
import { DragLabel } from './drag/DragLabel';
import { DeletedCriteriaBanner } from './filter/DeletedCriteriaBanner';
import { FolderSidebar } from './FolderSidebar';
import { ItemList } from './list/ItemList';
import { SelectionProvider } from './SelectionProvider';
import { FolderMenu } from './sheets/FolderMenu';
import { ItemSheets } from './sheets/ItemSheets';
import { LazySheets } from './sheets/LazySheets';
import { QuerySheets } from './sheets/QuerySheets';
import { SelectionMenu } from './sheets/SelectionMenu';
import { SheetSlot } from './sheets/SheetSlot';
import { VersionSheets } from './sheets/VersionSheets';
import { EmptyFolder } from './states/EmptyFolder';

interface Props {
  project: Project;
  /** The open folder, or the one that `collection` looks in. */
  folder: Folder;
  collection: Collection | undefined;
  controls: QueryControls;
  load: ProjectLoad;
}

export function FolderView({
  project,
  folder,
  collection,
  controls,
  load,
}: Props): ReactNode {
  const { t } = useTranslation('browser');
  const { id: folderId, projectId } = folder;
  const isTablet = useIsTablet();
  const isFocused = useIsFocused();
  const isSelecting = useIsSelecting();
  const endSelection = useBrowserState(state => state.endSelection);
  const { view, filter, query } = controls;
  const location = collection ?? folder;
  const folderPaths = useFolderPaths();
  const { arrangement, matches } = useArrangement(
    projectId,
    query,
    folderPaths,
  );
  const { openFolder, openCollection, goUp } = useFolderNavigation(
    projectId,
    location,
  );
  const refresh = useFolderRefresh(projectId);
  const renewArrangement = useBrowserState(state => state.renewArrangement);
  const actions = useItemActions(projectId, renewArrangement);
  const uploader = useUploadToFolder(folder);

  useAbsorbSecondTap(`${location.id} ${isSelecting}`);
  useHideTabBar(isFocused && isSelecting);
  // An open sheet is a modal, which takes Back before this does.
  useHardwareBack(isFocused, isSelecting ? endSelection : goUp);

  const canUpload = !collection && project.permissions.includes('upload');
  const shownCount = arrangement.folders.length + arrangement.assets.length;
  const collectionStrip =
    location.id === project.rootFolderId ? (
      <CollectionStrip projectId={projectId} onOpen={openCollection} />
    ) : null;

  return (
    <SelectionProvider
      folder={folder}
      arrangement={arrangement}
      matches={matches}
      canSelectAll={load.isSettled}
    >
      {isSelecting ? (
        <SelectionHeader />
      ) : (
        <FolderHeader
          project={project}
          location={location}
          includesSubfolders={filter.includeSubfolders}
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
            selectedId={location.id}
            onOpenFolder={openFolder}
            onOpenCollection={openCollection}
          />
        )}
        <View style={styles.main}>
          <FolderBar
            folder={folder}
            collection={collection}
            draft={controls.draft}
            onOpenFolder={openFolder}
          >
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
          {!collection && <FollowedFolderBanner folder={folder} />}
          <FolderCaptionQuestion projectId={projectId} folderId={folderId} />
          <DeletedCriteriaBanner
            projectId={projectId}
            filter={filter}
            updateFilter={controls.updateFilter}
          />
          <FileDropZone
            disabled={!canUpload || !isFocused}
            onFiles={uploader.uploadFiles}
          >
            {shownCount > 0 ? (
              <ItemList
                key={location.id}
                orderKey={`${view.sortField} ${view.sortDir} ${JSON.stringify(filter)}`}
                projectId={projectId}
                header={collectionStrip}
                showsPaths={filter.includeSubfolders}
                arrangement={arrangement}
                viewControls={controls}
                refresh={refresh}
                moveItems={actions.moveItems}
                onOpenFolder={openFolder}
              />
            ) : (
              <>
                {collectionStrip}
                <EmptyFolder
                  folder={folder}
                  collection={collection}
                  filter={filter}
                  load={load}
                  onUpload={() => uploader.pickAndUpload('library')}
                  updateFilter={controls.updateFilter}
                  onRefresh={refresh.refreshFolder}
                />
              </>
            )}
          </FileDropZone>
          {canUpload && !isSelecting && (
            <AddButton
              folder={folder}
              onUpload={uploader.pickAndUpload}
              onUploadFolder={uploader.pickAndUploadFolder}
              onCreateFolder={() => actions.createFolder(folderId)}
            />
          )}
        </View>
      </View>
      {isSelecting && <BulkBar projectId={projectId} actions={actions} />}
      <DragLabel />

      <LazySheets>
        <QuerySheets
          project={project}
          collection={collection}
          controls={controls}
          matchCount={load.isComplete ? arrangement.assets.length : undefined}
          onOpenCollection={openCollection}
        />
        <SheetSlot names={['folderMenu']}>
          <FolderMenu
            project={project}
            folder={folder}
            collection={collection}
            arrangement={arrangement}
            isSettled={load.isSettled}
            onRefresh={refresh.refreshFolder}
            onExportList={actions.exportList}
            onDeleteCollection={goUp}
          />
        </SheetSlot>
        <ItemSheets folder={folder} actions={actions} />
        <SheetSlot names={['selectionMenu']}>
          <SelectionMenu projectId={projectId} actions={actions} />
        </SheetSlot>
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
