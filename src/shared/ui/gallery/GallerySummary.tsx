import { uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { canReviewMedia } from '../../../../domain/shareRules';
import { formatDate } from '../../format';
import { MIN_TOUCH_SIZE, SPACE } from '../../theme/metrics';
import { Button } from '../Button';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';
import type { GalleryActions, GalleryItem, GalleryPage } from './galleryItem';
import { describeProgress } from './galleryProgress';

interface Props {
  page: GalleryPage;
  items: GalleryItem[];
  actions: GalleryActions;
}

export function GallerySummary({
  page,
  items,
  actions: { onApprove, onDownload },
}: Props): ReactNode {
  const { t } = useTranslation('shareViewer', { keyPrefix: 'gallery' });
  const [firstKind = 'file', otherKind] = uniq(
    items.map(item => item.asset.kind),
  );
  const reviewableItems = items.filter(({ asset }) =>
    canReviewMedia(asset, onDownload !== undefined),
  );
  const { fraction, text: progressText } = describeProgress(reviewableItems);
  return (
    <>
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
    </>
  );
}

const styles = StyleSheet.create({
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
