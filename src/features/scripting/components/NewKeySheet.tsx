import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  createApiKeyRequestSchema,
  type CreateApiKeyRequest,
} from '../../../../domain/schemas/apiKeys';
import { useLimitedList } from '../../../shared/hooks/useLimitedList';
import { useSubmittedForm } from '../../../shared/hooks/useSubmittedForm';
import { FormField } from '../../../shared/ui/FormField';
import { Row } from '../../../shared/ui/Row';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { SelectionMark } from '../../../shared/ui/SelectionMark';
import { ToggleRow } from '../../../shared/ui/Toggle';
import { useProjectsByName } from '../../../sync/useProjectsByName';
import { FormSheet } from './FormSheet';

interface Props {
  visible: boolean;
  workspaceId: string;
  onSubmit: (request: CreateApiKeyRequest) => Promise<void>;
  onClose: () => void;
}

export function NewKeySheet({
  visible,
  workspaceId,
  onSubmit,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation(['scripting', 'common']);
  const { visibleItems: projects, moreButton } = useLimitedList(
    useProjectsByName().filter(project => project.workspaceId === workspaceId),
  );
  const { form, ...submission } = useSubmittedForm(
    createApiKeyRequestSchema,
    { workspaceId, name: '', projectId: null, readOnly: false },
    async (request): Promise<void> => {
      await onSubmit(request);
      onClose();
      form.reset();
    },
  );
  const { projectId, readOnly = false } = useWatch({ control: form.control });

  const renderScope = (id: string | null, label: string): ReactNode => (
    <Row
      key={id}
      role="radio"
      aria-checked={id === projectId}
      label={label}
      description={id ? undefined : t('keys.allProjectsHint')}
      trailing={<SelectionMark isSelected={id === projectId} />}
      onPress={() => form.setValue('projectId', id)}
    />
  );

  return (
    <FormSheet
      {...submission}
      visible={visible}
      title={t('keys.add')}
      submitLabel={t('keys.submit')}
      onClose={onClose}
    >
      <FormField
        autoFocus
        control={form.control}
        name="name"
        label={t('common:name')}
        placeholder={t('keys.namePlaceholder')}
      />
      <ToggleRow
        label={t('keys.readOnly')}
        description={t('keys.readOnlyHint')}
        checked={readOnly}
        onChange={checked => form.setValue('readOnly', checked)}
      />
      <RowGroup flat title={t('keys.scope')}>
        {renderScope(null, t('keys.allProjects'))}
        {projects.map(({ id, name }) => renderScope(id, name))}
        {moreButton}
      </RowGroup>
    </FormSheet>
  );
}
