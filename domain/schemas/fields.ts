import { z } from 'zod';
import { idSchema } from './common';

export const FIELD_TYPES = [
  'text',
  'number',
  'select',
  'date',
  'user',
] as const;
export type FieldType = (typeof FIELD_TYPES)[number];

export const fieldDefinitionSchema = z
  .object({
    id: idSchema,
    workspaceId: idSchema,
    name: z.string(),
    type: z.enum(FIELD_TYPES),
    /** Labels of a select field, in order; null for other types. */
    options: z.array(z.string()).nullable(),
    /** The id of each option. Assets store these, so renaming an option keeps its values. */
    optionIds: z.array(idSchema).nullable(),
    order: z.int(),
  })
  .meta({ id: 'FieldDef' });
export type FieldDefinition = z.infer<typeof fieldDefinitionSchema>;
