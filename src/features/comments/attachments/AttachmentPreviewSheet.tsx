import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Attachment } from '../../../../domain/schemas/comments';
import { useViewer } from '../../../shared/api/viewerContext';
import { formatBytes } from '../../../shared/format';
import { useDeferredAction } from '../../../shared/hooks/useDeferredAction';
import { Button } from '../../../shared/ui/Button';
import { Sheet } from '../../../shared/ui/Sheet';
import { useDownloadAttachment } from './useDownloadAttachment';
import { AttachmentPicture } from './AttachmentPicture';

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
  const { watermark } = useViewer();
  const downloadAttachment = useDownloadAttachment();
  const { deferAction, runDeferredAction } = useDeferredAction();

  return (
    <Sheet
      layout="fill"
      visible={attachment !== null}
      title={attachment?.name ?? ''}
      action={
        <Button variant="plain" label={t('common:done')} onPress={onClose} />
      }
      footer={
        !watermark && (
          <Button
            icon="download"
            label={t('attachments.download', {
              size: formatBytes(attachment?.size ?? 0),
            })}
            onPress={() => {
              deferAction(() => attachment && downloadAttachment(attachment));
              onClose();
            }}
          />
        )
      }
      onClose={onClose}
      onClosed={runDeferredAction}
    >
      {attachment && <AttachmentPicture attachment={attachment} />}
    </Sheet>
  );
}
