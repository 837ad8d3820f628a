import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../../../shared/ui/Text';
import { isCompactWidth } from '../../fieldLines';
import { useTileSettings } from '../../tileContext';

export function FolderPath({ folderId }: { folderId: string }): ReactNode {
  const { folderPaths, metrics } = useTileSettings();
  return (
    <Text
      size={isCompactWidth(metrics.textWidth) ? 11 : 12}
      color="inkSoft"
      numberOfLines={1}
      ellipsizeMode="head"
      style={styles.path}
    >
      {folderPaths.get(folderId)}
    </Text>
  );
}

const styles = StyleSheet.create({
  path: { flexShrink: 1, marginVertical: 'auto', pointerEvents: 'none' },
});
