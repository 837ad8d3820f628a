import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Asset } from '../../../../domain/schemas/assets';
import { SPACE } from '../../../shared/theme/metrics';
import { Text } from '../../../shared/ui/Text';
import { usePermissions } from '../../../sync/overviewHooks';
import { RequestActionButton } from './RequestActionButton';

/** For the asset's newest version, while an earlier one has a request that has not been repeated. */
export function AskAgainRow({ asset }: { asset: Asset }): ReactNode {
  const { t } = useTranslation('approvals');
  const canRequest = usePermissions(asset.projectId).includes('editFields');
  const [earlier] = asset.olderVersions.flatMap(({ versionNumber, approval }) =>
    (approval?.requests ?? [])
      .filter(({ isSuperseded }) => !isSuperseded)
      .map(({ id }) => ({ id, versionNumber })),
  );
  if (!canRequest || !earlier) {
    return null;
  }
  return (
    <View style={styles.row}>
      <Text size={12} color="inkSoft" style={styles.hint}>
        {t('askAgainHint', { number: earlier.versionNumber })}
      </Text>
      <RequestActionButton
        key={earlier.id}
        compact
        variant="tonal"
        action="ask-again"
        requestId={earlier.id}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingBottom: SPACE.xs,
  },
  hint: { flex: 1 },
});
