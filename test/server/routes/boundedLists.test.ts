import { eq, sql } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  MAX_COMMENT_LENGTH,
  MAX_EXPORTED_COMMENTS,
} from '../../../domain/limits';
import { SHARE_PAGE_SIZE } from '../../../domain/schemas/shares';
import { COMMENT_PAGE_SIZE } from '../../../server/src/features/comments/readComments';
import { comments } from '../../../server/src/features/comments/tables';
import { MAX_LISTED_VISITS } from '../../../server/src/features/shares/recipients';
import { MAX_PAGE_BYTES } from '../../../server/src/platform/pagination';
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

describe('a page ends early at its size limit', () => {
  const fittingCount = MAX_PAGE_BYTES / MAX_COMMENT_LENGTH;

  beforeEach(async () => {
    await seedComments(studio, asset, fittingCount + 1);
    await server.db
      .update(comments)
      .set({ text: 'n'.repeat(MAX_COMMENT_LENGTH) })
      .where(eq(comments.assetId, asset.id));
  });

  test("for an asset's comments", async () => {
    const pages = await readPages(`/assets/${asset.id}/comments`);
    expect(pages.map(page => page.length)).toEqual([fittingCount, 1]);
  });

  test("for a project's changes", async () => {
    const path = `/projects/${studio.project.id}/changes`;
    const firstPage = await studio.admin.get(path);
    const secondPage = await studio.admin.get(
      `${path}?cursor=${firstPage.cursor}`,
    );
    expect([firstPage, secondPage]).toMatchObject([
      { comments: { length: fittingCount }, hasMore: true },
      { comments: { length: 1 }, hasMore: false },
    ]);
  });
});

test('an export of too many comments is refused before it gets a link', async () => {
  await seedComments(studio, asset, 1);
  await server.db.execute(sql`
    insert into comments (id, project_id, asset_id, version_id, audience, text, revision, created_at)
    select gen_random_uuid(), project_id, asset_id, version_id, audience, text, revision, created_at
    from comments, generate_series(1, ${MAX_EXPORTED_COMMENTS}::int) where asset_id = ${asset.id}`);
  await expect(
    studio.admin.post(`/projects/${studio.project.id}/notes-link`, {
      items: [{ type: 'asset', id: asset.id }],
    }),
  ).rejects.toThrow('An export can have up to 50,000 comments.');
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
