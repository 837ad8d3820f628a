import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Asset, Version } from '../../../../../domain/schemas/assets';
import type { NoteOptions } from '../../../../../domain/schemas/notes';
import { useApi } from '../../../../shared/api/viewerContext';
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
  // The export ends in the system's share sheet, which can open only once this one is gone.
  const submittedOptions = useRef<NoteOptions | null>(null);

  const runSubmittedExport = (): void => {
    const options = submittedOptions.current;
    submittedOptions.current = null;
    if (options) {
      startExport(() => requestNotesLink(api, asset.id, options));
    }
  };

  return (
    <Sheet
      visible={visible}
      title={t('notes.title', { number: version.versionNumber })}
      onClose={onClose}
      onClosed={runSubmittedExport}
    >
      <ExportNotesForm
        asset={asset}
        version={version}
        onSubmit={options => {
          submittedOptions.current = options;
          onClose();
        }}
      />
    </Sheet>
  );
}
