import { expect, test } from '@playwright/test';
import { ApiActor } from '../../../dev/apiActor';
import { DEMO_PROJECTS } from '../../../dev/demo/catalogue';
import { DEMO_PASSWORD, DEMO_USERS } from '../../../dev/demo/demoUsers';
import { CAPTION_FILES } from '../../../dev/demo/media/captions';
import { storeSession, TABLET } from '../../support/chromium';
import { findFreePort } from '../../support/productionServer';
import {
  createDataDirectory,
  removeDataDirectory,
  spawnDevCommand,
  type DevCommand,
} from './devCommand';

let dataDirectory: string;
let command: DevCommand;
let url: string;

async function signInAs(role: keyof typeof DEMO_USERS) {
  const session = await new ApiActor(url).post('/auth/login', {
    email: DEMO_USERS[role].email,
    password: DEMO_PASSWORD,
  });
  return Object.assign(new ApiActor(url, session.accessToken), { session });
}

test.describe.configure({ mode: 'serial' });

test.beforeAll(async () => {
  dataDirectory = await createDataDirectory();
  command = spawnDevCommand(dataDirectory);
  url = await command.waitForUrl();
});

test.afterAll(async () => {
  await command.stop();
  await removeDataDirectory(dataDirectory);
});

test('the first start loads the whole demo', async () => {
  const { projects } = await (await signInAs('admin')).get('/overview');
  expect(
    projects.map(({ name, assetCount }) => [name, assetCount]).sort(),
  ).toEqual(
    DEMO_PROJECTS.map(({ name, assets }) => [
      name,
      assets.length +
        (name === 'Alpine spot' ? Object.keys(CAPTION_FILES).length : 0),
    ]).sort(),
  );
});

test('each printed login signs in with its role', async () => {
  for (const role of ['admin', 'member', 'reviewer'] as const) {
    expect(command.getOutput()).toContain(DEMO_USERS[role].email);
    const { workspaces } = await (await signInAs(role)).get('/overview');
    expect(workspaces).toMatchObject([{ name: 'North Studio', role }]);
  }
});

test('without FFmpeg one line says so, and a demo clip is served as its original', async () => {
  expect(command.getOutput().match(/FFmpeg/g)).toHaveLength(1);
  const admin = await signInAs('admin');
  const { items } = await admin.get('/search?q=Ridge sunrise');
  const { renditions } = await admin.get(`/assets/${items[0].id}`);
  expect(renditions).toMatchObject([{ label: 'original' }]);
  const response = await fetch(new URL(renditions[0].url, url));
  expect((await response.blob()).type).toBe('video/mp4');
});

test('a desktop window frames a deep link, and follows its address', async ({
  page,
}) => {
  await storeSession(page.context(), url, (await signInAs('admin')).session);
  await page.goto(`${url}/app/account`);
  const app = page.frameLocator('iframe');
  const getAppWidth = () => app.locator('html').evaluate(() => innerWidth);
  await expect(app.getByText(DEMO_USERS.admin.email)).toBeVisible();
  expect(await getAppWidth()).toBe(390);

  await page.getByLabel('Tablet, portrait').check();
  await expect.poll(getAppWidth).toBe(820);
  await app.getByRole('tab', { name: 'Search' }).click();
  await expect(page).toHaveURL(`${url}/app/search`);
});

test('a large touch screen gets no frame', async ({ browser }) => {
  const page = await browser.newPage({
    ...TABLET,
    viewport: { width: 1366, height: 1024 },
  });
  await page.goto(`${url}/app`);
  await expect(page.getByRole('textbox', { name: 'Email' })).toBeVisible();
  await page.close();
});

test('the mailbox page shows a sign-in code', async ({ page }) => {
  const anonymous = new ApiActor(url);
  await anonymous.post('/auth/email-link', { email: 'new@example.org' });
  await expect
    .poll(() => anonymous.get('/dev/mailbox/mails.json'))
    .toContainEqual(expect.objectContaining({ to: 'new@example.org' }));

  await page.goto(`${url}/dev/mailbox`);
  await page.getByRole('link', { name: 'new@example.org' }).click();
  await expect(page.frameLocator('iframe').getByText(/^\d{6}$/)).toBeVisible();
});

test('an unreachable database gives one line that names the setting', async () => {
  const failingCommand = spawnDevCommand(dataDirectory, {
    DATABASE_URL: `postgres://nobody@127.0.0.1:${await findFreePort()}/postgres`,
  });
  const [exitCode] = await failingCommand.closed;
  expect(exitCode).toBe(1);
  expect(failingCommand.getOutput()).toMatch(/^.*Set DATABASE_URL.*\n$/);
});
