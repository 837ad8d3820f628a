import { formatSrt } from '../../support/captions';
import { listComments } from '../../support/comments';
import { createClip } from '../../support/mediaFixtures';
import { createShare } from '../../support/shareSteps';
import { openShare } from '../shares/sharePage';
import { getButton } from '../support/browserSteps';
import { expect, test } from '../support/fixtures';
import { chooseFiles } from '../support/transferSteps';
import { openCaptionMenu } from './captionSteps';
import { controlPlayer, getPlayerPath, uploadAsset } from './playerPage';

const SRT = formatSrt([
  [0, 1000, '<i>Wind</i> & <img src=x>'],
  [2000, 3000, 'First light,\nabove the ridge.'],
]);

test('captions reach a link after consent, and a guest comments on one', async ({
  studio,
  openApp,
}) => {
  const video = await uploadAsset(studio, await createClip({ seconds: 4 }));
  const share = await createShare(studio, [video]);
  const editorPage = await openApp(studio.admin, getPlayerPath(video));
  await openCaptionMenu(editorPage);
  await chooseFiles(editorPage, /^Upload a file/, {
    name: 'Export.srt',
    mimeType: 'text/plain',
    buffer: Buffer.from(SRT),
  });
  await getButton(editorPage, 'Show the new captions on links?').tap();
  await getButton(editorPage, 'Show on links').tap();
  await expect(editorPage.getByText('Captions are on links')).toBeVisible();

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
        frame: 50,
        endFrame: 74,
      },
    ]);
});
