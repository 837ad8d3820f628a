import type { ReactNode } from 'react';
import { StyleSheet, View, type TextProps, type ViewStyle } from 'react-native';
import type {
  ApprovalCounts,
  Asset,
  Verdict,
} from '../../../../../domain/schemas/assets';
import { formatDuration } from '../../../../../domain/timeFormat';
import { findConflictingVerdict } from '../../../../../domain/verdict';
import { findApprovalCounts } from '../../../../shared/approvalCounts';
import {
  formatProcessing,
  formatProgressPercent,
} from '../../../../shared/format';
import { MEDIA_COLORS } from '../../../../shared/theme/palette';
import { Icon, type IconName } from '../../../../shared/ui/Icon';
import { Text } from '../../../../shared/ui/Text';
import { selectOpenThreadCount } from '../../../../sync/selectors';
import { useSyncState } from '../../../../sync/syncContext';
import { useKeepStatus } from '../../../transfers/hooks/useKeepOffline';
import { getKeepAppearance } from '../../../transfers/keepAppearance';
import { useIsSelecting } from '../../browserStore';
import { useTileSettings } from '../../tileContext';
import type { TileLabels } from '../../tileLabels';

interface BadgeProps {
  /** The badge's corner of the picture. Without one, it is plain inline text. */
  corner: ViewStyle | undefined;
  icon?: IconName;
  /** For screen readers, where the icon carries the meaning. */
  label?: string;
  text?: string;
}

function BadgeText({
  style,
  children,
}: Pick<TextProps, 'style' | 'children'>): ReactNode {
  return (
    <Text
      size={11}
      weight="semibold"
      color="inkSoft"
      tabular
      maxFontSizeMultiplier={1.2}
      style={style}
    >
      {children}
    </Text>
  );
}

function Badge({ corner, icon, label, text }: BadgeProps): ReactNode {
  if (!icon) {
    return (
      <BadgeText style={corner && [styles.onMedia, styles.textOnMedia, corner]}>
        {text}
      </BadgeText>
    );
  }
  return (
    <View
      accessible={label !== undefined}
      role={label === undefined ? undefined : 'img'}
      aria-label={label}
      style={[styles.badge, corner && styles.onMedia, corner]}
    >
      <Icon
        name={icon}
        size={12}
        color="inkSoft"
        fill={corner && MEDIA_COLORS.onOverlay}
      />
      {text !== undefined && (
        <BadgeText style={corner && styles.textOnMedia}>{text}</BadgeText>
      )}
    </View>
  );
}

/** In a narrower picture, only the warning icon of the Status tells of the conflict. */
const MIN_WIDTH_FOR_CONFLICT = 170;
/** In a narrower picture, only an icon tells of a failed download. */
const MIN_WIDTH_FOR_FAILURE = 130;
/** In a narrower picture, a percentage stands without "Processing". */
const MIN_WIDTH_FOR_PROGRESS_LABEL = 145;

/** In a narrower picture, "2 of 3 approved" would reach the selection mark, and becomes "2/3". */
const MIN_WIDTH_FOR_APPROVALS = 155;

/** The version, then how many of its approvers have approved. */
function describeVersion(
  { versionNumber }: Asset,
  counts: ApprovalCounts | undefined,
  labels: TileLabels,
  isNarrow: boolean,
): Omit<BadgeProps, 'corner'> {
  const version =
    versionNumber > 1 ? labels.formatVersion(versionNumber) : undefined;
  if (!counts) {
    return { text: version };
  }
  const prefix = version ? `${version} · ` : '';
  const text = prefix + labels.formatApprovals(counts);
  return isNarrow
    ? {
        icon: 'checklist',
        label: text,
        text: `${prefix}${counts.approvedCount}/${counts.approverCount}`,
      }
    : { text };
}

function ConflictBadge({
  verdict,
}: {
  verdict: Exclude<Verdict, 'approved'>;
}): ReactNode {
  const { labels, metrics } = useTileSettings();
  // The selection mark takes the same corner.
  const isSelecting = useIsSelecting();
  if (isSelecting || metrics.thumbSize.width < MIN_WIDTH_FOR_CONFLICT) {
    return null;
  }
  return (
    <Badge
      corner={styles.topRight}
      icon="error-outline"
      text={labels.formatConflict(verdict)}
    />
  );
}

/** Processing state or version and approvals, a verdict that contradicts Status, open comments and duration. */
export function AssetBadges({
  asset,
  isOnMedia,
}: {
  asset: Asset;
  isOnMedia?: boolean;
}): ReactNode {
  const { t, labels, metrics } = useTileSettings();
  const count = useSyncState(state => selectOpenThreadCount(state, asset));
  const keepStatus = useKeepStatus(asset);
  const keepMark = keepStatus && getKeepAppearance(keepStatus);
  const conflict = findConflictingVerdict(asset);
  // The top edge has room for one of the two, and the counts also tell that the verdict is waiting.
  const counts =
    conflict === 'rejected' ? undefined : findApprovalCounts(asset);
  const conflictingVerdict = counts ? null : conflict;
  const isCoveredByError = isOnMedia && asset.previewError !== null;
  const corners = isOnMedia ? styles : undefined;
  const versionBadge = describeVersion(
    asset,
    counts,
    labels,
    metrics.thumbSize.width < MIN_WIDTH_FOR_APPROVALS,
  );
  const progressText =
    isOnMedia &&
    asset.progress !== null &&
    metrics.thumbSize.width < MIN_WIDTH_FOR_PROGRESS_LABEL
      ? formatProgressPercent(asset.progress)
      : asset.processing && formatProcessing(asset.progress);
  const stateBadge = progressText ? { text: progressText } : versionBadge;
  const showsFailure =
    keepStatus === 'failed' &&
    !conflictingVerdict &&
    metrics.thumbSize.width >= MIN_WIDTH_FOR_FAILURE;
  return (
    <>
      {(keepMark !== null || stateBadge.text !== undefined) && (
        <Badge
          corner={corners?.topLeft}
          icon={keepMark?.icon ?? stateBadge.icon}
          label={keepMark?.label ?? stateBadge.label}
          text={showsFailure ? keepMark?.label : stateBadge.text}
        />
      )}
      {conflictingVerdict && !asset.processing && (
        <ConflictBadge verdict={conflictingVerdict} />
      )}
      {count > 0 && (
        <Badge
          corner={corners?.bottomLeft}
          icon="chat-bubble"
          label={labels.formatOpenComments(count)}
          text={String(count)}
        />
      )}
      {asset.durationMs !== null && !isCoveredByError && (
        <Badge
          corner={corners?.bottomRight}
          text={formatDuration(asset.durationMs)}
        />
      )}
      {asset.pageCount !== undefined && (
        <Badge
          corner={corners?.bottomRight}
          text={t('pageCount', { count: asset.pageCount })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  onMedia: {
    position: 'absolute',
    minHeight: 18,
    paddingHorizontal: 4,
    paddingVertical: 2,
    borderRadius: 4,
    backgroundColor: MEDIA_COLORS.overlay,
  },
  textOnMedia: { color: MEDIA_COLORS.onOverlay },
  topLeft: { top: 4, left: 4 },
  topRight: { top: 4, right: 4 },
  bottomLeft: { bottom: 4, left: 4 },
  bottomRight: { bottom: 4, right: 4 },
});
