import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext } from 'react';
import { AppState } from 'react-native';
import type { Notification } from '../../../../domain/schemas/notifications';
import type { AccountStackParams } from '../../../shared/navigation/routes';

/** The function tells whether the Player is showing a notification's one asset, where its news appears live. */
export function useIsTargetOnScreen(): (notification: Notification) => boolean {
  const navigationRoot = useContext(NavigationContainerRefContext);
  return ({ assetId, count }) => {
    const route = navigationRoot?.getCurrentRoute();
    return (
      AppState.currentState === 'active' &&
      count === 1 &&
      route?.name === 'Player' &&
      (route.params as AccountStackParams['Player']).assetId === assetId
    );
  };
}
