import { randomUUID } from 'node:crypto';
import { and, count, eq, sql } from 'drizzle-orm';
import { sumBy, union } from 'es-toolkit';
import { MAX_CUSTOM_FIELDS } from '../../../../domain/limits';
import type {
  CreateFieldRequest,
  FieldDefinition,
  FieldUsage,
  UpdateFieldRequest,
} from '../../../../domain/schemas/fields';
import { NAME_CONFLICT_CODE } from '../../../../domain/schemas/items';
import { toNameKey } from '../../../../domain/text';
import type { Executor } from '../../platform/database';
import {
  assertCountLimit,
  createNotFoundError,
  HttpError,
} from '../../platform/http/errors';
import { enqueueJob } from '../../platform/jobs';
import type { Services } from '../../platform/services';
import { requireWorkspaceAdmin } from '../access/projectAccess';
import type { UserViewer } from '../access/viewer';
import { assets } from '../assets/tables';
import { projects } from '../projects/tables';
import { announceToWorkspaces } from '../writing/announcements';
import { lockWorkspaces } from '../workspaces/lockWorkspaces';
import { clearFieldValuesJob } from './jobs';
import { applyOptionChanges } from './options';
import { listFieldRows, toFieldRecord } from './records';
import { fieldDefinitions, type FieldDefinitionRow } from './tables';

async function getFieldRow(
  executor: Executor,
  fieldId: string,
): Promise<FieldDefinitionRow> {
  const [row] = await executor
    .select()
    .from(fieldDefinitions)
    .where(eq(fieldDefinitions.id, fieldId));
  if (!row) {
    throw createNotFoundError('field');
  }
  return row;
}

/** Runs `write` as an admin under the workspace's lock, then announces the change. */
function writeFields<Result>(
  { db }: Services,
  viewer: UserViewer,
  workspaceId: string,
  write: (tx: Executor, fields: FieldDefinitionRow[]) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async tx => {
    await lockWorkspaces(tx, [workspaceId]);
    await requireWorkspaceAdmin(tx, viewer, workspaceId);
    const result = await write(tx, await listFieldRows(tx, [workspaceId]));
    await announceToWorkspaces(tx, [workspaceId]);
    return result;
  });
}

function assertUniqueName(
  { id, name }: FieldDefinitionRow,
  fields: FieldDefinitionRow[],
): void {
  if (
    fields.some(
      field => field.id !== id && toNameKey(field.name) === toNameKey(name),
    )
  ) {
    throw new HttpError(
      409,
      NAME_CONFLICT_CODE,
      `There is already a field named "${name}".`,
    );
  }
}

export function createField(
  services: Services,
  viewer: UserViewer,
  { workspaceId, name, type, options: labels }: CreateFieldRequest,
): Promise<FieldDefinition> {
  return writeFields(services, viewer, workspaceId, async (tx, fields) => {
    assertCountLimit(
      fields.length + 1,
      MAX_CUSTOM_FIELDS,
      'A workspace',
      'custom fields',
    );
    const field = {
      id: randomUUID(),
      workspaceId,
      name,
      type,
      options: applyOptionChanges(type === 'select' ? [] : null, {
        options: labels?.map(label => ({ label })),
      }),
      order: (fields.at(-1)?.order ?? -1) + 1,
    };
    assertUniqueName(field, fields);
    await tx.insert(fieldDefinitions).values(field);
    return toFieldRecord(field);
  });
}

export async function updateField(
  services: Services,
  viewer: UserViewer,
  fieldId: string,
  changes: UpdateFieldRequest,
): Promise<FieldDefinition> {
  const { workspaceId } = await getFieldRow(services.db, fieldId);
  return writeFields(services, viewer, workspaceId, async (tx, fields) => {
    const previous = await getFieldRow(tx, fieldId);
    const field = {
      ...previous,
      name: changes.name ?? previous.name,
      options: applyOptionChanges(previous.options, changes),
    };
    assertUniqueName(field, fields);
    await tx
      .update(fieldDefinitions)
      .set(field)
      .where(eq(fieldDefinitions.id, fieldId));
    if (changes.removedOptionIds?.length) {
      await enqueueJob(tx, clearFieldValuesJob, {
        workspaceId,
        fieldId,
        optionIds: changes.removedOptionIds,
      });
    }
    return toFieldRecord(field);
  });
}

export async function deleteField(
  services: Services,
  viewer: UserViewer,
  fieldId: string,
): Promise<void> {
  const { workspaceId } = await getFieldRow(services.db, fieldId);
  await writeFields(services, viewer, workspaceId, async tx => {
    await tx.delete(fieldDefinitions).where(eq(fieldDefinitions.id, fieldId));
    await enqueueJob(tx, clearFieldValuesJob, {
      workspaceId,
      fieldId,
      optionIds: null,
    });
  });
}

export function reorderFields(
  services: Services,
  viewer: UserViewer,
  workspaceId: string,
  fieldIds: string[],
): Promise<void> {
  return writeFields(services, viewer, workspaceId, async (tx, fields) => {
    const orderedIds = union(
      fieldIds,
      fields.map(field => field.id),
    );
    await tx
      .update(fieldDefinitions)
      .set({
        order: sql`array_position(${sql.param(orderedIds)}::uuid[], ${fieldDefinitions.id}) - 1`,
      })
      .where(eq(fieldDefinitions.workspaceId, workspaceId));
  });
}

export async function getFieldUsage(
  { db }: Services,
  viewer: UserViewer,
  fieldId: string,
): Promise<FieldUsage> {
  const { workspaceId, type } = await getFieldRow(db, fieldId);
  await requireWorkspaceAdmin(db, viewer, workspaceId);
  const optionIdColumn =
    type === 'select'
      ? sql<string>`${assets.custom} ->> ${fieldId}`
      : sql<null>`null::text`;
  const rows = await db
    .select({ optionId: optionIdColumn.as('option_id'), assetCount: count() })
    .from(assets)
    .innerJoin(projects, eq(projects.id, assets.projectId))
    .where(
      and(
        eq(projects.workspaceId, workspaceId),
        sql`${assets.custom} ? ${fieldId}`,
      ),
    )
    .groupBy(sql`option_id`);
  return {
    assetCount: sumBy(rows, row => row.assetCount),
    assetCountsByOptionId: Object.fromEntries(
      rows
        .filter(row => row.optionId)
        .map(row => [row.optionId, row.assetCount]),
    ),
  };
}
