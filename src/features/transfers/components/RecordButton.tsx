import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/ui/Button';
import { useRecordExport } from '../hooks/useRecordExport';

/** For the end of an approval request's row. */
export function RecordButton({ requestId }: { requestId: string }): ReactNode {
  const { t } = useTranslation('transfers');
  const exportRecord = useRecordExport(requestId);
  return (
    <Button
      compact
      variant="outlined"
      icon="download"
      label={t('record.short')}
      onPress={exportRecord}
    />
  );
}
