import { ingestCaptions } from '../../support/captions';
import { listComments } from '../../support/comments';
import { createShare } from '../../support/shareSteps';
import { openShare } from '../shares/sharePage';
import { expect, test } from '../support/fixtures';
import { seedLongClip } from '../support/sharedMedia';
import { controlPlayer } from './playerPage';

const CUES = [
  [0, 1000, '<i>Wind</i> & <img src=x>'],
  [2000, 3000, 'First light,\nabove the ridge.'],
];

test('a guest reads and searches captions, and comments on one', async ({
  studio,
  openApp,
}) => {
  const video = await seedLongClip(studio, 'Spot.mp4');
  await ingestCaptions(studio, 'Spot.srt', CUES);
  const share = await createShare(studio, [video]);
  const guest = await openShare(openApp, share);
  await guest.getButton(/^Open /).tap();
  const player = await controlPlayer(guest.page);
  const captions = guest.page.getByTestId('captions');
  await expect(captions).toHaveText('Wind & <img src=x>');

  await guest.getButton('Caption list').tap();
  await guest.getField('Search captions').fill('RIDGE');
  await expect(guest.getButton(/^Comment on/)).toHaveCount(1);
  await guest.getButton(/^00:02 ?First light/).tap();
  await expect(captions).toHaveText('First light, above the ridge.');
  await player.getButton('Previous frame').tap();
  await expect(captions).toHaveText('');

  await guest.getButton(/^Comment on/).tap();
  await expect(guest.getField('Comment')).toBeFocused();
  await guest.page.keyboard.type('No comma');
  await guest.getButton('Send').tap();
  await guest.enterName('Rae');
  await expect
    .poll(() => listComments(studio.admin, video))
    .toMatchObject([
      {
        text: '“First light, above the ridge.” No comma',
        frame: 10,
        endFrame: 14,
      },
    ]);
});
