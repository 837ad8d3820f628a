import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Share, ShareState } from '../../../../domain/schemas/shares';
import { i18n } from '../../../i18n';
import { formatApprovalCounts } from '../../../shared/approvalCounts';
import { formatDate } from '../../../shared/format';
import type { ColorName } from '../../../shared/theme/palette';
import { Icon, type IconName } from '../../../shared/ui/Icon';
import { MediaThumbnail } from '../../../shared/ui/MediaThumbnail';
import { Text } from '../../../shared/ui/Text';
import { useProject } from '../../../sync/overviewHooks';

export const SHARE_THUMBNAIL_SIZE = { width: 112, height: 76 };

const STATE_STYLES: Record<
  ShareState | 'paused',
  { icon: IconName; color: ColorName }
> = {
  live: { icon: 'link', color: 'approved' },
  paused: { icon: 'pause', color: 'needsReview' },
  expired: { icon: 'schedule-outline', color: 'needsReview' },
  revoked: { icon: 'link-off', color: 'inkSoft' },
};

/** Where several people are invited, a count of files says so, lest it be read as people. */
function describeProgress(share: Share): string {
  const { approval, approvedCount, reviewableCount: total, invitees } = share;
  if (approval) {
    return formatApprovalCounts(approval);
  }
  return i18n.t(invitees.length > 1 ? 'approvedFileCount' : 'approvedCount', {
    approvedCount,
    total,
  });
}

export function ShareSummary({ share }: { share: Share }): ReactNode {
  const { t } = useTranslation('shares');
  const { expiresAt } = share;
  const state = share.paused ? 'paused' : share.state;
  const projectName = useProject(share.projectId)?.name;
  const { icon, color } = STATE_STYLES[state];
  const isUploadOnly =
    share.uploadFolderId !== null &&
    !share.folderId &&
    share.assetIds.length === 0;
  const assetSummary =
    share.allowApprove && share.reviewableCount > 0
      ? describeProgress(share)
      : t('assetCount', { count: share.assetIds.length });
  const date = expiresAt && formatDate(expiresAt);
  return (
    <View style={styles.summary}>
      <MediaThumbnail
        thumbKey={share.thumbKey}
        kind={share.folderId || isUploadOnly ? 'folder' : 'video'}
        style={[SHARE_THUMBNAIL_SIZE, state !== 'live' && styles.ended]}
      />
      <View style={styles.lines}>
        <Text size={15} weight="bold" numberOfLines={2}>
          {share.title}
        </Text>
        <Text size={12} weight="medium" color="inkSoft" numberOfLines={1}>
          {compact([
            projectName,
            share.visibility === 'invite' && t('access.visibilities.invite'),
            share.hasPasscode && t('access.passcode'),
            share.watermark && t('watermark.label'),
            share.folderId && t('folder.label'),
          ]).join(' · ')}
        </Text>
        <Text size={12} weight="medium" color="inkSoft">
          {t('viewCount', { count: share.viewCount })}
          {' · '}
          {isUploadOnly ? t('content.labels.none') : assetSummary}
        </Text>
        <View style={styles.state}>
          <Icon name={icon} size={14} color={color} />
          <Text size={12} weight="semibold" color={color}>
            {state === 'expired' && date
              ? t('expired', { date })
              : t(`states.${state}`)}
          </Text>
          {state === 'live' && share.waitingCount > 0 && (
            <Text size={12} weight="semibold" color="needsReview">
              · {t('waiting.summary', { count: share.waitingCount })}
            </Text>
          )}
          {state === 'live' && date !== null && (
            <Text size={12} weight="medium" color="inkSoft">
              · {t('expires', { date })}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  ended: { opacity: 0.5 },
  lines: { flex: 1, gap: 2 },
  state: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 4,
  },
});
