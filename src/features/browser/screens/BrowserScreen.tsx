import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { Screen } from '../../../shared/ui/Screen';
import { useProject } from '../../../sync/overviewHooks';
import { useFolders } from '../../../sync/recordHooks';
import { FolderStoreProvider } from '../components/FolderStoreProvider';
import { FolderView } from '../components/FolderView';
import { UnavailableFolder } from '../components/states/UnavailableFolder';
import { useFolderLoad } from '../hooks/useFolderLoad';

export function BrowserScreen({ route }: ScreenProps<'Browser'>): ReactNode {
  const { projectId } = route.params;
  const project = useProject(projectId);
  const folderId = route.params.folderId ?? project?.rootFolderId ?? '';
  const load = useFolderLoad(projectId, folderId);
  const folder = useFolders(projectId).get(folderId);

  return (
    <Screen>
      {project && folder ? (
        <FolderStoreProvider folderId={folderId}>
          <FolderView project={project} folder={folder} load={load} />
        </FolderStoreProvider>
      ) : (
        <UnavailableFolder
          projectId={projectId}
          folderId={folderId}
          load={load}
        />
      )}
    </Screen>
  );
}
