import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  ARROW_DRAWING,
  listComments,
  postComment,
} from '../../support/comments';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { seedAsset, updateProjectRow } from '../../support/studio';

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const studio = setUpStudio(server);
let asset;

beforeEach(async () => {
  asset = await seedAsset(studio);
});

async function postAs(role, fields = {}) {
  const { id } = await postComment(studio[role], asset, fields);
  return { id, path: `/comments/${id}` };
}

function getTimestamp(offsetMinutes) {
  return new Date(Date.now() + offsetMinutes * 60_000).toISOString();
}

const REQUESTS = {
  edit: ['PATCH', { text: 'Changed' }],
  resolve: ['PATCH', { resolved: true }],
  delete: ['DELETE'],
};

test.each([
  ['edit', 'reviewer', 'reviewer', 200],
  ['edit', 'admin', 'reviewer', 403],
  ['resolve', 'reviewer', 'reviewer', 200],
  ['resolve', 'member', 'reviewer', 200],
  ['resolve', 'reviewer', 'member', 403],
  ['delete', 'reviewer', 'reviewer', 200],
  ['delete', 'admin', 'reviewer', 200],
  ['delete', 'member', 'reviewer', 403],
])(
  "%s by the %s of the %s's comment answers %i",
  async (action, role, authorRole, expectedStatus) => {
    const { path } = await postAs(authorRole);
    const [method, body] = REQUESTS[action];
    expect((await studio[role].send(method, path, body)).status).toBe(
      expectedStatus,
    );
  },
);

test.each(Object.keys(REQUESTS))(
  'an archived project refuses %s',
  async action => {
    const { path } = await postAs('admin');
    await updateProjectRow(studio, { archived: true });
    const [method, body] = REQUESTS[action];
    expect((await studio.admin.send(method, path, body)).body.code).toBe(
      'archived',
    );
  },
);

describe('editing', () => {
  test('marks the comment as edited', async () => {
    const { path } = await postAs('member');
    expect(await studio.member.patch(path, { text: 'Changed' })).toMatchObject({
      text: 'Changed',
      editedAt: expect.any(String),
    });
  });

  test('unchanged text is not an edit', async () => {
    const { path } = await postAs('member', { text: 'Same' });
    expect(
      (await studio.member.patch(path, { text: 'Same ' })).editedAt,
    ).toBeNull();
  });

  test('refuses to empty a comment that has only text', async () => {
    const { path } = await postAs('member');
    expect((await studio.member.send('PATCH', path, { text: '' })).status).toBe(
      400,
    );
  });

  test('an older edit does not overwrite a newer one', async () => {
    const { path } = await postAs('member');
    await studio.member.patch(path, { text: 'Newer' });
    const comment = await studio.member.patch(path, {
      text: 'Older',
      updatedAt: getTimestamp(-5),
    });
    expect(comment.text).toBe('Newer');
  });
});

describe('resolving', () => {
  test('an older resolve does not undo a newer reopen', async () => {
    const { path } = await postAs('member');
    await studio.admin.patch(path, { resolved: false });
    const comment = await studio.member.patch(path, {
      resolved: true,
      updatedAt: getTimestamp(-5),
    });
    expect(comment.resolved).toBe(false);
  });

  test('a repeat from a device with a fast clock does not undo a reopen', async () => {
    const { path } = await postAs('member');
    const request = {
      resolved: true,
      editId: randomUUID(),
      updatedAt: getTimestamp(60),
    };
    await studio.member.patch(path, request);
    await studio.admin.patch(path, { resolved: false });
    expect((await studio.member.patch(path, request)).resolved).toBe(false);
  });

  test('refuses to resolve a reply', async () => {
    const root = await postAs('member');
    const { path } = await postAs('member', { parentId: root.id });
    expect(
      (await studio.member.send('PATCH', path, { resolved: true })).status,
    ).toBe(400);
  });
});

describe('deleting', () => {
  test("the thread's author cannot delete someone else's reply", async () => {
    const root = await postAs('member');
    const { path } = await postAs('reviewer', { parentId: root.id });
    expect((await studio.member.send('DELETE', path)).status).toBe(403);
  });

  test('a root loses its content and keeps its time and replies', async () => {
    const root = await postAs('reviewer', {
      timecodeMs: 500,
      annotation: ARROW_DRAWING,
    });
    await postAs('member', { parentId: root.id, text: 'Agreed' });
    await studio.reviewer.delete(root.path);
    expect(await listComments(studio.member, asset)).toMatchObject([
      { id: root.id, text: '', annotation: null, timecodeMs: 500 },
      { text: 'Agreed' },
    ]);
  });

  test('an erased root is removed with its last reply', async () => {
    const root = await postAs('reviewer');
    const reply = await postAs('member', { parentId: root.id });
    await studio.reviewer.delete(root.path);
    await studio.member.delete(reply.path);
    expect(await listComments(studio.member, asset)).toEqual([]);
  });

  test('the change feed reports the removal', async () => {
    const { id, path } = await postAs('member');
    const feedPath = `/projects/${studio.project.id}/changes`;
    const { cursor } = await studio.reviewer.get(feedPath);
    await studio.member.delete(path);
    const { removed } = await studio.reviewer.get(
      `${feedPath}?cursor=${encodeURIComponent(cursor)}`,
    );
    expect(removed).toEqual([{ type: 'comments', id }]);
  });
});

test('an edit dated before any timestamp that PostgreSQL stores is applied', async () => {
  const { path } = await postAs('member');
  const edit = { text: 'Changed', updatedAt: '0000-01-01T00:00:00Z' };
  expect((await studio.member.patch(path, edit)).text).toBe('Changed');
});
