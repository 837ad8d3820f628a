import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { useHardwareBack } from '../hooks/useHardwareBack';

// In a browser, `aria-hidden` alone leaves the covered controls in the tab order.
const COVERED_STYLE = Platform.select<ViewStyle>({ web: { display: 'none' } });

interface Props {
  /** Covers `children`, which keep their state and scroll position. */
  overlay: ReactNode;
  /** Takes over Android's Back while the overlay shows. */
  onCloseOverlay?: () => void;
  children: ReactNode;
}

/** A stack of two screens that needs no navigator. */
export function LayeredScreens({
  overlay,
  onCloseOverlay,
  children,
}: Props): ReactNode {
  const isCovered = Boolean(overlay);
  useHardwareBack(isCovered && onCloseOverlay !== undefined, () =>
    onCloseOverlay?.(),
  );
  return (
    <View style={styles.container}>
      <View
        aria-hidden={isCovered}
        style={[StyleSheet.absoluteFill, isCovered && COVERED_STYLE]}
      >
        {children}
      </View>
      {isCovered && <View style={StyleSheet.absoluteFill}>{overlay}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
