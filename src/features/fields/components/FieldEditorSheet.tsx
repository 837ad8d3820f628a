import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FieldDefinition } from '../../../../domain/schemas/fields';
import { getErrorMessage } from '../../../shared/api/requestError';
import { useApi } from '../../../shared/api/viewerContext';
import { useDialog, type DialogProps } from '../../../shared/hooks/useDialog';
import { useSubmittedForm } from '../../../shared/hooks/useSubmittedForm';
import { SPACE } from '../../../shared/theme/metrics';
import { Button } from '../../../shared/ui/Button';
import { FormField } from '../../../shared/ui/FormField';
import { InlineError } from '../../../shared/ui/InlineError';
import { Sheet } from '../../../shared/ui/Sheet';
import { useSync } from '../../../sync/syncContext';
import { createField, fetchFieldUsage, updateField } from '../api/fieldApi';
import {
  fieldFormSchema,
  toFormValues,
  toUpdateRequest,
  type FieldFormValues,
} from '../fieldForm';
import { FieldTypePicker } from './FieldTypePicker';
import { OptionListEditor } from './OptionListEditor';
import { WarningSheet } from './WarningSheet';

interface EditorInput {
  workspaceId: string;
  /** Absent for a new field. */
  field?: FieldDefinition;
}

export function FieldEditorSheet({
  visible,
  input: { workspaceId, field },
  onAnswer,
}: DialogProps<EditorInput>): ReactNode {
  'use no memo';
  const { t } = useTranslation(['fields', 'common']);
  const api = useApi();
  const sync = useSync();
  const warning = useDialog(WarningSheet);
  const closeEditor = (): void => onAnswer(null);

  const saveField = async (values: FieldFormValues): Promise<void> => {
    if (field) {
      await updateField(api, field.id, toUpdateRequest(field, values));
    } else {
      const options = values.options.map(row => row.label);
      await createField(api, { ...values, workspaceId, options });
    }
    await sync.refreshOverview();
    closeEditor();
  };
  const { form, submitForm, isSubmitting, submitError } = useSubmittedForm(
    fieldFormSchema,
    toFormValues(field),
    saveField,
  );
  const { control } = form;
  const { isDirty } = form.formState;
  const type = form.watch('type');
  const optionRows = useFieldArray({ control, name: 'options' });

  const optionRemoval = useMutation({
    mutationFn: async (index: number) => {
      const { optionId, label } = form.getValues(`options.${index}`);
      const count =
        field && optionId
          ? (await fetchFieldUsage(api, field.id)).assetCountsByOptionId[
              optionId
            ]
          : 0;
      // Rows may have moved during the request.
      const removeRow = (): void =>
        optionRows.remove(
          optionId
            ? form
                .getValues('options')
                .findIndex(row => row.optionId === optionId)
            : index,
        );
      if (!count) {
        return removeRow();
      }
      await warning.open({
        title: t('editor.removeTitle', { label }),
        message: t('editor.removeMessage', { count }),
        confirmLabel: t('common:remove'),
        onConfirm: removeRow,
      });
    },
  });

  const confirmDiscard = (): void => {
    warning.open({
      title: t('editor.discardTitle'),
      message: t('editor.discardMessage'),
      confirmLabel: t('common:discard'),
      cancelLabel: t('editor.keepEditing'),
      onConfirm: closeEditor,
    });
  };

  return (
    <>
      <Sheet
        visible={visible && !warning.isOpen}
        title={t(field ? 'editor.editField' : 'settings.newField')}
        onClose={isDirty ? confirmDiscard : closeEditor}
        footer={
          <>
            <InlineError
              message={
                optionRemoval.error
                  ? getErrorMessage(optionRemoval.error)
                  : submitError
              }
            />
            <Button
              label={t(field ? 'common:save' : 'common:create')}
              busy={isSubmitting}
              onPress={submitForm}
            />
          </>
        }
      >
        <View style={styles.form}>
          <FormField
            control={control}
            name="name"
            label={t('common:name')}
            autoFocus={!field}
          />
          {!field && (
            <FieldTypePicker
              value={type}
              onChange={value => form.setValue('type', value)}
            />
          )}
          {type === 'select' && (
            <OptionListEditor
              control={control}
              rows={optionRows}
              onRemove={index =>
                !optionRemoval.isPending && optionRemoval.mutate(index)
              }
            />
          )}
        </View>
      </Sheet>
      {warning.element}
    </>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACE.md },
});
