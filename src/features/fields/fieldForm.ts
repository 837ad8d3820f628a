import { intersection } from 'es-toolkit';
import { z } from 'zod';
import { listFieldOptions } from '../../../domain/fieldOptions';
import {
  FIELD_TYPES,
  fieldNameSchema,
  optionListSchema,
  type FieldDefinition,
  type UpdateFieldRequest,
} from '../../../domain/schemas/fields';

// The key is not `id`, which react-hook-form's field arrays reserve.
const optionRowSchema = z.object({
  optionId: z.string().optional(),
  label: z.string(),
});

export const fieldFormSchema = z
  .object({
    name: fieldNameSchema,
    type: z.enum(FIELD_TYPES),
    options: z.array(optionRowSchema),
  })
  .transform((values, context) => {
    if (values.type !== 'select') {
      return { ...values, options: [] };
    }
    // A row that was added and left blank is no option.
    const options = values.options.filter(
      row => row.optionId || row.label.trim(),
    );
    const { error } = optionListSchema.safeParse(options.map(row => row.label));
    for (const { path, message } of error?.issues ?? []) {
      const row = options[Number(path[0])];
      const rowIndex = row
        ? values.options.indexOf(row)
        : values.options.length - 1;
      context.addIssue({
        code: 'custom',
        path: ['options', rowIndex, 'label'],
        message,
      });
    }
    return { ...values, options };
  });
export type FieldFormValues = z.infer<typeof fieldFormSchema>;

export function toFormValues(
  field: FieldDefinition | undefined,
): FieldFormValues {
  if (!field) {
    return { name: '', type: 'text', options: [{ label: '' }] };
  }
  return {
    name: field.name,
    type: field.type,
    options: listFieldOptions(field).map(({ id, label }) => ({
      optionId: id,
      label,
    })),
  };
}

/** `field` is the definition that the form started from, so what others changed meanwhile stays. */
export function toUpdateRequest(
  field: FieldDefinition,
  { name, options }: FieldFormValues,
): UpdateFieldRequest {
  const initialOptions = listFieldOptions(field);
  const keptIds = intersection(
    field.optionIds ?? [],
    options.map(row => row.optionId),
  );
  return {
    name: name === field.name ? undefined : name,
    options: options.map(({ optionId: id, label }) =>
      initialOptions.some(option => option.id === id && option.label === label)
        ? { id }
        : { id, label },
    ),
    keepOrder: keptIds.every((id, index) => id === options[index]?.optionId),
    removedOptionIds: field.optionIds?.filter(
      id => !options.some(row => row.optionId === id),
    ),
  };
}
