import type { ReactNode } from 'react';
import type { Control, UseFieldArrayReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../shared/theme/metrics';
import { Button } from '../../../shared/ui/Button';
import { FormField } from '../../../shared/ui/FormField';
import { IconButton } from '../../../shared/ui/IconButton';
import { Text } from '../../../shared/ui/Text';
import type { FieldFormValues } from '../fieldForm';

interface Props {
  control: Control<FieldFormValues>;
  rows: UseFieldArrayReturn<FieldFormValues, 'options'>;
  onRemove: (index: number) => void;
}

export function OptionListEditor({
  control,
  rows,
  onRemove,
}: Props): ReactNode {
  const { t } = useTranslation('fields');
  const appendRow = (): void => rows.append({ label: '' });
  return (
    <View style={styles.section}>
      <Text size={13} weight="semibold">
        {t('editor.options')}
      </Text>
      {rows.fields.some(row => row.optionId) && (
        <Text size={12} color="inkSoft">
          {t('editor.renameHint')}
        </Text>
      )}
      {rows.fields.map((row, index) => {
        const number = index + 1;
        return (
          <FormField
            key={row.id}
            hideLabel
            control={control}
            name={`options.${index}.label`}
            label={t('editor.option', { number })}
            placeholder={t('editor.option', { number })}
            onSubmitEditing={
              number === rows.fields.length ? appendRow : undefined
            }
            returnKeyType={number === rows.fields.length ? 'next' : 'done'}
            trailing={
              <>
                {index > 0 && (
                  <IconButton
                    icon="arrow-upward"
                    iconSize={18}
                    color="inkSoft"
                    label={t('editor.moveOptionUp', { number })}
                    onPress={() => rows.move(index, index - 1)}
                  />
                )}
                {rows.fields.length > 1 && (
                  <IconButton
                    icon="close"
                    iconSize={18}
                    color="inkSoft"
                    label={t('editor.removeOption', { number })}
                    onPress={() => onRemove(index)}
                  />
                )}
              </>
            }
          />
        );
      })}
      <Button
        variant="plain"
        icon="add"
        label={t('editor.addOption')}
        onPress={appendRow}
        style={styles.addButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.xs },
  addButton: { alignSelf: 'flex-start', marginLeft: -SPACE.xs },
});
