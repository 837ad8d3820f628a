import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { Folder } from '../../../../domain/schemas/folders';
import { useIsTablet } from '../../../shared/hooks/useIsTablet';
import type { ProjectsStackParams } from '../../../shared/navigation/routes';
import { useProject } from '../../../sync/overviewHooks';

interface FolderNavigation {
  openFolder: (folderId: string) => void;
  /** Opens the parent folder, or Projects from the root. */
  goUp: () => void;
}

/** `current` is undefined while the folder is loading, and once it is deleted. */
export function useFolderNavigation(
  projectId: string,
  current: Folder | undefined,
): FolderNavigation {
  const navigation =
    useNavigation<NativeStackNavigationProp<ProjectsStackParams, 'Browser'>>();
  const rootFolderId = useProject(projectId)?.rootFolderId;
  const isTablet = useIsTablet();

  const openFolder = (folderId: string): void => {
    const { routes, index } = navigation.getState();
    const stackIndex = routes.findIndex(
      ({ params }) =>
        params?.projectId === projectId &&
        (params.folderId ?? rootFolderId) === folderId,
    );
    if (stackIndex === index) {
      return;
    }
    if (stackIndex >= 0) {
      navigation.pop(index - stackIndex);
    } else if (isTablet || !current || current.path.includes(folderId)) {
      // The tree stays in place on a tablet, and an ancestor never stacks above its descendant.
      navigation.setParams({ folderId });
    } else {
      navigation.push('Browser', { projectId, folderId });
    }
  };

  return {
    openFolder,
    goUp: () =>
      current?.parentId
        ? openFolder(current.parentId)
        : navigation.popTo('Projects'),
  };
}
