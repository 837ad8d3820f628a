import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Collection } from '../../../../../domain/schemas/collections';
import type { Folder } from '../../../../../domain/schemas/folders';
import { MIN_TOUCH_SIZE, SPACE } from '../../../../shared/theme/metrics';
import { defineStyles } from '../../../../shared/theme/theme';
import { useFolderBarLayout } from '../../hooks/useFolderBarLayout';
import type { CollectionDraft } from '../../hooks/useQueryControls';
import { DraftActions } from '../collections/DraftActions';
import { Breadcrumbs } from './Breadcrumbs';

interface Props {
  folder: Folder;
  collection: Collection | undefined;
  draft: CollectionDraft | undefined;
  onOpenFolder: (folderId: string) => void;
  /** The chips of the view or of the selection. */
  children: ReactNode;
}

export function FolderBar({
  folder,
  collection,
  draft,
  onOpenFolder,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const { isOneLine } = useFolderBarLayout();
  return (
    <View style={[styles.bar, isOneLine && styles.oneLineBar]}>
      <View style={[styles.path, isOneLine && styles.pathBeside]}>
        <Breadcrumbs
          folder={folder}
          collection={collection}
          onOpen={onOpenFolder}
        />
        {collection && draft && (
          <DraftActions collection={collection} draft={draft} />
        )}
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
  path: { flexDirection: 'row' },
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
