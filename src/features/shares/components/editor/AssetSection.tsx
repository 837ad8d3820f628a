import { union, without } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import type { Project } from '../../../../../domain/schemas/projects';
import {
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACE,
} from '../../../../shared/theme/metrics';
import { defineStyles } from '../../../../shared/theme/theme';
import { Button } from '../../../../shared/ui/Button';
import { Icon } from '../../../../shared/ui/Icon';
import { IconButton } from '../../../../shared/ui/IconButton';
import { InlineError } from '../../../../shared/ui/InlineError';
import { MenuSheet, type MenuItem } from '../../../../shared/ui/MenuSheet';
import { Row } from '../../../../shared/ui/Row';
import { RowGroup, SectionTitle } from '../../../../shared/ui/RowGroup';
import type { DraftAsset } from '../../hooks/useDraftAssets';
import { useLimitedList } from '../../hooks/useLimitedList';
import type { ShareFormControl } from '../../shareForm';
import { AssetRow } from '../AssetRow';
import { AssetPicker } from './AssetPicker';

interface Props {
  project: Project;
  assets: DraftAsset[];
  control: ShareFormControl;
  scrollRef: AnimatedRef<Animated.ScrollView>;
}

export function AssetSection({
  project,
  assets,
  control,
  scrollRef,
}: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('shares', { keyPrefix: 'assets' });
  const { field: orderField, fieldState } = useController({
    control,
    name: 'assetIds',
  });
  const { field: updateField } = useController({
    control,
    name: 'updateToLatest',
  });
  const { visibleItems, moreButton } = useLimitedList(assets);
  const [isPicking, setIsPicking] = useState(false);
  const [menuAsset, setMenuAsset] = useState<DraftAsset | null>(null);
  const assetIds = assets.map(({ id }) => id);
  const outdatedIds = assets
    .filter(asset => !asset.isLatest)
    .map(({ id }) => id);

  const updateToLatest = (ids: string[]): void =>
    updateField.onChange(union(updateField.value, ids));

  const listMenuItems = ({
    id,
    isLatest,
  }: DraftAsset): (MenuItem | false)[] => {
    const index = assetIds.indexOf(id);
    const otherIds = without(assetIds, id);
    const moveAsset = (targetIndex: number): void =>
      orderField.onChange([
        ...otherIds.slice(0, targetIndex),
        id,
        ...otherIds.slice(targetIndex),
      ]);
    return [
      !isLatest && {
        label: t('updateToLatest'),
        icon: 'history',
        onSelect: () => updateToLatest([id]),
      },
      index > 1 && {
        label: t('moveToTop'),
        icon: 'keyboard-arrow-up',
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
        onSelect: () => orderField.onChange(otherIds),
      },
    ];
  };

  const renderAsset = ({ item: asset }: { item: DraftAsset }): ReactNode => (
    <View style={styles.card}>
      <Sortable.Handle>
        <View testID={`drag-${asset.name}`} style={styles.handle}>
          <Icon name="drag-indicator" size={20} color="inkSoft" />
        </View>
      </Sortable.Handle>
      <AssetRow asset={asset} style={styles.summary} />
      <IconButton
        icon="more-horiz"
        color="inkSoft"
        label={t('actions', { name: asset.name })}
        onPress={() => setMenuAsset(asset)}
      />
    </View>
  );

  return (
    <View style={styles.section}>
      <SectionTitle>
        {assets.length > 0
          ? t('titleWithCount', { count: assets.length })
          : t('title')}
      </SectionTitle>
      {outdatedIds.length > 0 && (
        <RowGroup>
          <Row
            icon="history"
            color="tint"
            label={t('updateToLatest')}
            description={t('outdatedCount', { count: outdatedIds.length })}
            onPress={() => updateToLatest(outdatedIds)}
          />
        </RowGroup>
      )}
      {assets.length > 0 && (
        <Sortable.Grid
          customHandle
          columns={1}
          rowGap={SPACE.xs}
          overDrag="vertical"
          dragActivationDelay={0}
          enableActiveItemSnap={false}
          activeItemScale={1.02}
          scrollableRef={scrollRef}
          data={visibleItems}
          renderItem={renderAsset}
          onDragEnd={({ indexToKey }) =>
            orderField.onChange(union(indexToKey, assetIds))
          }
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
      <AssetPicker
        visible={isPicking}
        project={project}
        selectedIds={assetIds}
        onChange={orderField.onChange}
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

const useStyles = defineStyles(colors => ({
  section: { gap: SPACE.xs },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  handle: {
    width: MIN_TOUCH_SIZE,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
  },
  summary: { flex: 1 },
}));
