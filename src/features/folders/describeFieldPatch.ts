import { compact } from 'es-toolkit';
import type { FieldPatch } from '../../../domain/schemas/assets';
import { i18n } from '../../i18n';
import { getStatusAppearance } from '../fields/statusAppearance';
import { formatTags } from '../fields/tagText';

/** What a bulk edit changed, which tells its Undo from the others on screen. */
export function describeFieldPatch({
  status,
  rating,
  addTags = [],
  removeTags = [],
}: FieldPatch): string {
  const t = i18n.getFixedT(null, 'folders', 'done');
  return compact([
    status && t('status', { status: getStatusAppearance(status).label }),
    rating !== undefined && t('rating', { count: rating }),
    addTags.length > 0 && t('addTags', { tags: formatTags(addTags) }),
    removeTags.length > 0 && t('removeTags', { tags: formatTags(removeTags) }),
  ]).join(' · ');
}
