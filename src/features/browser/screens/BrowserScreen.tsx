import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { Screen } from '../../../shared/ui/Screen';
import { useProject } from '../../../sync/overviewHooks';
import { useCollections, useFolders } from '../../../sync/recordHooks';
import { FolderStoreProvider } from '../components/FolderStoreProvider';
import { FolderView } from '../components/FolderView';
import { UnavailableFolder } from '../components/states/UnavailableFolder';
import { useFolderLoad } from '../hooks/useFolderLoad';
import { useQueryControls } from '../hooks/useQueryControls';
import { FolderPathsContext, useQueryFolderPaths } from '../queryScope';

export function BrowserScreen({ route }: ScreenProps<'Browser'>): ReactNode {
  const { projectId, collectionId } = route.params;
  const project = useProject(projectId);
  const rootId = project?.rootFolderId ?? '';
  const collection = useCollections(projectId).find(
    ({ id }) => id === collectionId,
  );
  const folderId = (collection ?? route.params).folderId ?? rootId;
  const controls = useQueryControls(projectId, folderId, collection);
  const load = useFolderLoad(projectId, controls.query);
  const folderPaths = useQueryFolderPaths(projectId, controls.query);
  const folders = useFolders(projectId);
  // A collection whose folder is deleted still opens, so that it can be repaired or deleted.
  const folder = collectionId
    ? collection && (folders.get(folderId) ?? folders.get(rootId))
    : folders.get(folderId);

  return (
    <Screen>
      {project && folder ? (
        <FolderStoreProvider locationId={collectionId ?? folderId}>
          <FolderPathsContext value={folderPaths}>
            <FolderView
              project={project}
              folder={folder}
              collection={collection}
              controls={controls}
              load={load}
            />
          </FolderPathsContext>
        </FolderStoreProvider>
      ) : (
        <UnavailableFolder
          projectId={projectId}
          folderId={folderId}
          isCollection={collectionId !== undefined}
          load={load}
        />
      )}
    </Screen>
  );
}
