import { useState, type ReactNode } from 'react';
import {
  Platform,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useIsAnySheetOpen } from '../../../shared/ui/useSheetPresence';

interface Props {
  isVisible: boolean;
  /** Without it, hidden children stay mounted only while a sheet is open, which may be theirs. */
  staysMounted?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A part that only some layouts show. Hiding it closes none of its sheets. */
export function Concealable({
  isVisible,
  staysMounted = false,
  style,
  children,
}: Props): ReactNode {
  const isSheetOpen = useIsAnySheetOpen();
  const [wasMounted, setWasMounted] = useState(isVisible);
  const isMounted = isVisible || (wasMounted && (staysMounted || isSheetOpen));
  if (isMounted !== wasMounted) {
    setWasMounted(isMounted);
  }
  return (
    isMounted && (
      <View
        collapsable={false}
        aria-hidden={!isVisible}
        style={[isVisible ? styles.visible : styles.hidden, style]}
      >
        {children}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  visible: { pointerEvents: 'box-none' },
  // `display: 'none'` would destroy the native views, with their modals and scroll offsets.
  hidden: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: '100%',
    opacity: 0,
    pointerEvents: 'none',
    ...Platform.select<object>({ web: { visibility: 'hidden' } }),
  },
});
