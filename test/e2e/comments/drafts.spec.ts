import { readFile } from 'node:fs/promises';
import { eq } from 'drizzle-orm';
import { shares } from '../../../server/src/features/shares/tables';
import { postComment } from '../../support/comments';
import { createStill } from '../../support/mediaFixtures';
import { seedAsset, seedVisitor } from '../../support/studio';
import { doubleTapControl } from '../../support/touch';
import { uploadAsset } from '../player/playerPage';
import { expect, test } from '../support/fixtures';
import { createTextFile, openComments } from './commentPage';

test('a draft survives a swipe, a restart and a refused send', async ({
  studio,
  openApp,
  server,
}) => {
  const asset = await seedAsset(studio, { name: 'A.mp4' });
  await seedAsset(studio, { name: 'B.mp4' });
  const { shareId } = await seedVisitor(studio, [asset]);
  const view = await openComments(openApp, studio.member, asset);
  await view.chooseOption(/^Who can read this/, 'Round 1');
  await view.input.fill('Half a thought');
  await view.attachFiles([await createTextFile('Notes.txt')]);
  await expect(view.getButton('Remove Notes.txt')).toBeVisible();

  await view.swipeStage('next');
  await expect(view.input).toHaveValue('');
  await view.swipeStage('previous');
  await expect(view.input).toHaveValue('Half a thought');
  await expect(view.page).toHaveURL(new RegExp(asset.id));
  await view.page.reload();
  await expect(view.input).toHaveValue('Half a thought');

  await server.db
    .update(shares)
    .set({ revokedAt: new Date() })
    .where(eq(shares.id, shareId));
  await view.getButton('Send').tap();
  await expect(
    view.page.getByText(/Not sent: That share has ended/),
  ).toBeVisible();
  await view.getButton('Edit').tap();
  await view.chooseOption(/^Who can read this/, 'Team only');
  await view.getButton('Send').tap();
  expect(await view.waitForStored(1)).toMatchObject([
    { text: 'Half a thought', attachments: [{ name: 'Notes.txt' }] },
  ]);
});

test('a comment with a drawing and attachments made offline survives a restart and is sent once', async ({
  studio,
  openApp,
}) => {
  const stillPath = await createStill();
  const view = await openComments(
    openApp,
    studio.reviewer,
    await uploadAsset(studio, stillPath, 'Still.jpg'),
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
  await view.attachFiles([stillPath, await createTextFile('Notes.txt')]);
  await expect(view.getButton('Remove Notes.txt')).toBeVisible();
  await view.sendText('Like this');
  await expect(view.rows).toHaveText([
    /Pending.*Like this.*Still\.jpg.*Notes\.txt.*Drawing/,
  ]);
  await page.reload();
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

test('the composer refuses an oversized and a sixth attachment', async ({
  studio,
  openApp,
}) => {
  const view = await openComments(
    openApp,
    studio.member,
    await seedAsset(studio),
  );
  await view.attachFiles(
    await Promise.all([
      createTextFile('Huge.txt', 25_000_001),
      ...[1, 2, 3, 4, 5, 6].map(number => createTextFile(`${number}.txt`)),
    ]),
  );
  await expect(
    view.page.getByText(/“Huge.txt” is too large.*up to 5 attachments/s),
  ).toBeVisible();
  await expect(view.getButton(/^Remove \d\.txt/)).toHaveCount(5);
});

test('the composer scrolls a new attachment into view', async ({
  studio,
  openApp,
}) => {
  const asset = await seedAsset(studio);
  const view = await openComments(openApp, studio.member, asset);
  for (const name of [
    'Grading notes.txt',
    'Mixing notes.txt',
    'Title notes.txt',
  ]) {
    await view.attachFiles([await createTextFile(name)]);
    await expect(view.getButton(`Remove ${name}`)).toBeInViewport();
  }
});

test('Reply does not discard an edit that has changes', async ({
  studio,
  openApp,
}) => {
  const asset = await seedAsset(studio);
  await postComment(studio.member, asset, { text: 'Too dark' });
  const view = await openComments(openApp, studio.member, asset);
  await view.chooseAction('Too dark', 'Edit comment');
  await expect(view.input).toHaveValue('Too dark');
  await view.input.fill('Too bright');
  await view.tapInRow('Too dark', 'Reply');
  await view.getButton('Save changes').tap();
  await expect(view.getRow('Too bright')).toBeVisible();
});

test('a team-only draft becomes a reply to a client only when that is confirmed', async ({
  studio,
  openApp,
}) => {
  const asset = await seedAsset(studio);
  await postComment(await seedVisitor(studio, [asset]), asset);
  const view = await openComments(openApp, studio.member, asset);
  await view.chooseOption(/^Who can read this/, 'Team only');
  await view.input.fill('Over budget');

  await view.tapInRow('A note', 'Reply');
  await view.getButton('Keep draft as it is').tap();
  await expect(view.dialog).toHaveCount(0);
  await expect(view.getButton('Who can read this: Team only')).toBeVisible();

  await view.tapInRow('A note', 'Reply');
  await view.getButton('Use as reply').tap();
  await expect(
    view.page.getByText('Visible to the team and “Round 1” visitors'),
  ).toBeVisible();
  await expect(view.input).toHaveValue('Over budget');
});

test('typing continues after an emoji that was inserted inside the text', async ({
  studio,
  openApp,
}) => {
  const view = await openComments(
    openApp,
    studio.member,
    await seedAsset(studio),
  );
  await view.input.fill('ad');
  await view.input.press('ArrowLeft');
  await view.getButton('Emoji').tap();
  await view.getButton('thumbs up').first().tap();
  await expect(view.dialog).toHaveCount(0);
  await expect(view.input).toBeFocused();
  await view.page.keyboard.type('bc');
  await expect(view.input).toHaveValue('a👍bcd');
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
