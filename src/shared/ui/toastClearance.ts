import { omit } from 'es-toolkit';
import { useId, useLayoutEffect } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

const heightsByCaller = createStore<Record<string, number>>(() => ({}));

/** Raises toasts by `height` while the caller is mounted, so that they clear a floating control. */
export function useRaiseToasts(height: number): void {
  const callerId = useId();
  useLayoutEffect(() => {
    heightsByCaller.setState({ [callerId]: height });
    return () =>
      heightsByCaller.setState(heights => omit(heights, [callerId]), true);
  }, [callerId, height]);
}

export function useToastClearance(): number {
  return useStore(heightsByCaller, heights =>
    Math.max(0, ...Object.values(heights)),
  );
}
