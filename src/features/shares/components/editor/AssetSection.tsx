import { difference, union, without } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import type { Project } from '../../../../../domain/schemas/projects';
import type { HiddenAsset } from '../../../../../domain/schemas/shares';
import { moveItem } from '../../../../shared/moveItem';
import { useLimitedList } from '../../../../shared/hooks/useLimitedList';
import { SPACE } from '../../../../shared/theme/metrics';
import { Button } from '../../../../shared/ui/Button';
import { IconButton } from '../../../../shared/ui/IconButton';
import { InlineError } from '../../../../shared/ui/InlineError';
import { MenuSheet, type MenuItem } from '../../../../shared/ui/MenuSheet';
import { SectionTitle } from '../../../../shared/ui/RowGroup';
import { SortableCard, SortableList } from '../../../../shared/ui/SortableList';
import type { DraftAsset } from '../../hooks/useDraftAssets';
import type { ShareFormControl } from '../../shareForm';
import { AssetRow } from '../../../../shared/ui/AssetRow';
import { HiddenAssetList } from '../HiddenAssetList';
import { AssetPicker } from './AssetPicker';
import { OutdatedRow } from './OutdatedRow';

export interface AssetSectionProps {
  project: Project;
  assets: DraftAsset[];
  hiddenAssets: HiddenAsset[];
  control: ShareFormControl;
  scrollRef: AnimatedRef<Animated.ScrollView>;
}

export function AssetSection({
  project,
  assets,
  hiddenAssets,
  control,
  scrollRef,
}: AssetSectionProps): ReactNode {
  const { t } = useTranslation('shares', { keyPrefix: 'assets' });
  const { field: orderField, fieldState } = useController({
    control,
    name: 'assetIds',
  });
  const { field: updateField } = useController({
    control,
    name: 'updateToLatest',
  });
  const { field: removalField } = useController({
    control,
    name: 'removedHiddenIds',
  });
  const { visibleItems, moreButton } = useLimitedList(assets);
  const [isPicking, setIsPicking] = useState(false);
  const [menuAsset, setMenuAsset] = useState<DraftAsset | null>(null);
  const assetIds = assets.map(({ id }) => id);

  const updateToLatest = (ids: string[]): void =>
    updateField.onChange(union(updateField.value, ids));

  // The form keeps the ids of assets that were deleted while it is open, so saving does not remove them.
  const changeAssetIds = (ids: string[]): void =>
    orderField.onChange(union(ids, difference(orderField.value, assetIds)));

  const removeHiddenAsset = (id: string): void => {
    removalField.onChange([...removalField.value, id]);
    orderField.onChange(without(orderField.value, id));
  };

  const reorderAssets = (visibleAssets: DraftAsset[]): void => {
    const visibleIds = visibleAssets.map(({ id }) => id);
    changeAssetIds(union(visibleIds, assetIds));
  };

  const listMenuItems = ({
    id,
    isLatest,
  }: DraftAsset): (MenuItem | false)[] => {
    const index = assetIds.indexOf(id);
    const otherIds = without(assetIds, id);
    const moveAsset = (targetIndex: number): void =>
      changeAssetIds(moveItem(assetIds, id, targetIndex));
    return [
      !isLatest && {
        label: t('updateToLatest'),
        icon: 'history',
        onSelect: () => updateToLatest([id]),
      },
      index > 1 && {
        label: t('moveToTop'),
        icon: 'vertical-align-top',
        onSelect: () => moveAsset(0),
      },
      index > 0 && {
        label: t('moveUp'),
        icon: 'arrow-upward',
        onSelect: () => moveAsset(index - 1),
      },
      index < otherIds.length && {
        label: t('moveDown'),
        icon: 'arrow-downward',
        onSelect: () => moveAsset(index + 1),
      },
      {
        label: t('remove'),
        icon: 'close',
        color: 'rejected',
        onSelect: () => changeAssetIds(otherIds),
      },
    ];
  };

  const renderAsset = (asset: DraftAsset): ReactNode => (
    <SortableCard name={asset.name} onOpenMenu={() => setMenuAsset(asset)}>
      <AssetRow asset={asset} style={styles.summary} />
      <IconButton
        icon="more-horiz"
        color="inkSoft"
        label={t('actions', { name: asset.name })}
        onPress={() => setMenuAsset(asset)}
      />
    </SortableCard>
  );

  return (
    <View style={styles.section}>
      <SectionTitle>
        {assets.length > 0
          ? t('titleWithCount', { count: assets.length })
          : t('title')}
      </SectionTitle>
      <OutdatedRow assets={assets} control={control} />
      {assets.length > 0 && (
        <SortableList
          items={visibleItems}
          rowGap={SPACE.xs}
          scrollRef={scrollRef}
          renderItem={renderAsset}
          onReorder={reorderAssets}
        />
      )}
      {moreButton}
      <Button
        variant="outlined"
        icon="add"
        label={t('add')}
        onPress={() => setIsPicking(true)}
      />
      <InlineError message={fieldState.error?.message} />
      <HiddenAssetList
        assets={hiddenAssets.filter(
          ({ id }) =>
            !assetIds.includes(id) && !removalField.value.includes(id),
        )}
        onShow={id => changeAssetIds([...assetIds, id])}
        onRemove={removeHiddenAsset}
      />
      <AssetPicker
        visible={isPicking}
        project={project}
        selectedIds={assetIds}
        onChange={changeAssetIds}
        onClose={() => setIsPicking(false)}
      />
      <MenuSheet
        visible={menuAsset !== null}
        title={menuAsset?.name ?? ''}
        items={menuAsset ? listMenuItems(menuAsset) : []}
        onClose={() => setMenuAsset(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.xs },
  summary: { flex: 1 },
});
