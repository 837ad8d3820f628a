import { sumBy } from 'es-toolkit';
import { MIN_TOUCH_SIZE } from '../../shared/theme/metrics';

/** In a dense strip, at 100% text size. */
const TAB_WIDTHS = { comments: 86, changes: 73, fields: 54, info: 44 };
const STRIP_PADDING = 12;
const COUNT_WIDTH = 30;
const USUAL_EXTRA_SPACING = 8;

export type PanelTab = keyof typeof TAB_WIDTHS;

export interface TabLayout {
  isDense: boolean;
  /** Otherwise the comment list has it. */
  hasFilterButton: boolean;
  /** Otherwise only the menu opens the caption list. */
  hasCaptionButton: boolean;
  hasCounts: boolean;
}

/** As `width` falls, the strip gives up the caption button, its spacing, the filter button, then its counts. */
export function chooseTabLayout(
  tabs: PanelTab[],
  width: number,
  fontScale: number,
): TabLayout {
  const countsWidth = COUNT_WIDTH * (tabs.includes('changes') ? 2 : 1);
  const textWidth =
    fontScale * (sumBy(tabs, tab => TAB_WIDTHS[tab]) + countsWidth);
  const spareWidth = width - STRIP_PADDING - MIN_TOUCH_SIZE - textWidth;
  const hasFilterButton = spareWidth >= MIN_TOUCH_SIZE;
  const unusedWidth =
    spareWidth -
    (hasFilterButton ? MIN_TOUCH_SIZE : 0) -
    tabs.length * USUAL_EXTRA_SPACING;
  return {
    isDense: unusedWidth < 0,
    hasFilterButton,
    hasCaptionButton: unusedWidth >= MIN_TOUCH_SIZE,
    hasCounts: spareWidth >= 0,
  };
}
