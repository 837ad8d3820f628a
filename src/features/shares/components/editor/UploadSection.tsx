import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { GIGABYTE } from '../../../../../domain/limits';
import type { Project } from '../../../../../domain/schemas/projects';
import { formatBytes } from '../../../../shared/format';
import { MenuSheet } from '../../../../shared/ui/MenuSheet';
import { Row } from '../../../../shared/ui/Row';
import { RowGroup } from '../../../../shared/ui/RowGroup';
import { ToggleRow } from '../../../../shared/ui/Toggle';
import { takesUploads, type ShareFormControl } from '../../shareForm';
import { FolderField } from './FolderField';

const LIMIT_CHOICES = [1, 10, 50, 100, 500, 1000].map(
  gigabytes => gigabytes * GIGABYTE,
);

interface Props {
  project: Project;
  control: ShareFormControl;
}

export function UploadSection({ project, control }: Props): ReactNode {
  const { t } = useTranslation('shares', { keyPrefix: 'uploads' });
  const content = useWatch({ control, name: 'content' });
  const { field: toggle } = useController({ control, name: 'allowUpload' });
  const { field: limit } = useController({ control, name: 'uploadLimitBytes' });
  const [isChoosingLimit, setIsChoosingLimit] = useState(false);
  const isOn = takesUploads({ content, allowUpload: toggle.value });
  return (
    <>
      <RowGroup footnote={isOn ? t('footnote') : undefined}>
        {content !== 'none' && (
          <ToggleRow
            icon="upload"
            label={t('label')}
            checked={toggle.value}
            onChange={toggle.onChange}
          />
        )}
        {isOn && (
          <FolderField
            project={project}
            control={control}
            name="uploadFolderId"
            label={t('folder')}
          />
        )}
        {isOn && (
          <Row
            chevron
            icon="dns-outline"
            label={t('limit')}
            value={formatBytes(limit.value)}
            onPress={() => setIsChoosingLimit(true)}
          />
        )}
      </RowGroup>
      <MenuSheet
        visible={isChoosingLimit}
        title={t('limit')}
        items={LIMIT_CHOICES.map(sizeBytes => ({
          label: formatBytes(sizeBytes),
          selected: sizeBytes === limit.value,
          onSelect: () => limit.onChange(sizeBytes),
        }))}
        onClose={() => setIsChoosingLimit(false)}
      />
    </>
  );
}
