import { PROTOCOL, PROTOCOL_HEADER } from '../../../domain/protocol';
import { getButton } from '../support/browserSteps';
import { expect, test } from '../support/fixtures';

/** Makes the page's build look replaced, and resolves once the page has checked for that. */
async function replaceBuild(page) {
  await page.route('**/static/*.js', route =>
    route.request().method() === 'HEAD'
      ? route.fulfill({ status: 404 })
      : route.fallback(),
  );
  const check = page.waitForResponse(response => response.status() === 404);
  await page.dispatchEvent('html', 'visibilitychange');
  await check;
}

test('an idle tab reloads after a server upgrade', async ({
  studio,
  openApp,
}) => {
  const page = await openApp(studio.admin);
  await expect(getButton(page, 'New project')).toBeVisible();
  const reload = page.waitForEvent('load');
  await replaceBuild(page);
  await reload;
  await expect(getButton(page, 'New project')).toBeVisible();
});

test('an outdated tab keeps its open form, and asks to be reloaded', async ({
  server,
  studio,
  openApp,
}) => {
  const page = await openApp(studio.admin);
  await getButton(page, 'New project').tap();
  await page.getByRole('textbox').fill('Spot B');
  await replaceBuild(page);
  await page.route('**/overview', route =>
    route.fallback({
      headers: {
        ...route.request().headers(),
        [PROTOCOL_HEADER.toLowerCase()]: String(PROTOCOL - 1),
      },
    }),
  );
  await server.restartApi();
  await expect(
    page.getByText('Circletake was updated. Reload this page.'),
  ).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveValue('Spot B');
});
