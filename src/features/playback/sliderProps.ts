import type { ViewProps } from 'react-native';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface Slider {
  label: string;
  /** An integer from 0 to `maxValue`. */
  value: number;
  maxValue: number;
  valueText?: string;
  onAdjust: (direction: 1 | -1) => void;
}

/** The props that make a view a slider which a screen reader can read and adjust. */
export function buildSliderProps({
  label,
  value,
  maxValue,
  valueText,
  onAdjust,
}: Slider): ViewProps {
  return {
    accessible: true,
    // Mobile browsers move a touch to the nearest focusable element, so a slider must be one.
    tabIndex: 0,
    role: 'slider',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': maxValue,
    'aria-valuenow': value,
    'aria-valuetext': valueText,
    accessibilityActions: ADJUST_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) =>
      onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
