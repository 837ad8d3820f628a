import { and, eq, not, notExists } from 'drizzle-orm';
import { PREVIEW_ERRORS } from '../../media/previewErrors';
import type { Services } from '../../platform/services';
import { versions } from '../assets/tables';
import { matchPendingStage } from './stageQueue';
import { publishFailure } from './stages/runStage';
import { media } from './tables';

/** Ends the processing of media whose worker died during the last attempt of a stage. */
export async function failStalledMedia(services: Services): Promise<void> {
  const rows = await services.db
    .select({ id: media.id })
    .from(media)
    .where(and(eq(media.processing, true), not(matchPendingStage())));
  for (const { id } of rows) {
    await publishFailure(services, id, PREVIEW_ERRORS.serverFailure);
  }
}

/** Deletes the rows and stored files of media that no version refers to. */
export async function deleteUnusedMedia({
  db,
  storage,
}: Services): Promise<void> {
  const rows = await db
    .select({ id: media.id })
    .from(media)
    .where(
      notExists(
        db.select().from(versions).where(eq(versions.mediaId, media.id)),
      ),
    );
  for (const { id } of rows) {
    await storage.deletePrefix(id);
    await db.delete(media).where(eq(media.id, id));
  }
}
