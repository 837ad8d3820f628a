import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../shared/ui/ConfirmSheet';
import { MenuSheet } from '../../../shared/ui/MenuSheet';
import {
  isClearable,
  isRetryable,
  isUnfinished,
  listLocalIds,
  type Upload,
} from '../queue/upload';
import { useUploadQueue } from '../transfersContext';

interface Props {
  visible: boolean;
  uploads: Upload[];
  onClear: (uploads: Upload[]) => void;
  onClose: () => void;
}

export function UploadsMenu({
  visible,
  uploads,
  onClear,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation('transfers');
  const uploadQueue = useUploadQueue();
  const [idsToCancel, setIdsToCancel] = useState<string[]>([]);
  const count = idsToCancel.length;
  const unfinished = uploads.filter(isUnfinished);
  // Not the cancelled ones, which were stopped on purpose.
  const retryable = unfinished.filter(isRetryable);
  const clearable = uploads.filter(isClearable);
  return (
    <>
      <MenuSheet
        visible={visible}
        title={t('uploads.title')}
        onClose={onClose}
        items={[
          {
            label: t('uploads.retryAll'),
            icon: 'refresh',
            disabled: retryable.length === 0,
            onSelect: () => uploadQueue.retryUploads(listLocalIds(retryable)),
          },
          {
            label: t('uploads.clearFinished'),
            icon: 'clear-all',
            disabled: clearable.length === 0,
            onSelect: () => onClear(clearable),
          },
          {
            label: t('uploads.cancelAll'),
            icon: 'close',
            color: 'rejected',
            disabled: unfinished.length === 0,
            onSelect: () => setIdsToCancel(listLocalIds(unfinished)),
          },
        ]}
      />
      <ConfirmSheet
        destructive
        visible={count > 0}
        title={t('uploads.cancelTitle', { count })}
        message={t('uploads.cancelMessage')}
        confirmLabel={t('uploads.cancelConfirm', { count })}
        cancelLabel={t('uploads.keep')}
        onConfirm={() => uploadQueue.cancelUploads(idsToCancel)}
        onClose={() => setIdsToCancel([])}
      />
    </>
  );
}
