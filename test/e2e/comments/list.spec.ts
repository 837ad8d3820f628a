import { postComment, seedComments } from '../../support/comments';
import { seedAsset } from '../../support/studio';
import { expect, test } from '../support/fixtures';
import { seedShortClip } from '../support/sharedMedia';
import { openComments } from './commentPage';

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
  const clip = await seedShortClip(studio);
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
