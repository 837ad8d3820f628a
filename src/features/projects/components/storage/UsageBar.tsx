import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  STORAGE_CATEGORIES,
  type CategoryBytes,
  type StorageCategory,
} from '../../../../../domain/schemas/storage';
import { RADIUS } from '../../../../shared/theme/metrics';
import type { ColorName } from '../../../../shared/theme/palette';
import { defineStyles, useTheme } from '../../../../shared/theme/theme';

export const CATEGORY_COLORS: Record<StorageCategory, ColorName> = {
  originals: 'inProgress',
  oldVersions: 'needsReview',
  previews: 'approved',
  trash: 'inkFaint',
};

interface Props {
  bytes: CategoryBytes;
  /** The size that would fill the bar. */
  maxBytes: number;
  height: number;
}

/** Hidden from screen readers, since the figures are always beside it. */
export function UsageBar({ bytes, maxBytes, height }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.track, { height }]}>
      {STORAGE_CATEGORIES.filter(category => bytes[category] > 0).map(
        category => (
          <View
            key={category}
            style={[
              styles.segment,
              {
                width: `${(100 * bytes[category]) / maxBytes}%`,
                backgroundColor: colors[CATEGORY_COLORS[category]],
              },
            ]}
          />
        ),
      )}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  track: {
    flexDirection: 'row',
    gap: 2,
    borderRadius: RADIUS.sm,
    overflow: 'hidden',
    backgroundColor: colors.well,
  },
  segment: { flexShrink: 1, minWidth: 2 },
}));
