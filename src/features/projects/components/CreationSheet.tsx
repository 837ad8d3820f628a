import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { projectNameSchema } from '../../../../domain/names';
import { PromptSheet } from '../../../shared/ui/PromptSheet';
import type { NameWarningLookup } from '../hooks/useProjectNameWarning';

interface Props {
  visible: boolean;
  title: string;
  label: string;
  getWarning?: NameWarningLookup;
  options?: ReactNode;
  /** `id` stays the same until the sheet closes, so a retry after a lost reply creates nothing twice. */
  onCreate: (record: { id: string; name: string }) => Promise<void>;
  onClose: () => void;
}

/** Asks for the name of a new project or workspace. */
export function CreationSheet({
  getWarning,
  onCreate,
  onClose,
  ...sheetProps
}: Props): ReactNode {
  const { t } = useTranslation();
  const [id, setId] = useState(() => createUuid());
  return (
    <PromptSheet
      {...sheetProps}
      submitLabel={t('create')}
      schema={projectNameSchema}
      getWarning={name => getWarning?.({ id, name })}
      onSubmit={name => onCreate({ id, name })}
      onClose={() => {
        setId(createUuid());
        onClose();
      }}
    />
  );
}
