import sharp from 'sharp';
import { TABLET } from '../../support/chromium';
import { readFrameNumber } from '../../support/numberedClips';
import { expect, test } from '../support/fixtures';
import { restartApp } from '../support/reviewSteps';
import { seedShortClip, seedStill } from '../support/sharedMedia';
import { openComments } from './commentPage';

// The strokes stay clear of the row from which the frame number is read.
const STROKES = [
  {
    tool: 'Pen',
    color: 'Red',
    channel: 0,
    points: [
      [0.1, 0.5],
      [0.2, 0.8],
      [0.3, 0.9],
    ],
    bounds: [0.1, 0.5, 0.3, 0.9],
  },
  {
    tool: 'Arrow',
    color: 'Green',
    channel: 1,
    points: [
      [0.4, 0.5],
      [0.58, 0.82],
    ],
    bounds: [0.4, 0.5, 0.58, 0.82],
  },
  {
    tool: 'Rectangle',
    color: 'Blue',
    channel: 2,
    points: [
      [0.7, 0.55],
      [0.92, 0.85],
    ],
    bounds: [0.7, 0.55, 0.92, 0.85],
  },
];

// In full screen, the blue scrub bar lies over the picture's lower edge.
const MEASURED_HEIGHT_FRACTION = 0.96;

/** The 0–1 bounds of each stroke on screen. The clip is grey, so a dominant channel marks a stroke. */
async function measureStrokes(view) {
  const clip = await view.getSettledPictureBox();
  const { data, info } = await sharp(await view.page.screenshot({ clip }))
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const rowCount = Math.floor(info.height * MEASURED_HEIGHT_FRACTION);
  return STROKES.flatMap(({ channel }) => {
    let [left, top, right, bottom] = [1, 1, 0, 0];
    for (let index = 0; index < info.width * rowCount; index += 1) {
      const readChannel = shift => data[index * 3 + ((channel + shift) % 3)];
      if (readChannel(0) - Math.max(readChannel(1), readChannel(2)) > 40) {
        const x = ((index % info.width) + 0.5) / info.width;
        const y = (Math.floor(index / info.width) + 0.5) / info.height;
        [left, top] = [Math.min(left, x), Math.min(top, y)];
        [right, bottom] = [Math.max(right, x), Math.max(bottom, y)];
      }
    }
    return [left, top, right, bottom];
  });
}

/** The largest difference between two lists of bounds, in pixels of the phone's picture. */
function getLargestOffset(first, second) {
  return Math.max(
    ...first.map(
      (value, index) =>
        Math.abs(value - second[index]) * (index % 2 ? 219 : 390),
    ),
  );
}

test('a drawing made on a phone lands on the same pixels and frame on a tablet', async ({
  studio,
  openApp,
}) => {
  const clip = await seedShortClip(studio);
  const phone = await openComments(openApp, studio.reviewer, clip);
  const tablet = await openComments(openApp, studio.member, clip, TABLET);
  await phone.tapSlider(0.8);
  await phone.showFrameNumbers();
  await phone.expectClockFrameOnScreen();

  await phone.getButton('Draw').tap();
  await expect(phone.skiaCanvas).toBeVisible();
  for (const { tool, color, points } of STROKES) {
    await phone.page.getByRole('radio', { name: tool }).tap();
    await phone.page.getByRole('radio', { name: color, exact: true }).tap();
    await phone.tracePicture(...points);
  }
  const fingerBounds = STROKES.flatMap(stroke => stroke.bounds);
  // Half of a stroke's width lies outside the finger's path.
  await expect
    .poll(async () =>
      getLargestOffset(await measureStrokes(phone), fingerBounds),
    )
    .toBeLessThan(2.5);
  const drawnBounds = await measureStrokes(phone);
  const drawnFrame = await readFrameNumber(phone.picture);
  await phone.getButton('Save').tap();
  await phone.getButton('Send').tap();

  await tablet.tapInRow('Alex Lund', 'Drawing');
  await tablet.expectFrame(drawnFrame);
  expect(drawnFrame).toBeGreaterThan(300);
  const expectSameStrokes = () =>
    expect
      .poll(async () =>
        getLargestOffset(await measureStrokes(tablet), drawnBounds),
      )
      .toBeLessThan(1.5);
  await expectSameStrokes();
  const resources = await tablet.page.evaluate(() =>
    performance.getEntriesByType('resource').map(({ name }) => name),
  );
  expect(resources.join()).not.toContain('canvaskit');

  await tablet.getButton('Full screen').tap();
  await expect(tablet.input).toBeHidden();
  await expectSameStrokes();

  await tablet.getButton('Next frame').tap();
  await expect(tablet.page.getByTestId('svg-strokes')).toBeHidden();
});

test('strokes on a zoomed canvas outlast Undo, a restart and a discarded change', async ({
  studio,
  openApp,
}) => {
  const view = await openComments(
    openApp,
    studio.member,
    await seedStill(studio),
  );
  // Without Skia the canvas falls back to SVG, whose paths can be counted.
  await view.page.route('**/canvaskit*.wasm', () => {});
  const paths = view.page.getByTestId('svg-strokes').locator('path[d*=L]');
  await view.getButton('Draw').tap();
  await expect(view.getButton('Save')).toBeDisabled();

  await view.pinchStage(60, 160);
  await expect(view.zoomReadout).toBeVisible();
  await expect(view.getButton('Undo')).toBeDisabled();
  await view.tracePicture([0.45, 0.45], [0.55, 0.5]);
  await view.tracePicture([0.5, 0.55], [0.55, 0.55]);
  for (const [buttonName, expectedCount] of [
    ['Undo', 1],
    ['Redo', 2],
    ['Clear', 0],
    ['Undo', 2],
  ]) {
    await view.getButton(buttonName).tap();
    await expect(paths).toHaveCount(expectedCount);
  }

  await view.getButton('Cancel').tap();
  await view.getButton('Keep drawing').tap();
  await restartApp(view.page);
  await expect(view.getButton('Remove Drawing')).toBeVisible();
  await view.getButton('Draw').tap();
  await view.getButton('Clear').tap();
  await view.getButton('Cancel').tap();
  await view.getButton('Discard').tap();
  await view.getButton('Send').tap();

  const [{ annotation }] = await view.waitForStored(1);
  expect(annotation.strokes.map(({ points }) => points[0])).toEqual(
    [
      [0.45, 0.45],
      [0.5, 0.55],
    ].map(point => point.map(value => expect.closeTo(value, 2))),
  );
});
