import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatBytes } from '../../../shared/format';
import { SPACE } from '../../../shared/theme/metrics';
import { defineStyles } from '../../../shared/theme/theme';
import { Button } from '../../../shared/ui/Button';
import { Icon } from '../../../shared/ui/Icon';
import { Text } from '../../../shared/ui/Text';
import { useSyncState } from '../../../sync/syncContext';
import { countUnreadyAssets, selectUsedBytes } from '../offline/keptAsset';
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
  const keptAssets = useOfflineState(state => state.keptAssets);
  const media = useOfflineState(state => state.media);
  const unreadyCount = useSyncState(state =>
    countUnreadyAssets({ keptAssets, media }, state),
  );
  const color = unreadyCount > 0 ? 'needsReview' : 'approved';
  return (
    <View style={[transferStyles.column, styles.usage]}>
      <View style={styles.figures}>
        <Text size={28} weight="bold" tabular>
          {formatBytes(usedBytes)}
        </Text>
        <Text size={13} color="inkSoft">
          {t('offline.used', { count: keptAssets.size })}
        </Text>
        <View style={styles.readiness}>
          <Icon
            name={unreadyCount > 0 ? 'schedule-outline' : 'check-circle'}
            size={16}
            color={color}
          />
          <Text size={13} weight="semibold" color={color}>
            {unreadyCount > 0
              ? t('offline.remaining', { count: unreadyCount })
              : t('offline.allReady')}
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
