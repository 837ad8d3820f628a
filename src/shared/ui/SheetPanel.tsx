import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import {
  MIN_TOUCH_SIZE,
  RADIUS,
  READABLE_WIDTH,
  SPACE,
} from '../theme/metrics';
import { defineStyles } from '../theme/theme';
import { absorbSecondTap } from './DoubleTapGuard';
import { Text } from './Text';
import { SHEET_TRANSITION_MS } from './useSheetPresence';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;
const TRANSITION = {
  duration: SHEET_TRANSITION_MS,
  easing: Easing.out(Easing.cubic),
};

export interface SheetPanelProps {
  title: string;
  /** A control at the right of the title. */
  action?: ReactNode;
  /** Stays visible under the content. */
  footer?: ReactNode;
  /** `scroll` fits its content. `fill` is tall and unpadded, for content with its own list. */
  layout?: 'scroll' | 'fill';
  onClose: () => void;
  children: ReactNode;
}

export function SheetPanel({
  isOpen,
  ...currentProps
}: SheetPanelProps & { isOpen: boolean }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const { onClose } = currentProps;
  useLayoutEffect(absorbSecondTap, [isOpen]);

  // Callers often clear their state on close; the last content stays while the sheet slides out.
  const [openProps, setOpenProps] = useState(currentProps);
  if (
    isOpen &&
    (openProps.children !== currentProps.children ||
      openProps.title !== currentProps.title)
  ) {
    setOpenProps(currentProps);
  }
  const {
    title,
    action,
    footer,
    layout = 'scroll',
    children,
  } = isOpen ? currentProps : openProps;

  const [hasOpened, setHasOpened] = useState(false);
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  const panelHeight = useSharedValue(windowHeight);
  useEffect(() => {
    progress.set(
      withTiming(isOpen ? 1 : 0, TRANSITION, () => {
        'worklet';
        scheduleOnRN(setHasOpened, true);
      }),
    );
  }, [isOpen, progress]);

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
      dragOffset.set(withTiming(0, TRANSITION));
    },
  });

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
          layout === 'fill' && styles.tall,
          !isOpen && styles.inert,
          { paddingBottom: insets.bottom },
          slideStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View>
            <View style={styles.handle} />
            <View style={styles.titleRow}>
              <Text
                role="heading"
                size={16}
                weight="bold"
                numberOfLines={2}
                style={styles.title}
              >
                {title}
              </Text>
              {action}
            </View>
          </View>
        </GestureDetector>
        {layout === 'fill' ? (
          <View style={styles.filledContent}>{children}</View>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            bounces={false}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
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
  tall: { height: 640 },
  inert: { pointerEvents: 'none' },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 8,
    borderRadius: 2,
    backgroundColor: colors.line,
  },
  titleRow: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.md,
    paddingRight: 4,
  },
  title: { flex: 1, paddingRight: 12, paddingVertical: SPACE.sm },
  content: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.md },
  filledContent: { flex: 1 },
  footer: {
    padding: SPACE.md,
    gap: SPACE.sm,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
}));
