import { useState, type ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DoubleTapGuard } from './DoubleTapGuard';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import {
  createSheetLock,
  SheetLockContext,
  useSheetPresence,
} from './useSheetPresence';

interface SheetProps extends SheetPanelProps {
  visible: boolean;
  /** Called once the sheet is gone. Open system pickers and the share sheet from here. */
  onClosed?: () => void;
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
              <SheetPanel {...panelProps} isOpen={phase === 'open'} />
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
