import type { ReactNode } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../../shared/ui/RowGroup';
import { ToggleRow } from '../../../../shared/ui/Toggle';
import type { ShareFormControl } from '../../shareForm';

const SWITCHES = [
  ['allowComments', 'chat-bubble-outline'],
  ['allowApprove', 'check-circle-outline'],
  ['allowDownload', 'download'],
] as const;

export function PermissionSection({
  control,
}: {
  control: ShareFormControl;
}): ReactNode {
  const { t } = useTranslation('shares', { keyPrefix: 'permissions' });
  const watermark = useWatch({ control, name: 'watermark' });
  const overriddenProps = {
    checked: false,
    disabled: true,
    description: t('noDownloadWithWatermark'),
  };
  return (
    <RowGroup title={t('title')}>
      {SWITCHES.map(([name, icon]) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field }) => (
            <ToggleRow
              icon={icon}
              label={t(name)}
              checked={field.value}
              onChange={field.onChange}
              {...(watermark && name === 'allowDownload' && overriddenProps)}
            />
          )}
        />
      ))}
    </RowGroup>
  );
}
