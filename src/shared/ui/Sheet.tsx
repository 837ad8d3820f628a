import { useState, type ReactNode } from 'react';
import { Modal, StyleSheet, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useIsTablet } from '../hooks/useIsTablet';
import { TABLET_MIN_WIDTH } from '../theme/metrics';
import { DoubleTapGuard } from './DoubleTapGuard';
import { MenuAnchor, MenuAnchorContext, useMenuAnchor } from './menuAnchor';
import type { PanelProps } from './PanelParts';
import { PopoverPanel } from './PopoverPanel';
import { SheetPanel } from './SheetPanel';
import {
  createSheetLock,
  SheetLockContext,
  useSheetPresence,
} from './useSheetPresence';

interface SheetProps extends PanelProps {
  visible: boolean;
  /** On a tablet, a menu opens as a popover beside the button that was pressed. */
  isMenu?: boolean;
  /** Called once the sheet is gone. Open system pickers and the share sheet from here. */
  onClosed?: () => void;
}

function AdaptivePanel({
  isMenu,
  ...panelProps
}: PanelProps & { isMenu?: boolean; isOpen: boolean }): ReactNode {
  const anchor = useMenuAnchor();
  const [nestedAnchor] = useState(() => new MenuAnchor());
  // A browser's keyboard shortens the window, which must not remount the field being typed in.
  const [hasOpenedOnTablet] = useState(useIsTablet());
  const isWide = useWindowDimensions().width >= TABLET_MIN_WIDTH;
  return (
    <MenuAnchorContext value={nestedAnchor}>
      {isMenu && hasOpenedOnTablet && isWide ? (
        <PopoverPanel {...panelProps} anchor={anchor} />
      ) : (
        <SheetPanel {...panelProps} />
      )}
    </MenuAnchorContext>
  );
}

/** A bottom sheet. Keep it mounted and toggle `visible`; its children mount only while it shows. */
export function Sheet({
  visible,
  onClosed,
  ...panelProps
}: SheetProps): ReactNode {
  const { phase, handleNativeDismiss } = useSheetPresence(visible, onClosed);
  const [nestedSheetLock] = useState(createSheetLock);
  if (phase === 'closed') {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={panelProps.title}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      visible={phase !== 'dismissing'}
      onRequestClose={panelProps.onClose}
      onDismiss={handleNativeDismiss}
    >
      {/* A modal is its own native window, with its own insets and gesture root. */}
      <SafeAreaProvider>
        <GestureHandlerRootView style={styles.root}>
          <SheetLockContext value={nestedSheetLock}>
            <DoubleTapGuard>
              <AdaptivePanel {...panelProps} isOpen={phase === 'open'} />
            </DoubleTapGuard>
          </SheetLockContext>
        </GestureHandlerRootView>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
