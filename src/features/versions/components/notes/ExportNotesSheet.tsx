import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Asset, Version } from '../../../../../domain/schemas/assets';
import { useApi } from '../../../../shared/api/viewerContext';
import { useDeferredAction } from '../../../../shared/hooks/useDeferredAction';
import { Sheet } from '../../../../shared/ui/Sheet';
import { useExport } from '../../../transfers/hooks/useExport';
import { requestNotesLink } from '../../api/versionApi';
import { ExportNotesForm } from './ExportNotesForm';

interface Props {
  visible: boolean;
  asset: Asset;
  version: Version;
  onClose: () => void;
}

export function ExportNotesSheet({
  visible,
  asset,
  version,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation('versions');
  const api = useApi();
  const startExport = useExport();
  const { deferAction, runDeferredAction } = useDeferredAction();

  return (
    <Sheet
      visible={visible}
      title={t('notes.title', { number: version.versionNumber })}
      onClose={onClose}
      onClosed={runDeferredAction}
    >
      <ExportNotesForm
        asset={asset}
        version={version}
        onSubmit={options => {
          deferAction(() =>
            startExport(signal =>
              requestNotesLink(api, asset.id, options, signal),
            ),
          );
          onClose();
        }}
      />
    </Sheet>
  );
}
