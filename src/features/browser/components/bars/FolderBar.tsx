import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Folder } from '../../../../../domain/schemas/folders';
import { MIN_TOUCH_SIZE, SPACE } from '../../../../shared/theme/metrics';
import { defineStyles } from '../../../../shared/theme/theme';
import { useFolderBarLayout } from '../../hooks/useFolderBarLayout';
import { Breadcrumbs } from './Breadcrumbs';

interface Props {
  folder: Folder;
  onOpenFolder: (folderId: string) => void;
  /** The chips of the view or of the selection. */
  children: ReactNode;
}

export function FolderBar({
  folder,
  onOpenFolder,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const { isOneLine } = useFolderBarLayout();
  return (
    <View style={[styles.bar, isOneLine && styles.oneLineBar]}>
      <View style={isOneLine && styles.pathBeside}>
        <Breadcrumbs folder={folder} onOpen={onOpenFolder} />
      </View>
      <View
        style={[
          styles.chips,
          isOneLine ? styles.chipsBeside : styles.chipsBelow,
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  bar: { borderBottomWidth: 1, borderColor: colors.line },
  oneLineBar: { flexDirection: 'row' },
  pathBeside: { flex: 1 },
  chips: {
    // Fixed, so that the tiles don't shift when multi-select swaps the chips.
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
  },
  chipsBeside: { flex: 1 },
  chipsBelow: { marginTop: -SPACE.xs, marginBottom: SPACE.xs },
}));
