import type { IncomingMessage } from 'node:http';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { finished } from 'node:stream/promises';
import { and, eq } from 'drizzle-orm';
import { MAX_ATTACHMENT_BYTES } from '../../../../domain/limits';
import type { UploadedAttachment } from '../../../../domain/schemas/comments';
import {
  detectFileType,
  isRenderableImage,
  SIGNATURE_BYTES,
} from '../../media/fileType';
import { HttpError } from '../../platform/http/errors';
import { readLimitedBody } from '../../platform/http/readLimitedBody';
import { enqueueJob } from '../../platform/jobs';
import { consumeAttempt, type RateLimit } from '../../platform/rateLimit';
import type { Services } from '../../platform/services';
import type { Storage } from '../../platform/storage/storage';
import { getAuthorId } from '../access/authors';
import { requireProjectAccess } from '../access/projectAccess';
import type { Viewer } from '../access/viewer';
import { getAssetProjectId, getAssetRecord } from '../assets/records';
import { previewAttachmentJob } from './previewJob';
import { getAttachmentStorageKey, toUploadedAttachment } from './records';
import { attachments, type AttachmentRow } from './tables';

// Anyone can open a public share, so its visitors together get a bounded amount of storage.
export const SHARE_UPLOAD_LIMIT: RateLimit = {
  name: 'share-attachments',
  maxAttempts: 100,
  windowSeconds: 3600,
};

interface AttachmentTarget {
  assetId: string;
  key: string;
}

/** The row precedes the bytes, so that the cleanup also finds an interrupted upload. */
async function reserveKey(
  { db, clock }: Services,
  uploaderId: string,
  { assetId, key }: AttachmentTarget,
): Promise<AttachmentRow> {
  const createdAt = clock.now();
  const [row] = await db
    .insert(attachments)
    .values({ key, assetId, uploaderId, createdAt })
    .onConflictDoUpdate({
      target: attachments.key,
      set: { createdAt },
      setWhere: and(
        eq(attachments.assetId, assetId),
        eq(attachments.uploaderId, uploaderId),
      ),
    })
    .returning();
  if (!row) {
    throw new HttpError(409, 'id_taken', 'Another attachment has this key.');
  }
  return row;
}

async function storeBody(
  storage: Storage,
  key: string,
  body: Readable,
): Promise<UploadedAttachment> {
  const storageKey = getAttachmentStorageKey(key);
  await storage.writeObject(storageKey, body);
  const size = await storage.findObjectSize(storageKey);
  if (size === null) {
    throw new Error(`Object ${storageKey} is missing after its write`);
  }
  const header = await storage.readObject(storageKey, {
    start: 0,
    end: Math.min(size, SIGNATURE_BYTES) - 1,
  });
  const { mime } = await detectFileType(await buffer(header));
  return { key, size, mime };
}

async function markComplete(
  { db }: Services,
  { key, size, mime }: UploadedAttachment,
): Promise<void> {
  const isImage = isRenderableImage(mime);
  await db.transaction(async tx => {
    await tx
      .update(attachments)
      .set({ sizeBytes: size, mime, processing: isImage })
      .where(eq(attachments.key, key));
    if (isImage) {
      await enqueueJob(tx, previewAttachmentJob, { key });
    }
  });
}

/** Idempotent: once an attachment is complete, its bytes never change. */
export async function receiveAttachment(
  services: Services,
  viewer: Viewer,
  target: AttachmentTarget,
  request: IncomingMessage,
): Promise<UploadedAttachment> {
  const { db, storage } = services;
  const projectId = await getAssetProjectId(db, target.assetId);
  const access = await requireProjectAccess(db, viewer, projectId, 'comment');
  await getAssetRecord(db, access, target.assetId);
  if (viewer.share) {
    await consumeAttempt(db, SHARE_UPLOAD_LIMIT, viewer.share.id);
  }

  const row = await reserveKey(services, getAuthorId(viewer), target);
  const body = Readable.from(
    readLimitedBody(
      request,
      MAX_ATTACHMENT_BYTES,
      'An attachment can be up to 25 MB.',
    ),
  );
  const existing = toUploadedAttachment(row);
  if (existing) {
    // A reply before the end of the body would reach some clients as a connection error.
    await finished(body.resume());
    return existing;
  }
  const uploaded = await storeBody(storage, row.key, body);
  await markComplete(services, uploaded);
  return uploaded;
}
