import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { resolveLayout } from '../../../../domain/shareRules';
import { SPACE, TABLET_MIN_WIDTH } from '../../theme/metrics';
import { Logo } from '../Logo';
import { Text } from '../Text';
import { VirtualList } from '../VirtualList';
import { GalleryCard } from './GalleryCard';
import { resolveGalleryFolder } from './galleryFolders';
import { GalleryHeader } from './GalleryHeader';
import type { GalleryActions, GalleryItem, GalleryPage } from './galleryItem';
import { GalleryPath } from './GalleryPath';
import { GallerySubfolders } from './GallerySubfolders';
import { GallerySummary } from './GallerySummary';

// web/shareCover.css repeats these measures.
const MAX_WIDTHS = { reel: 760, grid: 1120 };
const COLUMN_GAPS = { phone: 12, tablet: 24 };
const MIN_GRID_CELL_WIDTH = 300;
const MIN_FULL_CARD_WIDTH = 280;

interface Props {
  page: GalleryPage;
  items: GalleryItem[];
  actions: GalleryActions;
  /** Null for the top. */
  folderId: string | null;
  onOpenFolder: (folderId: string | null) => void;
  /** Shown below the title. */
  intro?: ReactNode;
  /** Shown between the last card and the credit. */
  footer?: ReactNode;
}

/** A share as its recipients see it. The editor's preview draws it too. */
export function Gallery({
  page,
  items,
  actions,
  folderId,
  onOpenFolder,
  intro,
  footer,
}: Props): ReactNode {
  const { t } = useTranslation('shareViewer');
  const { width, scale } = useWindowDimensions();
  const { chain, subfolders, directItems, nestedItems } = resolveGalleryFolder(
    page.folders,
    items,
    folderId,
  );
  const layout = resolveLayout(page.layout, items.length);
  const columnGap = COLUMN_GAPS[width >= TABLET_MIN_WIDTH ? 'tablet' : 'phone'];
  const cellStyle = { paddingHorizontal: columnGap / 2 };
  const contentWidth =
    Math.min(width, MAX_WIDTHS[layout]) - 2 * SPACE.md + columnGap;
  const isGrid = layout === 'grid';
  const columnCount = isGrid
    ? clamp(Math.floor(contentWidth / MIN_GRID_CELL_WIDTH), 2, items.length)
    : 1;
  const cellWidth = contentWidth / columnCount - columnGap;

  return (
    <VirtualList
      key={`${columnCount} ${chain.at(-1)?.id}`}
      data={directItems}
      numColumns={columnCount}
      keyExtractor={item => item.asset.id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: (width - contentWidth) / 2 }}
      ListHeaderComponent={
        <>
          <View style={cellStyle}>
            <GalleryHeader page={page} hasItems={items.length > 0} />
            {intro}
            {chain.length > 0 && (
              <GalleryPath chain={chain} onOpenFolder={onOpenFolder} />
            )}
            {items.length > 0 && (
              <GallerySummary
                page={page}
                items={nestedItems}
                actions={actions}
              />
            )}
          </View>
          {subfolders.length > 0 && (
            <GallerySubfolders
              subfolders={subfolders}
              contentWidth={contentWidth}
              columnGap={columnGap}
              onOpenFolder={onOpenFolder}
            />
          )}
        </>
      }
      renderItem={({ item, index }) => (
        <View style={cellStyle}>
          <GalleryCard
            item={item}
            actions={actions}
            isCompact={cellWidth < MIN_FULL_CARD_WIDTH}
            pixelWidth={cellWidth * scale}
            position={
              !isGrid && items.length > 1
                ? t('gallery.position', {
                    number: index + 1,
                    total: items.length,
                  })
                : undefined
            }
          />
        </View>
      )}
      ListFooterComponent={
        <>
          {footer}
          <View style={styles.footer}>
            <Logo size={18} />
            <Text size={12} color="inkSoft" style={styles.credit}>
              {t('gallery.credit')}
            </Text>
          </View>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.xl,
  },
  credit: { flexShrink: 1 },
});
