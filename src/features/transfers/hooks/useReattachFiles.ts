import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../shared/device/device';
import { useShowToast } from '../../../shared/ui/Toast';
import { useUploadQueue } from '../transfersContext';
import { usePickFiles } from './usePickFiles';

/** The function asks for the files that the queue has lost, and resumes their uploads. */
export function useReattachFiles(): () => Promise<void> {
  const { t } = useTranslation('transfers');
  const { releaseFile } = useDevice();
  const uploadQueue = useUploadQueue();
  const pickFiles = usePickFiles();
  const showToast = useShowToast();
  return async () => {
    const unmatchedFiles = await uploadQueue.reattachFiles(
      await pickFiles('documents'),
    );
    unmatchedFiles.forEach(file => releaseFile(file));
    if (unmatchedFiles.length > 0) {
      showToast({
        message: t('uploads.noMatch', { count: unmatchedFiles.length }),
        details: [t('uploads.addFolderAgain')],
      });
    }
  };
}
