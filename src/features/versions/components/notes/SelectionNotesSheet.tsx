import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ItemRef } from '../../../../../domain/schemas/items';
import { NOTE_SCOPES } from '../../../../../domain/schemas/notes';
import { useApi } from '../../../../shared/api/viewerContext';
import { MenuSheet } from '../../../../shared/ui/MenuSheet';
import { useExport } from '../../../transfers/hooks/useExport';
import { requestSelectionNotesLink } from '../../api/versionApi';

const SCOPE_ICONS = { all: 'notes', open: 'checklist' } as const;

interface Props {
  visible: boolean;
  projectId: string;
  items: ItemRef[];
  onClose: () => void;
}

/** Exports the notes on `items`, and on everything inside them, as one CSV. */
export function SelectionNotesSheet({
  visible,
  projectId,
  items,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation('versions');
  const api = useApi();
  const startExport = useExport();
  return (
    <MenuSheet
      visible={visible}
      title={t('notes.selectionTitle')}
      onClose={onClose}
      items={NOTE_SCOPES.map(scope => ({
        icon: SCOPE_ICONS[scope],
        label: t(`notes.scopes.${scope}`),
        onSelect: () =>
          startExport(() =>
            requestSelectionNotesLink(api, projectId, { items, scope }),
          ),
      }))}
    />
  );
}
