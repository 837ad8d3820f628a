import { uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  GALLERY_LOGO_SIZE,
  isWordmark,
} from '../../../../domain/schemas/studios';
import { canReviewMedia } from '../../../../domain/shareRules';
import { useApi } from '../../api/viewerContext';
import { formatDate } from '../../format';
import { LinkedText } from '../../links/LinkedText';
import { useLinkViewer } from '../../links/useLinkViewer';
import { MIN_TOUCH_SIZE, SPACE } from '../../theme/metrics';
import { Button } from '../Button';
import { ProgressBar } from '../ProgressBar';
import { StudioLogo } from '../StudioLogo';
import { Text } from '../Text';
import type { GalleryActions, GalleryItem, GalleryPage } from './galleryItem';
import { describeProgress } from './galleryProgress';

interface Props {
  page: GalleryPage;
  items: GalleryItem[];
  actions: GalleryActions;
}

export function GalleryHeader({
  page,
  items,
  actions: { onApprove, onDownload },
}: Props): ReactNode {
  const { t } = useTranslation('shareViewer', { keyPrefix: 'gallery' });
  const { serverUrl } = useApi();
  const { openLink, linkSheet } = useLinkViewer();
  const [firstKind = 'file', otherKind] = uniq(
    items.map(item => item.asset.kind),
  );
  const reviewableItems = items.filter(({ asset }) =>
    canReviewMedia(asset, onDownload !== undefined),
  );
  const { fraction, text: progressText } = describeProgress(reviewableItems);
  return (
    <View style={styles.header}>
      <View style={[styles.studio, page.studioLogo && styles.studioWithLogo]}>
        {page.studioLogo && (
          <StudioLogo
            serverUrl={serverUrl}
            logo={page.studioLogo}
            size={GALLERY_LOGO_SIZE}
            label={page.studioName}
          />
        )}
        <Text size={13} weight="medium" color="inkSoft" style={styles.expanded}>
          {!isWordmark(page.studioLogo) && page.studioName}
        </Text>
      </View>
      <Text role="heading" size={24} weight="bold" style={styles.line}>
        {page.title}
      </Text>
      {page.description !== '' && (
        <Text selectable size={15} color="inkSoft" style={styles.line}>
          <LinkedText text={page.description} onOpenLink={openLink} />
        </Text>
      )}
      <Text size={12} color="inkSoft" style={styles.notice}>
        {t('engagementNotice')}
      </Text>
      {linkSheet}
      <View style={styles.summary}>
        <Text size={13} weight="semibold" style={styles.expanded}>
          {t(`counts.${otherKind ? 'file' : firstKind}`, {
            count: items.length,
          })}
          {page.expiresAt !== null && (
            <Text size={13} color="inkSoft">
              {' · '}
              {t('openUntil', { date: formatDate(page.expiresAt) })}
            </Text>
          )}
        </Text>
        {onDownload && items.length > 1 && (
          <Button
            compact
            variant="plain"
            icon="download"
            label={t('downloadAll')}
            onPress={() => onDownload(items.map(item => item.asset))}
            style={styles.downloadAll}
          />
        )}
      </View>
      {onApprove && reviewableItems.length > 0 && (
        <View style={styles.progress}>
          <ProgressBar
            fraction={fraction}
            label={progressText}
            style={styles.expanded}
          />
          <Text size={12} weight="medium" color="inkSoft" tabular>
            {progressText}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACE.lg },
  studio: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  studioWithLogo: { marginBottom: SPACE.sm },
  notice: { marginTop: 8 },
  line: { marginTop: 4, maxWidth: 728 },
  summary: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
  },
  expanded: { flex: 1 },
  downloadAll: { paddingHorizontal: 0 },
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    marginBottom: SPACE.md,
  },
});
