import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../shared/device/device';
import type { PickResult } from '../../../shared/device/files';
import { useShowToast } from '../../../shared/ui/Toast';
import { useFileActions } from '../fileActionsContext';
import { PROBLEM_TOAST_MS } from './usePickFiles';

/** Undefined on a device that cannot read a folder. The function reports unreadable files to the user. */
export function usePickFolder(): (() => Promise<PickResult>) | undefined {
  const { t } = useTranslation('transfers');
  const { pickFolder } = useDevice();
  const showToast = useShowToast();
  const { trackPick } = useFileActions();
  return (
    pickFolder &&
    (async () => {
      const result = await trackPick(pickFolder());
      if (result.problem) {
        showToast({
          message: t('pick.unreadable'),
          durationMs: PROBLEM_TOAST_MS,
        });
      }
      return result;
    })
  );
}
