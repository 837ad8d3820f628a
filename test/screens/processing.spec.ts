import { EMPTY_PREVIEWS } from '../../domain/schemas/media';
import { PREVIEW_ERRORS } from '../../server/src/media/previewErrors';
import {
  getButton,
  openBrowser,
  selectTiles,
} from '../e2e/support/browserSteps';
import { test } from '../e2e/support/fixtures';
import { seedAsset } from '../support/studio';
import {
  captureOpenSheet,
  captureScreen,
  captureSheet,
} from './support/captureScreen';

const MISSING_RENDITION = {
  label: '360p',
  key: 'missing/360p.mp4',
  width: 640,
  height: 360,
  sizeBytes: 1,
  frameExact: true,
};
const MEDIA_BY_NAME = {
  'Broken export.mov': { previewError: PREVIEW_ERRORS.incomplete },
  'Interview.mov': { processing: true, progress: 0.42 },
  'Lake wide.mov': {
    previews: { ...EMPTY_PREVIEWS, renditions: [MISSING_RENDITION] },
  },
  'Ridge.mov': { processing: true },
};

test('progress and Rebuild preview', async ({ studio, openApp }) => {
  for (const [name, media] of Object.entries(MEDIA_BY_NAME)) {
    await seedAsset(studio, { name, media });
  }
  const page = await openBrowser(openApp, studio);
  await captureSheet(page, 'Actions for Broken export.mov', 'rebuild-menu');

  await selectTiles(page, 'Broken export.mov', 'Lake wide.mov');
  await captureScreen(page, 'rebuild-selection');
  await getButton(page, 'More').tap();
  await getButton(page, 'Rebuild preview').tap();
  await getButton(page, 'Rebuild').waitFor();
  await captureOpenSheet(page, 'rebuild-confirmation');
  await getButton(page, 'Cancel').tap();

  await getButton(page, 'Lake wide.mov').tap();
  await page.getByText("This can't be played").waitFor();
  await page.getByRole('tab', { name: 'Info' }).tap();
  await getButton(page, 'Rebuild preview').scrollIntoViewIfNeeded();
  await captureScreen(page, 'rebuild-player');
});
