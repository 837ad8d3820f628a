import { and, eq, sql, type SQL } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import { z } from 'zod';
import { defineJob, type JobDefinition } from '../../platform/jobs';
import type { Services } from '../../platform/services';
import { assets } from '../assets/tables';
import { projects } from '../projects/tables';
import { writeProject, type ProjectWrite } from '../writing/writeProject';
import { buildFieldSearchKey } from './customValues';
import { listFieldRows } from './records';

/** Assets per transaction, so that other writers get the project's lock in between. */
const BATCH_SIZE = 2000;

const removalSchema = z.object({
  workspaceId: z.string(),
  fieldId: z.string(),
  /** Null when the whole field was deleted. */
  optionIds: z.array(z.string()).nullable(),
});
type Removal = z.infer<typeof removalSchema>;

function matchAffectedAssets(
  projectId: string,
  { fieldId, optionIds }: Removal,
): SQL | undefined {
  return and(
    eq(assets.projectId, projectId),
    optionIds
      ? sql`${assets.custom} ->> ${fieldId} = any(${sql.param(optionIds)}::text[])`
      : sql`${assets.custom} ? ${fieldId}`,
  );
}

async function clearBatch(
  { tx, projectId, revision }: ProjectWrite,
  removal: Removal,
): Promise<void> {
  const fields = await listFieldRows(tx, [removal.workspaceId]);
  const affectedAssets = await tx
    .select({ id: assets.id, tags: assets.tags, custom: assets.custom })
    .from(assets)
    .where(matchAffectedAssets(projectId, removal))
    .limit(BATCH_SIZE);
  const rows = affectedAssets.map(({ id, tags, custom: previousCustom }) => {
    const custom = omit(previousCustom, [removal.fieldId]);
    return {
      id,
      custom,
      searchKey: buildFieldSearchKey({ tags, custom }, fields),
    };
  });
  await tx.execute(sql`
    update assets
    set custom = cleared.custom, field_search_key = cleared."searchKey", revision = ${revision}
    from json_to_recordset(${JSON.stringify(rows)}::json) as cleared(id uuid, custom jsonb, "searchKey" text)
    where assets.id = cleared.id`);
}

async function clearFieldValues(
  services: Services,
  removal: Removal,
): Promise<void> {
  const { db } = services;
  // The share lock waits for edits that were validated before the removal, so none is missed.
  const projectRows = await db
    .select({ projectId: projects.id })
    .from(projects)
    .where(eq(projects.workspaceId, removal.workspaceId))
    .for('share');
  for (const { projectId } of projectRows) {
    while (
      (await db.$count(assets, matchAffectedAssets(projectId, removal))) > 0
    ) {
      await writeProject(
        services,
        { projectId, event: 'field.updated' },
        write => clearBatch(write, removal),
      );
    }
  }
}

/** Clears the values of a deleted field or option from every asset, those in a Trash included. */
export const clearFieldValuesJob = defineJob({
  name: 'clear_field_values',
  pool: 'general',
  payloadSchema: removalSchema,
  run: clearFieldValues,
});

export const fieldJobs: JobDefinition[] = [clearFieldValuesJob];
