import { intersection, union } from 'es-toolkit';
import { z } from 'zod';
import { BUILT_IN_GROUP_FIELDS } from '../../../domain/grouping';
import type { FieldDefinition } from '../../../domain/schemas/fields';
import { BUILT_IN_SORT_FIELDS, SORT_DIRECTIONS } from '../../../domain/sorting';

export const LAYOUTS = ['grid', 'list'] as const;
export const THUMB_SIZES = ['S', 'M', 'L'] as const;
export const ASPECTS = ['16:9', '1:1', '9:16'] as const;
export const THUMB_SCALINGS = ['fill', 'fit'] as const;

export const BUILT_IN_TILE_FIELDS = [
  'status',
  'rating',
  'tags',
  'date',
  'size',
  'duration',
  'uploader',
] as const;

/** Fields are named by key: a built-in field's name, or a custom field's id. */
export const viewPrefsSchema = z.object({
  layout: z.enum(LAYOUTS).catch('grid'),
  thumbSize: z.enum(THUMB_SIZES).catch('M'),
  aspect: z.enum(ASPECTS).catch('16:9'),
  thumbScaling: z.enum(THUMB_SCALINGS).catch('fill'),
  /** Includes hidden fields, so that switching one off and on keeps its position. */
  fieldOrder: z.array(z.string()).catch(['status', 'rating']),
  visibleFields: z.array(z.string()).catch(['status', 'rating']),
  sortField: z.string().catch('name'),
  sortDir: z.enum(SORT_DIRECTIONS).catch('asc'),
  groupBy: z.string().nullable().catch(null),
});
export type ViewPrefs = z.infer<typeof viewPrefsSchema>;

export const DEFAULT_VIEW = viewPrefsSchema.parse({});

export function listSortFields(fields: readonly FieldDefinition[]): string[] {
  return [...BUILT_IN_SORT_FIELDS, ...fields.map(field => field.id)];
}

export function listGroupFields(fields: readonly FieldDefinition[]): string[] {
  const selectFields = fields.filter(field => field.type === 'select');
  return [...BUILT_IN_GROUP_FIELDS, ...selectFields.map(field => field.id)];
}

/** Reconciles stored preferences with the current `fields`: adds new ones and drops deleted ones. */
export function resolveViewPrefs(
  stored: ViewPrefs,
  fields: readonly FieldDefinition[],
): ViewPrefs {
  const fieldKeys = [...fields.map(field => field.id), ...BUILT_IN_TILE_FIELDS];
  const fieldOrder = union(
    intersection(stored.fieldOrder, fieldKeys),
    fieldKeys,
  );
  const { sortField, sortDir } = listSortFields(fields).includes(
    stored.sortField,
  )
    ? stored
    : DEFAULT_VIEW;
  return {
    ...stored,
    fieldOrder,
    visibleFields: intersection(fieldOrder, stored.visibleFields),
    sortField,
    sortDir,
    groupBy:
      listGroupFields(fields).find(key => key === stored.groupBy) ?? null,
  };
}
