import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { EMPTY_PREVIEWS } from '../../../domain/schemas/media';
import { MediaPage } from '../../../src/features/playback/components/stage/MediaPage';
import { usePlayback } from '../../../src/features/playback/hooks/usePlayback';
import { ApiClient } from '../../../src/shared/api/apiClient';
import {
  LocalMediaContext,
  ViewerContext,
} from '../../../src/shared/api/viewerContext';
import {
  commands,
  emitNativeEvent,
  getNativeView,
  listNativeViews,
} from '../support/nativeVideo';
import { createTestDevice, renderInShell } from '../support/renderInShell';

// The library reads its native module when it is imported. Jest's platform is iOS.
const { playbackServices } = require('../../../src/device/phone/playback');

const SIZE = { width: 640, height: 360 };
const STREAM = {
  ...SIZE,
  label: 'stream',
  key: 'm/stream-1/index.m3u8',
  sizeBytes: 0,
  frameExact: true,
};
const ENCODE = { ...STREAM, label: '360p', key: 'm/360p.mp4', sizeBytes: 1000 };
const STREAMING = {
  ...EMPTY_PREVIEWS,
  versionId: 'version',
  kind: 'video',
  sizeBytes: 1000,
  durationMs: 60_000,
  frameTiming: {
    rateNumerator: 25,
    rateDenominator: 1,
    frameCount: 1500,
    firstFrameMs: 0,
    frameTimesKey: null,
  },
  renditions: [STREAM],
  processing: true,
  progress: 0.42,
};
const STORED = {
  ...STREAMING,
  renditions: [ENCODE],
  processing: false,
  progress: null,
};
const FRAGMENTED = {
  ...STORED,
  renditions: [{ ...ENCODE, playlistKey: 'm/360p.m3u8' }],
};

async function renderPage(
  version,
  { isCurrent = true, localUris = new Map() } = {},
) {
  const viewer = {
    api: new ApiClient('https://review.example.com'),
    mediaGrant: 'user_1:secret',
    storageScope: 'account',
  };
  const queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity } },
  });
  const onPlayback = jest.fn();
  function Page(props) {
    const playback = usePlayback('asset', props.version, true);
    onPlayback(playback);
    return (
      <MediaPage
        {...props}
        playback={playback}
        isCurrent={isCurrent}
        geometry={{ stage: SIZE, picture: SIZE }}
      />
    );
  }
  const createTree = shownVersion => (
    <ViewerContext value={viewer}>
      <LocalMediaContext value={localUris}>
        <QueryClientProvider client={queryClient}>
          <Page version={shownVersion} />
        </QueryClientProvider>
      </LocalMediaContext>
    </ViewerContext>
  );
  await renderInShell(createTree(version), createTestDevice(playbackServices));
  return {
    controller: onPlayback.mock.lastCall[0].controller,
    updateVersion: nextVersion => screen.rerender(createTree(nextVersion)),
  };
}

function finishLoad(seekSeconds = 0.02) {
  commands.length = 0;
  emitNativeEvent('onVideoLoad');
  emitNativeEvent('onReadyForDisplay');
  emitNativeEvent('onVideoSeek', { seekTime: seekSeconds });
}

test('a stream loads at most 6 s ahead on both platforms', async () => {
  await renderPage(STREAMING);
  const { src, preferredForwardBufferDuration } = getNativeView().props;
  expect(src.uri).toMatch(/index\.m3u8$/);
  expect(src.bufferConfig).toMatchObject({
    minBufferMs: 5000,
    maxBufferMs: 6000,
  });
  expect(preferredForwardBufferDuration).toBe(6);
});

test("a sound's stream plays", async () => {
  await renderPage({ ...STREAMING, kind: 'audio', frameTiming: null });
  expect(getNativeView().props.src.uri).toMatch(/index\.m3u8$/);
});

test('a neighbouring page loads no stream', async () => {
  await renderPage(STREAMING, { isCurrent: false });
  expect(listNativeViews().length).toBe(0);
});

test("the stored rendition seeks to the stream's frame, and stays paused", async () => {
  const { controller, updateVersion } = await renderPage(STREAMING);
  act(() => controller.showPosition({ positionMs: 0, frame: 100 }));
  finishLoad(4.02);
  updateVersion(STORED);
  finishLoad(4.02);
  expect(getNativeView().props.src.uri).toMatch(/360p\.mp4$/);
  expect(commands).toEqual([['seek', 4.02, 0]]);
});

describe('while the stored rendition loads under a paused stream', () => {
  async function switchWhilePaused() {
    const page = await renderPage(STREAMING);
    finishLoad();
    const { src } = getNativeView().props;
    page.updateVersion(STORED);
    return { ...page, streamSource: src, streamView: listNativeViews()[1] };
  }

  test("the stream's player holds its frame until the new one is ready", async () => {
    const { streamView, streamSource } = await switchWhilePaused();
    expect(streamView.props.src).toBe(streamSource);
    finishLoad();
    expect(listNativeViews().length).toBe(1);
  });

  test('an error of the stream does not fail the rendition', async () => {
    const { controller, streamView } = await switchWhilePaused();
    emitNativeEvent('onVideoError', {}, streamView);
    expect(controller.store.getState().failedKeys).toEqual([]);
  });

  test('a return to the stream mounts a new player', async () => {
    const { updateVersion, streamSource } = await switchWhilePaused();
    updateVersion(STREAMING);
    expect(getNativeView().props.src).not.toBe(streamSource);
  });
});

describe('while the stored rendition loads under a playing stream', () => {
  const listPlayerStates = () =>
    listNativeViews().map(({ props }) => [
      props.src.uri.split('/').at(-1),
      props.paused ? 'paused' : 'playing',
    ]);

  beforeEach(async () => {
    const { controller, updateVersion } = await renderPage(STREAMING);
    finishLoad();
    act(() => controller.play());
    emitNativeEvent('onVideoProgress', { currentTime: 1, playableDuration: 6 });
    updateVersion(STORED);
    finishLoad(2);
  });

  test('the stream plays on, and the new player waits a second ahead', () => {
    expect(commands).toEqual([['seek', 2, 0]]);
    expect(listPlayerStates()).toEqual([
      ['360p.mp4', 'paused'],
      ['index.m3u8', 'playing'],
    ]);
  });

  test('the new player takes over when playback reaches it', () => {
    emitNativeEvent(
      'onVideoProgress',
      { currentTime: 2, playableDuration: 6 },
      listNativeViews()[1],
    );
    expect(listPlayerStates()).toEqual([['360p.mp4', 'playing']]);
  });
});

test('a file with no stream shows a percentage', async () => {
  await renderPage({ ...STREAMING, renditions: [] });
  expect(screen.getByText('Preparing a preview 42%')).toBeOnTheScreen();
});

test('a failed stream shows a percentage until the stored rendition arrives', async () => {
  const { updateVersion } = await renderPage(STREAMING);
  emitNativeEvent('onVideoError');
  expect(screen.getByText('Preparing a preview 42%')).toBeOnTheScreen();
  updateVersion(STORED);
  expect(getNativeView().props.src.uri).toMatch(/360p\.mp4$/);
});

test('iOS plays a fragmented MP4 through its playlist', async () => {
  await renderPage(FRAGMENTED);
  expect(getNativeView().props.src.uri).toMatch(/360p\.m3u8$/);
});

test('a kept fragmented MP4 plays from its file', async () => {
  await renderPage(FRAGMENTED, {
    localUris: new Map([[ENCODE.key, 'file:///360p.mp4']]),
  });
  expect(getNativeView().props.src.uri).toBe('file:///360p.mp4');
});
