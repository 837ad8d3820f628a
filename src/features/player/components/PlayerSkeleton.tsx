import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACE } from '../../../shared/theme/metrics';
import { MEDIA_COLORS } from '../../../shared/theme/palette';
import { SkeletonLines, Spinner } from '../../../shared/ui/Skeleton';
import {
  chooseLayout,
  getSidePanelWidth,
  getStackedMediaHeight,
} from '../layoutRules';

const PANEL_ROW_COUNT = 4;

/** The stage and the panel, where the loaded Player will have them. */
export function PlayerSkeleton(): ReactNode {
  const windowSize = useWindowDimensions();
  const layout = chooseLayout(windowSize, false);
  const isStacked = layout === 'stacked';
  return (
    <View style={[styles.fill, !isStacked && styles.sideBySide]}>
      <View
        style={[
          styles.stage,
          isStacked
            ? { height: getStackedMediaHeight(windowSize, undefined, false) }
            : styles.fill,
        ]}
      >
        <Spinner />
      </View>
      {layout !== 'immersive' && (
        <View
          style={[
            styles.panel,
            !isStacked && { width: getSidePanelWidth(windowSize.width) },
          ]}
        >
          {range(PANEL_ROW_COUNT).map(index => (
            <View key={index}>
              <SkeletonLines />
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  stage: { justifyContent: 'center', backgroundColor: MEDIA_COLORS.stage },
  panel: { padding: SPACE.md, gap: SPACE.lg },
});
