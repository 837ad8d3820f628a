import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MEDIA_COLORS } from '../../../../shared/theme/palette';
import type { Size } from '../../zoomGeometry';
import { StageTheme } from '../StageTheme';

/** The black area behind the media. It fills its parent, and has content once it is measured. */
export function StageFrame({
  renderContent,
}: {
  renderContent: (size: Size) => ReactNode;
}): ReactNode {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      testID="stage"
      style={styles.stage}
      onLayout={event => {
        const { width, height } = event.nativeEvent.layout;
        // A covered screen measures 0, which must not unmount the player.
        if (width > 0 && height > 0) {
          setSize({ width, height });
        }
      }}
    >
      <StageTheme>{size && renderContent(size)}</StageTheme>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: MEDIA_COLORS.stage },
});
