import { waitForScreen } from '../../entry/support/launchApp';
import { isHidden, listNativeViews } from '../../entry/support/nativeViews';
import { openPlayer, seedClip } from '../support/appSteps';
import { server } from '../support/remoteServer';
import {
  expectEventually,
  expectNoText,
  press,
  readScreen,
  submitField,
} from '../support/screenSteps';
import { studio } from '../support/setUpFlows';
import { replayNativePlayers } from '../support/videoSteps';

describe('native players', () => {
  const { advancePlayers, listPlayers, loadPlayers } = replayNativePlayers();

  test('Compare plays both, and pauses both in the middle of one frame', async () => {
    const recut = await server.seedVersion(studio, await seedClip());
    await openPlayer(studio.admin, recut);
    await press('Versions, showing v2', 'Compare with v1');
    await loadPlayers(2);
    await press('Play');
    const playing = { isPaused: false };
    await expectEventually(listPlayers, [playing, playing]);

    advancePlayers(1.01);
    await press('Pause');
    const paused = { isPaused: true, positionMs: 1020 };
    await expectEventually(listPlayers, [paused, paused]);
  });

  test('a caption shows only while the clock is inside its cue', async () => {
    const clip = await seedClip();
    await server.ingestCaptions(studio, 'Wind.srt', [[1000, 2000, 'Howling']], {
      captionedVersionId: clip.versionId,
    });
    await openPlayer(studio.admin, clip);
    await loadPlayers(1);
    await press('Play');
    await waitForScreen(() => {
      advancePlayers(1.5);
      expect(readScreen()).toMatch('Howling');
    });
    advancePlayers(2.1);
    await expectNoText('Howling');
  });
});

test("a document's page reaches the image view as a URL that needs no header", async () => {
  const pdf = await server.createPdf(3);
  await openPlayer(
    studio.admin,
    await server.ingestFile(studio, pdf, { name: 'Boards.pdf' }),
  );
  await press('Page 1 / 3. Go to a page');
  await submitField('Page, from 1 to 3', '3');
  const pageUrl = await waitForScreen(
    () =>
      listNativeViews(isHidden).find(
        ({ type, props }) =>
          type === 'FastImageView' && props.source.uri.endsWith('screen-3.jpg'),
      ).props.source.uri,
  );

  const response = await global.hostNetwork.fetch(pageUrl, { method: 'GET' });
  await response.arrayBuffer();
  expect(response.status).toBe(200);
  expect(response.headers.get('content-type')).toBe('image/jpeg');
});
