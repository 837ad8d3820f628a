import { readdirSync, readFileSync } from 'node:fs';
import { eq, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { assets } from '../../../server/src/features/assets/tables';
import { fieldDefinitions } from '../../../server/src/features/fields/tables';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { seedAsset } from '../../support/studio';

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const studio = setUpStudio(server);

const search = (query, actor = studio.admin) =>
  actor.get(`/search?${new URLSearchParams(query)}`);
const searchNames = async (query, actor?) =>
  (await search(query, actor)).items.map(item => item.name);

async function seedNames(...names) {
  for (const name of names) {
    await seedAsset(studio, { name });
  }
}

async function seedNumberedCopies(prefix, count) {
  const { id } = await seedAsset(studio);
  await server.db.execute(sql`
    insert into assets (project_id, folder_id, version_id, name, name_key, search_key, revision, created_at, updated_at)
    select project_id, folder_id, version_id, copy_name, copy_name, copy_name, revision, created_at, updated_at
    from assets, (select ${prefix}::text || generate_series(1, ${count}::int) as copy_name) as copies where id = ${id}`);
}

test.each([
  ['sunrise RIDGE', 'Ridge sunrise.mov'],
  ['cafe', 'Café scene.mov'],
  ['закат', 'ЗАКАТ.mov'],
  ['東京', '夜の東京.mov'],
  ['どろーん', 'ドローン撮影.mov'],
  ['サクラ', 'さくら.mov'],
  ['100%', '100% crop.jpg'],
  ['a_c', 'A_C004.mov'],
  ['\\', 'Back\\slash.mov'],
])('%s finds only %s', async (q, expected) => {
  await seedNames(expected, 'abc 1000.mov');
  expect(await searchNames({ q })).toEqual([expected]);
});

test('the migration folds the katakana of stored search keys', async () => {
  const { id } = await seedAsset(studio, { name: 'ドローン.mov' });
  await server.db
    .update(assets)
    .set({ searchKey: 'ドローン.mov', fieldSearchKey: 'ヴァイオリン' })
    .where(eq(assets.id, id));
  const fileName = readdirSync('server/migrations').find(name =>
    name.endsWith('_fold_kana.sql'),
  );
  await server.db.execute(
    readFileSync(`server/migrations/${fileName}`, 'utf8'),
  );
  expect(await searchNames({ q: 'どろーん ゔぁいおりん' })).toEqual([
    'ドローン.mov',
  ]);
});

test('words can be spread over the name, a tag and a text field', async () => {
  const [field] = await server.db
    .insert(fieldDefinitions)
    .values({
      workspaceId: studio.workspace.id,
      name: 'Notes',
      type: 'text',
      order: 0,
    })
    .returning();
  const asset = await seedAsset(studio, { name: 'Lake.mov' });
  await studio.admin.patch(`/assets/${asset.id}`, {
    addTags: ['aerial', 'hero'],
    custom: { [field.id]: 'Needs grading' },
    updatedAt: new Date(),
  });
  expect((await search({ q: 'grading #aerial lake' })).items).toMatchObject([
    { id: asset.id, matchedValues: ['aerial', 'Needs grading'] },
  ]);
});

test('a result carries its path', async () => {
  const footage = await studio.admin.post('/folders', {
    parentId: studio.project.rootFolderId,
    name: 'Footage',
  });
  const day = await studio.admin.post('/folders', {
    parentId: footage.id,
    name: 'Dusk day',
  });
  await seedAsset(studio, { name: 'Dusk pan.mov', folderId: day.id });
  expect((await search({ q: 'dusk' })).items.map(item => item.path)).toEqual([
    ['Alpine spot', 'Footage'],
    ['Alpine spot', 'Footage', 'Dusk day'],
  ]);
});

test('the type filter keeps one kind of item', async () => {
  await seedNames('Alpine.mov');
  expect(await searchNames({ q: 'alpine', type: 'project' })).toEqual([
    'Alpine spot',
  ]);
});

test('whole names rank first, then prefixes in natural order, word starts and the rest', async () => {
  await seedNames(
    'Mistake.mov',
    'Best take.mov',
    'Take 10.mov',
    'Take 2.mov',
    'Take.mov',
  );
  expect(await searchNames({ q: 'take' })).toEqual([
    'Take.mov',
    'Take 2.mov',
    'Take 10.mov',
    'Best take.mov',
    'Mistake.mov',
  ]);
});

test('pages cover every match once', async () => {
  await seedNumberedCopies('shot ', 50);
  const first = await search({ q: 'shot' });
  const second = await search({ q: 'shot', offset: first.nextOffset });
  expect(
    new Set([...first.items, ...second.items].map(item => item.id)).size,
  ).toBe(50);
  expect(second.nextOffset).toBeNull();
});

test('an exact name is found among more matches than are ranked', async () => {
  await seedNumberedCopies('a wide shot ', 600);
  await seedNames('Shot.mov');
  const page = await search({ q: 'shot' });
  expect(page.isTruncated).toBe(true);
  expect(page.items[0].name).toBe('Shot.mov');
});

test("a folder's exact name is found among more matches than are ranked", async () => {
  const { admin, project } = studio;
  await server.db.execute(sql`
    insert into folders (project_id, parent_id, path, name, name_key, search_key, revision, created_at)
    select ${project.id}, ${project.rootFolderId}, array[${project.rootFolderId}::uuid], name, name, name, 1, now()
    from (select 'day ' || generate_series(1, 600) || ' selects' as name) as names`);
  await admin.post('/folders', {
    parentId: project.rootFolderId,
    name: 'Selects',
  });
  expect((await searchNames({ q: 'selects' }))[0]).toBe('Selects');
});

test('a reviewer finds nothing in a project they were not added to', async () => {
  const project = await studio.admin.post('/projects', {
    workspaceId: studio.workspace.id,
    name: 'Secret launch',
  });
  await seedAsset({ ...studio, project }, { name: 'Secret.mov' });
  expect(await searchNames({ q: 'secret' })).toHaveLength(2);
  expect(
    await searchNames({ q: 'secret', projectId: project.id }, studio.reviewer),
  ).toEqual([]);
});

test('a deleted asset is not found', async () => {
  const asset = await seedAsset(studio, { name: 'Gone.mov' });
  await server.db
    .update(assets)
    .set({ deleted: true })
    .where(eq(assets.id, asset.id));
  expect(await searchNames({ q: 'gone' })).toEqual([]);
});
