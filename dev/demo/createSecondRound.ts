import { randomUUID } from 'node:crypto';
import { splitExtension } from '../../domain/names';
import type { Asset } from '../../domain/schemas/assets';
import type { ApiActor } from '../apiActor';
import { uploadFile } from '../uploadFile';
import { CAPTION_FILES } from './media/captions';
import { getClipPath } from './media/clips';

/** On `alpine-spot-v1`. */
const GUEST_NOTES = [
  { timecodeMs: 1500, text: 'The opening drags.', isResolved: true },
  {
    timecodeMs: 9000,
    text: 'This shot feels too cold.',
    reply: 'Regraded for the last light.',
    isResolved: true,
  },
  { timecodeMs: 23_000, text: 'The legal line is missing.' },
  {
    timecodeMs: 26_500,
    anchor: { x: 0.54, y: 0.7 },
    text: 'Could the logo be larger?',
  },
];

/** The guest comments on the first cut, and the editor puts a second, with captions, on the same share. */
export async function createSecondRound(
  { admin, editor, guest }: Record<'admin' | 'editor' | 'guest', ApiActor>,
  shareId: string,
  { id: assetId, folderId, name, versionId: firstVersionId }: Asset,
): Promise<void> {
  const commentsPath = `/assets/${assetId}/comments`;
  for (const { reply, isResolved, ...note } of GUEST_NOTES) {
    const id = randomUUID();
    await guest.post(commentsPath, { ...note, id });
    if (reply) {
      await editor.post(commentsPath, {
        id: randomUUID(),
        parentId: id,
        text: reply,
      });
    }
    if (isResolved) {
      await editor.patch(`/comments/${id}`, { resolved: true });
    }
  }
  await uploadFile(editor, folderId, getClipPath('alpine-spot-v2'), {
    name,
    assetId,
  });
  const { versionId } = await editor.get<Asset>(`/assets/${assetId}`);
  const captionFolder = await editor.post('/folders', {
    parentId: folderId,
    name: 'Captions',
  });
  for (const [suffix, text] of Object.entries(CAPTION_FILES)) {
    await uploadFile(editor, captionFolder.id, Buffer.from(text), {
      name: splitExtension(name).stem + suffix,
      captionedVersionId: versionId,
    });
  }
  await admin.patch(`/shares/${shareId}`, { updateToLatest: [assetId] });
  await guest.post('/visit/playback', {
    ranges: [{ versionId: firstVersionId, startMs: 0, endMs: 27_000 }],
  });
}
