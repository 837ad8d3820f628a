import { useTranslation } from 'react-i18next';
import { useFolders, useProjectLoad } from '../../../sync/recordHooks';

/** The name of a share's folder, or why it has none. Null for no folder. */
export function useFolderName(
  projectId: string,
  folderId: string | null,
): string | null {
  const { t } = useTranslation(['shares', 'common']);
  const { isSettled } = useProjectLoad(projectId);
  const folders = useFolders(projectId);
  return (
    folderId &&
    (folders.get(folderId)?.name ??
      t(isSettled ? 'folder.trashed' : 'common:loading'))
  );
}
