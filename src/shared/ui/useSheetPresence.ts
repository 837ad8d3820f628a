import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

export const SHEET_TRANSITION_MS = 180;

// iOS silently drops a modal or picker that is presented while another modal is being dismissed.
const IOS_DISMISSAL_TIMEOUT_MS = 500;
const closingSheets = createStore(() => ({ count: 0 }));

type Phase = 'closed' | 'open' | 'sliding-out' | 'dismissing';

interface SheetPresence {
  phase: Phase;
  handleNativeDismiss: () => void;
}

function adjustClosingCount(delta: number): void {
  closingSheets.setState(({ count }) => ({ count: count + delta }));
}

/** The life cycle of a sheet's modal. A sheet opens only once all closing sheets are gone. */
export function useSheetPresence(
  visible: boolean,
  onClosed?: () => void,
): SheetPresence {
  const [phase, setPhase] = useState<Phase>('closed');
  const closingCount = useStore(closingSheets, state => state.count);
  if (!visible && phase === 'open') {
    setPhase('sliding-out');
  }
  const isClosing = phase === 'sliding-out' || phase === 'dismissing';

  const finishClosing = (): void => {
    setPhase('closed');
    onClosed?.();
  };
  const advanceClosing = useEffectEvent(() =>
    phase === 'sliding-out' && Platform.OS === 'ios'
      ? setPhase('dismissing')
      : finishClosing(),
  );

  useLayoutEffect(() => {
    if (isClosing) {
      adjustClosingCount(1);
      return () => adjustClosingCount(-1);
    }
  }, [isClosing]);

  useEffect(() => {
    // Reads the store directly: a sibling may have started closing in this same commit.
    if (visible && phase === 'closed' && closingSheets.getState().count === 0) {
      setPhase('open');
    }
  }, [visible, phase, closingCount]);

  useEffect(() => {
    if (isClosing) {
      const delayMs =
        phase === 'sliding-out'
          ? SHEET_TRANSITION_MS
          : IOS_DISMISSAL_TIMEOUT_MS;
      const timer = setTimeout(() => advanceClosing(), delayMs);
      return () => clearTimeout(timer);
    }
  }, [isClosing, phase]);

  return {
    phase,
    handleNativeDismiss: () => {
      if (phase === 'dismissing') {
        finishClosing();
      }
    },
  };
}
