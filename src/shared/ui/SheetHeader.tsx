import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { defineStyles } from '../theme/theme';
import { PanelTitle, type PanelProps } from './PanelParts';
import { PANEL_TRANSITION } from './usePanelTransition';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

/** A sheet's handle and title. Dragging them sets `dragOffset`, and far enough closes the sheet. */
export function SheetHeader({
  dragOffset,
  ...panelProps
}: PanelProps & { dragOffset: SharedValue<number> }): ReactNode {
  const styles = useStyles();
  const { onClose } = panelProps;
  const dragGesture = usePanGesture({
    activeOffsetY: 6,
    onUpdate: event => dragOffset.set(Math.max(0, event.translationY)),
    onDeactivate: event => {
      if (
        event.translationY > DISMISS_DISTANCE ||
        event.velocityY > DISMISS_VELOCITY
      ) {
        scheduleOnRN(onClose);
      }
      dragOffset.set(withTiming(0, PANEL_TRANSITION));
    },
  });

  return (
    <GestureDetector gesture={dragGesture}>
      <View>
        <View style={styles.handle} />
        <PanelTitle {...panelProps} size={16} />
      </View>
    </GestureDetector>
  );
}

const useStyles = defineStyles(colors => ({
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 8,
    borderRadius: 2,
    backgroundColor: colors.line,
  },
}));
