import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from './RowGroup';
import { ScrollBody } from './ScrollBody';
import { SkeletonBlock, SkeletonLines, Spinner } from './Skeleton';

const ROW_COUNT = 4;

/** The loading state of a screen of grouped rows. */
export function SettingsSkeleton(): ReactNode {
  return (
    <ScrollBody>
      <RowGroup>
        {range(ROW_COUNT).map(index => (
          <View key={index} style={styles.row}>
            <SkeletonBlock style={styles.icon} />
            <SkeletonLines />
          </View>
        ))}
      </RowGroup>
      <Spinner />
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  row: { height: 56, flexDirection: 'row', alignItems: 'center', gap: 12 },
  icon: { width: 34, height: 34, borderRadius: 17 },
});
