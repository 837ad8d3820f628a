import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import type { Overview } from '../../../../domain/schemas/sync';

/** Once per launch, sends an account with no workspace or invitation to the Shares tab. */
export function useSharesLanding(overview: Overview | null): void {
  const navigation = useNavigation();
  const hasDecided = useRef(false);
  useEffect(() => {
    if (!overview || hasDecided.current) {
      return;
    }
    hasDecided.current = true;
    if (
      overview.workspaces.length === 0 &&
      overview.invitations.length === 0 &&
      navigation.isFocused()
    ) {
      navigation.navigate('Tabs', { screen: 'Shares' }, { pop: true });
    }
  }, [overview, navigation]);
}
