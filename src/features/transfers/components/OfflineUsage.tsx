import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatBytes } from '../../../shared/format';
import { SPACE } from '../../../shared/theme/metrics';
import { defineStyles } from '../../../shared/theme/theme';
import { Button } from '../../../shared/ui/Button';
import { Icon } from '../../../shared/ui/Icon';
import { Text } from '../../../shared/ui/Text';
import { joinDetails } from '../formatProgress';
import { getKeepAppearance } from '../keepAppearance';
import {
  selectLibraryStatus,
  selectStatusCounts,
  selectUsedBytes,
} from '../offline/keepStatus';
import { useOfflineState } from '../transfersContext';
import { transferStyles } from './TransferRow';

/** The space that kept media takes, and whether it is safe to go offline. */
export function OfflineUsage({
  onRemoveAll,
}: {
  onRemoveAll: () => void;
}): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('transfers');
  const usedBytes = useOfflineState(selectUsedBytes);
  const assetCount = useOfflineState(state => state.keptAssets.size);
  const { downloading, failed } = useOfflineState(selectStatusCounts);
  const status = useOfflineState(selectLibraryStatus);
  const { icon, color, label } = getKeepAppearance(status);
  const remainder = joinDetails([
    failed > 0 && t('uploads.count.failed', { count: failed }),
    downloading > 0 && t('offline.remaining', { count: downloading }),
  ]);
  return (
    <View style={[transferStyles.column, styles.usage]}>
      <View style={styles.figures}>
        <Text size={28} weight="bold" tabular>
          {formatBytes(usedBytes)}
        </Text>
        <Text size={13} color="inkSoft">
          {t('offline.used', { count: assetCount })}
        </Text>
        <View style={styles.readiness}>
          <Icon name={icon} size={16} color={color} />
          <Text
            size={13}
            weight="semibold"
            color={color}
            style={styles.figures}
          >
            {status === 'kept' ? t('offline.allReady') : remainder || label}
          </Text>
        </View>
      </View>
      <Button
        compact
        variant="outlined"
        label={t('offline.removeAll')}
        onPress={onRemoveAll}
      />
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  usage: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.md,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  figures: { flex: 1 },
  readiness: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    marginTop: SPACE.xs,
  },
}));
