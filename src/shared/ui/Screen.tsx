import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { defineStyles } from '../theme/theme';
import { useAbsorbSecondTap } from './DoubleTapGuard';

interface Props {
  /** Also fills the safe areas. Defaults to the theme's `backdrop`. */
  backgroundColor?: string;
  /** The content ends in a bar, whose background continues under the home indicator. */
  hasBottomBar?: boolean;
  children: ReactNode;
}

/** The root of every screen: its background, the safe areas and room for the keyboard. */
export function Screen({
  backgroundColor,
  hasBottomBar,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAbsorbSecondTap();
  const safePadding = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };
  return (
    <View
      style={[
        styles.screen,
        safePadding,
        backgroundColor !== undefined && { backgroundColor },
      ]}
    >
      {hasBottomBar && (
        <View style={[styles.bottomInset, { height: insets.bottom }]} />
      )}
      {/* Edge to edge, Android no longer resizes the window, so it needs the padding too. */}
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.backdrop },
  content: { flex: 1 },
  bottomInset: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.panel,
  },
}));
