import { union, xor } from 'es-toolkit';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Folder } from '../../../../domain/schemas/folders';
import type { Project } from '../../../../domain/schemas/projects';
import { SPACE } from '../../../shared/theme/metrics';
import { defineStyles } from '../../../shared/theme/theme';
import { SectionTitle } from '../../../shared/ui/RowGroup';
import { SkeletonLines } from '../../../shared/ui/Skeleton';
import { VirtualList } from '../../../shared/ui/VirtualList';
import { useCollections } from '../../../sync/recordHooks';
import { useSyncState } from '../../../sync/syncContext';
import { FolderPickerRow } from '../../folders/components/FolderPickerRow';
import { listPickerNodes, measureLevelIndent } from '../../folders/pickerTree';
import { FOLDER_TREE_WIDTH } from '../hooks/useTileMetrics';
import { CollectionRow } from './collections/CollectionRow';
import { DropTarget } from './drag/DropTarget';

const NO_DISABLED_IDS = new Set<string>();

interface Props {
  project: Project;
  folder: Folder;
  /** The open folder or collection. */
  selectedId: string;
  onOpenFolder: (folderId: string) => void;
  onOpenCollection: (collectionId: string) => void;
}

/** The project's collections and folder tree, beside the Browser on a tablet. */
export function FolderSidebar({
  project,
  folder,
  selectedId,
  onOpenFolder,
  onOpenCollection,
}: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('browser');
  const sidebarRef = useRef<View>(null);
  const syncState = useSyncState(state => state);
  const collections = useCollections(project.id);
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
    <View
      ref={sidebarRef}
      role="navigation"
      aria-label={t('tree')}
      style={styles.sidebar}
    >
      <VirtualList
        data={nodes}
        keyExtractor={node => node.id}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          collections.length > 0 ? (
            <>
              <View style={styles.title}>
                <SectionTitle>{t('collection.heading')}</SectionTitle>
              </View>
              {collections.map(collection => (
                <CollectionRow
                  key={collection.id}
                  collection={collection}
                  isSelected={collection.id === selectedId}
                  onOpen={onOpenCollection}
                />
              ))}
              <View style={styles.title}>
                <SectionTitle>{t('tree')}</SectionTitle>
              </View>
            </>
          ) : null
        }
        renderItem={({ item: node }) => (
          <DropTarget
            folderId={node.id}
            clipRef={sidebarRef}
            highlightStyle={styles.dropHighlight}
          >
            <FolderPickerRow
              node={node}
              indent={indent}
              isSelected={node.id === selectedId}
              onSelect={({ id }) => onOpenFolder(id)}
              onToggle={({ id }) => setExpandedIds(xor(expandedIds, [id]))}
            />
          </DropTarget>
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
  title: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
  dropHighlight: { marginHorizontal: SPACE.xs },
  skeleton: { padding: SPACE.md },
}));
