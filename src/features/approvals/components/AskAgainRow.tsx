import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Asset } from '../../../../domain/schemas/assets';
import { MIN_TOUCH_SIZE, SPACE } from '../../../shared/theme/metrics';
import { Icon } from '../../../shared/ui/Icon';
import { Text } from '../../../shared/ui/Text';
import { Touchable } from '../../../shared/ui/Touchable';
import { usePermissions } from '../../../sync/overviewHooks';
import { findRequestToRepeat } from '../versionApproval';
import { RequestActionButton } from './RequestActionButton';

interface Props {
  asset: Asset;
  onOpenRequest: (requestId: string) => void;
}

/** For the asset's newest version. The button comes first, to be away from Approve. */
export function AskAgainRow({ asset, onOpenRequest }: Props): ReactNode {
  const { t } = useTranslation('approvals');
  const canRequest = usePermissions(asset.projectId).includes('editFields');
  const earlier = findRequestToRepeat(asset);
  if (!canRequest || !earlier) {
    return null;
  }
  return (
    <View style={styles.row}>
      <RequestActionButton
        key={earlier.id}
        compact
        variant="tonal"
        action="ask-again"
        requestId={earlier.id}
        shownAssets={[asset]}
      />
      <Touchable onPress={() => onOpenRequest(earlier.id)} style={styles.link}>
        <Text size={12} color="inkSoft" style={styles.hint}>
          {t('askAgainHint', { number: earlier.versionNumber })}
        </Text>
        <Icon name="chevron-right" size={16} color="inkSoft" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  link: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
  },
  hint: { flexShrink: 1 },
});
