import { uniqBy } from 'es-toolkit';
import { expect } from 'vitest';
import type { ApiActor } from '../../../../dev/apiActor';
import { canSeeProject, findNoticeVerdict, type Notice } from '../model';
import type { World } from '../world';

async function readInbox(actor: ApiActor, query = '') {
  const { items, nextCursor } = await actor.get(`/notifications${query}`);
  return nextCursor
    ? [...items, ...(await readInbox(actor, `?cursor=${nextCursor}`))]
    : items;
}

function getItemKey(notice: Notice) {
  return notice.action === 'comment' ? notice.comment.sittingId : notice;
}

export async function check({ model, actors }: World) {
  for (const person of model.people.filter(({ share }) => !share)) {
    const items = (await readInbox(actors.get(person))).map(
      ({ authorName, action, count, verdict }) =>
        `${authorName} ${action} ${count} ${verdict}`,
    );
    const notices = model.notices.filter(
      ({ recipient }) => recipient === person && canSeeProject(model, person),
    );
    const expected = uniqBy(notices, getItemKey).map(
      notice =>
        `${notice.author.name} ${notice.action} ${notice.versions.length} ${findNoticeVerdict(notice)}`,
    );
    expect(items.sort(), `${person.name}'s Inbox`).toEqual(expected.sort());
  }
}
