import { sql } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, test } from 'vitest';
import { COMMENT_PAGE_SIZE } from '../../../server/src/features/comments/readComments';
import { MAX_LISTED_VISITS } from '../../../server/src/features/shares/recipients';
import { SHARE_PAGE_SIZE } from '../../../server/src/features/shares/shareRows';
import { seedComments } from '../../support/comments';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { seedShares } from '../../support/shareSteps';
import { createEmail, seedAsset, seedVisitor } from '../../support/studio';

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const studio = setUpStudio(server);
let asset;

beforeEach(async () => {
  asset = await seedAsset(studio);
});

async function readPages(path: string) {
  const pages = [await studio.admin.get(path)];
  while (pages.at(-1).nextCursor) {
    pages.push(
      await studio.admin.get(`${path}?cursor=${pages.at(-1).nextCursor}`),
    );
  }
  return pages.map(page => page.items);
}

test('the pages of comments hold each comment once', async () => {
  const ids = [
    ...(await seedComments(studio, asset, COMMENT_PAGE_SIZE)),
    ...(await seedComments(studio, asset, 1)),
  ];
  const pages = await readPages(`/assets/${asset.id}/comments`);
  expect(pages.map(page => page.length)).toEqual([COMMENT_PAGE_SIZE, 1]);
  expect(
    pages
      .flat()
      .map(({ id }) => id)
      .sort(),
  ).toEqual(ids.sort());
});

test.each(['/shares', '/received-shares'])(
  'the pages of %s hold each share once',
  async path => {
    const rows = await seedShares(
      studio,
      range(SHARE_PAGE_SIZE + 1).map(() => ({
        invitees: [studio.admin.email],
      })),
    );
    const pages = await readPages(path);
    expect(pages.map(page => page.length)).toEqual([SHARE_PAGE_SIZE, 1]);
    expect(
      pages
        .flat()
        .map(({ token }) => token)
        .sort(),
    ).toEqual(rows.map(({ token }) => token).sort());
  },
);

test("later guests with no name do not displace a share's named guest", async () => {
  const { shareId } = await seedVisitor(studio, [asset]);
  await server.db.execute(sql`
    insert into share_visits (share_id, gate_version, created_at)
    select ${shareId}, 1, now() from generate_series(1, ${MAX_LISTED_VISITS}::int)`);
  const { recipients } = await studio.admin.get(`/shares/${shareId}`);
  expect(recipients).toHaveLength(MAX_LISTED_VISITS);
  expect(recipients[0].authorName).toBe('Rae');
});

describe('a list that devices hold whole has a limit', () => {
  test('members', async () => {
    const { admin, workspace } = studio;
    await server.db.execute(sql`
      insert into members (workspace_id, email, role, invited_at)
      select ${workspace.id}, number || '@example.com', 'member', now() from generate_series(4, 2000) as number`);
    await expect(
      admin.post(`/workspaces/${workspace.id}/members`, {
        emails: [createEmail()],
        role: 'member',
      }),
    ).rejects.toThrow('A workspace can have up to 2,000 members.');
  });

  test('projects', async () => {
    const { admin, workspace } = studio;
    await server.db.execute(sql`
      insert into projects (workspace_id, name, search_key, root_folder_id, revision, created_at, updated_at)
      select ${workspace.id}, 'Spot', 'spot', gen_random_uuid(), 0, now(), now() from generate_series(2, 10000)`);
    await expect(
      admin.post('/projects', { workspaceId: workspace.id, name: 'Spot' }),
    ).rejects.toThrow('A workspace can have up to 10,000 projects.');
  });

  test('workspaces', async () => {
    const createWorkspace = () =>
      studio.admin.post('/workspaces', { name: 'South Studio' });
    for (let count = 1; count < 100; count += 1) {
      await createWorkspace();
    }
    await expect(createWorkspace()).rejects.toThrow(
      'An account can have up to 100 workspaces.',
    );
  });

  test('versions', async () => {
    await server.db.execute(sql`
      insert into versions (asset_id, media_id, number, created_at)
      select asset_id, media_id, generate_series(2, 1000), now() from versions where asset_id = ${asset.id}`);
    await expect(
      studio.admin.post('/uploads', {
        folderId: asset.folderId,
        assetId: asset.id,
        name: 'Cut.mov',
        sizeBytes: 1,
      }),
    ).rejects.toThrow('A file can have up to 1,000 versions.');
  });
});
