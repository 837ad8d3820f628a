import { sql } from 'drizzle-orm';
import type { FieldDefinition } from '../../../../domain/schemas/fields';
import type { Workspace } from '../../../../domain/schemas/projects';
import { matchAnyId, type Executor } from '../../platform/database';
import { assets } from '../assets/tables';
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
  if (fieldIds.length === 0) {
    return new Set();
  }
  const { rows } = await executor.execute<{ value: string }>(sql`
    select distinct entry.value
    from ${assets}, jsonb_each_text(${assets.custom}) as entry
    where ${matchAnyId(assets.projectId, projectIds)} and not ${assets.deleted}
      and entry.key = any(${sql.param(fieldIds)}::text[])`);
  return new Set(rows.map(row => row.value));
}

/** A reviewer gets only the select options in use on assets they see: others may name other clients. */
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
  const restrictedIds = rows
    .filter(row => row.options && roles.get(row.workspaceId) === 'reviewer')
    .map(row => row.id);
  const valuesInUse = await listValuesInUse(
    executor,
    restrictedIds,
    visibleProjectIds,
  );
  return rows.map(row => {
    const options = restrictedIds.includes(row.id)
      ? row.options?.filter(option => valuesInUse.has(option.id))
      : row.options;
    return toFieldRecord({ ...row, options: options ?? null });
  });
}
