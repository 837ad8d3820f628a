import { useRef } from 'react';

/**
 * Holds an action until its sheet is gone: pass `runDeferredAction` as the sheet's `onClosed`.
 * iOS drops a picker or share sheet that is presented while a modal is closing.
 */
export function useDeferredAction(): {
  deferAction: (action: () => void) => void;
  runDeferredAction: () => void;
} {
  const actionRef = useRef<(() => void) | null>(null);
  return {
    deferAction: action => {
      actionRef.current = action;
    },
    runDeferredAction: () => {
      const action = actionRef.current;
      actionRef.current = null;
      action?.();
    },
  };
}
