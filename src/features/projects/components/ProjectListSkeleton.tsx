import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../../shared/theme/metrics';
import {
  SkeletonBlock,
  SkeletonLines,
  SkeletonList,
  Spinner,
} from '../../../shared/ui/Skeleton';
import { useColumnCount } from '../hooks/useColumnCount';
import { CARD_PADDING, ROW_THUMBNAIL_SIZE } from './ProjectItem';

export function ProjectListSkeleton(): ReactNode {
  const columnCount = useColumnCount();
  if (columnCount === 1) {
    return <SkeletonList thumbnailSize={ROW_THUMBNAIL_SIZE} />;
  }
  return (
    <>
      <View style={styles.cards}>
        {range(columnCount).map(index => (
          <View key={index} style={styles.card}>
            <SkeletonBlock style={styles.thumbnail} />
            <SkeletonLines />
          </View>
        ))}
      </View>
      <Spinner />
    </>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', padding: CARD_PADDING },
  card: { flex: 1, padding: CARD_PADDING, gap: SPACE.md },
  thumbnail: { aspectRatio: 16 / 9, borderRadius: RADIUS.md },
});
