import { act } from '@testing-library/react-native';
import { waitForScreen } from '../../entry/support/launchApp';
import { listNativeViews } from '../../entry/support/nativeViews';
import { openPlayer, seedClip } from '../support/appSteps';
import { pickFiles } from '../support/fileSteps';
import { setOnline } from '../support/networkSteps';
import { server } from '../support/remoteServer';
import {
  expectEventually,
  expectNoText,
  expectState,
  expectText,
  fillField,
  press,
} from '../support/screenSteps';
import { studio } from '../support/setUpFlows';

function findVideo() {
  return waitForScreen(() => {
    const video = listNativeViews().find(({ type }) => type === 'RCTVideo');
    expect(video).toBeDefined();
    return video;
  });
}

async function emitVideoEvent(name: string, nativeEvent = {}) {
  const { props } = await findVideo();
  await act(async () => props[name]({ nativeEvent }));
}

async function loadVideo() {
  await emitVideoEvent('onVideoLoad', { duration: 4, currentTime: 0 });
  await emitVideoEvent('onReadyForDisplay');
  await emitVideoEvent('onVideoSeek', { seekTime: 0.02, currentTime: 0.02 });
}

describe('playback', () => {
  test('an unavailable resolution is disabled, with the reason', async () => {
    await openPlayer(studio.reviewer, await seedClip());
    await press('Resolution, Auto, 360p');
    await expectState('1080p Larger than the source', 'disabled');
    await expectState('Original Needs permission to download', 'disabled');
  });

  test('a narrow transport sets the speed through its settings button', async () => {
    await openPlayer(studio.admin, await seedClip(), {
      width: 320,
      height: 568,
    });
    await loadVideo();
    await press('Speed and resolution', /^Speed,? 1×/, /^2×/, 'Play');
    await expectEventually(async () => (await findVideo()).props, { rate: 2 });
  });

  test('a clip takes no drawing or pin while it shows its poster', async () => {
    await openPlayer(studio.member, await seedClip());
    await fillField('Comment', 'Here');
    await expectState('Add a pin or region', 'disabled');
    await expectState('Draw', 'disabled');
    await loadVideo();
    await expectState('Draw', 'disabled', false);
  });

  test('a clip that fails to load says so, and Retry loads it again', async () => {
    await openPlayer(studio.reviewer, await seedClip());
    await emitVideoEvent('onVideoError');
    await expectText("This can't be played");
    await press('Retry');
    await loadVideo();
    await expectNoText("This can't be played");
  });

  test('offline, a clip that is not kept says so', async () => {
    await openPlayer(studio.member, await seedClip());
    await findVideo();
    setOnline(false);
    await expectText('Not available offline');
  });

  test('a comment on a sound keeps its time, and offers no pin or drawing', async () => {
    const sound = await server.seedProcessedAsset(
      studio,
      await server.createSound({ seconds: 5 }),
    );
    await server.postComment(studio.admin, sound, { timecodeMs: 2500 });
    await openPlayer(studio.reviewer, sound);
    await expectText('Waveform');
    await press('Comment by Jo Ortiz at 00:02');
    await fillField('Comment', 'Breath here');
    await expectText('Add an end time');
    await expectNoText(/^(Add a pin|Draw)/m);
    await press('Send');
    await expectEventually(
      () => server.listComments(studio.admin, sound),
      [{}, { text: 'Breath here', timecodeMs: 2500, frame: null }],
    );
  });

  test('captions for a shared version reach its links after consent', async () => {
    const clip = await seedClip();
    await server.createShare(studio, [clip]);
    await openPlayer(studio.admin, clip);
    await pickFiles(
      ['More', 'Display', /^Captions/, /^Upload a file/],
      ['Export.srt'],
      {
        'Export.srt': '1\n00:00:00,000 --> 00:00:01,000\nWind\n',
      },
    );
    await press('Show the new captions on links?', 'Show on links');
    await expectText('Captions are on links');
  });
});
