import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { READABLE_WIDTH } from '../theme/metrics';
import { defineStyles } from '../theme/theme';
import { Button } from './Button';
import { useAbsorbSecondTap } from './DoubleTapGuard';
import { PanelBody, type PanelProps } from './PanelParts';
import { SheetHeader } from './SheetHeader';
import { usePanelTransition } from './usePanelTransition';

/** A sheet that fills its parent and is not modal: the rest of the screen stays undimmed and usable. */
export function DockedSheet(props: Omit<PanelProps, 'action'>): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { title, onClose } = props;
  const { progress } = usePanelTransition(true, props);
  useAbsorbSecondTap();
  const dragOffset = useSharedValue(0);
  const transitionStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: dragOffset.get() }],
  }));
  return (
    <View
      role="dialog"
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={styles.dock}
    >
      <Animated.View style={[styles.sheet, transitionStyle]}>
        <SheetHeader
          {...props}
          dragOffset={dragOffset}
          action={
            <Button variant="plain" label={t('done')} onPress={onClose} />
          }
        />
        <PanelBody {...props} />
      </Animated.View>
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  dock: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    overflow: 'hidden',
    backgroundColor: colors.panel,
  },
  sheet: { flex: 1, width: '100%', maxWidth: READABLE_WIDTH },
}));
