import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { FieldValue } from '../../../../domain/schemas/assets';
import type { FieldDefinition } from '../../../../domain/schemas/fields';
import type { Person } from '../../../../domain/schemas/projects';
import { SPACE } from '../../../shared/theme/metrics';
import { Avatar } from '../../../shared/ui/Avatar';
import { IconButton } from '../../../shared/ui/IconButton';
import { Text } from '../../../shared/ui/Text';
import { formatFieldValue } from '../formatFieldValue';
import { FieldRow } from './FieldRow';
import { FieldValueEditor } from './FieldValueEditor';

interface Props {
  field: FieldDefinition;
  value: FieldValue | undefined;
  people: Person[];
  canEdit: boolean;
  onChange: (value: FieldValue | null) => void;
}

export function CustomFieldRow({
  field,
  value,
  people,
  canEdit,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation('fields');
  const [isEditing, setIsEditing] = useState(false);
  const formattedValue = formatFieldValue(field, value, people);
  const person = field.type === 'user' && people.find(({ id }) => id === value);
  // The system's date pickers cannot return "no date".
  const hasClearButton =
    canEdit && field.type === 'date' && value !== undefined;

  return (
    <>
      <FieldRow
        name={field.name}
        onEdit={canEdit && (() => setIsEditing(true))}
        accessory={
          hasClearButton && (
            <IconButton
              icon="close"
              iconSize={16}
              color="inkSoft"
              label={t('clearValue', { name: field.name })}
              onPress={() => onChange(null)}
              style={styles.clearButton}
            />
          )
        }
      >
        {person && (
          <Avatar
            name={person.displayName}
            imageUrl={person.avatarUrl}
            size={22}
          />
        )}
        <Text
          color={formattedValue ? 'ink' : 'inkSoft'}
          selectable={!canEdit}
          style={styles.value}
        >
          {formattedValue || t('noValue')}
        </Text>
      </FieldRow>
      {canEdit && (
        <FieldValueEditor
          visible={isEditing}
          field={field}
          value={value}
          people={people}
          onChange={onChange}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 1, paddingVertical: SPACE.sm, textAlign: 'right' },
  clearButton: { marginRight: -SPACE.md + 2 },
});
