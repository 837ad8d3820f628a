import { expect, test } from 'vitest';
import {
  displacesReviewBar,
  divideStackedHeight,
  getMaxLowerPanelHeight,
} from '../../../src/features/player/layoutRules';

const VIDEO = { kind: 'video', width: 1920, height: 1080, renditions: [{}] };
const BODY_HEIGHT = 500;
const RESTING_PANEL = { collapsed: 196, notices: 0, reviewBar: 72, draft: 0 };

function layOutSmallPhone({
  bodyHeight = BODY_HEIGHT,
  isFixed = false,
  ...heights
}) {
  const panelHeights = { ...RESTING_PANEL, ...heights };
  const { collapsed, notices, reviewBar } = panelHeights;
  const hidesReviewBar = displacesReviewBar(
    panelHeights,
    getMaxLowerPanelHeight(bodyHeight, VIDEO),
  );
  const { mediaHeight } = divideStackedHeight({
    windowSize: { width: 320, height: 568 },
    bodyHeight,
    media: VIDEO,
    panelHeights,
    isFixed,
    hidesReviewBar,
  });
  const listHeight =
    bodyHeight -
    mediaHeight -
    collapsed -
    notices +
    (hidesReviewBar ? reviewBar : 0);
  return { listHeight, hidesReviewBar };
}

test.each([
  ['the offline banner', { bodyHeight: 464 }],
  ['a version banner', { notices: 36 }],
  ['an expanded composer', { collapsed: 230, draft: 114 }],
  ['a reply with a file', { collapsed: 316, draft: 200 }],
  [
    'a reply during auto-advance',
    { collapsed: 316, draft: 200, isFixed: true },
  ],
])('at 320×568, %s leaves the comment list 88 points', (_cause, space) => {
  expect(layOutSmallPhone(space).listHeight).toBeGreaterThanOrEqual(88);
});

test.each([
  ['a draft that fits', { collapsed: 230, draft: 114 }],
  ['banners alone', { bodyHeight: 464, notices: 72 }],
])('the review bar stays with %s', (_cause, space) => {
  expect(layOutSmallPhone(space).hidesReviewBar).toBe(false);
});
