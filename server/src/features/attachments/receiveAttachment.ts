import type { IncomingMessage } from 'node:http';
import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { eq } from 'drizzle-orm';
import { MAX_ATTACHMENT_BYTES } from '../../../../domain/limits';
import type { UploadedAttachment } from '../../../../domain/schemas/comments';
import { HttpError } from '../../platform/http/errors';
import { readLimitedBody } from '../../platform/http/readLimitedBody';
import type { Services } from '../../platform/services';
import { getAuthorId } from '../access/authors';
import { requireProjectAccess } from '../access/projectAccess';
import type { Viewer } from '../access/viewer';
import { getAssetProjectId, getAssetRecord } from '../assets/records';
import { resolveCurrentAssetId } from '../versions/followMovedVersions';
import { inspectAttachment } from './inspectAttachment';
import { getAttachmentStorageKey, toUploadedAttachment } from './records';
import { attachments, type AttachmentRow } from './tables';

interface AttachmentTarget {
  assetId: string;
  versionId?: string;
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
      setWhere: eq(attachments.uploaderId, uploaderId),
    })
    .returning();
  if (!row) {
    throw new HttpError(409, 'id_taken', 'Another attachment has this key.');
  }
  return row;
}

/** Idempotent: once an attachment is complete, its bytes never change. */
export async function receiveAttachment(
  services: Services,
  viewer: Viewer,
  target: AttachmentTarget,
  request: IncomingMessage,
): Promise<UploadedAttachment> {
  const { db, storage } = services;
  const assetId = await resolveCurrentAssetId(db, target);
  const projectId = await getAssetProjectId(db, assetId);
  const access = await requireProjectAccess(db, viewer, projectId, 'comment');
  await getAssetRecord(db, access, assetId);

  const row = await reserveKey(services, getAuthorId(viewer), {
    ...target,
    assetId,
  });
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
  await storage.writeObject(getAttachmentStorageKey(row.key), body);
  return inspectAttachment(services, row.key);
}
