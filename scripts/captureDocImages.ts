// Rewrites docs/images/ from the unchanged demo of a running `npm run dev`:
// `npx tsx scripts/captureDocImages.ts [SERVER_URL]`.
import {
  chromium,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import sharp from 'sharp';
import { ApiActor } from '../dev/apiActor';
import { DEMO_PASSWORD, DEMO_USERS } from '../dev/demo/demoUsers';
import { waitForProcessing } from '../dev/uploadFile';
import type { Session } from '../domain/schemas/auth';
import type { Share } from '../domain/schemas/shares';
import type { ChangePage } from '../domain/schemas/sync';
import { getPlayerPath } from '../test/e2e/player/playerPage';
import { getButton } from '../test/e2e/support/browserSteps';
import {
  getLaunchOptions,
  PHONE,
  storeSession,
  TABLET,
} from '../test/support/chromium';

const SCALE_FACTOR = 1.25;
const GAP_PIXELS = 24;
const GAP_COLOR = '#8a8f98';
const SETTLE_MS = 1500;
const ACTION_TIMEOUT_MS = 45_000;

const serverUrl = process.argv[2] ?? 'http://localhost:3000';

function createSession(): Promise<Session> {
  return new ApiActor(serverUrl).post('/auth/login', {
    email: DEMO_USERS.admin.email,
    password: DEMO_PASSWORD,
  });
}

const admin = new ApiActor(serverUrl, (await createSession()).accessToken);
// The oldest is the public one. The others belong to approval requests.
const share: Share = (await admin.get('/shares')).items.at(-1);
const { assets } = await admin.get<ChangePage>(
  `/projects/${share.projectId}/changes`,
);
const browser = await chromium.launch(getLaunchOptions());

async function openPage(
  path: string,
  options: BrowserContextOptions,
): Promise<Page> {
  const page = await browser.newPage({
    baseURL: serverUrl,
    colorScheme: 'dark',
    deviceScaleFactor: SCALE_FACTOR,
    ...options,
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  if (path.startsWith('/app')) {
    await storeSession(page.context(), serverUrl, await createSession());
  }
  await page.goto(path);
  return page;
}

async function openPlayer(
  assetName: string,
  options: BrowserContextOptions,
): Promise<Page> {
  const asset = assets.find(({ name }) => name === assetName);
  if (!asset) {
    throw new Error(`The demo has no asset named "${assetName}".`);
  }
  await waitForProcessing(admin, asset.id);
  return openPage(getPlayerPath(asset), options);
}

async function capturePage(page: Page): Promise<Buffer> {
  await page.waitForTimeout(SETTLE_MS);
  return page.screenshot();
}

/** Writes screenshots of equal size, side by side, to `docs/images/NAME.webp`. */
async function writeImage(
  name: string,
  ...screenshots: Buffer[]
): Promise<void> {
  const join = {
    across: screenshots.length,
    shim: GAP_PIXELS,
    background: GAP_COLOR,
  };
  const image =
    screenshots.length > 1
      ? sharp(screenshots, { join })
      : sharp(screenshots[0]);
  await image.webp({ quality: 80 }).toFile(`docs/images/${name}.webp`);
}

async function captureRecut(): Promise<void> {
  const page = await openPlayer('Alpine spot.mp4', PHONE);
  const changesTab = page.getByRole('tab', { name: /^Changes/ });
  await changesTab.tap();
  await getButton(page, /^Picture changed/)
    .first()
    .tap();
  const changes = await capturePage(page);
  await page.getByRole('tab', { name: /^Comments/ }).tap();
  await page.getByText('This shot feels too cold.').tap();
  const earlierNote = await capturePage(page);
  await getButton(page, 'More').tap();
  await getButton(page, 'Compare with v1').tap();
  await getButton(page, 'Next change').waitFor();
  const comparison = await capturePage(page);
  await page.getByRole('radio', { name: 'Wipe' }).tap();
  await writeImage('compare', comparison, await capturePage(page));
  await writeImage('changes', changes, earlierNote);
  await writeImage('overview', changes, earlierNote, comparison);
  await page.close();
}

async function capturePlayer(): Promise<void> {
  const page = await openPlayer('Ridge sunrise.mp4', TABLET);
  await page.getByText('Flare pulls the eye').tap();
  // Skia loads when the first drawing shows.
  await page.waitForTimeout(SETTLE_MS);
  await writeImage('player', await capturePage(page));
  await page.close();
}

async function captureDocument(): Promise<void> {
  const page = await openPlayer('Storyboard.pdf', PHONE);
  await page.getByText('Can the drone come in lower?').tap();
  await writeImage('document', await capturePage(page));
  await page.close();
}

async function captureShare(): Promise<void> {
  const page = await openPage(`/s/${share.token}`, PHONE);
  const openButton = getButton(page, /^Open Alpine/).first();
  await openButton.waitFor();
  const gallery = await capturePage(page);
  await openButton.tap();
  await getButton(page, 'Approve').waitFor();
  await writeImage('share', gallery, await capturePage(page));
  await page.close();
}

async function captureBrowser(): Promise<void> {
  const page = await openPage(`/app/projects/${share.projectId}`, {
    ...PHONE,
    colorScheme: 'light',
  });
  await page.getByText('Circled takes').waitFor();
  const grid = await capturePage(page);
  await getButton(page, 'View').tap();
  await writeImage('browser', grid, await capturePage(page));
  await page.close();
}

await captureRecut();
for (const { id } of assets) {
  await waitForProcessing(admin, id);
}
await capturePlayer();
await captureDocument();
await captureBrowser();
await captureShare();
await browser.close();
