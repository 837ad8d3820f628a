import { z } from 'zod';
import { MAX_CUSTOM_FIELDS } from '../limits';
import { createLabelSchema, toNameKey } from '../text';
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

const MAX_LABEL_LENGTH = 60;
const MAX_FIELD_OPTIONS = 200;
const TOO_MANY_OPTIONS_MESSAGE = `A field can have up to ${MAX_FIELD_OPTIONS} options.`;
const BUILT_IN_FIELD_KEYS = ['name', 'status', 'rating', 'tags'];

export const fieldNameSchema = createLabelSchema(MAX_LABEL_LENGTH).refine(
  name => !BUILT_IN_FIELD_KEYS.includes(toNameKey(name)),
  'A built-in field already has that name.',
);

const optionLabelSchema = createLabelSchema(
  MAX_LABEL_LENGTH,
  'Enter a name for the option.',
);

/** The labels of all the options of one select field. */
export const optionListSchema = z
  .array(optionLabelSchema)
  .min(1, 'Add at least one option.')
  .max(MAX_FIELD_OPTIONS, TOO_MANY_OPTIONS_MESSAGE)
  .superRefine((labels, context) => {
    const keys = labels.map(toNameKey);
    const index = keys.findIndex(
      (key, keyIndex) => keys.indexOf(key) < keyIndex,
    );
    if (index !== -1) {
      context.addIssue({
        code: 'custom',
        path: [index],
        message: `There is already an option named "${labels[index]}".`,
      });
    }
  });

export const createFieldRequestSchema = z.object({
  workspaceId: idSchema,
  name: fieldNameSchema,
  type: z.enum(FIELD_TYPES),
  /** Required for a select field. */
  options: z
    .array(optionLabelSchema)
    .max(MAX_FIELD_OPTIONS, TOO_MANY_OPTIONS_MESSAGE)
    .nullish(),
});
export type CreateFieldRequest = z.infer<typeof createFieldRequestSchema>;

export const updateFieldRequestSchema = z
  .strictObject({
    name: fieldNameSchema,
    /** In order; one without `id` is new, and one without `label` keeps its own. An existing option that is left out stays, at the end. */
    options: z
      .array(
        z
          .object({ id: idSchema, label: optionLabelSchema })
          .partial()
          .refine(
            ({ id, label }) => id ?? label,
            'Enter a name for the option.',
          ),
      )
      .max(MAX_FIELD_OPTIONS, TOO_MANY_OPTIONS_MESSAGE),
    /** Makes `options` only rename and add: the present order stays, and new options follow. */
    keepOrder: z.boolean(),
    /** These options are deleted, and cleared from every asset. */
    removedOptionIds: z.array(idSchema).max(MAX_FIELD_OPTIONS),
  })
  .partial();
export type UpdateFieldRequest = z.infer<typeof updateFieldRequestSchema>;

export const fieldOrderRequestSchema = z.object({
  /** Fields that are left out follow these, in their present order. */
  fieldIds: z.array(idSchema).max(MAX_CUSTOM_FIELDS),
});

/** Counts the assets of the whole workspace, those in a Trash included. */
export const fieldUsageSchema = z.object({
  assetCount: z.int(),
  assetCountsByOptionId: z.record(z.string(), z.int()),
});
export type FieldUsage = z.infer<typeof fieldUsageSchema>;
