import { compact } from 'es-toolkit';
import truncate from 'es-toolkit/compat/truncate';
import type { FieldPatch } from '../../../domain/schemas/assets';
import type { FieldDefinition } from '../../../domain/schemas/fields';
import type { Person } from '../../../domain/schemas/projects';
import { i18n } from '../../i18n';
import { formatFieldValue } from '../fields/formatFieldValue';
import { getStatusAppearance } from '../fields/statusAppearance';
import { formatTags } from '../fields/tagText';

const MAX_VALUE_LENGTH = 40;

/** What a bulk edit changed, which tells its Undo from the others on screen. */
export function describeFieldPatch(
  { status, rating, addTags = [], removeTags = [], custom = {} }: FieldPatch,
  fields: readonly FieldDefinition[],
  people: readonly Person[],
): string {
  const t = i18n.getFixedT(null, 'folders', 'done');
  return compact([
    status && t('status', { status: getStatusAppearance(status).label }),
    rating !== undefined && t('rating', { count: rating }),
    addTags.length > 0 && t('addTags', { tags: formatTags(addTags) }),
    removeTags.length > 0 && t('removeTags', { tags: formatTags(removeTags) }),
    ...fields
      .filter(field => field.id in custom)
      .map(field => {
        const value = formatFieldValue(field, custom[field.id], people);
        return t(value ? 'setField' : 'clearField', {
          name: field.name,
          value: truncate(value, { length: MAX_VALUE_LENGTH, omission: '…' }),
        });
      }),
  ]).join(' · ');
}
