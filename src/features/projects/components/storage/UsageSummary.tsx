import { compact, sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  STORAGE_CATEGORIES,
  type WorkspaceUsage,
} from '../../../../../domain/schemas/storage';
import {
  buildCategoryBytes,
  sumCategoryBytes,
} from '../../../../../domain/storageTotals';
import { formatBytes } from '../../../../shared/format';
import { SPACE } from '../../../../shared/theme/metrics';
import { useTheme } from '../../../../shared/theme/theme';
import { Text } from '../../../../shared/ui/Text';
import { CATEGORY_COLORS, UsageBar } from './UsageBar';

export function UsageSummary({ usage }: { usage: WorkspaceUsage }): ReactNode {
  const { t } = useTranslation('projects', { keyPrefix: 'storage' });
  const { colors } = useTheme();
  const bytes = buildCategoryBytes(category =>
    sumBy(usage.projects, project => project.bytes[category]),
  );
  const totalBytes = sumCategoryBytes(bytes);
  return (
    <View style={styles.summary}>
      <View>
        <Text size={28} weight="bold" tabular>
          {formatBytes(totalBytes)}
        </Text>
        <Text size={13} color="inkSoft">
          {compact([
            t('used', { count: usage.projects.length }),
            usage.isMeasuring && t('measuring'),
          ]).join(' · ')}
        </Text>
      </View>
      <UsageBar bytes={bytes} maxBytes={totalBytes} height={12} />
      <View style={styles.legend}>
        {STORAGE_CATEGORIES.map(category => (
          <View key={category} style={styles.legendItem}>
            <View
              style={[
                styles.swatch,
                { backgroundColor: colors[CATEGORY_COLORS[category]] },
              ]}
            />
            <View style={styles.legendLabels}>
              <Text size={12} color="inkSoft">
                {t(`categories.${category}`)}
              </Text>
              <Text weight="semibold" tabular>
                {formatBytes(bytes[category])}
              </Text>
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 12 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.sm },
  legendItem: { width: '50%', flexDirection: 'row', gap: 8 },
  legendLabels: { flex: 1 },
  swatch: { width: 4, borderRadius: 2 },
});
