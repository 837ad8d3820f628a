import { uniqBy, xor, xorBy } from 'es-toolkit';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  countActiveCriteria,
  EMPTY_FILTER,
  type AssetFilter,
} from '../../../../../domain/filtering';
import { STATUSES } from '../../../../../domain/schemas/assets';
import type { Folder } from '../../../../../domain/schemas/folders';
import { MEDIA_KINDS } from '../../../../../domain/schemas/media';
import { listTagUsages } from '../../../../../domain/tagUsage';
import { toNameKey } from '../../../../../domain/text';
import { useLimitedList } from '../../../../shared/hooks/useLimitedList';
import { SPACE } from '../../../../shared/theme/metrics';
import { Button } from '../../../../shared/ui/Button';
import { Chip } from '../../../../shared/ui/Chip';
import { KIND_ICONS } from '../../../../shared/ui/MediaThumbnail';
import { Row } from '../../../../shared/ui/Row';
import { RowGroup, SectionTitle } from '../../../../shared/ui/RowGroup';
import { Sheet } from '../../../../shared/ui/Sheet';
import { ToggleRow } from '../../../../shared/ui/Toggle';
import { useFolderAssets } from '../../../../sync/recordHooks';
import { RatingInput } from '../../../fields/components/RatingInput';
import { getStatusAppearance } from '../../../fields/statusAppearance';
import { useSheetProps } from '../../browserStore';

interface Props {
  folder: Folder;
  filter: AssetFilter;
  onChange: (filter: AssetFilter) => void;
}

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

/** A hook of its own, so that React Compiler doesn't repeat it when the filter changes. */
function useFolderTags({ projectId, id }: Folder): string[] {
  const assets = useFolderAssets(projectId, id);
  return listTagUsages(assets).map(usage => usage.name);
}

function FilterCriteria({ folder, filter, onChange }: Props): ReactNode {
  const { t } = useTranslation('browser');
  const { visibleItems: folderTags, moreButton } = useLimitedList(
    useFolderTags(folder),
  );
  const updateFilter = (changes: Partial<AssetFilter>): void =>
    onChange({ ...filter, ...changes });
  // A chosen tag is always listed, so that it can be switched off.
  const tags = uniqBy([...folderTags, ...filter.tags], toNameKey);
  const chosenTagKeys = filter.tags.map(toNameKey);

  return (
    <>
      <ChipSection
        title={t('filter.kind')}
        chips={MEDIA_KINDS.map(kind => ({
          label: t(`filter.kinds.${kind}`),
          icon: KIND_ICONS[kind],
          active: filter.kinds.includes(kind),
          onPress: () => updateFilter({ kinds: xor(filter.kinds, [kind]) }),
        }))}
      />
      <ChipSection
        title={t('fields.status')}
        chips={STATUSES.map(status => ({
          label: getStatusAppearance(status).label,
          icon: getStatusAppearance(status).icon,
          active: filter.statuses.includes(status),
          onPress: () =>
            updateFilter({ statuses: xor(filter.statuses, [status]) }),
        }))}
      />
      <RowGroup flat>
        <Row
          label={t('filter.minRating')}
          trailing={
            <RatingInput
              size={26}
              rating={filter.minRating}
              onChange={minRating => updateFilter({ minRating })}
            />
          }
        />
        <ToggleRow
          label={t('filter.openComments')}
          checked={filter.hasOpenComments}
          onChange={hasOpenComments => updateFilter({ hasOpenComments })}
        />
      </RowGroup>
      {tags.length > 0 && (
        <ChipSection
          title={t('fields.tags')}
          chips={tags.map(tag => ({
            label: tag,
            icon: 'sell-outline',
            active: chosenTagKeys.includes(toNameKey(tag)),
            onPress: () =>
              updateFilter({ tags: xorBy(filter.tags, [tag], toNameKey) }),
          }))}
        />
      )}
      {moreButton}
    </>
  );
}

export function FilterSheet({
  matchCount,
  ...criteriaProps
}: Props & { matchCount: number }): ReactNode {
  const { t } = useTranslation('browser');
  const sheetProps = useSheetProps('filter');
  const { filter, onChange } = criteriaProps;
  return (
    <Sheet
      {...sheetProps}
      title={t('filter.title')}
      action={
        countActiveCriteria(filter) > 0 && (
          <Button
            variant="plain"
            label={t('filter.clear')}
            onPress={() => onChange(EMPTY_FILTER)}
          />
        )
      }
      footer={
        <Button
          label={t('filter.show', { count: matchCount })}
          onPress={sheetProps.onClose}
        />
      }
    >
      <FilterCriteria {...criteriaProps} />
    </Sheet>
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
