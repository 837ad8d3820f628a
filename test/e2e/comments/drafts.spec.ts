import { readFile } from 'node:fs/promises';
import { postComment } from '../../support/comments';
import { createStill } from '../../support/mediaFixtures';
import { seedAsset } from '../../support/studio';
import { doubleTapControl } from '../../support/touch';
import { expect, test } from '../support/fixtures';
import { restartApp } from '../support/reviewSteps';
import { seedStill } from '../support/sharedMedia';
import { createTextFile, openComments } from './commentPage';

test('a comment with a drawing and attachments made offline survives a restart and is sent once', async ({
  studio,
  openApp,
}) => {
  const stillPath = await createStill();
  const view = await openComments(
    openApp,
    studio.reviewer,
    await seedStill(studio),
  );
  const { page } = view;
  await expect(page.getByText('No comments yet')).toBeVisible();
  // Only the API is cut, since a phone has its code with it.
  const isApiUrl = url =>
    url.protocol === 'http:' && !url.pathname.startsWith('/app');
  await page.route(isApiUrl, route => route.abort());

  await view.getButton('Draw').tap();
  await expect(view.getButton('Save')).toBeVisible();
  await view.tracePicture([0.3, 0.4], [0.6, 0.6]);
  await view.getButton('Save').tap();
  await view.attachFiles([
    stillPath,
    await createTextFile('Grading notes.txt'),
  ]);
  await expect(view.getButton('Remove Grading notes.txt')).toBeInViewport();
  await view.sendText('Like this');
  await expect(view.rows).toHaveText([
    /Pending.*Like this.*Still\.jpg.*notes\.txt.*Drawing/,
  ]);
  await restartApp(page);
  await expect(view.rows).toHaveText([/Pending.*Like this.*back online/]);

  await page.unroute(isApiUrl);
  await page.evaluate(() => dispatchEvent(new Event('online')));
  expect(await view.waitForStored(1)).toMatchObject([
    {
      annotation: { strokes: [{ tool: 'pen' }] },
      attachments: [{ mime: 'image/jpeg' }, { size: 10 }],
    },
  ]);

  const expectLargePreview = () =>
    expect(view.dialog.locator('img').last()).toHaveJSProperty(
      'naturalWidth',
      480,
    );
  await view.getButton(/^Preview Still\.jpg/).tap();
  await expectLargePreview();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    view.getButton(/^Download \(/).tap(),
  ]);
  expect(await readFile(await download.path())).toEqual(
    await readFile(stillPath),
  );
  await expect(view.rows).toHaveCount(1);

  await test.step('a preview that was seen opens offline after a restart', async () => {
    await page.goto('/app');
    await page.getByText('Alpine spot').tap();
    await expect(view.getButton('Still.jpg')).toBeVisible();
    await page.context().setOffline(true);
    await view.getButton('Still.jpg').tap();
    await view.getButton(/^Preview Still\.jpg/).tap();
    await expectLargePreview();
  });
});

test('a double tap on Save changes does not send the draft beneath the edit', async ({
  studio,
  openApp,
}) => {
  const asset = await seedAsset(studio);
  await postComment(studio.member, asset, { text: 'Too dark' });
  const view = await openComments(openApp, studio.member, asset);
  await view.input.fill('Half a thought');
  await view.chooseAction('Too dark', 'Edit comment');
  await expect(view.input).toHaveValue('Too dark');
  await view.input.fill('Too bright');
  await view.page.clock.install();
  await doubleTapControl(view.getButton('Save changes'));
  await expect(view.rows).toHaveText([/Too bright/]);
  await expect(view.input).toHaveValue('Half a thought');
});
