import { useSessionManager } from '../../../shared/api/sessionContext';
import { useViewer } from '../../../shared/api/viewerContext';
import { useDevice } from '../../../shared/device/device';
import { WORKSPACE_PREFERENCE } from '../../../shared/preferences/preferences';
import { usePreferenceStore } from '../../../shared/preferences/preferenceStore';
import { useSync } from '../../../sync/syncContext';
import { SERVER_PREFERENCE } from '../../auth/serverUrl';
import { FILTER_KEY_PREFIX } from '../../browser/hooks/useQueryControls';
import { CAPTION_PREFERENCE } from '../../captions/trackChoices';
import { useAccountDrafts } from '../../comments/drafts/useAccountDrafts';
import { useAccountTransfers } from '../../transfers/hooks/useAccountTransfers';

/**
 * The returned function deletes everything of the account from this device. The session goes
 * last, so that an interrupted wipe can be repeated.
 */
export function useWipeAccount(): () => Promise<void> {
  const { api, storageScope } = useViewer();
  const sessionManager = useSessionManager();
  const sync = useSync();
  const preferences = usePreferenceStore();
  const device = useDevice();
  const { wipeTransfers } = useAccountTransfers();
  const { releaseFiles } = useAccountDrafts();

  return async () => {
    await Promise.all([wipeTransfers(), releaseFiles()]);
    await Promise.all([
      sync.wipeStoredData(),
      preferences.removeByPrefix(storageScope),
      preferences.removeByPrefix(FILTER_KEY_PREFIX),
      preferences.writeValue(CAPTION_PREFERENCE.key, null),
      preferences.writeValue(WORKSPACE_PREFERENCE.key, null),
      preferences.writeValue(SERVER_PREFERENCE.key, api.serverUrl),
      device.clearImageCache(),
      device.notifier.clearNotifications(),
    ]);
    await sessionManager.clearSession();
  };
}
