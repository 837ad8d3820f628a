import { uniqBy, xor, xorBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { STATUSES } from '../../../../../domain/schemas/assets';
import type { AssetFilter } from '../../../../../domain/schemas/filters';
import { MEDIA_KINDS } from '../../../../../domain/schemas/media';
import { listTagUsages } from '../../../../../domain/tagUsage';
import { toNameKey } from '../../../../../domain/text';
import { useLatestCallback } from '../../../../shared/hooks/useLatestCallback';
import { useLimitedList } from '../../../../shared/hooks/useLimitedList';
import { SPACE } from '../../../../shared/theme/metrics';
import { Chip } from '../../../../shared/ui/Chip';
import type { IconName } from '../../../../shared/ui/Icon';
import { KIND_ICONS } from '../../../../shared/ui/MediaThumbnail';
import { SectionTitle } from '../../../../shared/ui/RowGroup';
import { getStatusAppearance } from '../../../fields/statusAppearance';
import type { FilterControls } from '../../hooks/useQueryControls';
import { useScopeAssets, useFolderPaths } from '../../queryScope';

type Props<Key extends keyof AssetFilter> = Pick<AssetFilter, Key> &
  Pick<FilterControls, 'updateFilter'>;

interface ChipChoice<Value> {
  value: Value;
  label: string;
  icon: IconName;
  isChosen: boolean;
}

function ChoiceChip<Value>({
  value,
  label,
  icon,
  isChosen,
  onToggle,
}: ChipChoice<Value> & { onToggle: (value: Value) => void }): ReactNode {
  return (
    <Chip
      role="checkbox"
      aria-checked={isChosen}
      active={isChosen}
      label={label}
      icon={isChosen ? 'check' : icon}
      onPress={() => onToggle(value)}
    />
  );
}

function ChipSection<Value>({
  title,
  choices,
  onToggle,
}: {
  title: string;
  choices: ChipChoice<Value>[];
  onToggle: (value: Value) => void;
}): ReactNode {
  const toggleValue = useLatestCallback(onToggle);
  return (
    <View role="group" aria-label={title}>
      <SectionTitle>{title}</SectionTitle>
      <View style={styles.chips}>
        {choices.map(choice => (
          <ChoiceChip key={choice.label} {...choice} onToggle={toggleValue} />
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
      choices={MEDIA_KINDS.map(value => ({
        value,
        label: t(`filter.kinds.${value}`),
        icon: KIND_ICONS[value],
        isChosen: kinds.includes(value),
      }))}
      onToggle={kind => updateFilter({ kinds: xor(kinds, [kind]) })}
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
      choices={STATUSES.map(value => {
        const { label, icon } = getStatusAppearance(value);
        return { value, label, icon, isChosen: statuses.includes(value) };
      })}
      onToggle={status => updateFilter({ statuses: xor(statuses, [status]) })}
    />
  );
}

/** A hook of its own, so that React Compiler doesn't repeat it when the filter changes. */
function useTagsInScope(projectId: string): string[] {
  const assets = useScopeAssets(projectId, useFolderPaths());
  return listTagUsages(assets).map(usage => usage.name);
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
        choices={tags.map(value => ({
          value,
          label: value,
          icon: 'sell-outline',
          isChosen: chosenKeys.includes(toNameKey(value)),
        }))}
        onToggle={tag =>
          updateFilter({ tags: xorBy(chosenTags, [tag], toNameKey) })
        }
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
