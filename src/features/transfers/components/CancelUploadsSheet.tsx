import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../shared/ui/ConfirmSheet';
import type { Upload } from '../queue/upload';
import { useTransfers } from '../transfersContext';

interface Props {
  /** The sheet shows while this is not empty. */
  uploads: Upload[];
  onClose: () => void;
}

export function CancelUploadsSheet({ uploads, onClose }: Props): ReactNode {
  const { t } = useTranslation('transfers');
  const { uploadQueue } = useTransfers();
  const count = uploads.length;
  const hasOnlyCopy = uploads.some(({ file }) => file.isOnlyCopy);
  return (
    <ConfirmSheet
      destructive
      visible={count > 0}
      title={t('uploads.cancelTitle', { count })}
      message={t(
        hasOnlyCopy ? 'uploads.onlyCopyMessage' : 'uploads.cancelMessage',
      )}
      confirmLabel={t('uploads.cancelConfirm', { count })}
      cancelLabel={t('uploads.keep')}
      onConfirm={() =>
        uploadQueue.cancelUploads(uploads.map(({ localId }) => localId))
      }
      onClose={onClose}
    />
  );
}
