import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { Deletion } from '../../../../domain/schemas/items';
import { formatDaysLeft } from '../../../shared/format';
import { SPACE } from '../../../shared/theme/metrics';
import { defineStyles } from '../../../shared/theme/theme';
import { Button } from '../../../shared/ui/Button';
import { MediaThumbnail } from '../../../shared/ui/MediaThumbnail';
import { SelectionMark } from '../../../shared/ui/SelectionMark';
import { Text } from '../../../shared/ui/Text';
import { formatDeletionName } from '../bulkReport';

export const TRASH_THUMBNAIL_SIZE = { width: 64, height: 48 };

interface Props {
  deletion: Deletion;
  /** Undefined outside multi-select. */
  isSelected: boolean | undefined;
  isRestoring: boolean;
  canPurge: boolean;
  onToggle: () => void;
  onRestore: () => void;
}

export function TrashRow({
  deletion,
  isSelected,
  isRestoring,
  canPurge,
  onToggle,
  onRestore,
}: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('folders');
  const { kind, version, canRestore } = deletion;
  const name = formatDeletionName(deletion);
  const canSelect = canRestore || canPurge;
  const isCheckbox = isSelected !== undefined && canSelect;
  const detailLines: (string | false | null)[][] = [
    [
      kind === 'folder' && t('items', { count: deletion.descendantCount }),
      version && t('trash.comments', { count: version.commentCount }),
      t('trash.origin', { folderName: deletion.parentName }),
    ],
    [deletion.deletedByName, formatDaysLeft(deletion.purgeAt)],
  ];
  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      <Pressable
        role={isCheckbox ? 'checkbox' : undefined}
        aria-label={isCheckbox ? name : undefined}
        aria-checked={isCheckbox ? isSelected : undefined}
        disabled={!canSelect}
        onPress={isCheckbox ? onToggle : undefined}
        onLongPress={onToggle}
        style={styles.entry}
      >
        <MediaThumbnail
          thumbKey={deletion.thumbKey}
          kind={kind}
          style={TRASH_THUMBNAIL_SIZE}
        />
        <View style={styles.labels}>
          <Text weight="semibold" numberOfLines={2}>
            {name}
          </Text>
          {detailLines.map((parts, index) => (
            <Text key={index} size={12} color="inkSoft" numberOfLines={2}>
              {compact(parts).join(' · ')}
            </Text>
          ))}
        </View>
        {isCheckbox && <SelectionMark isSelected={isSelected} />}
      </Pressable>
      {isSelected === undefined && canRestore && (
        <Button
          compact
          variant="outlined"
          label={t('trash.restore')}
          aria-label={t('trash.restoreItem', { name })}
          busy={isRestoring}
          onPress={onRestore}
        />
      )}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  selected: { backgroundColor: colors.tintWash },
  entry: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: SPACE.sm,
  },
  labels: { flex: 1, gap: 1 },
}));
