import { useLayoutEffect } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

const tabBarStore = createStore(() => ({ isHidden: false }));

/** Hides the tab bar while `isHidden`, so that a screen can put its own bar there. */
export function useHideTabBar(isHidden: boolean): void {
  useLayoutEffect(() => {
    if (isHidden) {
      tabBarStore.setState({ isHidden: true });
      return () => tabBarStore.setState({ isHidden: false });
    }
  }, [isHidden]);
}

export function useIsTabBarHidden(): boolean {
  return useStore(tabBarStore, state => state.isHidden);
}
