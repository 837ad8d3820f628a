import { intersection, mapValues, union } from 'es-toolkit';
import { z } from 'zod';
import { BUILT_IN_GROUP_FIELDS } from '../../../domain/grouping';
import {
  viewSchema,
  type Collection,
} from '../../../domain/schemas/collections';
import type { FieldDefinition } from '../../../domain/schemas/fields';
import { BUILT_IN_SORT_FIELDS } from '../../../domain/sorting';

export const BUILT_IN_TILE_FIELDS = [
  'status',
  'rating',
  'tags',
  'date',
  'size',
  'duration',
  'uploader',
] as const;

export type ViewPrefs = Collection['view'];
/** How tiles look, apart from their order. */
export type TileView = Omit<ViewPrefs, 'sortField' | 'sortDir' | 'groupBy'>;

export const DEFAULT_VIEW: ViewPrefs = viewSchema.parse({});

/** A view as the device stores it. One invalid choice leaves the others intact. */
export const viewPrefsSchema = z.object(
  mapValues(viewSchema.shape, (schema: z.ZodType, key) =>
    schema.catch(DEFAULT_VIEW[key]),
  ),
) as z.ZodType<ViewPrefs>;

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
