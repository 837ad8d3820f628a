import { useSessionManager } from '../../../shared/api/sessionContext';
import { useViewer } from '../../../shared/api/viewerContext';
import { useDevice } from '../../../shared/device/device';
import { usePreferenceStore } from '../../../shared/preferences/preferenceStore';
import { useSync } from '../../../sync/syncContext';
import { useClearUnscopedData } from '../../auth/hooks/useClearUnscopedData';
import { SERVER_PREFERENCE } from '../../auth/serverUrl';
import { useAccountDrafts } from '../../comments/drafts/useAccountDrafts';
import { useAccountTransfers } from '../../transfers/hooks/useAccountTransfers';
import { useReadVisitItems } from './useReadVisitItems';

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
  const readVisitItems = useReadVisitItems();
  const clearUnscopedData = useClearUnscopedData();

  return async () => {
    const visitFiles = (await readVisitItems()).flatMap(item => item.files);
    await Promise.all([
      wipeTransfers(),
      releaseFiles(),
      ...visitFiles.map(file => device.releaseFile(file)),
    ]);
    await Promise.all([
      sync.wipeStoredData(),
      preferences.removeByPrefix(storageScope),
      preferences.writeValue(SERVER_PREFERENCE.key, api.serverUrl),
      device.clearImageCache(),
      clearUnscopedData(),
    ]);
    await sessionManager.clearSession();
  };
}
