import { randomUUID } from 'node:crypto';
import type { ApiActor } from '../../dev/apiActor';
import type { Annotation } from '../../domain/schemas/annotations';
import type { Comment } from '../../domain/schemas/comments';

type Target = { id: string };

export const ARROW_DRAWING: Annotation = {
  strokes: [
    {
      tool: 'arrow',
      color: '#ffd23f',
      points: [
        [0.8, 0.2],
        [0.6, 0.4],
      ],
    },
  ],
};

function buildBody(fields: object) {
  return { id: randomUUID(), text: 'A note', ...fields };
}

/** Resolves for every status. */
export function sendComment(actor: ApiActor, asset: Target, fields = {}) {
  return actor.send('POST', `/assets/${asset.id}/comments`, buildBody(fields));
}

export function postComment(actor: ApiActor, asset: Target, fields = {}) {
  return actor.post<Comment>(`/assets/${asset.id}/comments`, buildBody(fields));
}

export async function listComments(
  actor: ApiActor,
  asset: Target,
): Promise<Comment[]> {
  return (await actor.get(`/assets/${asset.id}/comments`)).items;
}

/** Uploads `bytes`, and returns the entry for a comment's `attachments`. */
export async function uploadAttachment(
  actor: ApiActor,
  asset: Target,
  name = 'Notes.txt',
  bytes: Uint8Array = Buffer.from('Some notes'),
) {
  const key = randomUUID();
  await actor.put(`/assets/${asset.id}/attachments/${key}`, bytes);
  return { key, name };
}
