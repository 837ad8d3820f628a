import { and, not, sql } from 'drizzle-orm';
import type { FieldDefinition } from '../../../../domain/schemas/fields';
import type { Workspace } from '../../../../domain/schemas/projects';
import { matchAnyId, type Executor } from '../../platform/database';
import { assets } from '../assets/tables';
import { projects } from '../projects/tables';
import { fieldDefinitions, type FieldDefinitionRow } from './tables';

export function toFieldRecord(row: FieldDefinitionRow): FieldDefinition {
  return {
    id: row.id,
    workspaceId: row.workspaceId,
    name: row.name,
    type: row.type,
    options: row.options?.map(option => option.label) ?? null,
    optionIds: row.options?.map(option => option.id) ?? null,
    order: row.order,
  };
}

export function listFieldRows(
  executor: Executor,
  workspaceIds: string[],
): Promise<FieldDefinitionRow[]> {
  return executor
    .select()
    .from(fieldDefinitions)
    .where(matchAnyId(fieldDefinitions.workspaceId, workspaceIds))
    .orderBy(fieldDefinitions.order, fieldDefinitions.id);
}

async function listValuesInUse(
  executor: Executor,
  fieldIds: string[],
  projectIds: string[],
): Promise<Set<string>> {
  if (fieldIds.length === 0 || projectIds.length === 0) {
    return new Set();
  }
  const { rows } = await executor.execute<{ value: string }>(sql`
    select distinct entry.value
    from ${assets}, jsonb_each_text(${assets.custom}) as entry
    where ${matchAnyId(assets.projectId, projectIds)} and not ${assets.deleted}
      and entry.key = any(${sql.param(fieldIds)}::text[])`);
  return new Set(rows.map(row => row.value));
}

/** The values of `fields` that are in use in private projects, and in none of `visibleProjectIds`. */
async function listPrivateValues(
  executor: Executor,
  fields: FieldDefinitionRow[],
  visibleProjectIds: string[],
): Promise<Set<string>> {
  if (fields.length === 0) {
    return new Set();
  }
  const fieldIds = fields.map(({ id }) => id);
  const hiddenProjects = await executor
    .select({ id: projects.id })
    .from(projects)
    .where(
      and(
        matchAnyId(
          projects.workspaceId,
          fields.map(field => field.workspaceId),
        ),
        projects.isPrivate,
        not(matchAnyId(projects.id, visibleProjectIds)),
      ),
    );
  const values = await listValuesInUse(
    executor,
    fieldIds,
    hiddenProjects.map(({ id }) => id),
  );
  if (values.size > 0) {
    for (const value of await listValuesInUse(
      executor,
      fieldIds,
      visibleProjectIds,
    )) {
      values.delete(value);
    }
  }
  return values;
}

/**
 * A select option may name a client. A reviewer gets only those in use on assets they see, and a
 * member all but those that only others' private projects use.
 */
export async function listVisibleFields(
  executor: Executor,
  workspaces: Workspace[],
  visibleProjectIds: string[],
): Promise<FieldDefinition[]> {
  const rows = await listFieldRows(
    executor,
    workspaces.map(({ id }) => id),
  );
  const roles = new Map(workspaces.map(({ id, role }) => [id, role]));
  const listSelectFields = (role: Workspace['role']): FieldDefinitionRow[] =>
    rows.filter(row => row.options && roles.get(row.workspaceId) === role);
  const valuesInUse = await listValuesInUse(
    executor,
    listSelectFields('reviewer').map(({ id }) => id),
    visibleProjectIds,
  );
  const privateValues = await listPrivateValues(
    executor,
    listSelectFields('member'),
    visibleProjectIds,
  );
  return rows.map(row => {
    const options = row.options?.filter(({ id }) =>
      roles.get(row.workspaceId) === 'reviewer'
        ? valuesInUse.has(id)
        : !privateValues.has(id),
    );
    return toFieldRecord({ ...row, options: options ?? null });
  });
}
