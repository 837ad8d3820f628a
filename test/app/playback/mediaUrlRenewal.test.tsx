import { renderHook } from '@testing-library/react-native';
import { buildMediaUrl, SIGNING_PERIOD_MS } from '../../../domain/mediaUrl';
import {
  LocalMediaContext,
  SigningPeriodContext,
  useMediaUrlResolver,
  ViewerContext,
} from '../../../src/shared/api/viewerContext';

const KEY = 'm/720p.mp4';
const GRANT = 'user_1:secret';
const START_MS = Date.parse('2027-03-01T12:00Z');

/** The URL of `KEY` in a component that has been mounted for `periodCount` signing periods. */
function resolveAfterPeriods(
  periodCount,
  { isPlaying = false, mediaGrant = GRANT, localUris = new Map() },
) {
  let periodStartMs = START_MS;
  const { result, rerender } = renderHook(
    () => useMediaUrlResolver({ isPlaying }),
    {
      wrapper: ({ children }) => (
        <ViewerContext value={{ api: { serverUrl: '' }, mediaGrant }}>
          <SigningPeriodContext value={periodStartMs}>
            <LocalMediaContext value={localUris}>{children}</LocalMediaContext>
          </SigningPeriodContext>
        </ViewerContext>
      ),
    },
  );
  periodStartMs += periodCount * SIGNING_PERIOD_MS;
  rerender({});
  return result.current(KEY);
}

test.each([
  [1, false],
  [2, true],
])(
  'a URL is retained after %i periods, with isPlaying %s',
  (periodCount, isPlaying) => {
    expect(resolveAfterPeriods(periodCount, { isPlaying })).toBe(
      buildMediaUrl('', GRANT, KEY, START_MS),
    );
  },
);

test.each([
  [2, false],
  [3, true],
  [-1, true],
])(
  'a URL is renewed after %i periods, with isPlaying %s',
  (periodCount, isPlaying) => {
    expect(resolveAfterPeriods(periodCount, { isPlaying })).toBe(
      buildMediaUrl('', GRANT, KEY, START_MS + periodCount * SIGNING_PERIOD_MS),
    );
  },
);

test('kept media needs neither a current period nor a signing secret', () => {
  expect(
    resolveAfterPeriods(100, {
      mediaGrant: 'user_1.signature',
      localUris: new Map([[KEY, 'file:///720p.mp4']]),
    }),
  ).toBe('file:///720p.mp4');
});
