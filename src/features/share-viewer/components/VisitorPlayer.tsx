import type { ComponentProps, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Player } from '../../player/Player';

/** The share page has no gesture root above the Player. In the app, a nested root is a plain view. */
export function VisitorPlayer(props: ComponentProps<typeof Player>): ReactNode {
  return (
    <GestureHandlerRootView>
      <Player {...props} />
    </GestureHandlerRootView>
  );
}
