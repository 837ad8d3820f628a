import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit';
import { useEffect } from 'react';
import type { Profile } from '../../../../domain/schemas/account';
import { userSchema } from '../../../../domain/schemas/auth';
import { cacheKeys } from '../../../shared/api/cacheKeys';
import { useSessionManager } from '../../../shared/api/sessionContext';
import { useApi } from '../../../shared/api/viewerContext';
import { fetchProfile } from '../api/accountApi';

const AVATAR_POLL_INTERVAL_MS = 1000;

/** Reads the profile while Account is on screen, and copies any change into the stored session. */
export function useProfile(): Profile | undefined {
  const api = useApi();
  const sessionManager = useSessionManager();
  const { data: profile } = useQuery({
    queryKey: cacheKeys.account,
    queryFn: () => fetchProfile(api),
    enabled: useIsFocused(),
    refetchInterval: ({ state }) =>
      state.data?.avatarProcessing ? AVATAR_POLL_INTERVAL_MS : false,
  });

  useEffect(() => {
    const user = profile && userSchema.parse(profile);
    if (user && !isEqual(user, sessionManager.store.getState().account?.user)) {
      sessionManager.updateUser(user);
    }
  }, [profile, sessionManager]);

  return profile;
}

/** The returned function shows the profile that a request has just returned. */
export function useStoreProfile(): (profile: Profile) => Promise<void> {
  const queryClient = useQueryClient();
  return async profile => {
    await queryClient.cancelQueries({ queryKey: cacheKeys.account });
    queryClient.setQueryData(cacheKeys.account, profile);
  };
}
