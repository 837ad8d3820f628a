import { useState, type ComponentType, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createRequiredContext } from '../createRequiredContext';
import type { AdaptivePanelProps } from './AdaptivePanel';
import type { PanelProps } from './PanelParts';
import {
  createSheetLock,
  SheetLockContext,
  useSheetPresence,
} from './useSheetPresence';

// Importing the panel here would put Reanimated and Gesture Handler in the share page's first script.
const [SheetPanelContext, useSheetPanel] = createRequiredContext<{
  Panel: ComponentType<AdaptivePanelProps>;
}>('SheetPanelContext');
export { SheetPanelContext };

interface SheetProps extends PanelProps {
  visible: boolean;
  /** On a tablet, a menu opens as a popover beside the button that was pressed. */
  isMenu?: boolean;
  /** Called once the sheet is gone. Open system pickers and the share sheet from here. */
  onClosed?: () => void;
}

/** A bottom sheet. Keep it mounted and toggle `visible`; its children mount only while it shows. */
export function Sheet({
  visible,
  onClosed,
  ...panelProps
}: SheetProps): ReactNode {
  const { Panel } = useSheetPanel();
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
      {/* A modal is its own native window, with its own insets. */}
      <SafeAreaProvider>
        <SheetLockContext value={nestedSheetLock}>
          <Panel {...panelProps} isOpen={phase === 'open'} />
        </SheetLockContext>
      </SafeAreaProvider>
    </Modal>
  );
}
