import { range } from 'es-toolkit';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { LIST_COLUMN, RADIUS, SPACE } from '../theme/metrics';
import { defineStyles, useTheme } from '../theme/theme';

export function SkeletonBlock({
  style,
}: {
  style: StyleProp<ViewStyle>;
}): ReactNode {
  const styles = useStyles();
  return <View style={[styles.block, style]} />;
}

export function SkeletonLines(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.lines}>
      <SkeletonBlock style={styles.firstLine} />
      <SkeletonBlock style={styles.secondLine} />
    </View>
  );
}

export function Spinner(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('loading')}
      color={colors.inkSoft}
      style={styles.spinner}
    />
  );
}

interface ListProps {
  rowCount?: number;
  /** For a list that is not limited to `LIST_WIDTH`. */
  fullWidth?: boolean;
  columnCount?: number;
  thumbnailSize?: { width: number; height: number };
}

const DEFAULT_THUMBNAIL_SIZE = { width: 56, height: 56 };

/** The loading state of a list of rows. */
export function SkeletonList({
  rowCount = 5,
  fullWidth,
  columnCount = 1,
  thumbnailSize = DEFAULT_THUMBNAIL_SIZE,
}: ListProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.list, !fullWidth && styles.column]}>
      <View style={styles.rows}>
        {range(rowCount).map(index => (
          <View key={index} style={styles.row}>
            {range(columnCount).map(column => (
              <Fragment key={column}>
                <SkeletonBlock style={thumbnailSize} />
                <SkeletonLines />
              </Fragment>
            ))}
          </View>
        ))}
      </View>
      <Spinner />
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  block: { borderRadius: RADIUS.sm, backgroundColor: colors.well },
  spinner: { margin: SPACE.md },
  list: { flex: 1, overflow: 'hidden' },
  rows: { flexShrink: 1, overflow: 'hidden' },
  column: LIST_COLUMN,
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SPACE.md,
    paddingVertical: 12,
  },
  lines: { flexGrow: 1, gap: 8 },
  firstLine: { width: '60%', height: 14 },
  secondLine: { width: '35%', height: 10 },
}));
