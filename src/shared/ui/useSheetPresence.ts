import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useState,
} from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { useDebouncedValue } from '../hooks/useDebouncedValue';

export const SHEET_TRANSITION_MS = 180;

// iOS silently drops a modal or picker that is presented while another modal is being dismissed.
const IOS_DISMISSAL_TIMEOUT_MS = 500;

type SheetLock = StoreApi<{ ownerId: string | null }>;

export function createSheetLock(): SheetLock {
  return createStore<{ ownerId: string | null }>(() => ({ ownerId: null }));
}

/** An iOS window presents one modal at a time, and drops any other. */
export const SheetLockContext = createContext(createSheetLock());

/** Stays true between a sheet and the one that it opens on closing. */
export function useIsAnySheetOpen(): boolean {
  const lock = useContext(SheetLockContext);
  const isLocked = useStore(lock, ({ ownerId }) => ownerId !== null);
  const wasLocked = useDebouncedValue(isLocked, SHEET_TRANSITION_MS);
  return isLocked || wasLocked;
}

type Phase = 'closed' | 'open' | 'sliding-out' | 'dismissing';

interface SheetPresence {
  phase: Phase;
  handleNativeDismiss: () => void;
}

function releaseLock(lock: SheetLock, sheetId: string): void {
  if (lock.getState().ownerId === sheetId) {
    lock.setState({ ownerId: null });
  }
}

/** The life cycle of a sheet's modal. A sheet opens only once every sibling sheet is gone. */
export function useSheetPresence(
  visible: boolean,
  onClosed?: () => void,
): SheetPresence {
  const [phase, setPhase] = useState<Phase>('closed');
  const sheetId = useId();
  const lock = useContext(SheetLockContext);
  const canOpen = useStore(
    lock,
    ({ ownerId }) => visible && phase === 'closed' && ownerId === null,
  );
  if (!visible && phase === 'open') {
    setPhase('sliding-out');
  }
  const isClosing = phase === 'sliding-out' || phase === 'dismissing';

  const finishClosing = (): void => {
    setPhase('closed');
    releaseLock(lock, sheetId);
    onClosed?.();
  };
  const advanceClosing = useEffectEvent(() =>
    phase === 'sliding-out' && Platform.OS === 'ios'
      ? setPhase('dismissing')
      : finishClosing(),
  );

  useEffect(() => {
    // Reads the store directly: a sibling may have taken the lock in this same commit.
    if (canOpen && lock.getState().ownerId === null) {
      lock.setState({ ownerId: sheetId });
      setPhase('open');
    }
  }, [canOpen, lock, sheetId]);
  useEffect(() => () => releaseLock(lock, sheetId), [lock, sheetId]);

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
