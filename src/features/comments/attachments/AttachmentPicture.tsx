import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Attachment } from '../../../../domain/schemas/comments';
import { useDevice } from '../../../shared/device/device';
import { MEDIA_COLORS } from '../../../shared/theme/palette';
import { Banner } from '../../../shared/ui/Banner';
import { useAttachmentPreview } from './useAttachmentPreview';

/** Shows the thumbnail, which the list has cached, until the large preview has loaded. */
export function AttachmentPicture({
  attachment,
}: {
  attachment: Attachment;
}): ReactNode {
  const { t } = useTranslation('comments');
  const { CachedImage } = useDevice();
  const thumbnailUri = useAttachmentPreview(attachment, 'thumbnail');
  const screenUri = useAttachmentPreview(attachment, 'screen');
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>(
    'loading',
  );
  return (
    <>
      {status === 'failed' && (
        <Banner
          icon="cloud-off-outline"
          message={t('attachments.previewFailed')}
          onPress={() => setStatus('loading')}
        />
      )}
      <View
        accessible
        role="img"
        aria-label={attachment.name}
        style={styles.stage}
      >
        {thumbnailUri !== null && status !== 'loaded' && (
          <CachedImage uri={thumbnailUri} resizeMode="contain" />
        )}
        {screenUri !== null && status !== 'failed' && (
          <CachedImage
            uri={screenUri}
            resizeMode="contain"
            onLoad={() => setStatus('loaded')}
            onError={() => setStatus('failed')}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: MEDIA_COLORS.stage },
});
