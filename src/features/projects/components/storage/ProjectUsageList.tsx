import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  STORAGE_CATEGORIES,
  type ProjectUsage,
} from '../../../../../domain/schemas/storage';
import { sumCategoryBytes } from '../../../../../domain/storageTotals';
import { formatBytes, formatDaysLeft } from '../../../../shared/format';
import { useLimitedList } from '../../../../shared/hooks/useLimitedList';
import { SPACE } from '../../../../shared/theme/metrics';
import { Text } from '../../../../shared/ui/Text';
import { Icon } from '../../../../shared/ui/Icon';
import { RowGroup } from '../../../../shared/ui/RowGroup';
import { Touchable } from '../../../../shared/ui/Touchable';
import { UsageBar } from './UsageBar';

interface Props {
  title: string;
  footnote?: string;
  projects: ProjectUsage[];
  maxBytes: number;
  onSelect: (project: ProjectUsage) => void;
}

/** Keeps a figure on one line with its label. */
function joinFigures(figures: string[]): string {
  return figures.map(figure => figure.replace(/ /g, '\u00a0')).join(' · ');
}

export function ProjectUsageList({
  projects,
  maxBytes,
  onSelect,
  ...groupProps
}: Props): ReactNode {
  const { t } = useTranslation('projects');
  const { visibleItems, moreButton } = useLimitedList(projects);
  if (projects.length === 0) {
    return null;
  }

  const describeState = ({
    purgeAt,
    archived,
    isPrivate,
  }: ProjectUsage): string =>
    purgeAt
      ? formatDaysLeft(purgeAt)
      : compact([isPrivate && t('private'), archived && t('archived')]).join(
          ' · ',
        );
  const describeBytes = ({ bytes, copiedBytes }: ProjectUsage): string =>
    joinFigures(
      compact([
        ...STORAGE_CATEGORIES.map(
          category =>
            bytes[category] > 0 &&
            `${t(`storage.categories.${category}`)} ${formatBytes(bytes[category])}`,
        ),
        copiedBytes > 0 &&
          t('storage.copied', { size: formatBytes(copiedBytes) }),
      ]),
    ) || t('storage.emptyProject');

  return (
    <RowGroup {...groupProps}>
      {visibleItems.map(project => (
        <Touchable
          key={project.id}
          onPress={() => onSelect(project)}
          style={styles.row}
        >
          <View style={styles.heading}>
            <View style={styles.labels}>
              <Text weight="medium" numberOfLines={2}>
                {project.name}
              </Text>
              {describeState(project) !== '' && (
                <Text size={12} color="inkSoft">
                  {describeState(project)}
                </Text>
              )}
            </View>
            <Text weight="semibold" tabular>
              {formatBytes(sumCategoryBytes(project.bytes))}
            </Text>
            <Icon name="more-horiz" size={20} color="inkSoft" />
          </View>
          <UsageBar bytes={project.bytes} maxBytes={maxBytes} height={6} />
          <Text size={12} color="inkSoft">
            {describeBytes(project)}
          </Text>
        </Touchable>
      ))}
      {moreButton}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACE.xs, paddingVertical: 12 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  labels: { flex: 1 },
});
