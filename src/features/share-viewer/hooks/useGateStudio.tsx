import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { cacheKeys } from '../../../shared/api/cacheKeys';
import { Avatar } from '../../../shared/ui/Avatar';
import { StudioLogo } from '../../../shared/ui/StudioLogo';
import { fetchStudio } from '../api/visitApi';
import { useLink } from '../linkContext';

const LOGO_SIZE = 56;

export interface GateStudio {
  name: string;
  /** The studio's initials, if it has no logo. */
  logo: ReactNode;
}

/** `studio` is undefined if it could not be loaded. The gate works without it. */
export function useGateStudio(enabled: boolean): {
  studio?: GateStudio;
  isLoading: boolean;
} {
  const { serverUrl, token } = useLink();
  const { data, isLoading } = useQuery({
    queryKey: [...cacheKeys.sharedLink, 'studio', serverUrl, token],
    queryFn: () => fetchStudio(serverUrl, token),
    enabled,
  });
  return {
    isLoading,
    studio: data && {
      name: data.name,
      logo: data.logo ? (
        <StudioLogo serverUrl={serverUrl} logo={data.logo} size={LOGO_SIZE} />
      ) : (
        <Avatar name={data.name} size={LOGO_SIZE} />
      ),
    },
  };
}
