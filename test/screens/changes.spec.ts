import { createSecondRound } from '../../dev/demo/createSecondRound';
import { getClipPath } from '../../dev/demo/media/clips';
import { encodeWav, synthesizeMelody } from '../../dev/demo/media/renderSound';
import { renderStill } from '../../dev/demo/media/renderStill';
import { waitForProcessing } from '../../dev/uploadFile';
import { getPlayerPath, uploadAsset } from '../e2e/player/playerPage';
import { getButton, openBrowser } from '../e2e/support/browserSteps';
import { expect, test } from '../e2e/support/fixtures';
import { ARROW_DRAWING, postComment } from '../support/comments';
import { waitForComparison } from '../support/comparisonSteps';
import { createFirstCut, createSecondCut } from '../support/recutClips';
import { createShare, openNamedVisit } from '../support/shareSteps';
import { captureScreen, captureSheet } from './support/captureScreen';

const MATCH_TIMEOUT = { timeout: 60_000 };

const getChangesTab = page => page.getByRole('tab', { name: /^Changes/ });

test('a recut', async ({ openApp, studio }) => {
  test.slow();
  const { admin, member, reviewer, server } = studio;
  const spot = await uploadAsset(
    studio,
    getClipPath('alpine-spot-v1'),
    'Alpine spot.mp4',
  );
  await postComment(reviewer, spot, {
    text: 'The sun needs more glow.',
    timecodeMs: 10_000,
    annotation: ARROW_DRAWING,
  });
  const share = await createShare(studio, [spot], { theme: 'light' });
  const guest = await openNamedVisit(server.anonymous, share, 'Rae Silva');
  await createSecondRound({ admin, editor: member, guest }, share.id, spot);
  await waitForProcessing(admin, spot.id);
  await postComment(member, spot, {
    text: 'The glacier shot is new.',
    timecodeMs: 13_000,
  });

  const page = await openApp(admin, getPlayerPath(spot));
  await getChangesTab(page).tap();
  await getButton(page, /^Picture changed/)
    .first()
    .tap(MATCH_TIMEOUT);
  await captureScreen(page, 'changes-list');
  await page.getByRole('tab', { name: /^Comments/ }).tap();
  await captureScreen(page, 'changes-team-notes');
  await page.getByText('The opening drags.').tap();
  await expect(page.locator('video + canvas[hidden]')).toHaveCount(2);
  await captureScreen(page, 'changes-cut-note');

  const client = await openApp(null, `/s/${share.token}`);
  await getButton(client, /^Open Alpine/).tap();
  await client.getByText('This shot feels too cold.').tap();
  await expect(client.locator('video + canvas[hidden]')).toHaveCount(3);
  await captureScreen(client, 'changes-client-notes');
  await getButton(client, /at 00:25/).tap();
  await captureScreen(client, 'changes-client-pin');
});

test('a retouched still', async ({ openApp, studio }) => {
  const poster = await uploadAsset(
    studio,
    await renderStill(36),
    'Key art.jpg',
  );
  await postComment(studio.reviewer, poster, {
    text: 'The logo goes here.',
    anchor: { x: 0.52, y: 0.74 },
  });
  for (const logoSize of [0.1, 0.2]) {
    await uploadAsset(
      studio,
      await renderStill(36, { logoSize }),
      poster.name,
      poster.id,
    );
  }
  const page = await openApp(studio.admin, getPlayerPath(poster));
  await getChangesTab(page).tap();
  await page.getByTestId('region-outline').first().waitFor(MATCH_TIMEOUT);
  await captureScreen(page, 'changes-still');
  await captureSheet(page, /Since v2/, 'changes-baseline');
  await page.getByRole('tab', { name: /^Comments/ }).tap();
  await page.getByText('The logo goes here.').tap();
  await captureScreen(page, 'changes-still-note');

  for (const [name, state, reason, expectedText] of [
    ['pending', 'pending', null, 'Looking for changes…'],
    ['none', 'ready', null, 'No change found'],
    ['unrelated', 'unavailable', 'unrelated', "Can't tell what changed"],
  ]) {
    const statePage = await openApp(studio.member);
    await statePage.route('**/versions/*/changes?*', route =>
      route.fulfill({ json: { state, reason, matches: [], changes: [] } }),
    );
    await statePage.goto(getPlayerPath(poster));
    await getChangesTab(statePage).tap();
    await statePage.getByText(expectedText).waitFor();
    await captureScreen(statePage, `changes-${name}`);
  }
});

test('a kept recut, offline', async ({ openApp, studio }) => {
  const { reviewer } = studio;
  const first = await uploadAsset(studio, await createFirstCut());
  await postComment(reviewer, first, { text: 'Too cold.', timecodeMs: 6000 });
  await uploadAsset(studio, await createSecondCut(), first.name, first.id);
  const third = await uploadAsset(
    studio,
    await createSecondCut(),
    first.name,
    first.id,
  );
  for (const version of third.olderVersions) {
    await waitForComparison(reviewer, version, third);
  }
  const page = await openBrowser(openApp, studio, { user: reviewer });
  await getButton(page, 'Actions for Spot.mp4').tap();
  await Promise.all([
    page.waitForResponse(response => response.url().endsWith(first.versionId)),
    getButton(page, 'Keep offline').tap(),
  ]);
  await page.goto('/app/account');
  await getButton(page, /^Offline storage/).tap();
  await page.getByText('Ready to review offline').waitFor();
  await page.context().setOffline(true);

  await getButton(page, /^Spot\.mp4/).tap();
  await getChangesTab(page).tap();
  await getButton(page, '2 s of 6 s changed Since v1').waitFor();
  // The offline banner leaves the smallest phones too little room for a list.
  const options = { sizes: ['phone', 'upright-tablet', 'tablet'] };
  await captureScreen(page, 'changes-offline', options);
  await page.getByRole('tab', { name: /^Comments/ }).tap();
  await page.getByText('You · Picture changed').tap();
  // The Player, and the note's before and after.
  await expect(page.locator('video[src^="blob:"]')).toHaveCount(3);
  await captureScreen(page, 'changes-offline-note', options);
  await getButton(page, 'Versions, showing v3').tap();
  await getButton(page, 'Compare with v1').tap();
  await page.getByTestId('pane-from').locator('video[src^="blob:"]').waitFor();
  await getButton(page, 'Play').tap();
  await getButton(page, 'Replay').waitFor();
  await captureScreen(page, 'compare-offline', options);
});

test('a trimmed sound', async ({ openApp, studio }) => {
  const samples = synthesizeMelody(3, 20);
  const sound = await uploadAsset(studio, encodeWav(samples), 'Music bed.wav');
  await postComment(studio.reviewer, sound, {
    text: 'Keep this phrase.',
    timecodeMs: 12_500,
  });
  await uploadAsset(
    studio,
    encodeWav(samples.subarray(samples.length / 4)),
    sound.name,
    sound.id,
  );
  const page = await openApp(studio.admin, getPlayerPath(sound));
  await getButton(page, 'Go to 00:07').tap(MATCH_TIMEOUT);
  await captureScreen(page, 'changes-sound-note');
  await getChangesTab(page).tap();
  await captureScreen(page, 'changes-sound');
  await getButton(page, 'More').tap();
  await captureSheet(page, 'Export notes', 'changes-export');
});
