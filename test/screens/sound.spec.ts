import { getPlayerPath, uploadAsset } from '../e2e/player/playerPage';
import { test } from '../e2e/support/fixtures';
import { createSurroundMaster } from '../support/masters';
import { generateMedia } from '../support/mediaFixtures';
import { captureScreen, captureSheet } from './support/captureScreen';

test('a master with two programmes', async ({ studio, openApp }) => {
  const picture = 'gradients=s=640x360:c0=0x1d3b53:c1=0xe0a458:seed=1';
  const path = await createSurroundMaster({ picture, seconds: 2 });
  const page = await openApp(
    studio.admin,
    getPlayerPath(await uploadAsset(studio, path)),
  );
  await page.locator('video + canvas[hidden]').waitFor({ state: 'attached' });
  await captureScreen(page, 'player-programme');
  await captureSheet(page, /^Sound, /, 'player-programmes');
  await page.getByRole('button', { name: 'More', exact: true }).tap();
  await page.getByRole('button', { name: 'Use frame as thumbnail' }).tap();
  await page.getByText('Updating the thumbnail').waitFor();
  await page.getByRole('tab', { name: 'Info' }).tap();
  await page
    .getByText('Loudness')
    .evaluate(label => label.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'player-sound-info');
});

test('a Broadcast WAV', async ({ studio, openApp }) => {
  const path = await generateMedia(
    'Final mix.wav',
    '-f lavfi -i sine=r=48000:d=2 -write_bext 1 -metadata time_reference=172800000',
  );
  const page = await openApp(
    studio.admin,
    getPlayerPath(await uploadAsset(studio, path)),
  );
  await page.getByTestId('clock').tap();
  await page.getByTestId('clock').getByText('01:00:00:00').waitFor();
  await page.getByRole('tab', { name: 'Info' }).tap();
  await captureScreen(page, 'player-sound-timecode');
});
