import type { FieldDefinition } from './schemas/fields';

export function listFieldOptions(
  field: FieldDefinition,
): { id: string; label: string }[] {
  return (field.optionIds ?? []).map((id, index) => ({
    id,
    label: field.options?.[index] ?? '',
  }));
}
