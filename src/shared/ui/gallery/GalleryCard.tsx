import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { splitExtension } from '../../../../domain/names';
import { canReviewMedia } from '../../../../domain/shareRules';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../../theme/metrics';
import { defineStyles } from '../../theme/theme';
import { Button } from '../Button';
import type { IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import type { GalleryActions, GalleryItem } from './galleryItem';
import { GalleryPoster, type PosterProps } from './GalleryPoster';

const APPROVAL_ICONS = {
  undecided: 'check',
  pending: 'schedule-outline',
  approved: 'check-circle',
} satisfies Record<string, IconName>;

function getApprovalState({
  isApprovedByViewer,
  isPending,
}: GalleryItem): keyof typeof APPROVAL_ICONS {
  if (isPending) {
    return 'pending';
  }
  return isApprovedByViewer ? 'approved' : 'undecided';
}

export function GalleryCard({
  actions: { onOpen, onComment, onApprove, onDownload },
  ...posterProps
}: PosterProps & { actions: GalleryActions }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('shareViewer', { keyPrefix: 'gallery' });
  const { item, isCompact } = posterProps;
  const { asset } = item;
  const name =
    asset.kind === 'file' ? asset.name : splitExtension(asset.name).stem;
  const approvalState = getApprovalState(item);
  const offersApproval =
    onApprove !== undefined && canReviewMedia(asset, onDownload !== undefined);
  const hasRoomForLabel = !(isCompact && offersApproval);
  const isUndecided = approvalState === 'undecided';
  // A decision's label needs the whole row, and opens the Player too.
  const hasCommentIcon = onComment && !hasRoomForLabel && isUndecided;
  return (
    <View role="group" aria-label={name} style={styles.card}>
      <View>
        <GalleryPoster {...posterProps} />
        {/* A sibling of the poster, so that screen readers reach its badges. */}
        <Pressable
          role="button"
          aria-label={t('open', { name })}
          onPress={() => onOpen(asset)}
          style={({ pressed }) => [
            StyleSheet.absoluteFill,
            pressed && styles.pressed,
          ]}
        />
      </View>
      <View style={styles.nameRow}>
        <Text
          size={isCompact ? 13 : 15}
          weight="semibold"
          numberOfLines={isCompact ? 1 : 2}
          style={styles.expanded}
        >
          {name}
        </Text>
        {onDownload && (
          <IconButton
            icon="download"
            color="inkSoft"
            label={t('download', { name })}
            onPress={() => onDownload([asset])}
            style={styles.download}
          />
        )}
      </View>
      <View style={styles.buttons}>
        {hasCommentIcon && (
          <IconButton
            icon="chat-bubble-outline"
            iconSize={18}
            label={t('comment')}
            onPress={() => onComment(asset)}
            style={styles.commentIcon}
          />
        )}
        {onComment && hasRoomForLabel && (
          <Button
            variant="outlined"
            icon="chat-bubble-outline"
            label={t('comment')}
            onPress={() => onComment(asset)}
            style={styles.button}
          />
        )}
        {offersApproval && (
          <Button
            variant={isUndecided ? 'filled' : 'outlined'}
            icon={hasCommentIcon ? undefined : APPROVAL_ICONS[approvalState]}
            label={t(`approval.${approvalState}`)}
            // A decision is changed in the Player.
            onPress={() => (isUndecided ? onApprove(asset) : onOpen(asset))}
            style={styles.button}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  card: { paddingBottom: SPACE.lg },
  nameRow: {
    minHeight: MIN_TOUCH_SIZE - 4,
    flexDirection: 'row',
    alignItems: 'center',
  },
  expanded: { flex: 1 },
  download: { marginRight: -SPACE.sm, marginVertical: -2 },
  buttons: { flexDirection: 'row', gap: 8 },
  pressed: { borderRadius: RADIUS.md, backgroundColor: colors.scrim },
  button: { flex: 1, paddingHorizontal: 4 },
  commentIcon: {
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
}));
