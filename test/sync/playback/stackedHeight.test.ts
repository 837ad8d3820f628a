import { expect, test } from 'vitest';
import { divideStackedHeight } from '../../../src/features/player/layoutRules';

const VIDEO = { kind: 'video', width: 1920, height: 1080, renditions: [{}] };

test.each([
  ['the offline banner', 464, 196, 0],
  ['a version banner', 500, 196, 36],
  ['an expanded composer', 500, 230, 0],
])(
  'at 320×568, %s leaves the comment list 88 points',
  (_cause, bodyHeight, collapsed, notices) => {
    const { mediaHeight } = divideStackedHeight({
      windowSize: { width: 320, height: 568 },
      bodyHeight,
      media: VIDEO,
      panelHeights: { collapsed, notices, reviewBar: 72 },
    });
    const listHeight = bodyHeight - mediaHeight - collapsed - notices;
    expect(listHeight).toBeGreaterThanOrEqual(88);
  },
);
