import { renderLogo } from '../../dev/demo/media/renderLogo';
import { getPlayerPath } from '../e2e/player/playerPage';
import { controlShare, openShare } from '../e2e/shares/sharePage';
import { test } from '../e2e/support/fixtures';
import { chooseFiles } from '../e2e/support/transferSteps';
import { ARROW_DRAWING, postComment } from '../support/comments';
import { uploadLogo } from '../support/logoSteps';
import { createStill } from '../support/mediaFixtures';
import { seedProcessedAsset } from '../support/processedMedia';
import { openNamedVisit } from '../support/shareSteps';
import { downloadOriginal } from '../support/uploadSteps';
import { captureScreen } from './support/captureScreen';
import { seedShares } from './support/seedShares';

test("setting the studio's logo", async ({ studio, openApp }) => {
  const { page, getButton } = controlShare(await openApp(studio.admin, '/app'));
  await getButton('Workspace: North Studio').tap();
  await getButton('Logo').tap();
  await getButton('Choose a file').waitFor();
  await captureScreen(page, 'logo-none');
  await chooseFiles(page, 'Choose a file', {
    name: 'logo.svg',
    mimeType: 'image/svg+xml',
    buffer: await renderLogo(),
  });
  await page.getByTestId('studio-logo').waitFor();
  await captureScreen(page, 'logo-set');
});

test("an invitee's way in, and what the sender sees", async ({
  server,
  studio,
  openApp,
}) => {
  await uploadLogo(studio);
  const { invited, locked, reel } = await seedShares(server, studio);
  const { page, getButton, getField } = await openShare(openApp, locked);
  await getField('Passcode').waitFor();
  await captureScreen(page, 'logo-passcode');
  await page.goto(reel.url);
  await getButton('Open Hero cut').waitFor();
  await captureScreen(page, 'logo-gallery');
  await page.goto(`${invited.url}?email=${studio.admin.email}`);
  await getButton('Email me a code').waitFor();
  await captureScreen(page, 'invitee-start');
  await getButton('Email me a code').tap();
  await getField('Code').waitFor();
  await captureScreen(page, 'invitee-code');

  const guest = await openNamedVisit(server.anonymous, reel, 'Lee Park');
  const { id, versionId, durationMs } = await guest.get(
    `/assets/${reel.assetIds[0]}`,
  );
  await guest.post('/visit/playback', {
    ranges: [
      { versionId, startMs: 0, endMs: 1500 },
      { versionId, startMs: durationMs - 1000, endMs: durationMs },
    ],
  });
  await downloadOriginal(guest, id);
  const sender = controlShare(
    await openApp(studio.admin, `/app/shares/${reel.id}`),
  );
  await sender.getButton(/^Lee Park/).waitFor();
  await captureScreen(sender.page, 'engagement-people');
  await sender.getButton(/^Lee Park/).tap();
  await sender.getText(/^Played \d+% of/).waitFor();
  await captureScreen(sender.page, 'engagement-person');
});

test("exporting a still's notes as a PDF", async ({ studio, openApp }) => {
  const still = await seedProcessedAsset(studio, await createStill());
  await postComment(studio.admin, still, { annotation: ARROW_DRAWING });
  const { page, getButton } = controlShare(
    await openApp(studio.admin, getPlayerPath(still)),
  );
  await getButton(/^More/).first().tap();
  await getButton('Export notes').tap();
  await page.getByRole('radio', { name: /PDF/ }).tap();
  await captureScreen(page, 'notes-pdf');
  await Promise.all([
    page.waitForEvent('download', file =>
      file.suggestedFilename().endsWith('.pdf'),
    ),
    getButton('Export 1 note').tap(),
  ]);
});
