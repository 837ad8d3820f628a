import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { NotificationPrefs } from '../../../../domain/schemas/notifications';
import { cacheKeys } from '../../../shared/api/cacheKeys';
import { useApi } from '../../../shared/api/viewerContext';
import { useDevice } from '../../../shared/device/device';
import { usePendingChanges } from '../../../shared/hooks/usePendingChanges';
import { useShowToast } from '../../../shared/ui/Toast';
import {
  fetchPreferences,
  savePreferenceChange,
} from '../api/notificationsApi';
import {
  applyPreferenceChange,
  type PreferenceChange,
} from '../preferenceChange';

interface NotificationPrefsState {
  /** Includes the changes that are still being saved. */
  preferences: NotificationPrefs | undefined;
  error: Error | null;
  refetch: () => void;
  submitChange: (change: PreferenceChange) => void;
}

export function useNotificationPrefs(): NotificationPrefsState {
  const api = useApi();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const { pushGateway } = useDevice();
  const queryKey = cacheKeys.notificationPreferences;
  const { data, error, refetch } = useQuery({
    queryKey,
    queryFn: () => fetchPreferences(api),
  });

  const { pendingChanges, submitChange } = usePendingChanges(
    async (change: PreferenceChange) => {
      const saved = await savePreferenceChange(api, change);
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, saved);
      pushGateway?.setPrefs(saved);
    },
    showToast,
  );

  return {
    preferences: data && pendingChanges.reduce(applyPreferenceChange, data),
    error,
    refetch,
    submitChange,
  };
}
