import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLimitedList } from '../../hooks/useLimitedList';
import { RADIUS, SPACE } from '../../theme/metrics';
import { defineStyles } from '../../theme/theme';
import { Icon } from '../Icon';
import { MediaThumbnail } from '../MediaThumbnail';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { GallerySubfolder } from './galleryFolders';

const MIN_CARD_WIDTH = 300;

interface Props {
  subfolders: GallerySubfolder[];
  /** Includes half of `columnGap` at each side. */
  contentWidth: number;
  columnGap: number;
  onOpenFolder: (folderId: string) => void;
}

export function GallerySubfolders({
  subfolders,
  contentWidth,
  columnGap,
  onOpenFolder,
}: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('shareViewer', { keyPrefix: 'gallery' });
  const { visibleItems, moreButton } = useLimitedList(subfolders);
  const columnCount = Math.max(1, Math.floor(contentWidth / MIN_CARD_WIDTH));
  const cellStyle = {
    width: Math.floor(contentWidth / columnCount),
    paddingHorizontal: columnGap / 2,
  };
  return (
    <View style={styles.section}>
      <View style={styles.grid}>
        {visibleItems.map(({ folder: { id, name }, items }) => (
          <View key={id} style={cellStyle}>
            <Touchable onPress={() => onOpenFolder(id)} style={styles.card}>
              <MediaThumbnail
                kind="folder"
                thumbKey={
                  items.find(({ asset }) => asset.thumbKey)?.asset.thumbKey ??
                  null
                }
                style={styles.thumbnail}
              />
              <View style={styles.labels}>
                <Text size={15} weight="semibold" numberOfLines={2}>
                  {name}
                </Text>
                <View style={styles.count}>
                  <Icon name="folder" size={14} color="inkSoft" />
                  <Text size={12} color="inkSoft">
                    {t('counts.file', { count: items.length })}
                  </Text>
                </View>
              </View>
              <Icon name="chevron-right" size={20} color="inkSoft" />
            </Touchable>
          </View>
        ))}
      </View>
      {moreButton}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  section: { paddingBottom: SPACE.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.sm },
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 8,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  thumbnail: { width: 80, height: 52 },
  labels: { flex: 1, gap: 2 },
  count: { flexDirection: 'row', alignItems: 'center', gap: 4 },
}));
