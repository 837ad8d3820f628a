import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { AssetFields } from '../../../../domain/fieldPatch';
import type { FieldPatch, FieldValue } from '../../../../domain/schemas/assets';
import { listSearchableValues } from '../../../../domain/search';
import { toSearchKey } from '../../../../domain/text';
import { createInvalidInputError } from '../../platform/http/errors';
import { listMemberships } from '../access/projectAccess';
import { projects } from '../projects/tables';
import type { ProjectWrite } from '../writing/writeProject';
import type { FieldDefinitionRow } from './tables';

const EXPECTED_VALUES: Record<FieldDefinitionRow['type'], string> = {
  text: 'text',
  number: 'a number',
  select: 'one of its options',
  date: 'a date written as YYYY-MM-DD',
  user: 'someone who can see this project',
};

/** The users whom a user field may name in this project. */
export async function listAssignableUserIds({
  tx,
  projectId,
}: ProjectWrite): Promise<Set<string>> {
  const memberships = await listMemberships(tx, eq(projects.id, projectId));
  return new Set(memberships.map(membership => membership.userId));
}

const dateSchema = z.iso.date();

function isValidValue(
  field: FieldDefinitionRow,
  value: FieldValue,
  userIds: ReadonlySet<FieldValue>,
): boolean {
  switch (field.type) {
    case 'text':
      return typeof value === 'string';
    case 'number':
      return typeof value === 'number';
    case 'select':
      return field.options?.some(option => option.id === value) ?? false;
    case 'date':
      return dateSchema.safeParse(value).success;
    case 'user':
      return userIds.has(value);
  }
}

export async function assertValidCustomValues(
  write: ProjectWrite,
  fields: FieldDefinitionRow[],
  custom: FieldPatch['custom'],
): Promise<void> {
  if (!custom) {
    return;
  }
  const userIds = await listAssignableUserIds(write);
  for (const [fieldId, value] of Object.entries(custom)) {
    const field = fields.find(({ id }) => id === fieldId);
    if (!field) {
      throw createInvalidInputError('That field has been deleted.');
    }
    if (value !== null && !isValidValue(field, value, userIds)) {
      throw createInvalidInputError(
        `${field.name} must be ${EXPECTED_VALUES[field.type]}.`,
      );
    }
  }
}

/** Drops values of deleted fields and options, and users who are not among `userIds`. */
export function retainValidValues(
  custom: AssetFields['custom'],
  fields: FieldDefinitionRow[],
  userIds: ReadonlySet<string>,
): AssetFields['custom'] {
  const validEntries = Object.entries(custom).filter(([fieldId, value]) =>
    fields.some(
      field => field.id === fieldId && isValidValue(field, value, userIds),
    ),
  );
  return Object.fromEntries(validEntries);
}

/** The value of `assets.fieldSearchKey`. */
export function buildFieldSearchKey(
  asset: Pick<AssetFields, 'tags' | 'custom'>,
  fields: FieldDefinitionRow[],
): string {
  return toSearchKey(listSearchableValues(asset, fields).join(' '));
}
