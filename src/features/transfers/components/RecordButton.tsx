import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../../shared/api/viewerContext';
import { Button } from '../../../shared/ui/Button';
import { requestRecordLink } from '../api/downloads';
import { useExport } from '../hooks/useExport';

interface Props {
  requestId: string;
  /** For the end of a row. */
  compact?: boolean;
}

/** Saves or shares the PDF record of an approval request. */
export function RecordButton({ requestId, compact }: Props): ReactNode {
  const { t } = useTranslation('transfers');
  const api = useApi();
  const startExport = useExport();
  return (
    <Button
      variant="outlined"
      icon="download"
      compact={compact}
      label={t(compact ? 'record.short' : 'record.save')}
      onPress={() => startExport(() => requestRecordLink(api, requestId))}
    />
  );
}
