import { compact } from 'es-toolkit';
import { differenceInHours } from 'date-fns/differenceInHours';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Deletion } from '../../../../domain/schemas/items';
import { SPACE } from '../../../shared/theme/metrics';
import { defineStyles } from '../../../shared/theme/theme';
import { Button } from '../../../shared/ui/Button';
import { MediaThumbnail } from '../../../shared/ui/MediaThumbnail';
import { Text } from '../../../shared/ui/Text';

export const TRASH_THUMBNAIL_SIZE = { width: 80, height: 54 };

interface Props {
  deletion: Deletion;
  isRestoring: boolean;
  onRestore: (deletion: Deletion) => void;
}

function countDaysUntil(timestamp: string): number {
  return Math.max(1, Math.ceil(differenceInHours(timestamp, Date.now()) / 24));
}

export function TrashRow({
  deletion,
  isRestoring,
  onRestore,
}: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation(['folders', 'common']);
  const { name, kind } = deletion;
  const originParts = compact([
    kind === 'folder' && t('items', { count: deletion.descendantCount }),
    t('trash.origin', { folderName: deletion.parentName }),
  ]);
  const deletionParts = [
    deletion.deletedByName ?? t('common:deletedUser'),
    t('trash.daysLeft', { count: countDaysUntil(deletion.purgeAt) }),
  ];
  return (
    <View style={styles.row}>
      <MediaThumbnail
        thumbKey={deletion.thumbKey}
        kind={kind}
        style={TRASH_THUMBNAIL_SIZE}
      />
      <View style={styles.labels}>
        <Text weight="semibold" numberOfLines={2}>
          {name}
        </Text>
        {[originParts, deletionParts].map((parts, index) => (
          <Text key={index} size={12} color="inkSoft" numberOfLines={1}>
            {parts.join(' · ')}
          </Text>
        ))}
      </View>
      {deletion.canRestore && (
        <Button
          compact
          variant="outlined"
          label={t('trash.restore')}
          aria-label={t('trash.restoreItem', { name })}
          busy={isRestoring}
          onPress={() => onRestore(deletion)}
        />
      )}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  labels: { flex: 1, gap: 1 },
}));
