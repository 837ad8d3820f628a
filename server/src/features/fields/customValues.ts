import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { AssetFields } from '../../../../domain/fieldPatch';
import type { FieldPatch, FieldValue } from '../../../../domain/schemas/assets';
import { toSearchKey } from '../../../../domain/text';
import { createInvalidInputError } from '../../platform/http/errors';
import { listMemberships } from '../access/projectAccess';
import { projects } from '../projects/tables';
import type { ProjectWrite } from '../sync/writeProject';
import type { FieldDefinitionRow } from './tables';

const EXPECTED_VALUES: Record<FieldDefinitionRow['type'], string> = {
  text: 'text',
  number: 'a number',
  select: 'one of its options',
  date: 'a date written as YYYY-MM-DD',
  user: 'someone who can see this project',
};

async function isValidValue(
  { tx, projectId }: ProjectWrite,
  field: FieldDefinitionRow,
  value: FieldValue,
): Promise<boolean> {
  switch (field.type) {
    case 'text':
      return typeof value === 'string';
    case 'number':
      return typeof value === 'number';
    case 'select':
      return field.options?.some(option => option.id === value) ?? false;
    case 'date':
      return z.iso.date().safeParse(value).success;
    case 'user': {
      const memberships = await listMemberships(tx, eq(projects.id, projectId));
      return memberships.some(membership => membership.userId === value);
    }
  }
}

export async function assertValidCustomValues(
  write: ProjectWrite,
  fields: FieldDefinitionRow[],
  custom: FieldPatch['custom'] = {},
): Promise<void> {
  for (const [fieldId, value] of Object.entries(custom)) {
    const field = fields.find(({ id }) => id === fieldId);
    if (!field) {
      throw createInvalidInputError('That field has been deleted.');
    }
    if (value !== null && !(await isValidValue(write, field, value))) {
      throw createInvalidInputError(
        `${field.name} must be ${EXPECTED_VALUES[field.type]}.`,
      );
    }
  }
}

/** The value of `assets.fieldSearchKey`. */
export function buildFieldSearchKey(
  { tags, custom }: Pick<AssetFields, 'tags' | 'custom'>,
  fields: FieldDefinitionRow[],
): string {
  const textValues = fields.flatMap(field =>
    field.type === 'text' ? (custom[field.id] ?? []) : [],
  );
  return toSearchKey([...tags, ...textValues].join(' '));
}
