import { PREVIEW_ERRORS } from '../../../server/src/media/previewErrors';
import { PHONE, TABLET } from '../../support/chromium';
import { listComments } from '../../support/comments';
import { createClip, createStill } from '../../support/mediaFixtures';
import { seedAsset } from '../../support/studio';
import { getMemberId } from '../../support/teamSteps';
import { getPointIn } from '../../support/touch';
import { openComments } from '../comments/commentPage';
import { expect, test } from '../support/fixtures';
import { dropTimers } from '../support/transientTexts';
import {
  controlPlayer,
  createCommentLink,
  getPlayerPath,
  uploadAsset,
} from './playerPage';

const SETTLE_DELAY_MS = 400;

test('deciding and rating', async ({ studio, openApp }) => {
  const { admin, member, reviewer } = studio;
  const assets = [];
  for (const name of ['A.mp4', 'B.mp4', 'C.mp4']) {
    assets.push(await seedAsset(studio, { name }));
  }
  const [first, second] = assets;
  await reviewer.patch(`/assets/${first.id}`, {
    status: 'rejected',
    updatedAt: new Date().toISOString(),
  });
  const player = await controlPlayer(
    await openApp(member, getPlayerPath(first)),
  );
  const { page, getButton } = player;

  await test.step('dragging the panel by Approve with a mouse does not approve', async () => {
    const { x, y } = await player.getGesturePoint(getButton('Approve'));
    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.mouse.move(x, y + 150, { steps: 8 });
    await page.mouse.up();
    await expect(page.getByRole('tabpanel')).toBeHidden();
    await getButton('Show panel').tap();
    await expect
      .poll(async () => (await getPointIn(getButton('Approve'))).y)
      .toBeCloseTo(y, 0);
    await expect(getButton('Status: Rejected')).toBeVisible();
  });

  await test.step("one tap approves, and someone else's rejection stays in view", async () => {
    await getButton('Approve').tap();
    await expect(
      getButton('Status: Approved, but changes are requested'),
    ).toBeVisible();
    await expect(
      getButton(
        'Decisions: Approved, but changes are requested, Alex Lund requested changes',
      ),
    ).toBeVisible();
    await expect(page.getByText('1 of 3')).toBeVisible();
  });

  await test.step('the decisions stay in view on a phone on its side', async () => {
    await page.setViewportSize({ width: 844, height: 390 });
    await expect(page.getByRole('tablist')).toBeHidden();
    await expect(
      page.getByText('Alex Lund requested changes').filter({ visible: true }),
    ).toBeVisible();
    await page.setViewportSize({ width: 360, height: 740 });
    await expect(page.getByRole('tablist')).toBeVisible();
  });

  await test.step('on a narrow bar the stars open a sheet', async () => {
    await getButton('Rating: No rating').tap();
    await page.getByRole('radio', { name: '2 stars' }).tap();
    await expect(getButton('Rating: 2 stars')).toBeVisible();
  });

  await test.step('with the option on, each asset takes one tap', async () => {
    await player.toggleDisplaySwitch('Next after rating or deciding');
    const star = page.getByRole('radio', { name: '4 stars' });
    expect((await star.boundingBox()).width).toBeGreaterThanOrEqual(44);
    await star.tap();
    await expect(page.getByText('2 of 3')).toBeVisible();
    await getButton('Approve').tap();
    await expect(page.getByText('3 of 3')).toBeVisible();
    await expect
      .poll(() =>
        Promise.all(
          [first, second].map(({ id }) => admin.get(`/assets/${id}`)),
        ),
      )
      .toMatchObject([
        { status: 'approved', rating: 4 },
        { status: 'approved', rating: 0 },
      ]);
  });
});

test('a double tap on Approve does not approve the next asset', async ({
  studio,
  openApp,
}) => {
  const firstAsset = await seedAsset(studio, { name: 'A.mp4' });
  const nextAsset = await seedAsset(studio, { name: 'B.mp4' });
  const view = await openComments(openApp, studio.reviewer, firstAsset);
  const { page } = view;
  await view.toggleDisplaySwitch('Next after rating or deciding');
  await dropTimers(page, SETTLE_DELAY_MS);
  await view.getButton('Approve').tap();
  await expect(page.getByText('2 of 2')).toBeVisible();
  await view.getButton('Approve').tap({ force: true });

  // Edits are sent in order, so an approval would arrive before this comment.
  await view.sendText('Seen');
  await expect
    .poll(() => listComments(studio.admin, nextAsset))
    .toHaveLength(1);
  expect((await studio.admin.get(`/assets/${nextAsset.id}`)).status).toBe(
    'none',
  );
});

test('layouts', async ({ studio, openApp }) => {
  const clip = await uploadAsset(
    studio,
    await createClip({ width: 90, height: 160 }),
  );
  const player = await controlPlayer(
    await openApp(studio.member, getPlayerPath(clip)),
  );
  const { page, touch, getButton, video } = player;
  const getPictureHeight = async () =>
    (await player.picture.boundingBox()).height;
  await player.waitForSource(/360p/);
  const firstVideo = await video.elementHandle();
  const startHeight = await getPictureHeight();

  await test.step('dragging the panel down gives the picture room', async () => {
    const { x, y } = await player.getGesturePoint(
      page.getByRole('tab', { name: 'Info' }),
    );
    await touch.drag({ x, y }, { x, y: y + 150 });
    await expect(page.getByRole('tabpanel')).toBeHidden();
    await expect.poll(getPictureHeight).toBeGreaterThan(startHeight + 180);
  });

  await test.step('a tab brings the panel back, and Info has the details', async () => {
    await page.getByRole('tab', { name: 'Info' }).tap();
    await expect.poll(getPictureHeight).toBeCloseTo(startHeight, 0);
    await expect(page.getByRole('tabpanel')).toHaveText(
      /90 × 160.*25 frames.*25 fps.*H\.264.*Jo Ortiz.*Alpine spot/,
    );
  });

  await test.step('the picture stays visible above a keyboard', async () => {
    await page.getByRole('textbox').tap();
    await page.setViewportSize({ width: 390, height: 460 });
    await expect(page.getByRole('tablist')).toBeHidden();
    await expect(page.getByRole('textbox')).toBeInViewport({ ratio: 1 });
    await expect.poll(getPictureHeight).toBeGreaterThan(150);
    await expect(player.picture).toBeInViewport({ ratio: 0.99 });
  });

  await test.step('on its side, a phone gives the picture the whole screen', async () => {
    await page.setViewportSize({ width: 844, height: 390 });
    await expect.poll(getPictureHeight).toBeCloseTo(390, 0);
    await expect(getButton('Approve')).toBeVisible();
    await player.stage.tap();
    await expect(getButton('Play')).toBeHidden();
  });

  await test.step('so does Full screen', async () => {
    await page.setViewportSize(TABLET.viewport);
    await expect(page.getByRole('tablist')).toBeVisible();
    await getButton('Full screen').tap();
    await expect.poll(getPictureHeight).toBeCloseTo(TABLET.viewport.height, 0);
    await getButton('Exit full screen').tap();
    await expect(page.getByRole('tablist')).toBeVisible();
  });

  expect(
    await firstVideo.evaluate(element => element.isConnected),
    'the first video element is still mounted',
  ).toBe(true);
});

test('assets with no preview', async ({ studio, openApp }) => {
  const processing = await seedAsset(studio, {
    name: 'A.mov',
    media: { processing: true },
  });
  await seedAsset(studio, {
    name: 'B.mov',
    media: { previewError: PREVIEW_ERRORS.incomplete },
  });
  const notes = await uploadAsset(
    studio,
    Buffer.from('Call at nine.'),
    'C.txt',
  );
  const player = await controlPlayer(
    await openApp(studio.member, getPlayerPath(processing), PHONE),
  );
  const { page, stage } = player;

  await expect(stage.getByText('Preparing a preview')).toBeInViewport();
  await player.swipeStage('next');
  await expect(page.getByText('2 of 3')).toBeVisible();
  await expect(stage.getByText(PREVIEW_ERRORS.incomplete)).toBeInViewport();

  await test.step('another kind of file can be exported', async () => {
    await player.swipeStage('next');
    await expect(page.getByText('3 of 3')).toBeVisible();
    await expect
      .poll(async () => (await getPointIn(player.getButton('Export'))).x)
      .toBeCloseTo(PHONE.viewport.width / 2, 0);
    const download = page.waitForEvent('download');
    await player.getButton('Export').tap();
    expect((await download).suggestedFilename()).toBe('C.txt');
  });

  await test.step('an asset deleted meanwhile says so', async () => {
    await studio.admin.post(`/projects/${notes.projectId}/items/delete`, {
      items: [{ type: 'asset', id: notes.id }],
    });
    await expect(stage.getByText('This asset is no longer here')).toBeVisible();
  });
});

test('the Player says so when access to the project is lost', async ({
  studio,
  openApp,
}) => {
  const { admin, reviewer, project } = studio;
  const page = await openApp(reviewer, getPlayerPath(await seedAsset(studio)));
  const stage = page.getByTestId('stage');
  await expect(stage).toBeVisible();
  await admin.delete(
    `/projects/${project.id}/reviewers/${await getMemberId(studio, reviewer)}`,
  );
  await expect(stage.getByText('This asset is no longer here')).toBeVisible();
});

test('a linked comment opens its own version', async ({ studio, openApp }) => {
  const stillPath = await createStill();
  const asset = await uploadAsset(studio, stillPath);
  const path = await createCommentLink(studio, asset, { text: 'Too warm' });
  await uploadAsset(studio, stillPath, undefined, asset.id);

  const page = await openApp(studio.member, path);
  await expect(page.getByText(/\bv1\b/).first()).toBeVisible();
  await expect(page.getByText('Too warm')).toBeVisible();

  await test.step('which stays when the comment is deleted', async () => {
    const [comment] = await listComments(studio.admin, asset);
    await studio.admin.delete(`/comments/${comment.id}`);
    await expect(page.getByText('Too warm')).toBeHidden();
    await expect(page.getByText('v1', { exact: true })).toBeVisible();
  });
});
