import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../shared/device/device';
import type {
  LocalFile,
  PickOptions,
  PickSource,
} from '../../../shared/device/files';
import { useShowToast } from '../../../shared/ui/Toast';
import { useFileActions } from '../fileActionsContext';

export const PROBLEM_TOAST_MS = 8000;

type PickFiles = (
  source: PickSource,
  options?: PickOptions,
) => Promise<LocalFile[]>;

/** The function explains any problem to the user, and resolves to no files on a cancel or a refusal. */
export function usePickFiles(): PickFiles {
  const { t } = useTranslation('transfers');
  const device = useDevice();
  const showToast = useShowToast();
  const { explainPermission, trackPick } = useFileActions();

  return async (source, options = {}) => {
    const { files, problem } = await trackPick(
      device.pickFiles(source, options),
    );
    const limit = options.limit ?? files.length;
    if (problem === 'cameraDenied' || problem === 'libraryDenied') {
      explainPermission(problem);
    } else if (problem) {
      showToast({
        message: t(`pick.${problem}`),
        durationMs: PROBLEM_TOAST_MS,
      });
    } else if (files.length > limit) {
      showToast({ message: t('pick.overLimit', { count: limit }) });
    }
    files.slice(limit).forEach(file => device.releaseFile(file));
    return files.slice(0, limit);
  };
}
