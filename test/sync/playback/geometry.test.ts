import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import {
  clusterMarkers,
  getNextMarker,
} from '../../../src/features/playback/markers';
import { updateResumePoints } from '../../../src/features/playback/resumePoints';
import {
  FINEST_SCRUB_LEVEL,
  getScrubMsPerPoint,
  locateTile,
} from '../../../src/features/playback/scrubGeometry';
import {
  FITTED_VIEWPORT,
  panViewport,
  zoomViewport,
} from '../../../src/features/playback/zoomGeometry';

const LETTERBOXED = {
  stage: { width: 400, height: 600 },
  picture: { width: 400, height: 200 },
};
const CENTER = { x: 200, y: 300 };

test('zoom keeps the part of the picture under the fingers in place', () => {
  const { x, scale } = zoomViewport(
    FITTED_VIEWPORT,
    3,
    { x: 100, y: 300 },
    LETTERBOXED,
  );
  expect(200 + (0.25 - x) * 400 * scale).toBeCloseTo(100);
});

test.each([
  [0.2, 1],
  [9, 4],
])('a requested scale of %d gives %d', (requestedScale, expectedScale) => {
  expect(
    zoomViewport(FITTED_VIEWPORT, requestedScale, CENTER, LETTERBOXED).scale,
  ).toBe(expectedScale);
});

test("panning stops at the picture's edge, and leaves a letterboxed axis centred", () => {
  const viewport = panViewport(
    { scale: 2, x: 0.5, y: 0.5 },
    { x: 5000, y: 5000 },
    LETTERBOXED,
  );
  expect(viewport).toEqual({ scale: 2, x: 0.25, y: 0.5 });
});

test.each([
  ['two hours', 7_200_000],
  ['three frames', 120],
])(
  'the finest scrub of %s takes several points a frame',
  (_name, durationMs) => {
    const msPerPoint = getScrubMsPerPoint(
      FINEST_SCRUB_LEVEL,
      durationMs / 358,
      40,
    );
    expect(40 / msPerPoint).toBeGreaterThan(5);
  },
);

test("the clip's end shows the sheet's last tile, not an empty cell", () => {
  const sheet = { columnCount: 2, rowCount: 2, tileCount: 3, intervalMs: 40 };
  expect(locateTile(sheet, 120)).toEqual({ column: 0, row: 1 });
});

test('a dense run of markers splits into evenly spaced clusters', () => {
  const markers = range(9, -1, -1).map(second => ({
    id: second,
    startMs: second * 1000,
  }));
  const clusters = clusterMarkers(markers, 4000);
  expect(clusters.map(cluster => cluster.map(({ id }) => id))).toEqual([
    [0, 1, 2, 3],
    [4, 5, 6, 7],
    [8, 9],
  ]);
});

test('taps on a cluster cycle through its markers', () => {
  const cluster = [{ id: 'first' }, { id: 'second' }];
  const nextIds = [null, 'first', 'second'].map(
    id => getNextMarker(cluster, id).id,
  );
  expect(nextIds).toEqual(['first', 'second', 'first']);
});

test('a clip that was watched to its end loses its resume point', () => {
  const point = { versionId: 'v', positionMs: 60_000, frame: null };
  expect(
    updateResumePoints([point], { ...point, positionMs: 299_000 }, 300_000),
  ).toEqual([]);
});
