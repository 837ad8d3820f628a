import { seedComments, postComment } from '../../support/comments';
import { seedAsset, seedVisitor } from '../../support/studio';
import { expect, test } from '../support/fixtures';
import { openComments, uploadNumberedClip } from './commentPage';

test('a thread is answered, edited, linked, resolved, filtered and deleted', async ({
  studio,
  openApp,
}) => {
  const asset = await seedAsset(studio);
  const root = await postComment(studio.reviewer, asset, { text: 'Too dark' });
  await postComment(studio.admin, asset, { text: 'Nice cut' });
  const view = await openComments(openApp, studio.member, asset, {
    permissions: ['clipboard-read'],
  });

  await view.tapInRow('Too dark', 'Reply');
  await view.input.fill('Thanks @al');
  await view.getButton('@Alex Lund').tap();
  await view.getButton('Send').tap();
  expect((await view.waitForStored(3))[2]).toMatchObject({
    text: 'Thanks @Alex Lund',
    parentId: root.id,
    mentionedUserIds: [studio.reviewer.id],
  });

  await view.chooseAction('Thanks', 'Edit comment');
  await expect(view.input).toHaveValue('Thanks @Alex Lund');
  await view.input.fill('Graded again');
  await view.getButton('Save changes').tap();
  await expect(view.getRow('Graded again')).toContainText('Edited');

  await view.chooseAction('Too dark', 'Copy link');
  await expect
    .poll(() => view.page.evaluate(() => navigator.clipboard.readText()))
    .toContain(`/assets/${asset.id}?commentId=${root.id}`);

  await view.tapInRow('Too dark', 'Resolve thread');
  await view.chooseOption(/^Sort and filter/, 'Open');
  await expect(view.rows).toHaveText([/Nice cut/]);
  await view.getButton('Show all').tap();
  await view.tapInRow('Too dark', 'Reopen thread');

  await view.chooseAction('Graded again', 'Delete comment');
  await view.getButton('Delete').tap();
  await expect(view.rows).toHaveText([/Too dark/, /Nice cut/]);
  expect((await view.waitForStored(2))[0].resolved).toBe(false);
});

test('the composer names its audience, and a reviewer gets only project threads', async ({
  studio,
  openApp,
}) => {
  const asset = await seedAsset(studio);
  const { shareId } = await seedVisitor(studio, [asset]);
  const member = await openComments(openApp, studio.member, asset);
  const reviewer = await openComments(openApp, studio.reviewer, asset);
  const socketMessages = [];
  reviewer.page.on('websocket', socket =>
    socket.on('framereceived', ({ payload }) => socketMessages.push(payload)),
  );
  await reviewer.page.reload();
  await expect(
    reviewer.page.getByText('Visible to team and reviewers, not in shares'),
  ).toBeVisible();

  await member.chooseOption(/^Who can read this/, 'Team only');
  await member.input.fill('@');
  await expect(member.getButton(/^@/)).toHaveText([/Jo Ortiz/]);
  await member.sendText('Private: over budget');
  await expect(
    member.page.getByText('Visible to admins and members only'),
  ).toBeVisible();
  await member.chooseOption(/^Who can read this/, 'Round 1');
  await member.sendText('Private: for the client');
  await member.chooseOption(/^Who can read this/, 'Project');
  await member.sendText('For all');

  await expect(reviewer.rows).toHaveText([/For all/]);
  await expect(
    reviewer.page.getByRole('tab', { name: /^Comments/ }),
  ).toHaveText(/Comments\s*1$/);
  await expect.poll(() => socketMessages.join()).toContain('For all');
  expect(socketMessages.join()).not.toContain('Private');
  expect(await member.waitForStored(3)).toMatchObject([
    { audience: 'team' },
    { shareId },
    { audience: 'project' },
  ]);
});

test('markup, script links, right-to-left text and long words stay text inside their rows', async ({
  studio,
  openApp,
  server,
}) => {
  const asset = await seedAsset(studio);
  const texts = [
    '<img src=x onerror="throw 1"><script>throw 2</script> **bold** {{name}}',
    // eslint-disable-next-line no-script-url -- The input under test.
    'javascript:alert(1) [a](javascript:alert(2))',
    'اللقطة داكنة جدا \u202eהתאורה כאן',
    'W'.repeat(150),
    `${server.url}/health`,
  ];
  for (const text of texts) {
    await postComment(studio.reviewer, asset, { text, timecodeMs: 1000 });
  }
  const view = await openComments(openApp, studio.member, asset, {
    viewport: { width: 360, height: 1400 },
  });

  await expect(view.rows).toContainText(texts);
  await expect(view.rows.locator('img, script')).toHaveCount(0);
  const overflowingRows = await view.rows.evaluateAll(rows =>
    rows
      .filter(row => {
        const range = document.createRange();
        range.selectNodeContents(row);
        const { left, right } = range.getBoundingClientRect();
        return left < 0 || right > 360;
      })
      .map(row => row.textContent),
  );
  expect(overflowingRows).toEqual([]);

  const links = view.rows.getByRole('link');
  await expect(links).toHaveText([texts.at(-1)]);
  const [tab] = await Promise.all([
    view.page.context().waitForEvent('page'),
    links.tap(),
  ]);
  await expect(tab).toHaveURL(texts.at(-1));
  expect(await tab.evaluate(() => window.opener)).toBeNull();
});

test('1,000 comments mount few rows, and the list follows a link and playback', async ({
  studio,
  openApp,
}) => {
  const clip = await uploadNumberedClip(studio);
  const commentIds = await seedComments(studio, clip, 1000);
  const view = await openComments(openApp, studio.member, clip, {
    commentId: commentIds[500],
  });

  await expect(view.selectedRow).toContainText('Note 500');
  await expect(view.selectedRow).toBeInViewport();

  await view.getButton('Play').tap();
  await expect(view.selectedRow).toContainText(/Note (5[5-9]|[6-9]\d)\d/);
  await view.input.focus();
  await expect(view.selectedRow).toBeInViewport();
  expect(await view.rows.count()).toBeLessThan(40);
});

test("an empty list shows its next step in a small phone's panel", async ({
  studio,
  openApp,
}) => {
  const { page } = await openComments(
    openApp,
    studio.member,
    await seedAsset(studio),
    { viewport: { width: 320, height: 568 } },
  );
  await expect(page.getByText(/^Be the first/)).toBeInViewport({ ratio: 1 });
});

test('a mention opened from the Inbox is on screen, below rows of other heights', async ({
  studio,
  openApp,
}) => {
  const clip = await uploadNumberedClip(studio);
  for (const [index, lineCount] of [1, 4, 2, 6].entries()) {
    await postComment(studio.reviewer, clip, {
      text: 'Darker\n'.repeat(lineCount),
      timecodeMs: index * 1000,
    });
  }
  await postComment(studio.member, clip, {
    text: 'Your call, @Jo Ortiz',
    timecodeMs: 5000,
    mentionedUserIds: [studio.admin.id],
  });
  const page = await openApp(studio.admin, '/app/inbox');
  await page.getByRole('button', { name: /Mika Kim mentioned you/ }).tap();
  await expect(page.locator('article[aria-current=true]')).toBeInViewport({
    ratio: 0.98,
  });
});
