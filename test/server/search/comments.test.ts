import { expect, test } from 'vitest';
import { postComment } from '../../support/comments';
import { createItemClient } from '../../support/itemSteps';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { createUser, seedAsset, seedVisitor } from '../../support/studio';
import { seedVersion } from '../../support/versions';

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const studio = setUpStudio(server);

const search = async (query, actor = studio.admin) =>
  (await actor.get(`/search?${new URLSearchParams(query)}`)).items;
const searchTexts = async (q, actor?) =>
  (await search({ q, type: 'comment' }, actor)).map(item => item.text);

test('finds a comment by its words in any order, case and accents', async () => {
  const asset = await seedAsset(studio);
  await postComment(studio.admin, asset, { text: 'The café LOGO is late' });
  await postComment(studio.admin, asset, { text: 'The logo is fine' });
  expect(await searchTexts('logo cafe')).toEqual(['The café LOGO is late']);
});

test('with includeComments, comments follow the names', async () => {
  const asset = await seedAsset(studio, { name: 'End logo.mov' });
  await postComment(studio.admin, asset, { text: 'logo' });
  expect(await search({ q: 'logo', includeComments: true })).toMatchObject([
    { type: 'asset' },
    { type: 'comment' },
  ]);
});

test("a reply on an older version has that version and its thread's time", async () => {
  const asset = await seedAsset(studio);
  const root = await postComment(studio.admin, asset, { timecodeMs: 12_000 });
  await postComment(studio.member, asset, { text: 'Fixed', parentId: root.id });
  await seedVersion(studio, asset);
  expect(await search({ q: 'fixed', type: 'comment' })).toMatchObject([
    {
      assetId: asset.id,
      versionId: asset.versionId,
      olderVersionNumber: 1,
      timecodeMs: 12_000,
      authorName: 'Mika Kim',
      path: ['Alpine spot'],
    },
  ]);
});

test('each viewer finds only the audiences that they can read', async () => {
  const asset = await seedAsset(studio);
  await postComment(studio.admin, asset, { text: 'logo, project' });
  await postComment(studio.admin, asset, {
    text: 'logo, team',
    audience: 'team',
  });
  await postComment(await seedVisitor(studio, [asset]), asset, {
    text: 'logo, share',
  });
  expect(await searchTexts('logo', studio.member)).toHaveLength(3);
  expect(await searchTexts('logo', studio.reviewer)).toEqual(['logo, project']);
  expect(await searchTexts('logo', await createUser(server))).toEqual([]);
});

test('an edited comment is found by its new text only', async () => {
  const { id } = await postComment(studio.admin, await seedAsset(studio), {
    text: 'Warmer',
  });
  await studio.admin.patch(`/comments/${id}`, {
    text: 'Cooler',
    updatedAt: new Date(),
  });
  expect(await searchTexts('warmer')).toEqual([]);
  expect(await searchTexts('cooler')).toEqual(['Cooler']);
});

test.each([
  ['comment', ({ comment }) => studio.admin.delete(`/comments/${comment.id}`)],
  [
    'version',
    ({ asset }) => studio.admin.delete(`/versions/${asset.versionId}`),
  ],
  ['asset', ({ asset }) => createItemClient(studio).delete([asset])],
])(
  'deleting the %s hides a comment that has a reply',
  async (_noun, deleteTarget) => {
    const asset = await seedAsset(studio);
    const comment = await postComment(studio.admin, asset, { text: 'Budget' });
    await postComment(studio.member, asset, { parentId: comment.id });
    await seedVersion(studio, asset);
    await deleteTarget({ asset, comment });
    expect(await searchTexts('budget')).toEqual([]);
  },
);
