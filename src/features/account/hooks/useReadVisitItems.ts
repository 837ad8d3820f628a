import { useViewer } from '../../../shared/api/viewerContext';
import { useDevice } from '../../../shared/device/device';
import { VISIT_KEY_SUFFIX } from '../../../shared/preferences/preferences';
import { usePreferenceStore } from '../../../shared/preferences/preferenceStore';
import { readUnsentItems, type UnsentItem } from '../../connection/unsentItems';

/** The returned function reads the account's unsent work in share links, each of which has its own queue. */
export function useReadVisitItems(): () => Promise<UnsentItem[]> {
  const { storageScope } = useViewer();
  const { records } = useDevice();
  const preferences = usePreferenceStore();
  return async () => {
    const itemLists = await Promise.all(
      preferences
        .listScopes(storageScope, VISIT_KEY_SUFFIX)
        .map(visitScope => readUnsentItems(records, visitScope)),
    );
    return itemLists.flat();
  };
}
