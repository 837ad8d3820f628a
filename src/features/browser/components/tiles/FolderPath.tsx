import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../../shared/ui/Text';
import { isCompactWidth } from '../../fieldLines';
import { useTileSettings } from '../../tileContext';

export function FolderPath({ folderId }: { folderId: string }): ReactNode {
  const { folderPaths, metrics } = useTileSettings();
  return (
    <View style={styles.path}>
      <Text
        size={isCompactWidth(metrics.textWidth) ? 11 : 12}
        color="inkSoft"
        numberOfLines={1}
        ellipsizeMode="head"
      >
        {folderPaths.get(folderId)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // Android ignores `pointerEvents` on a Text, which would then take the tile's press.
  path: { flexShrink: 1, marginVertical: 'auto', pointerEvents: 'none' },
});
