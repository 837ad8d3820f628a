import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import { choosePoster } from '../../../../domain/shareRules';
import { formatDuration } from '../../../../domain/timeFormat';
import { formatApprovalCounts } from '../../approvalCounts';
import { formatProcessing } from '../../format';
import { RADIUS, SPACE } from '../../theme/metrics';
import { MEDIA_COLORS } from '../../theme/palette';
import { defineStyles } from '../../theme/theme';
import { Icon, type IconName } from '../Icon';
import { getIconKind, MediaThumbnail } from '../MediaThumbnail';
import { Text } from '../Text';
import type { GalleryItem } from './galleryItem';
import { VerdictLabel } from '../VerdictLabel';

function Badge({
  corner,
  icon,
  text,
}: {
  corner: ViewStyle;
  icon?: IconName;
  text: string;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.badge, corner]}>
      {icon && <Icon name={icon} size={12} fill={MEDIA_COLORS.onOverlay} />}
      <Text
        size={11}
        weight="semibold"
        tabular
        maxFontSizeMultiplier={1.2}
        style={styles.badgeText}
      >
        {text}
      </Text>
    </View>
  );
}

export interface PosterProps {
  item: GalleryItem;
  isCompact: boolean;
  pixelWidth: number;
  /** Such as "1 of 3". */
  position: string | undefined;
}

export function GalleryPoster({
  item,
  isCompact,
  pixelWidth,
  position,
}: PosterProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation(['versions', 'playback']);
  const { asset, verdict, approval, threadCount } = item;
  const isPartlyApproved =
    approval !== undefined &&
    verdict !== 'rejected' &&
    approval.approvedCount > 0 &&
    approval.approvedCount < approval.approverCount;
  const hasVerdict = verdict !== 'waiting' || isPartlyApproved;
  const poster = choosePoster(asset.thumbnails, pixelWidth);
  const playSize = isCompact ? 36 : 56;
  // A compact poster has no room for both its progress and a verdict.
  const showsProgress = asset.processing && !(isCompact && hasVerdict);
  const caption = showsProgress ? formatProcessing(asset.progress) : position;
  const isAwaitingPreview = asset.processing && asset.renditions.length === 0;
  const details = compact([
    asset.olderVersions.length > 0 &&
      t('label', { number: asset.versionNumber }),
    asset.durationMs !== null && formatDuration(asset.durationMs),
    asset.pageCount && t('playback:pages.count', { count: asset.pageCount }),
  ]);
  return (
    <MediaThumbnail
      thumbKey={poster?.key ?? null}
      kind={getIconKind(asset)}
      resizeMode={poster?.fit}
      previewError={asset.previewError}
      errorLineCount={2}
      style={[styles.frame, poster?.fit === 'contain' && styles.letterboxed]}
    >
      {poster &&
        asset.durationMs !== null &&
        !asset.previewError &&
        !isAwaitingPreview && (
          <View style={[styles.play, { width: playSize, height: playSize }]}>
            <Icon
              name="play-arrow"
              size={playSize * 0.68}
              fill={MEDIA_COLORS.onOverlay}
            />
          </View>
        )}
      {caption !== undefined && (
        <Badge corner={styles.topLeft} text={caption} />
      )}
      {hasVerdict && (
        <View style={[styles.badge, styles.verdict]}>
          <VerdictLabel
            verdict={verdict}
            text={isPartlyApproved ? formatApprovalCounts(approval) : undefined}
          />
        </View>
      )}
      {threadCount > 0 && (
        <Badge
          corner={styles.bottomLeft}
          icon="chat-bubble"
          text={String(threadCount)}
        />
      )}
      {details.length > 0 && (
        <Badge
          corner={styles.bottomRight}
          icon={asset.kind === 'audio' ? 'play-arrow' : undefined}
          text={details.join(' · ')}
        />
      )}
    </MediaThumbnail>
  );
}

const useStyles = defineStyles(colors => ({
  frame: { aspectRatio: 16 / 9, borderRadius: RADIUS.md },
  letterboxed: { backgroundColor: MEDIA_COLORS.stage },
  play: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 28,
    backgroundColor: 'rgba(0, 0, 0, 0.5)',
  },
  badge: {
    position: 'absolute',
    minHeight: 20,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 5,
    borderRadius: 4,
    backgroundColor: MEDIA_COLORS.overlay,
  },
  badgeText: { color: MEDIA_COLORS.onOverlay },
  verdict: { top: SPACE.xs, right: SPACE.xs, backgroundColor: colors.panel },
  topLeft: { top: SPACE.xs, left: SPACE.xs },
  bottomLeft: { bottom: SPACE.xs, left: SPACE.xs },
  bottomRight: { bottom: SPACE.xs, right: SPACE.xs },
}));
