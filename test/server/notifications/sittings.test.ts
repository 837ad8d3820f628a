import { range } from 'es-toolkit';
import { beforeEach, describe, expect, test } from 'vitest';
import { postComment } from '../../support/comments';
import { runQueuedJobs } from '../../support/runQueuedJobs';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { seedAsset } from '../../support/studio';
import { seedVersion } from '../../support/versions';
import { notifications } from '../../../server/src/features/notifications/tables';
import { MINUTE_MS } from './deliverySteps';

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const studio = setUpStudio(server);
let asset;

beforeEach(async () => {
  asset = await seedAsset(studio);
});

const postNote = (fields = {}) => postComment(studio.member, asset, fields);

async function readInbox(query = '', user = studio.admin) {
  await runQueuedJobs(server, 'deliver_activities');
  return (await user.get(`/notifications?${query}`)).items;
}

const countUnread = async () =>
  (await studio.admin.get('/notifications/unread-count')).count;

describe("one author's comments on one version", () => {
  test('are one unread item, which shows the latest', async () => {
    for (const index of range(16)) {
      await postNote({ text: `Note ${index + 1}` });
    }
    expect(await readInbox()).toMatchObject([
      { commentCount: 16, excerpt: 'Note 16' },
    ]);
    expect(await countUnread()).toBe(1);
  });

  test('count only those that the reader may see', async () => {
    await postNote({ text: 'For everyone' });
    await postNote({ audience: 'team' });
    expect(await readInbox('', studio.reviewer)).toMatchObject([
      { commentCount: 1, excerpt: 'For everyone' },
    ]);
  });

  test('stay read, and show an earlier one, once the latest is deleted', async () => {
    await postNote({ text: 'First' });
    const latest = await postNote();
    const [item] = await readInbox();
    await studio.admin.post(`/notifications/${item.id}/read`);
    await studio.member.delete(`/comments/${latest.id}`);
    expect(await readInbox()).toMatchObject([
      { commentCount: 1, excerpt: 'First', read: true },
    ]);
  });

  test('are unread again after another', async () => {
    await postNote();
    await readInbox();
    await studio.admin.post('/notifications/read');
    await postNote();
    expect(await readInbox()).toMatchObject([{ commentCount: 2, read: false }]);
  });
});

describe('a second comment gets its own item if it', () => {
  const CASES = {
    'has another author': () => postComment(studio.reviewer, asset),
    'is on another version': () =>
      seedVersion(studio, asset).then(() => postNote()),
    'mentions the reader': () =>
      postNote({ mentionedUserIds: [studio.admin.id] }),
    'follows a pause of over 30 minutes': async () => {
      await readInbox();
      await server.db
        .update(notifications)
        .set({ updatedAt: new Date(Date.now() - 31 * MINUTE_MS) });
      await postNote();
    },
  };

  test.each(Object.entries(CASES))('%s', async (_, postSecond) => {
    await postNote();
    await postSecond();
    expect(await readInbox()).toHaveLength(2);
  });
});

describe('the Inbox filters', () => {
  const listExcerpts = async query =>
    (await readInbox(query)).map(item => item.excerpt);

  async function postInOtherProject() {
    const project = await studio.admin.post('/projects', {
      workspaceId: studio.workspace.id,
      name: 'Showreel',
    });
    await postComment(studio.member, await seedAsset({ ...studio, project }), {
      text: 'Elsewhere',
    });
    return project;
  }

  test('by mentions', async () => {
    await postNote({ text: 'Mention', mentionedUserIds: [studio.admin.id] });
    await postNote();
    expect(await listExcerpts('type=mention')).toEqual(['Mention']);
  });

  test('by project', async () => {
    await postNote();
    const { id } = await postInOtherProject();
    expect(await listExcerpts(`projectId=${id}`)).toEqual(['Elsewhere']);
  });

  test('by unread, after one project is marked as read', async () => {
    await postNote();
    await postInOtherProject();
    await readInbox();
    await studio.admin.post(`/notifications/read?projectId=${asset.projectId}`);
    expect(await listExcerpts('state=unread')).toEqual(['Elsewhere']);
  });
});
