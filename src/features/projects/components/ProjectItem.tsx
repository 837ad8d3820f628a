import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Project } from '../../../../domain/schemas/projects';
import { formatAge } from '../../../shared/format';
import { useCurrentMinute } from '../../../shared/hooks/useCurrentMinute';
import { RADIUS, SPACE } from '../../../shared/theme/metrics';
import { defineStyles } from '../../../shared/theme/theme';
import { Icon } from '../../../shared/ui/Icon';
import { MediaThumbnail } from '../../../shared/ui/MediaThumbnail';
import { Text } from '../../../shared/ui/Text';
import { Touchable } from '../../../shared/ui/Touchable';

export const ROW_THUMBNAIL_SIZE = { width: 124, height: 78 };
export const CARD_PADDING = 8;

interface Props {
  project: Project;
  layout: 'row' | 'card';
  onOpen: (project: Project) => void;
}

export function ProjectItem({ project, layout, onOpen }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('projects');
  const now = useCurrentMinute();
  const isRow = layout === 'row';
  return (
    <Touchable onPress={() => onOpen(project)} style={styles[layout]}>
      <MediaThumbnail
        thumbKey={project.thumbKey}
        kind="video"
        style={isRow ? ROW_THUMBNAIL_SIZE : styles.cardThumbnail}
      />
      <View style={[styles.details, isRow && styles.rowDetails]}>
        <Text size={16} weight="bold" numberOfLines={2}>
          {project.name}
        </Text>
        <Text size={12} weight="medium" color="inkSoft">
          {t('assetCount', { count: project.assetCount })} ·{' '}
          {formatAge(project.updatedAt, 'long', now)}
        </Text>
        {project.isPrivate && (
          <View style={styles.iconLine}>
            <Icon name="lock-outline" size={14} color="inkSoft" />
            <Text size={12} weight="semibold" color="inkSoft">
              {t('private')}
            </Text>
          </View>
        )}
        {project.needsReviewCount > 0 && !project.archived && (
          <View style={styles.iconLine}>
            <Icon name="visibility" size={14} color="needsReview" />
            <Text size={12} weight="semibold" color="needsReview">
              {t('needsReviewCount', { count: project.needsReviewCount })}
            </Text>
          </View>
        )}
      </View>
      {isRow && <Icon name="chevron-right" size={20} color="inkSoft" />}
    </Touchable>
  );
}

const useStyles = defineStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SPACE.md,
    paddingVertical: 12,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  card: { padding: CARD_PADDING, paddingBottom: SPACE.md, gap: SPACE.sm },
  cardThumbnail: { aspectRatio: 16 / 9, borderRadius: RADIUS.md },
  details: { gap: 2 },
  rowDetails: { flex: 1 },
  iconLine: { flexDirection: 'row', alignItems: 'center', gap: 4 },
}));
