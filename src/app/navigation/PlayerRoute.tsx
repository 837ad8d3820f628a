import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../shared/navigation/routes';

// A swipe anywhere but the edge pages between assets.
export const PLAYER_ROUTE_OPTIONS: NativeStackNavigationOptions = {
  fullScreenGestureEnabled: false,
};

export function PlayerRoute(_props: ScreenProps<'Player'>): ReactNode {
  return null;
}
