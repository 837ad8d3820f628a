import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { Collection } from '../../../../domain/schemas/collections';
import type { Folder } from '../../../../domain/schemas/folders';
import { useIsTablet } from '../../../shared/hooks/useIsTablet';
import type { ProjectsStackParams } from '../../../shared/navigation/routes';
import { useProject } from '../../../sync/overviewHooks';

interface FolderNavigation {
  openFolder: (folderId: string) => void;
  openCollection: (collectionId: string) => void;
  /** Opens the parent folder, the root from a collection, or Projects from the root. */
  goUp: () => void;
}

/** `current` is undefined while it is loading, and once it is deleted. */
export function useFolderNavigation(
  projectId: string,
  current: Folder | Collection | undefined,
): FolderNavigation {
  const navigation =
    useNavigation<NativeStackNavigationProp<ProjectsStackParams, 'Browser'>>();
  const rootFolderId = useProject(projectId)?.rootFolderId;
  const isTablet = useIsTablet();
  const folder = current && 'path' in current ? current : undefined;
  const parentId = current && (folder ? folder.parentId : rootFolderId);

  const openFolder = (folderId: string): void => {
    const { routes, index } = navigation.getState();
    const stackIndex = routes.findIndex(
      ({ params }) =>
        params?.projectId === projectId &&
        !params.collectionId &&
        (params.folderId ?? rootFolderId) === folderId,
    );
    if (stackIndex === index) {
      return;
    }
    if (stackIndex >= 0) {
      navigation.pop(index - stackIndex);
    } else if (isTablet || !folder || folder.path.includes(folderId)) {
      // The tree stays in place on a tablet, and an ancestor never stacks above its descendant.
      navigation.setParams({ folderId, collectionId: undefined });
    } else {
      navigation.push('Browser', { projectId, folderId });
    }
  };

  return {
    openFolder,
    openCollection: collectionId =>
      isTablet
        ? navigation.setParams({ folderId: undefined, collectionId })
        : navigation.push('Browser', { projectId, collectionId }),
    goUp: () =>
      parentId ? openFolder(parentId) : navigation.popTo('Projects'),
  };
}
