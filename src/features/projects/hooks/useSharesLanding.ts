import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import type { Overview } from '../../../../domain/schemas/sync';

/** Once per launch, sends an account with nothing to see, create or answer in Projects to the Shares tab. */
export function useSharesLanding(overview: Overview | null): void {
  const navigation = useNavigation();
  const hasDecided = useRef(false);
  useEffect(() => {
    if (!overview || hasDecided.current) {
      return;
    }
    hasDecided.current = true;
    const canCreateProject = overview.workspaces.some(
      ({ role }) => role === 'admin',
    );
    if (
      overview.projects.length === 0 &&
      overview.invitations.length === 0 &&
      !canCreateProject &&
      navigation.isFocused()
    ) {
      navigation.navigate('Tabs', { screen: 'Shares' }, { pop: true });
    }
  }, [overview, navigation]);
}
