import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { waitForScreen } from '../../entry/support/launchApp';
import { isHidden, listNativeViews } from '../../entry/support/nativeViews';
import {
  getPlayerPath,
  openApp,
  openPlayer,
  readAsset,
  restartApp,
  seedClip,
} from '../support/appSteps';
import {
  holdRequests,
  interceptRequests,
  replyWith,
} from '../support/networkSteps';
import { server } from '../support/remoteServer';
import {
  expectEventually,
  expectNoText,
  expectText,
  fillField,
  press,
  readScreen,
  submitField,
} from '../support/screenSteps';
import { studio } from '../support/setUpFlows';
import { replayNativePlayers } from '../support/videoSteps';

const FIRST_SECOND_REMOVED = {
  state: 'ready',
  reason: null,
  matches: [{ fromFrame: 25, toFrame: 0, frameCount: 75 }],
  changes: [{ kind: 'removed', fromFrame: 0, frameCount: 25 }],
};

/** Two versions, with a note at 2 s of the first. Their comparison waits for `releaseComparison`. */
async function seedUnmatchedRecut() {
  const clip = await seedClip();
  const note = await server.postComment(studio.admin, clip, {
    timecodeMs: 2000,
  });
  let releaseComparison: () => void;
  const release = new Promise<void>(resolve => (releaseComparison = resolve));
  interceptRequests(/changes\?from=/, () =>
    release.then(replyWith(200, FIRST_SECOND_REMOVED)),
  );
  const recut = await server.seedVersion(studio, clip);
  return { recut, note, releaseComparison };
}

describe('native players', () => {
  const { advancePlayers, listPlayers, loadPlayers } = replayNativePlayers();
  const listPositions = () => listPlayers().map(player => player.positionMs);

  test('Compare plays both, and pauses both in the middle of one frame', async () => {
    // A match that arrived during playback would stop both players to align them.
    holdRequests(/changes\?from=/);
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

  test("an earlier note's late placement leaves a new comment's frame on screen", async () => {
    const { recut, releaseComparison } = await seedUnmatchedRecut();
    await openPlayer(studio.admin, recut);
    await loadPlayers(1);
    await press(/Finding its place/);
    await fillField('Comment', 'Here');
    releaseComparison();
    await expectText('Go to 00:01');
    expect(listPositions()[0]).toBe(2020);
  });

  test('a late match leaves the frame that is being drawn on in Compare', async () => {
    const { recut, note, releaseComparison } = await seedUnmatchedRecut();
    await openApp(studio.admin, `${getPlayerPath(recut)}?commentId=${note.id}`);
    await press('Versions, showing v1', 'Compare with v2');
    await loadPlayers(2);
    await press('Draw');
    await expectEventually(listPositions, [2020, 2020]);
    releaseComparison();
    await waitForScreen(() =>
      expect(listPositions()).not.toEqual([2020, 2020]),
    );
    expect(listPositions()).toEqual([3020, 2020]);
  });

  test('a rating key pressed as a take ends does not rate the next one', async () => {
    const clip = await seedClip();
    const next = await server.seedAsset(studio, { name: 'Zoom.mp4' });
    await openPlayer(studio.admin, clip);
    await press('More', 'Display', /^Play automatically/, 'Done');
    // A menu that is still closing would keep the Player on this take.
    restartApp(getPlayerPath(clip));
    await loadPlayers(1);
    await expectEventually(listPlayers, [{ isPaused: false }]);
    await waitForScreen(() => {
      const video = listNativeViews().find(({ type }) => type === 'RCTVideo');
      act(() => video.props.onVideoEnd({ nativeEvent: {} }));
      expect(readScreen()).toMatch('2 of 2');
      act(() => DeviceEventEmitter.emit('hardwareKeyPress', { key: '5' }));
    });
    await press('Approve');
    await expectEventually(() => readAsset(next.id), {
      status: 'approved',
      rating: 0,
    });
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
