import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { ChangesProvider } from '../../../src/features/changes/ChangesProvider';
import { CompareBar } from '../../../src/features/compare/components/CompareBar';
import { CompareStage } from '../../../src/features/compare/components/CompareStage';
import { useCompareSession } from '../../../src/features/compare/hooks/useCompareSession';
import { ApiClient } from '../../../src/shared/api/apiClient';
import { ViewerContext } from '../../../src/shared/api/viewerContext';
import { Sync } from '../../../src/sync/sync';
import { SyncContext } from '../../../src/sync/syncContext';
import { buildAsset } from '../../support/browserRecords';
import { listNativeViews } from '../support/nativeVideo';
import { createTestDevice, renderInShell } from '../support/renderInShell';

// The library reads its native module when it is imported.
const { playbackServices } = require('../../../src/device/phone/playback');

const SIZE = { width: 640, height: 360 };
const MATCH = {
  state: 'ready',
  reason: null,
  matches: [{ fromFrame: 100, toFrame: 0, frameCount: 150 }],
  changes: [
    { kind: 'removed', fromFrame: 0, frameCount: 100 },
    { kind: 'added', toFrame: 150, frameCount: 100 },
  ],
};
const NO_MATCH = {
  state: 'unavailable',
  reason: 'unrelated',
  matches: [],
  changes: [],
};

function buildVersion(versionNumber) {
  return buildAsset('Spot.mp4', {
    ...SIZE,
    versionId: `v${versionNumber}`,
    versionNumber,
    kind: 'video',
    durationMs: 10_000,
    frameTiming: {
      rateNumerator: 25,
      rateDenominator: 1,
      frameCount: 250,
      firstFrameMs: 0,
      frameTimesKey: null,
    },
    thumbnails: [],
    renditions: [
      {
        ...SIZE,
        label: '360p',
        key: `v${versionNumber}/360p.mp4`,
        sizeBytes: 1000,
        frameExact: true,
      },
    ],
    olderVersions: [],
  });
}

const [OLDER, NEWER] = [1, 2].map(buildVersion);

/** Starts Compare from v2. The returned object always holds the latest render's values. */
async function renderCompare(comparison = MATCH) {
  const current = {};
  function Player() {
    const [asset, setAsset] = useState({ ...NEWER, olderVersions: [OLDER] });
    const [versionId, selectVersion] = useState('v2');
    const version = versionId === 'v1' ? OLDER : asset;
    const session = useCompareSession({
      assetId: asset.id,
      asset,
      version,
      isActive: true,
      selectVersion,
    });
    const { compare } = session;
    Object.assign(current, session, { versionId, setAsset });
    return (
      compare && (
        <ChangesProvider
          asset={asset}
          playback={compare.playbacks.to}
          compared={{ playback: compare.playbacks.from }}
        >
          <CompareStage
            compare={compare}
            renderOverlay={() => null}
            renderInactiveOverlay={() => null}
          />
          <CompareBar compare={compare} />
        </ChangesProvider>
      )
    );
  }
  const device = createTestDevice(playbackServices);
  const api = new ApiClient(device.defaultServerUrl);
  api.request = async () => comparison;
  const viewer = {
    api,
    mediaGrant: 'user_1:secret',
    storageScope: 'account',
    author: {},
  };
  await renderInShell(
    <ViewerContext value={viewer}>
      <SyncContext value={new Sync({ ...viewer, records: device.records })}>
        <QueryClientProvider
          client={
            new QueryClient({
              defaultOptions: { queries: { gcTime: Infinity } },
            })
          }
        >
          <Player />
        </QueryClientProvider>
      </SyncContext>
    </ViewerContext>,
    device,
  );
  await act(async () => current.startComparison(OLDER));
  fireEvent(screen.getByTestId('stage'), 'layout', {
    nativeEvent: { layout: SIZE },
  });
  await screen.findByText(/^(Next: change 1 of 2|Lined up by time)$/);
  return current;
}

const pressButton = name =>
  fireEvent.press(screen.getByRole('button', { name }));
const listNativeProps = name => listNativeViews().map(view => view.props[name]);

test('only the newer version takes the audio focus, whichever is heard', async () => {
  await renderCompare();
  expect(listNativeProps('muted')).toEqual([true, false]);
  fireEvent.press(screen.getByRole('radio', { name: 'Sound from v1' }));
  expect(listNativeProps('muted')).toEqual([false, true]);
  expect(listNativeProps('volume')).toEqual([1, 0]);
  expect(listNativeProps('disableFocus')).toEqual([true, false]);
});

test('changing the view or flipping reloads neither player', async () => {
  const current = await renderCompare();
  const expectedSources = listNativeProps('src');
  act(() => current.compare.setView('wipe'));
  act(() => current.compare.setView('flip'));
  pressButton('Flip to v1');
  expect(listNativeProps('src')[0]).toBe(expectedSources[0]);
  expect(listNativeProps('src')[1]).toBe(expectedSources[1]);
});

test('Flip selects the version that it shows, and plays its sound', async () => {
  const current = await renderCompare();
  act(() => current.compare.setView('flip'));
  pressButton('Flip to v1');
  expect([current.versionId, listNativeProps('muted')]).toEqual([
    'v1',
    [false, true],
  ]);
});

test('ending Compare on the older version keeps its matched frame', async () => {
  const current = await renderCompare();
  act(() => current.compare.flipSides());
  act(() => current.compare.endComparison());
  expect(current.playback.controller.store.getState()).toMatchObject({
    versionId: 'v1',
    frame: 100,
  });
});

test('removing one of the versions ends Compare', async () => {
  const current = await renderCompare();
  act(() => current.setAsset(NEWER));
  expect(current.compare).toBeNull();
});

test('stepping to a change says which version lacks it', async () => {
  await renderCompare();
  pressButton('Next change');
  expect(screen.getByText('Cut from v2')).toBeOnTheScreen();
  pressButton('Next change');
  expect(screen.getByText('Not in v1')).toBeOnTheScreen();
});

test('without a match, the older version can be offset by hand', async () => {
  await renderCompare(NO_MATCH);
  pressButton('Offset');
  pressButton('Move v1 forward a second');
  pressButton('Move v1 forward a frame');
  expect(screen.getByText('+26 frames')).toBeOnTheScreen();
  expect(screen.getByText('v1 · 00:01')).toBeOnTheScreen();
});
