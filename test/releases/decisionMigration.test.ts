import { readFileSync } from 'node:fs';
import { sortBy } from 'es-toolkit';
import { beforeAll, expect, test } from 'vitest';
import { ApiActor } from '../../dev/apiActor';
import { activities } from '../../server/src/features/activity/tables';
import { members } from '../../server/src/features/workspaces/tables';
import { TEST_PASSWORD } from '../support/studio';
import { FIXTURES_DIRECTORY, startReleaseServer } from './releaseServer';

const VERSION = '1.0.0-f34e0d1';
const release = JSON.parse(
  readFileSync(`${FIXTURES_DIRECTORY}/${VERSION}/release.json`, 'utf8'),
);
const [asset] = release.records.assets;

// In the fixture the reviewer approved and commented, and then a guest requested changes.
const REVIEWER_DECISIONS_SQL = `
  insert into decisions (project_id, asset_id, version_id, author_user_id, revision, status, withdrawn, created_at)
  select project_id, asset_id, version_id, author_user_id, revision, later.status, later.withdrawn, created_at + later.delay
  from decisions, (values
    ('rejected', false, interval '1 s'), ('rejected', false, interval '2 s'), ('approved', true, interval '3 s')
  ) as later(status, withdrawn, delay)
  where share_id is null;`;
const UNDELIVERED_ACTIVITY_SQL = `
  insert into activities (project_id, author_visit_id, activity, created_at)
  select project_id, author_visit_id, jsonb_build_object('type', 'status', 'status', status, 'assetIds', array[asset_id]), created_at
  from decisions where share_id is not null;`;
// An edit of the reviewer's comment mentioned the member, and removed its mention of the admin.
const EDITED_MENTIONS_SQL = `
  update comments set edited_at = created_at, mentioned_user_ids = array(select user_id from members where role = 'member')
  where annotation is not null;
  insert into notifications (user_id, project_id, required_permission, type, action, author_user_id, asset_ids, comment_id, count, in_app, push, created_at, updated_at)
  select mentioned_user_ids[1], project_id, 'view', 'mention', 'mention', author_user_id, array[asset_id], id, 1, true, true, created_at, created_at
  from comments where edited_at is not null;
  update notifications set type = 'mention', action = 'mention'
  where user_id in (select user_id from members where role = 'admin')
    and comment_id in (select id from comments where edited_at is not null);`;

let server;
const actorsByRole = {};

beforeAll(async () => {
  const started = await startReleaseServer(
    VERSION,
    REVIEWER_DECISIONS_SQL + UNDELIVERED_ACTIVITY_SQL + EDITED_MENTIONS_SQL,
  );
  server = started.server;
  for (const { role, email } of await server.db.select().from(members)) {
    const { accessToken } = await server.anonymous.post('/auth/login', {
      email,
      password: TEST_PASSWORD,
    });
    actorsByRole[role] = new ApiActor(server.url, accessToken);
  }
  return started.stopServer;
});

async function listInboxActions(role, isListed) {
  const { items } = await actorsByRole[role].get('/notifications');
  return items.filter(isListed).map(({ action }) => action);
}

const isGuestDecision = item => item.type === 'status' && item.authorIsGuest;
const isEditedComment = item => item.excerpt?.startsWith('Hold this longer');

test("only a person's last decision that was not undone stands", async () => {
  const { decisions } = await actorsByRole.reviewer.get(
    `/projects/${asset.projectId}/changes`,
  );
  expect(sortBy(decisions, ['createdAt'])).toMatchObject([
    { status: 'approved', state: 'replaced' },
    { status: 'rejected', state: 'replaced' },
    { status: 'rejected', state: 'standing' },
  ]);
});

test.each([
  ['reviewer', []],
  ['member', ['rejected']],
])(
  "a guest's decision leaves the Inbox of a %s with %j",
  async (role, expected) => {
    expect(await listInboxActions(role, isGuestDecision)).toEqual(expected);
  },
);

test("a guest's undelivered decision gets its share", async () => {
  expect(await server.db.select().from(activities)).toMatchObject([
    { activity: { shareId: release.share.id } },
  ]);
});

test('a mention that was edited in has one Inbox item', async () => {
  expect(await listInboxActions('member', isEditedComment)).toEqual([
    'mention',
  ]);
});

test('a mention that was edited out becomes a comment', async () => {
  expect(await listInboxActions('admin', isEditedComment)).toEqual(['comment']);
});
