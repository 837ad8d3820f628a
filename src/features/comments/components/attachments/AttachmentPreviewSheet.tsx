import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Attachment } from '../../../../../domain/schemas/comments';
import { useApi } from '../../../../shared/api/viewerContext';
import { useDevice } from '../../../../shared/device/device';
import { formatBytes } from '../../../../shared/format';
import { MEDIA_COLORS } from '../../../../shared/theme/palette';
import { Button } from '../../../../shared/ui/Button';
import { Sheet } from '../../../../shared/ui/Sheet';
import { useExport } from '../../../transfers/hooks/useExport';
import { requestAttachmentLink } from '../../api/commentRequests';
import { useAttachmentPreview } from '../../hooks/useAttachmentPreview';

function PreviewPicture({ attachment }: { attachment: Attachment }): ReactNode {
  const { CachedImage } = useDevice();
  const uri = useAttachmentPreview(attachment, 'screen');
  return (
    <View
      accessible
      role="img"
      aria-label={attachment.name}
      style={styles.stage}
    >
      {uri !== null && (
        <CachedImage
          uri={uri}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

interface Props {
  /** Null while the sheet is closed. */
  attachment: Attachment | null;
  onClose: () => void;
}

export function AttachmentPreviewSheet({
  attachment,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation(['comments', 'common']);
  const api = useApi();
  const startExport = useExport();
  const keyToDownloadRef = useRef<string>(undefined);

  // The export opens sheets of its own, so it waits until this one is gone.
  const startRequestedDownload = (): void => {
    const key = keyToDownloadRef.current;
    keyToDownloadRef.current = undefined;
    if (key) {
      startExport(() => requestAttachmentLink(api, key));
    }
  };

  return (
    <Sheet
      layout="fill"
      visible={attachment !== null}
      title={attachment?.name ?? ''}
      action={
        <Button variant="plain" label={t('common:done')} onPress={onClose} />
      }
      footer={
        <Button
          icon="download"
          label={t('attachments.download', {
            size: formatBytes(attachment?.size ?? 0),
          })}
          onPress={() => {
            keyToDownloadRef.current = attachment?.key;
            onClose();
          }}
        />
      }
      onClose={onClose}
      onClosed={startRequestedDownload}
    >
      {attachment && <PreviewPicture attachment={attachment} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: MEDIA_COLORS.stage },
});
