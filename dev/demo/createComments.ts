import { randomUUID } from 'node:crypto';
import type { Asset } from '../../domain/schemas/assets';
import { WORKSPACE_ROLES } from '../../domain/schemas/projects';
import { waitForProcessing } from '../uploadFile';
import type { Team } from './createTeam';
import { DEMO_USERS } from './demoUsers';
import { THREADS_BY_ASSET_NAME, type DemoComment } from './threads';

async function postComment(
  team: Team,
  assetId: string,
  { author, isResolved, replies = [], ...comment }: DemoComment,
  parentId?: string,
): Promise<void> {
  const { actor } = team.users[author];
  if (comment.timecodeMs || comment.page) {
    // The server checks a comment's time against the duration, and its page against the page count.
    await waitForProcessing(
      actor,
      assetId,
      asset => asset.durationMs !== null || asset.pageCount !== undefined,
    );
  }
  const id = randomUUID();
  await actor.post(`/assets/${assetId}/comments`, {
    ...comment,
    id,
    parentId,
    mentionedUserIds: WORKSPACE_ROLES.filter(role =>
      comment.text.includes(`@${DEMO_USERS[role].displayName}`),
    ).map(role => team.users[role].id),
  });
  for (const reply of replies) {
    await postComment(team, assetId, reply, id);
  }
  if (isResolved) {
    await actor.patch(`/comments/${id}`, { resolved: true });
  }
}

export async function createComments(
  team: Team,
  { id, name }: Asset,
): Promise<void> {
  for (const thread of THREADS_BY_ASSET_NAME[name] ?? []) {
    await postComment(team, id, thread);
  }
}
