import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Pressable,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Rect, Size } from '../geometry';
import { RADIUS, SPACE } from '../theme/metrics';
import { defineStyles } from '../theme/theme';
import type { MenuAnchor } from './menuAnchor';
import {
  FILL_PANEL_HEIGHT,
  PanelBody,
  PanelTitle,
  type PanelProps,
} from './PanelParts';
import { getMaxPopoverHeight, placePopover } from './popoverPlacement';
import { usePanelTransition } from './usePanelTransition';
import { useSecondaryClick } from './useSecondaryClick';

/** A small phone's width, which every menu's content fits. */
const POPOVER_WIDTH = 360;

interface Props extends PanelProps {
  isOpen: boolean;
  anchor: MenuAnchor;
}

export function PopoverPanel({
  isOpen,
  anchor,
  ...currentProps
}: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { onClose } = currentProps;
  const { shownProps, progress } = usePanelTransition(isOpen, currentProps);
  const secondaryClickProps = useSecondaryClick(() => onClose());
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  const [areaSize, setAreaSize] = useState<Size>();
  const [anchorRect, setAnchorRect] = useState<Rect | null>(null);
  const [panelSize, setPanelSize] = useState<Size>();
  // The area changes with a rotation or a keyboard, and both can move the anchor.
  const measureArea = ({ nativeEvent }: LayoutChangeEvent): void => {
    setAreaSize(nativeEvent.layout);
    setAnchorRect(anchor.measureRect());
  };
  const bounds = areaSize && {
    x: insets.left + SPACE.sm,
    y: insets.top + SPACE.sm,
    width: areaSize.width - insets.left - insets.right - 2 * SPACE.sm,
    height: areaSize.height - insets.top - insets.bottom - 2 * SPACE.sm,
  };
  const position =
    bounds && panelSize && placePopover(panelSize, anchorRect, bounds);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.area}>
      <Animated.View style={[styles.area, fadeStyle]} onLayout={measureArea}>
        <Pressable
          {...secondaryClickProps}
          role="button"
          aria-label={t('close')}
          onPress={onClose}
          style={styles.backdrop}
        />
        {bounds && (
          <View
            testID="popover"
            onLayout={event => setPanelSize(event.nativeEvent.layout)}
            onAccessibilityEscape={onClose}
            style={[
              styles.panel,
              shownProps.layout === 'fill' && styles.tall,
              { maxHeight: getMaxPopoverHeight(anchorRect, bounds) },
              position
                ? { left: position.x, top: position.y }
                : styles.unplaced,
              !(isOpen && position) && styles.inert,
            ]}
          >
            <PanelTitle {...shownProps} size={14} />
            <PanelBody {...shownProps} />
          </View>
        )}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = defineStyles(colors => ({
  area: { flex: 1 },
  backdrop: { flex: 1, cursor: 'auto' },
  panel: {
    position: 'absolute',
    width: POPOVER_WIDTH,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
    boxShadow: '0 8px 32px rgba(0, 0, 0, 0.32)',
  },
  tall: { height: FILL_PANEL_HEIGHT },
  unplaced: { opacity: 0 },
  inert: { pointerEvents: 'none' },
}));
