import { useDevice } from '../../../shared/device/device';
import {
  CAPTION_KEY,
  FILTER_KEY_PREFIX,
  WORKSPACE_PREFERENCE,
} from '../../../shared/preferences/preferences';
import { usePreferenceStore } from '../../../shared/preferences/preferenceStore';

/** The returned function deletes what an account leaves outside its storage scope, where the next would see it. */
export function useClearUnscopedData(): () => Promise<void> {
  const preferences = usePreferenceStore();
  const { notifier } = useDevice();
  return async () => {
    await Promise.all([
      preferences.removeByPrefix(FILTER_KEY_PREFIX),
      preferences.writeValue(CAPTION_KEY, null),
      preferences.writeValue(WORKSPACE_PREFERENCE.key, null),
      notifier.clearNotifications(),
    ]);
  };
}
