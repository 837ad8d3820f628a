import { MIN_TOUCH_SIZE } from '../../../../shared/theme/metrics';

export const RAIL_CENTER_Y = 14;
/** The rail and the row of markers beneath it. All of it takes a scrub. */
export const SCRUB_BAR_HEIGHT = 48;
export const CONTROL_ROW_HEIGHT = MIN_TOUCH_SIZE;
export const TRANSPORT_HEIGHT = SCRUB_BAR_HEIGHT + CONTROL_ROW_HEIGHT;

/** The control row's height is fixed, and its width is shared by the clock and six buttons. */
export const MAX_CONTROL_FONT_SCALE = 1.15;
