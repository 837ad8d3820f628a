import { union, xor } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Folder } from '../../../../domain/schemas/folders';
import type { Project } from '../../../../domain/schemas/projects';
import { SPACE } from '../../../shared/theme/metrics';
import { defineStyles } from '../../../shared/theme/theme';
import { SkeletonLines } from '../../../shared/ui/Skeleton';
import { VirtualList } from '../../../shared/ui/VirtualList';
import { useSyncState } from '../../../sync/syncContext';
import { FolderPickerRow } from '../../folders/components/FolderPickerRow';
import { listPickerNodes, measureLevelIndent } from '../../folders/pickerTree';
import { FOLDER_TREE_WIDTH } from '../hooks/useTileMetrics';

const NO_DISABLED_IDS = new Set<string>();

interface Props {
  project: Project;
  folder: Folder;
  onOpen: (folderId: string) => void;
}

/** The project's folder tree, beside the Browser on a tablet. */
export function FolderSidebar({ project, folder, onOpen }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('browser');
  const syncState = useSyncState(state => state);
  const [expandedIds, setExpandedIds] = useState<string[]>([]);
  const [revealedFolder, setRevealedFolder] = useState<Folder>();
  if (revealedFolder !== folder) {
    setRevealedFolder(folder);
    setExpandedIds(union(expandedIds, [...folder.path, folder.id]));
  }
  const nodes = listPickerNodes(
    syncState,
    [project],
    new Set(expandedIds),
    NO_DISABLED_IDS,
  );
  const indent = measureLevelIndent(nodes);

  return (
    <View role="navigation" aria-label={t('tree')} style={styles.sidebar}>
      <VirtualList
        data={nodes}
        keyExtractor={node => node.id}
        contentContainerStyle={styles.content}
        renderItem={({ item: node }) => (
          <FolderPickerRow
            node={node}
            indent={indent}
            isSelected={node.id === folder.id}
            onSelect={({ id }) => onOpen(id)}
            onToggle={({ id }) => setExpandedIds(xor(expandedIds, [id]))}
          />
        )}
      />
    </View>
  );
}

export function FolderSidebarSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.sidebar}>
      <View style={styles.skeleton}>
        <SkeletonLines />
      </View>
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  sidebar: {
    width: FOLDER_TREE_WIDTH,
    borderRightWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  content: { paddingVertical: SPACE.xs },
  skeleton: { padding: SPACE.md },
}));
