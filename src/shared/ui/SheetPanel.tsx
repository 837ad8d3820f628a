import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, READABLE_WIDTH, SPACE } from '../theme/metrics';
import { defineStyles } from '../theme/theme';
import { PanelBody, FILL_PANEL_HEIGHT, type PanelProps } from './PanelParts';
import { SheetHeader } from './SheetHeader';
import { usePanelTransition } from './usePanelTransition';

export function SheetPanel({
  isOpen,
  ...currentProps
}: PanelProps & { isOpen: boolean }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const { onClose } = currentProps;
  const { shownProps, progress, hasOpened } = usePanelTransition(
    isOpen,
    currentProps,
  );
  const dragOffset = useSharedValue(0);
  const panelHeight = useSharedValue(windowHeight);

  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateY: (1 - progress.get()) * panelHeight.get() + dragOffset.get(),
      },
    ],
  }));

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.container, { paddingTop: insets.top + SPACE.lg }]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Pressable
          role="button"
          aria-label={t('close')}
          onPress={onClose}
          style={styles.scrim}
        />
      </Animated.View>
      <Animated.View
        onLayout={event => panelHeight.set(event.nativeEvent.layout.height)}
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          shownProps.layout === 'fill' && styles.tall,
          !isOpen && styles.inert,
          { paddingBottom: insets.bottom },
          slideStyle,
        ]}
      >
        <SheetHeader
          {...shownProps}
          dragOffset={dragOffset}
          onClose={onClose}
        />
        <PanelBody {...shownProps} />
        {/* A tap during the slide would land on whichever row is passing. */}
        {!hasOpened && (
          <View collapsable={false} style={StyleSheet.absoluteFill} />
        )}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = defineStyles(colors => ({
  container: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  panel: {
    width: '100%',
    maxWidth: READABLE_WIDTH,
    flexShrink: 1,
    backgroundColor: colors.panel,
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
  },
  tall: { height: FILL_PANEL_HEIGHT },
  inert: { pointerEvents: 'none' },
}));
