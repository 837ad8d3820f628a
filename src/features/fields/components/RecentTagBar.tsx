import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Asset, FieldPatch } from '../../../../domain/schemas/assets';
import { MIN_TOUCH_SIZE, SPACE } from '../../../shared/theme/metrics';
import { Chip } from '../../../shared/ui/Chip';
import { useEditFields } from '../../../sync/editHooks';
import { useRecentTags } from '../hooks/useRecentTags';
import { RecentTagChips } from './RecentTagChips';
import { TagSheet } from './TagSheet';

interface Props {
  asset: Asset;
  ignoresPresses: boolean;
}

/** The recent tags, after a button that opens all of them. */
export function RecentTagBar({ asset, ignoresPresses }: Props): ReactNode {
  const { t } = useTranslation('fields');
  const { projectId } = asset;
  const { recentTags } = useRecentTags(projectId);
  const editFields = useEditFields(projectId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const applyPatch = (patch: FieldPatch): void => {
    if (!ignoresPresses) {
      editFields([asset], patch);
    }
  };
  return (
    <View style={styles.bar}>
      <Chip
        icon="sell-outline"
        label={t('tags')}
        onPress={() => setIsSheetOpen(!ignoresPresses)}
      />
      <RecentTagChips
        recentTags={recentTags}
        assetTags={asset.tags}
        onChange={applyPatch}
      />
      <TagSheet
        key={asset.id}
        visible={isSheetOpen}
        projectId={projectId}
        assets={[asset]}
        onChange={applyPatch}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
  },
});
