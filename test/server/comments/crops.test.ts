import { beforeAll, expect, test } from 'vitest';
import { listComments, postComment, sendComment } from '../../support/comments';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { seedAsset, seedVisitor } from '../../support/studio';

const CROP = { aspectRatio: 16 / 9, position: 0.25 };

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const studio = setUpStudio(server, beforeAll);

test("a guest's crop reaches the team unchanged", async () => {
  const asset = await seedAsset(studio);
  await postComment(await seedVisitor(studio, [asset]), asset, { crop: CROP });
  expect(await listComments(studio.member, asset)).toMatchObject([
    { crop: CROP },
  ]);
});

test.each([{ aspectRatio: 0 }, { position: 1.5 }])(
  'a crop with %o is refused',
  async fields => {
    const response = await sendComment(studio.member, await seedAsset(studio), {
      crop: { ...CROP, ...fields },
    });
    expect(response.status).toBe(400);
  },
);

test('a crop on sound is refused', async () => {
  const asset = await seedAsset(studio, { media: { kind: 'audio' } });
  const { body } = await sendComment(studio.member, asset, { crop: CROP });
  expect(body.message).toBe('Only a video or an image can have a frame guide.');
});
