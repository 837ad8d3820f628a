import { useEffect } from 'react';
import { create } from 'zustand';
import type { ColorScheme } from '../theme/palette';

interface Appearance {
  /** The scheme of the content under the status bar. */
  scheme?: ColorScheme;
  isHidden?: boolean;
}

interface StatusBarOptions {
  statusBarStyle: 'light' | 'dark';
  statusBarHidden: boolean;
}

const useRequests = create<Appearance[]>(() => []);

/** Returns the function that withdraws the request. Of several schemes, the newest applies. */
export function requestStatusBar(appearance: Appearance): () => void {
  useRequests.setState(requests => [...requests, appearance], true);
  return () =>
    useRequests.setState(
      requests => requests.filter(request => request !== appearance),
      true,
    );
}

/** Render it before the content, so that a scheme inside that content overrides it. */
export function StatusBarScheme({ scheme }: { scheme: ColorScheme }): null {
  useEffect(() => requestStatusBar({ scheme }), [scheme]);
  return null;
}

/** For the root native stack. React Native's `StatusBar` has no effect on iOS 27. */
export function useStatusBarOptions(
  defaultScheme: ColorScheme,
): StatusBarOptions {
  const scheme = useRequests(
    requests =>
      requests.filter(request => request.scheme).at(-1)?.scheme ??
      defaultScheme,
  );
  const statusBarHidden = useRequests(requests =>
    requests.some(request => request.isHidden),
  );
  return {
    statusBarStyle: scheme === 'dark' ? 'light' : 'dark',
    statusBarHidden,
  };
}
