import { postComment } from '../../support/comments';
import { checkLayout } from '../../support/layout/checkLayout';
import {
  LANDSCAPE_PHONES,
  setScreenSize,
} from '../../support/layout/screenSizes';
import { createShare, openNamedVisit } from '../../support/shareSteps';
import { seedAsset, type Studio } from '../../support/studio';
import { setStatus } from '../../support/teamSteps';
import { seedVersion } from '../../support/versions';
import { openShare } from '../shares/sharePage';
import { test } from '../support/fixtures';
import { seedShortClip } from '../support/sharedMedia';
import { controlPlayer, getPlayerPath } from './playerPage';

/** The second version of a clip with a long name, with comments and both kinds of decision. */
async function seedReview(studio: Studio) {
  const clip = await seedVersion(
    studio,
    await seedShortClip(studio, 'Alpine_spot_30s_director_cut_graded.mp4'),
  );
  const nextAsset = await seedAsset(studio, { name: 'Behind the scenes.mp4' });
  const share = await createShare(studio, [clip, nextAsset], {
    allowDownload: true,
  });
  const guest = await openNamedVisit(
    studio.server.anonymous,
    share,
    'Alexandra Montgomery',
  );
  for (const timecodeMs of [0, 8000, 18_000]) {
    await postComment(guest, clip, {
      timecodeMs,
      text: 'The flare pulls the eye off the ridge. Can we soften it?',
    });
  }
  await setStatus(studio.member, clip.id, 'approved');
  await setStatus(guest, clip.id, 'rejected');
  return { clip, share };
}

async function checkPlayerLayouts(page) {
  const player = await controlPlayer(page);
  await player.waitForSource(/mp4/);
  await player.clock.tap();
  await checkLayout(page, 'player');

  await setScreenSize(page, 'landscape');
  await player.getButton('Show panel').tap();
  await checkLayout(page, 'side panel', { sizes: LANDSCAPE_PHONES });
}

test("the team's Player fits every screen size", async ({
  studio,
  openApp,
}) => {
  const { clip } = await seedReview(studio);
  await checkPlayerLayouts(await openApp(studio.admin, getPlayerPath(clip)));
});

test("a share's Player fits every screen size", async ({ studio, openApp }) => {
  const { share } = await seedReview(studio);
  const { page, getButton } = await openShare(openApp, share);
  await getButton(/^Open Alpine/).tap();
  await checkPlayerLayouts(page);
});
