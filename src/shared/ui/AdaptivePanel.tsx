import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useIsTablet } from '../hooks/useIsTablet';
import { TABLET_MIN_WIDTH } from '../theme/metrics';
import { DoubleTapGuard } from './DoubleTapGuard';
import { MenuAnchor, MenuAnchorContext, useMenuAnchor } from './menuAnchor';
import type { PanelProps } from './PanelParts';
import { PopoverPanel } from './PopoverPanel';
import { SheetPanel } from './SheetPanel';

export interface AdaptivePanelProps extends PanelProps {
  isMenu?: boolean;
  isOpen: boolean;
}

/** Fills a sheet's modal, which needs its own gesture root. */
export function AdaptivePanel({
  isMenu,
  ...panelProps
}: AdaptivePanelProps): ReactNode {
  const anchor = useMenuAnchor();
  const [nestedAnchor] = useState(() => new MenuAnchor());
  // A browser's keyboard shortens the window, which must not remount the field being typed in.
  const [hasOpenedOnTablet] = useState(useIsTablet());
  const isWide = useWindowDimensions().width >= TABLET_MIN_WIDTH;
  return (
    <GestureHandlerRootView>
      <DoubleTapGuard>
        <MenuAnchorContext value={nestedAnchor}>
          {isMenu && hasOpenedOnTablet && isWide ? (
            <PopoverPanel {...panelProps} anchor={anchor} />
          ) : (
            <SheetPanel {...panelProps} />
          )}
        </MenuAnchorContext>
      </DoubleTapGuard>
    </GestureHandlerRootView>
  );
}
