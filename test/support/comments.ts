import { randomUUID } from 'node:crypto';
import type { ApiActor } from '../../dev/apiActor';
import type { Annotation } from '../../domain/schemas/annotations';
import type { Comment } from '../../domain/schemas/comments';
import type { Asset } from '../../domain/schemas/assets';
import { comments } from '../../server/src/features/comments/tables';
import { writeProject } from '../../server/src/features/writing/writeProject';
import type { Studio } from './studio';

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

/** Inserts "Note 0" to "Note N" evenly over the clip, and returns their ids. */
export async function seedComments(
  { server, admin }: Studio,
  clip: Asset,
  commentCount: number,
) {
  const { projectId, versionId, durationMs } = clip;
  const ids = Array.from({ length: commentCount }, () => randomUUID());
  await writeProject(
    server.services,
    { projectId, event: 'comment.created' },
    ({ tx, revision, now }) =>
      tx.insert(comments).values(
        ids.map((id, index) => ({
          id,
          projectId,
          versionId,
          revision,
          assetId: clip.id,
          authorUserId: admin.id,
          audience: 'project' as const,
          text: `Note ${index}`,
          timecodeMs: Math.floor(((durationMs ?? 0) * index) / commentCount),
          createdAt: now,
        })),
      ),
  );
  return ids;
}

/** Resolves for every status. */
export function sendReaction(
  actor: ApiActor,
  comment: Target,
  { emoji = '👍', active = true, ...fields } = {},
) {
  return actor.send('PATCH', `/comments/${comment.id}`, {
    reaction: { emoji, active },
    ...fields,
  });
}
