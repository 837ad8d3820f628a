import { createSecondRound } from '../../dev/demo/createSecondRound';
import { getClipPath } from '../../dev/demo/media/clips';
import { renderSound } from '../../dev/demo/media/renderSound';
import { renderStill } from '../../dev/demo/media/renderStill';
import { waitForProcessing } from '../../dev/uploadFile';
import { getPlayerPath, uploadAsset } from '../e2e/player/playerPage';
import {
  getButton,
  getRadio,
  waitForSheetToClose,
} from '../e2e/support/browserSteps';
import { expect, test } from '../e2e/support/fixtures';
import { serveComparison } from '../e2e/versions/serveComparison';
import { createFirstCut, createUprightCut } from '../support/recutClips';
import { createShare, openNamedVisit } from '../support/shareSteps';
import { captureScreen, captureSheet } from './support/captureScreen';

const MATCH_TIMEOUT = { timeout: 60_000 };
// The played part of a waveform is a clipped copy of it.
const WAVEFORM_OPTIONS = { allowedFaults: /"Waveform"/ };

async function startCompare(page) {
  await getButton(page, 'More').tap();
  await getButton(page, 'Compare with v1').tap();
  await waitForSheetToClose(page);
}

test('two cuts', async ({ openApp, studio }) => {
  test.slow();
  const { admin, member, server } = studio;
  const spot = await uploadAsset(
    studio,
    getClipPath('alpine-spot-v1'),
    'Alpine spot.mp4',
  );
  const share = await createShare(studio, [spot], { theme: 'light' });
  const guest = await openNamedVisit(server.anonymous, share, 'Rae Silva');
  await createSecondRound({ admin, editor: member, guest }, share.id, spot);
  await waitForProcessing(admin, spot.id);

  const page = await openApp(admin, getPlayerPath(spot));
  await startCompare(page);
  await getButton(page, 'Next change').tap(MATCH_TIMEOUT);
  await getButton(page, 'Next change').tap();
  await captureScreen(page, 'compare-both');
  await captureSheet(page, 'More', 'compare-menu');
  await getRadio(page, 'Wipe').tap();
  await captureScreen(page, 'compare-wipe');
  await getRadio(page, 'Flip').tap();
  await getButton(page, 'Show panel').tap();
  await captureScreen(page, 'compare-flip');
  await page.close();

  const client = await openApp(null, `/s/${share.token}`);
  await getButton(client, /^Open Alpine/).tap();
  await startCompare(client);
  await getButton(client, 'Next change').tap();
  await captureScreen(client, 'compare-client');
});

test('a cut and its upright crop', async ({ openApp, studio }) => {
  const spot = await uploadAsset(studio, await createFirstCut());
  await uploadAsset(studio, await createUprightCut(), spot.name, spot.id);
  const page = await openApp(studio.admin, getPlayerPath(spot));
  await startCompare(page);
  await getButton(page, 'Next change').waitFor(MATCH_TIMEOUT);
  await getRadio(page, 'Wipe').tap();
  const readHeight = async side =>
    (
      await page
        .getByTestId(`pane-${side}`)
        .getByTestId('picture')
        .boundingBox()
    ).height;
  await expect
    .poll(async () => (await readHeight('from')) - (await readHeight('to')))
    .toBeCloseTo(0, 0);
  await captureScreen(page, 'compare-cropped');
});

test('two stills', async ({ openApp, studio }) => {
  const poster = await uploadAsset(
    studio,
    await renderStill(36),
    'Key art.jpg',
  );
  await uploadAsset(
    studio,
    await renderStill(36, { logoSize: 0.2 }),
    poster.name,
    poster.id,
  );
  const page = await openApp(studio.reviewer, getPlayerPath(poster));
  await startCompare(page);
  await getButton(page, 'Zoom in').tap();
  await getButton(page, 'Next change').tap(MATCH_TIMEOUT);
  await captureScreen(page, 'compare-still');
});

test('two sounds without a match', async ({ openApp, studio }) => {
  const sound = await uploadAsset(studio, renderSound(1, 3), 'Score.wav');
  await uploadAsset(studio, renderSound(2, 4), sound.name, sound.id);
  const page = await openApp(studio.admin);
  await serveComparison(page, { state: 'unavailable', reason: 'unrelated' });
  await page.goto(getPlayerPath(sound));
  await startCompare(page);
  await getButton(page, 'Offset').waitFor();
  await captureScreen(page, 'compare-unmatched', WAVEFORM_OPTIONS);
  await getButton(page, 'Offset').tap();
  await getButton(page, 'Move v1 forward a second').tap();
  await captureScreen(page, 'compare-offset', WAVEFORM_OPTIONS);
});
