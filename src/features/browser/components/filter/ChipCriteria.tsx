import { uniqBy, xor, xorBy } from 'es-toolkit';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { STATUSES } from '../../../../../domain/schemas/assets';
import type { AssetFilter } from '../../../../../domain/schemas/filters';
import { MEDIA_KINDS } from '../../../../../domain/schemas/media';
import { listTagUsages } from '../../../../../domain/tagUsage';
import { toNameKey } from '../../../../../domain/text';
import { useLimitedList } from '../../../../shared/hooks/useLimitedList';
import { SPACE } from '../../../../shared/theme/metrics';
import { Chip } from '../../../../shared/ui/Chip';
import { KIND_ICONS } from '../../../../shared/ui/MediaThumbnail';
import { SectionTitle } from '../../../../shared/ui/RowGroup';
import { getStatusAppearance } from '../../../fields/statusAppearance';
import type { FilterControls } from '../../hooks/useQueryControls';
import { useAssetLists, useFolderPaths } from '../../queryScope';

type Props<Key extends keyof AssetFilter> = Pick<AssetFilter, Key> &
  Pick<FilterControls, 'updateFilter'>;

function ChipSection({
  title,
  chips,
}: {
  title: string;
  chips: ComponentProps<typeof Chip>[];
}): ReactNode {
  return (
    <View role="group" aria-label={title}>
      <SectionTitle>{title}</SectionTitle>
      <View style={styles.chips}>
        {chips.map(chip => (
          <Chip
            key={chip.label}
            role="checkbox"
            aria-checked={chip.active}
            {...chip}
            icon={chip.active ? 'check' : chip.icon}
          />
        ))}
      </View>
    </View>
  );
}

export function KindChips({ kinds, updateFilter }: Props<'kinds'>): ReactNode {
  const { t } = useTranslation('browser');
  return (
    <ChipSection
      title={t('fields.kind')}
      chips={MEDIA_KINDS.map(kind => ({
        label: t(`filter.kinds.${kind}`),
        icon: KIND_ICONS[kind],
        active: kinds.includes(kind),
        onPress: () => updateFilter({ kinds: xor(kinds, [kind]) }),
      }))}
    />
  );
}

export function StatusChips({
  statuses,
  updateFilter,
}: Props<'statuses'>): ReactNode {
  const { t } = useTranslation('browser');
  return (
    <ChipSection
      title={t('fields.status')}
      chips={STATUSES.map(status => {
        const { label, icon } = getStatusAppearance(status);
        return {
          label,
          icon,
          active: statuses.includes(status),
          onPress: () => updateFilter({ statuses: xor(statuses, [status]) }),
        };
      })}
    />
  );
}

/** A hook of its own, so that React Compiler doesn't repeat it when the filter changes. */
function useTagsInScope(projectId: string): string[] {
  const assetLists = useAssetLists(projectId, useFolderPaths());
  return listTagUsages(assetLists.flat()).map(usage => usage.name);
}

export function TagChips({
  projectId,
  tags: chosenTags,
  updateFilter,
}: Props<'tags'> & { projectId: string }): ReactNode {
  const { t } = useTranslation('browser');
  const { visibleItems, moreButton } = useLimitedList(
    useTagsInScope(projectId),
  );
  // A chosen tag is always listed, so that it can be switched off.
  const tags = uniqBy([...visibleItems, ...chosenTags], toNameKey);
  const chosenKeys = chosenTags.map(toNameKey);
  if (tags.length === 0) {
    return null;
  }
  return (
    <>
      <ChipSection
        title={t('fields.tags')}
        chips={tags.map(tag => ({
          label: tag,
          icon: 'sell-outline',
          active: chosenKeys.includes(toNameKey(tag)),
          onPress: () =>
            updateFilter({ tags: xorBy(chosenTags, [tag], toNameKey) }),
        }))}
      />
      {moreButton}
    </>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    paddingVertical: SPACE.sm,
  },
});
