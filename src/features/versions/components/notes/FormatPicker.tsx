import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { NoteFormat } from '../../../../../domain/schemas/notes';
import { Icon } from '../../../../shared/ui/Icon';
import { Row } from '../../../../shared/ui/Row';

interface Props {
  formats: readonly NoteFormat[];
  value: NoteFormat;
  onChange: (format: NoteFormat) => void;
}

export function FormatPicker({ formats, value, onChange }: Props): ReactNode {
  const { t } = useTranslation('versions');
  return (
    <View role="radiogroup" aria-label={t('notes.format')} style={styles.list}>
      {formats.map(format => (
        <Row
          key={format}
          role="radio"
          aria-checked={format === value}
          label={t(`notes.formats.${format}.name`)}
          value={t(`notes.formats.${format}.file`)}
          leading={
            format === value ? (
              <Icon name="check-circle" color="tint" />
            ) : (
              <Icon name="radio-button-unchecked" color="inkFaint" />
            )
          }
          onPress={() => onChange(format)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginVertical: -8 },
});
