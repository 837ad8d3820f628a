import type { ComponentType } from 'react';

export interface WebPageProps {
  url: string;
  /** Reports the address after each navigation. */
  onNavigate: (url: string) => void;
  onError: () => void;
}

/** A phone shows a link inside the app; a browser opens a tab. */
type LinkViewer =
  | { kind: 'embedded'; WebPage: ComponentType<WebPageProps> }
  | { kind: 'external'; openUrl(url: string): void };

export interface CommentServices {
  linkViewer: LinkViewer;
  /** Resolves once @shopify/react-native-skia may be imported. */
  loadSkia(): Promise<void>;
}

/** Only these addresses are linked or loaded, so a comment cannot run script or open another app. */
export function isWebUrl(url: string): boolean {
  return /^https?:\/\//i.test(url);
}
