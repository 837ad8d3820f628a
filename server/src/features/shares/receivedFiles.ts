import { desc, eq, sql } from 'drizzle-orm';
import type { ReceivedFile } from '../../../../domain/schemas/receivedFiles';
import type { Executor } from '../../platform/database';
import { selectAuthor } from '../access/authors';
import { media } from '../media/tables';
import { receivedFiles, type ShareRow } from './tables';

/** What the share's visitors have uploaded, newest first. */
export async function listReceivedFiles(
  executor: Executor,
  share: ShareRow,
): Promise<ReceivedFile[]> {
  const rows = await executor
    .select({
      ...selectAuthor(receivedFiles),
      name: sql<string>`${media.uploadedName}`,
      kind: media.kind,
      sizeBytes: media.sizeBytes,
      thumbKey: media.thumbKey,
      createdAt: media.createdAt,
      target: sql<ReceivedFile['target']>`(
        select json_build_object('assetId', assets.id, 'versionId', versions.id)
        from versions join assets on assets.id = versions.asset_id
        where versions.media_id = ${media.id} and assets.project_id = ${share.projectId}
          and versions.deleted_at is null and not assets.deleted
        order by versions.created_at limit 1)`,
    })
    .from(receivedFiles)
    .innerJoin(media, eq(media.id, receivedFiles.mediaId))
    .where(eq(receivedFiles.shareId, share.id))
    .orderBy(desc(media.createdAt));
  return rows.map(row => ({
    ...row,
    thumbKey: row.target && row.thumbKey,
    createdAt: row.createdAt.toISOString(),
  }));
}
