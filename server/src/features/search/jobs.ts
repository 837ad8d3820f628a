import { and, gt, isNull, sql } from 'drizzle-orm';
import { z } from 'zod';
import { idSchema } from '../../../../domain/schemas/common';
import { toSearchKey } from '../../../../domain/text';
import { defineJob, enqueueJob, type JobDefinition } from '../../platform/jobs';
import type { Services } from '../../platform/services';
import { comments } from '../comments/tables';
import { refreshTitleSearchKeys } from '../versions/refreshTitleSearchKeys';

const BATCH_SIZE = 2000;

const INDEX_COMMENTS = {
  name: 'index_comments',
  payloadSchema: z.object({ afterId: idSchema.optional() }),
};

/** Fills one batch of missing search keys, which SQL cannot compute, and queues the next. */
async function indexComments(
  { db }: Services,
  { afterId }: { afterId?: string },
): Promise<void> {
  const rows = await db
    .select({ id: comments.id, text: comments.text })
    .from(comments)
    .where(
      and(
        isNull(comments.searchKey),
        afterId ? gt(comments.id, afterId) : undefined,
      ),
    )
    .orderBy(comments.id)
    .limit(BATCH_SIZE);
  const keys = rows.map(({ id, text }) => ({ id, key: toSearchKey(text) }));
  // A comment that was edited meanwhile has a newer key.
  await db.execute(sql`
    update comments set search_key = computed.key
    from json_to_recordset(${JSON.stringify(keys)}::json) as computed(id uuid, key text)
    where comments.id = computed.id and search_key is null`);
  if (rows.length === BATCH_SIZE) {
    await enqueueJob(db, INDEX_COMMENTS, { afterId: rows.at(-1)?.id });
  }
}

export const searchJobs: JobDefinition[] = [
  defineJob({ ...INDEX_COMMENTS, pool: 'general', run: indexComments }),
  defineJob({
    name: 'index_version_titles',
    pool: 'general',
    payloadSchema: z.object({}),
    run: ({ db }) => refreshTitleSearchKeys(db),
  }),
];
