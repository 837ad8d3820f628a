import { BUILT_IN_GROUP_FIELDS } from '../../../domain/grouping';
import type { Asset } from '../../../domain/schemas/assets';
import type { FieldDefinition } from '../../../domain/schemas/fields';
import type { Person } from '../../../domain/schemas/projects';
import { formatDuration } from '../../../domain/timeFormat';
import { i18n } from '../../i18n';
import { formatBytes, formatDate } from '../../shared/format';
import { formatFieldValue } from '../fields/formatFieldValue';
import { formatTags } from '../fields/tagText';
import { BUILT_IN_TILE_FIELDS } from './viewPrefs';

const BUILT_IN_FIELDS = [...BUILT_IN_TILE_FIELDS, ...BUILT_IN_GROUP_FIELDS];

export function getFieldLabel(
  fieldKey: string,
  fields: readonly FieldDefinition[],
): string {
  const builtInKey = BUILT_IN_FIELDS.find(key => key === fieldKey);
  return (
    fields.find(field => field.id === fieldKey)?.name ??
    i18n.t(`fields.${builtInKey ?? 'name'}`, { ns: 'browser' })
  );
}

/** The value of any field but Status and Rating; empty when `asset` has none. */
export function formatFieldText(
  fieldKey: string,
  asset: Asset,
  fields: readonly FieldDefinition[],
  people: readonly Person[],
): string {
  switch (fieldKey) {
    case 'tags':
      return formatTags(asset.tags);
    case 'date':
      return formatDate(asset.createdAt);
    case 'size':
      return formatBytes(asset.sizeBytes);
    case 'duration':
      return asset.durationMs === null ? '' : formatDuration(asset.durationMs);
    case 'uploader':
      return (
        people.find(person => person.id === asset.uploaderId)?.displayName ??
        i18n.t('deletedUser')
      );
    default: {
      const field = fields.find(({ id }) => id === fieldKey);
      return field
        ? formatFieldValue(field, asset.custom[fieldKey], people)
        : '';
    }
  }
}

/** For tiles, which have no column headers: a bare number or date follows its field's name. */
export function formatInlineFieldText(
  fieldKey: string,
  asset: Asset,
  fields: readonly FieldDefinition[],
  people: readonly Person[],
): string {
  const value = formatFieldText(fieldKey, asset, fields, people);
  const field = fields.find(({ id }) => id === fieldKey);
  return field && value && (field.type === 'date' || /^-?\d/.test(value))
    ? i18n.t('tile.namedValue', { ns: 'browser', field: field.name, value })
    : value;
}
