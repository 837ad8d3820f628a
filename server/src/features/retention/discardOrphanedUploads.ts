import { and, inArray, sql } from 'drizzle-orm';
import { z } from 'zod';
import { defineJob } from '../../platform/jobs';
import { discardUpload } from '../uploads/discardUpload';
import { uploads } from '../uploads/tables';

// A visitor's upload goes to the folder that its share has when it completes.
const HAS_NO_DESTINATION = sql`case
  when uploads.asset_id is not null then not exists (select from assets where assets.id = uploads.asset_id)
  else not exists (select from folders where folders.id = coalesce(
    (select upload_folder_id from shares where shares.id = uploads.share_id), uploads.folder_id))
  end`;

/** Deletes the chunks of the unfinished uploads whose folder or asset has been purged. */
export const discardOrphanedUploadsJob = defineJob({
  name: 'discard_orphaned_uploads',
  pool: 'general',
  payloadSchema: z.unknown(),
  run: async services => {
    const rows = await services.db
      .select({ id: uploads.id })
      .from(uploads)
      .where(
        and(inArray(uploads.state, ['open', 'verified']), HAS_NO_DESTINATION),
      );
    for (const { id } of rows) {
      await discardUpload(services, id);
    }
  },
});
