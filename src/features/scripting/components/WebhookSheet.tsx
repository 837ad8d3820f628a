import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  WEBHOOK_EVENTS,
  WEBHOOK_FORMATS,
  webhookSettingsSchema,
  type WebhookSettings,
} from '../../../../domain/schemas/webhooks';
import { useSubmittedForm } from '../../../shared/hooks/useSubmittedForm';
import { CheckboxRow } from '../../../shared/ui/CheckboxRow';
import { FormField } from '../../../shared/ui/FormField';
import { RowGroup, SectionTitle } from '../../../shared/ui/RowGroup';
import { Segments } from '../../../shared/ui/Segments';
import { Text } from '../../../shared/ui/Text';
import { ToggleRow } from '../../../shared/ui/Toggle';
import { formatEventType } from '../eventLabels';
import { FormSheet } from './FormSheet';

const NEW_WEBHOOK: WebhookSettings = {
  url: '',
  events: [...WEBHOOK_EVENTS],
  format: 'json',
  includeTeamComments: false,
  includePrivateProjects: false,
};
const INCLUSION_NAMES = [
  'includeTeamComments',
  'includePrivateProjects',
] as const;

interface Props {
  visible: boolean;
  /** Omit it for a new webhook. */
  webhook?: WebhookSettings;
  onSubmit: (settings: WebhookSettings) => Promise<void>;
  onClose: () => void;
}

/** The form's state lives outside the sheet, so closing it keeps what was entered. */
export function WebhookSheet({
  visible,
  webhook,
  onSubmit,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation(['scripting', 'common']);
  const { form, ...submission } = useSubmittedForm(
    webhookSettingsSchema,
    webhook ?? NEW_WEBHOOK,
    async (settings): Promise<void> => {
      await onSubmit(settings);
      onClose();
      form.reset(webhook ? settings : NEW_WEBHOOK);
    },
  );
  const { control } = form;
  const { format = 'json', ...values } = useWatch({ control });
  const events = useController({ control, name: 'events' });

  return (
    <FormSheet
      {...submission}
      visible={visible}
      title={t(webhook ? 'webhooks.edit' : 'webhooks.add')}
      submitLabel={t(webhook ? 'common:save' : 'webhooks.submit')}
      submitError={events.fieldState.error?.message ?? submission.submitError}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="url"
        label={t('webhooks.url')}
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <SectionTitle>{t('webhooks.format')}</SectionTitle>
      <Segments
        label={t('webhooks.format')}
        options={WEBHOOK_FORMATS.map(value => ({
          value,
          label: t(`webhooks.formats.${value}`),
        }))}
        value={format}
        onChange={value => form.setValue('format', value)}
      />
      <Text size={12} color="inkSoft">
        {t(`webhooks.formatHints.${format}`)}
      </Text>
      <RowGroup flat title={t('webhooks.events')}>
        {WEBHOOK_EVENTS.map(type => (
          <CheckboxRow
            key={type}
            label={formatEventType(type)}
            checked={events.field.value.includes(type)}
            onPress={() =>
              events.field.onChange(xor(events.field.value, [type]))
            }
          />
        ))}
      </RowGroup>
      <RowGroup
        flat
        title={t('webhooks.include')}
        footnote={t('webhooks.includeFootnote')}
      >
        {INCLUSION_NAMES.map(name => (
          <ToggleRow
            key={name}
            label={t(`webhooks.${name}`)}
            checked={values[name] ?? false}
            onChange={checked => form.setValue(name, checked)}
          />
        ))}
      </RowGroup>
    </FormSheet>
  );
}
