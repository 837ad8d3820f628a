import { and, desc, eq, not, sql } from 'drizzle-orm';
import type { SentFiles } from '../../../../domain/schemas/receivedFiles';
import type { CreateUploadRequest } from '../../../../domain/schemas/uploads';
import type { Executor } from '../../platform/database';
import { HttpError } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import { getAuthorColumns, getAuthorId, selectAuthor } from '../access/authors';
import { requireProjectAccess } from '../access/projectAccess';
import { createSessionEndedError } from '../access/routeRules';
import {
  findViewers,
  getCredential,
  type VisitorViewer,
} from '../access/viewer';
import { folders } from '../folders/tables';
import { media } from '../media/tables';
import { receivedFiles } from '../shares/tables';
import { beginUpload } from './beginUpload';
import { deleteUploadBytes } from './discardUpload';
import { assertFits, getRemainingBytes, reserveQuota } from './shareQuota';
import { uploads } from './tables';

/** Null while the share takes no files. It reads the visit again, which may have ended since the request began. */
async function findUploadFolderId(
  executor: Executor,
  visitor: VisitorViewer,
  now: Date,
): Promise<string | null> {
  const [viewer] = await findViewers(executor, [getCredential(visitor)], now);
  if (!viewer?.share) {
    throw createSessionEndedError();
  }
  const { projectId, uploadFolderId } = viewer.share;
  const access = await requireProjectAccess(executor, viewer, projectId);
  if (!uploadFolderId || !access.permissions.includes('upload')) {
    return null;
  }
  const isLive = and(eq(folders.id, uploadFolderId), not(folders.deleted));
  return (await executor.$count(folders, isLive)) > 0 ? uploadFolderId : null;
}

export async function requireUploadFolderId(
  executor: Executor,
  visitor: VisitorViewer,
  now: Date,
): Promise<string> {
  const folderId = await findUploadFolderId(executor, visitor, now);
  if (!folderId) {
    throw new HttpError(
      403,
      'uploads_closed',
      "This link isn't taking files now.",
    );
  }
  return folderId;
}

/** A visitor knows one folder id, the share's own, which stands for its upload folder. Returns the upload's id. */
export async function createVisitorUpload(
  services: Services,
  visitor: VisitorViewer,
  request: CreateUploadRequest,
): Promise<string> {
  const { db, storage, clock } = services;
  const { share, visitId } = visitor;
  const now = clock.now();
  const folderId = await requireUploadFolderId(db, visitor, now);
  if (
    request.folderId !== share.id ||
    request.assetId ||
    request.captionedVersionId
  ) {
    throw new HttpError(403, 'forbidden', "A share link doesn't allow this.");
  }
  // Throws for a guest with no name.
  getAuthorColumns(visitor);
  assertFits(request.sizeBytes, await getRemainingBytes(db, share, now));

  const upload = await beginUpload(services, { ...request, folderId });
  const evictedUploads = await db
    .transaction(async tx => {
      const evicted = await reserveQuota(tx, share, upload.sizeBytes, now);
      await tx
        .insert(uploads)
        .values({ ...upload, visitId, shareId: share.id });
      return evicted;
    })
    .catch(async error => {
      await deleteUploadBytes(storage, upload);
      throw error;
    });
  for (const evictedUpload of evictedUploads) {
    await deleteUploadBytes(storage, evictedUpload);
  }
  return upload.id;
}

/** The names are those that were sent: an asset's own would reveal a conflict with another file. */
export async function listSentFiles(
  { db, clock }: Services,
  visitor: VisitorViewer,
): Promise<SentFiles> {
  const { share } = visitor;
  const now = clock.now();
  const rows = await db
    .select({
      name: sql<string>`${media.uploadedName}`,
      kind: media.kind,
      sizeBytes: media.sizeBytes,
      createdAt: media.createdAt,
    })
    .from(receivedFiles)
    .innerJoin(media, eq(media.id, receivedFiles.mediaId))
    .where(
      and(
        eq(receivedFiles.shareId, share.id),
        eq(selectAuthor(receivedFiles).authorId, getAuthorId(visitor)),
      ),
    )
    .orderBy(desc(media.createdAt));
  const folderId = await findUploadFolderId(db, visitor, now);
  return {
    items: rows.map(row => ({
      ...row,
      createdAt: row.createdAt.toISOString(),
    })),
    remainingBytes: folderId ? await getRemainingBytes(db, share, now) : 0,
  };
}
