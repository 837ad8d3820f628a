import { listFieldOptions } from '../../../domain/fieldOptions';
import type { FieldValue } from '../../../domain/schemas/assets';
import type { FieldDefinition } from '../../../domain/schemas/fields';
import type { Person } from '../../../domain/schemas/projects';
import { i18n } from '../../i18n';
import { formatDate } from '../../shared/format';

/** The text to show for a custom field's value; empty when it has none. */
export function formatFieldValue(
  field: FieldDefinition,
  value: FieldValue | null | undefined,
  people: readonly Person[],
): string {
  if (value === undefined || value === null) {
    return '';
  }
  switch (field.type) {
    case 'text':
    case 'number':
      return String(value);
    case 'select':
      return (
        listFieldOptions(field).find(({ id }) => id === value)?.label ?? ''
      );
    case 'date':
      return formatDate(String(value));
    case 'user':
      return (
        people.find(person => person.id === value)?.displayName ??
        i18n.t('deletedUser')
      );
  }
}
