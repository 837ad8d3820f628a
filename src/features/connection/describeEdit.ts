import { idSchema } from '../../../domain/schemas/common';
import type { FieldDefinition } from '../../../domain/schemas/fields';
import type { Person } from '../../../domain/schemas/projects';
import { i18n } from '../../i18n';
import {
  isCommentEdit,
  listEditAssetIds,
  type Edit,
  type QueuedEdit,
} from '../../sync/state';
import { describeCommentEdit } from '../comments/describeCommentEdit';
import { formatFieldValue } from '../fields/formatFieldValue';
import { getStatusAppearance } from '../fields/statusAppearance';

const t = i18n.getFixedT(null, 'connection', 'notSent');

/** What the user wrote or chose in `edit`, one line per field. */
export function describeEdit(
  edit: Edit,
  fields: FieldDefinition[],
  people: Person[],
): string {
  if (isCommentEdit(edit)) {
    return describeCommentEdit(edit);
  }
  if (edit.type === 'withdrawal') {
    return t(edit.authorId ? 'setAside' : 'withdrawal');
  }
  const {
    status,
    rating,
    addTags = [],
    removeTags = [],
    custom = {},
  } = edit.patch;
  const customLines = Object.entries(custom).map(([fieldId, value]) => {
    const field = fields.find(({ id }) => id === fieldId);
    // The id of an option or a person means nothing without its field.
    if (!field && idSchema.safeParse(value).success) {
      return t('deletedField');
    }
    const text = field
      ? formatFieldValue(field, value, people)
      : String(value ?? '');
    return t('field', {
      name: field?.name ?? t('deletedField'),
      value: text || t('cleared'),
    });
  });
  return [
    edit.type === 'undoFields' && t('undo'),
    status && t('status', { value: getStatusAppearance(status).label }),
    rating !== undefined && t('rating', { value: rating }),
    addTags.length > 0 && t('addTags', { value: addTags.join(', ') }),
    removeTags.length > 0 && t('removeTags', { value: removeTags.join(', ') }),
    ...customLines,
  ]
    .filter(Boolean)
    .join('\n');
}

/** Names the assets of `edit`. `currentName` is that of the first one, unless it is gone. */
export function describeSubject(
  edit: QueuedEdit,
  currentName: string | undefined,
): string {
  const [firstId = '', ...otherIds] = listEditAssetIds(edit);
  const name = currentName ?? edit.assetNames?.[firstId] ?? t('missingAsset');
  return otherIds.length > 0
    ? t('assetAndOthers', { name, count: otherIds.length })
    : name;
}
