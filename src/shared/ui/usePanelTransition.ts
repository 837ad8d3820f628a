import { useEffect, useLayoutEffect, useState } from 'react';
import {
  Easing,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { absorbSecondTap } from './DoubleTapGuard';
import type { PanelProps } from './PanelParts';
import { SHEET_TRANSITION_MS } from './useSheetPresence';

export const PANEL_TRANSITION = {
  duration: SHEET_TRANSITION_MS,
  easing: Easing.out(Easing.cubic),
};

interface PanelTransition {
  /** Callers often clear their state on close, so the last content stays while the panel leaves. */
  shownProps: PanelProps;
  /** From 0 when closed to 1 when open. */
  progress: SharedValue<number>;
  hasOpened: boolean;
}

export function usePanelTransition(
  isOpen: boolean,
  currentProps: PanelProps,
): PanelTransition {
  useLayoutEffect(absorbSecondTap, [isOpen]);

  const [openProps, setOpenProps] = useState(currentProps);
  if (
    isOpen &&
    (openProps.children !== currentProps.children ||
      openProps.title !== currentProps.title)
  ) {
    setOpenProps(currentProps);
  }

  const [hasOpened, setHasOpened] = useState(false);
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withTiming(isOpen ? 1 : 0, PANEL_TRANSITION, () => {
        'worklet';
        scheduleOnRN(setHasOpened, true);
      }),
    );
  }, [isOpen, progress]);

  return { shownProps: isOpen ? currentProps : openProps, progress, hasOpened };
}
