import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { PlaybackController } from '../../../src/features/playback/engine/playbackController';
import {
  commands,
  emitNativeEvent,
  getNativeView,
  nativeWindow,
} from '../support/nativeVideo';

// The library reads its native module when it is imported.
const { MediaPlayer } = require('../../../src/device/phone/MediaPlayer');

const TWO_HOUR_CLIP = {
  durationMs: 7_200_000,
  timeline: {
    rateNumerator: 25,
    rateDenominator: 1,
    frameCount: 180_000,
    firstFrameMs: 0,
    frameTimesMs: null,
  },
};

function renderLoadedPlayer(seekPoint = 'middle') {
  const controller = new PlaybackController(seekPoint, TWO_HOUR_CLIP);
  const ref = createRef();
  render(
    <MediaPlayer
      ref={ref}
      uri="https://review.example.com/media/grant/720p.mp4"
      muted={false}
      cover={null}
      onEvent={event => controller.handleEvent(event)}
    />,
  );
  controller.attachSource(ref.current, '720p.mp4');
  emitNativeEvent('onVideoLoad', { duration: 7200, currentTime: 0 });
  emitNativeEvent('onReadyForDisplay');
  emitNativeEvent('onVideoSeek', { seekTime: 0.02, currentTime: 0.02 });
  commands.length = 0;
  return controller;
}

test.each([
  ['middle', 4.02],
  ['start', 4],
])(
  "seeks to a frame's %s in seconds, with no tolerance",
  (seekPoint, expectedSeconds) => {
    renderLoadedPlayer(seekPoint).showPosition({ positionMs: 0, frame: 100 });
    expect(commands).toEqual([['seek', expectedSeconds, 0]]);
  },
);

test('pauses before it reads the position, and then seeks to that frame', async () => {
  const controller = renderLoadedPlayer();
  act(() => controller.play());
  await act(() => controller.pause());
  expect(commands).toEqual([
    ['play'],
    ['pause'],
    ['read'],
    ['seek', 3600.06, 0],
  ]);
});

test('a seek reported as a 32-bit float releases the next one', () => {
  const controller = renderLoadedPlayer();
  controller.showPosition({ positionMs: 0, frame: 179_001 });
  controller.showPosition({ positionMs: 0, frame: 179_002 });
  emitNativeEvent('onVideoSeek', { seekTime: Math.fround(7160.06) });
  expect(commands).toHaveLength(2);
});

test('sets the rate only when playback starts, and keeps the source object', () => {
  const controller = renderLoadedPlayer();
  const { src } = getNativeView().props;
  act(() => controller.applySettings({ speed: 2, isLooping: false }));
  expect(getNativeView().props).toMatchObject({ rate: 1, paused: true });
  act(() => controller.play());
  expect(getNativeView().props).toMatchObject({ rate: 2, paused: false });
  expect(getNativeView().props.src).toBe(src);
});

test.each([
  ['onAudioFocusChanged', { hasAudioFocus: false }],
  ['onVideoAudioBecomingNoisy', {}],
])('%s pauses', async (eventName, nativeEvent) => {
  const controller = renderLoadedPlayer();
  act(() => controller.play());
  await act(async () => emitNativeEvent(eventName, nativeEvent));
  expect(getNativeView().props.paused).toBe(true);
});

test.each([
  { error: { errorCode: '24003', errorString: 'ExoPlaybackException' } },
  { error: { code: -11828, domain: 'AVFoundationErrorDomain' } },
  { error: 'Failed to create the player' },
])('marks the rendition as failed after %j', nativeEvent => {
  const controller = renderLoadedPlayer();
  emitNativeEvent('onVideoError', nativeEvent);
  expect(controller.store.getState().failedKeys).toEqual(['720p.mp4']);
});

test("the volume slider's level reaches the native player", () => {
  render(
    <MediaPlayer
      uri="https://review.example.com/media/grant/720p.mp4"
      muted={false}
      volume={0.35}
      cover={null}
      onEvent={jest.fn()}
    />,
  );
  expect(getNativeView().props.volume).toBe(0.35);
});

describe('the screen', () => {
  /** After each load and seek, Android's view takes the prop's value, which defaults to true. */
  const isScreenKeptOn = () =>
    nativeWindow.keepsScreenOn ||
    getNativeView().props.preventsDisplaySleepDuringVideoPlayback !== false;

  test('may sleep while a loaded clip has not played', () => {
    renderLoadedPlayer();
    expect(isScreenKeptOn()).toBe(false);
  });

  test('stays on during playback, and may sleep after a pause', async () => {
    const controller = renderLoadedPlayer();
    act(() => controller.play());
    expect(isScreenKeptOn()).toBe(true);
    await act(() => controller.pause());
    expect(isScreenKeptOn()).toBe(false);
  });

  test('may sleep once the clip has ended', () => {
    const controller = renderLoadedPlayer();
    act(() => controller.play());
    emitNativeEvent('onVideoEnd');
    expect(isScreenKeptOn()).toBe(false);
  });

  test('may sleep once a playing player has unmounted', () => {
    const controller = renderLoadedPlayer();
    act(() => controller.play());
    screen.unmount();
    expect(nativeWindow.keepsScreenOn).toBe(false);
  });

  test('stays on until both of two players have paused', () => {
    const refs = [createRef(), createRef()];
    render(
      <>
        {refs.map((ref, index) => (
          <MediaPlayer key={index} ref={ref} uri={`file:///${index}.mp4`} />
        ))}
      </>,
    );
    act(() => refs.forEach(ref => ref.current.play(1)));
    act(() => refs[0].current.pause());
    expect(isScreenKeptOn()).toBe(true);
    act(() => refs[1].current.pause());
    expect(isScreenKeptOn()).toBe(false);
  });
});
