import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { defineStyles } from '../theme/theme';

/** The root of every screen: its background, the safe areas and room for the keyboard. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safePadding = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };
  return (
    <View style={[styles.screen, safePadding]}>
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
}));
