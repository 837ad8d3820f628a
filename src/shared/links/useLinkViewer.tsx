import { useState, type ReactNode } from 'react';
import { useDevice } from '../device/device';
import { LinkSheet } from './LinkSheet';

interface LinkViewer {
  openLink: (url: string) => void;
  /** Render this once, outside any `Text`. */
  linkSheet: ReactNode;
}

export function useLinkViewer(): LinkViewer {
  const { linkViewer } = useDevice();
  const [openUrl, setOpenUrl] = useState<string | null>(null);
  return {
    openLink: url =>
      linkViewer.kind === 'external'
        ? linkViewer.openUrl(url)
        : setOpenUrl(url),
    linkSheet: <LinkSheet url={openUrl} onClose={() => setOpenUrl(null)} />,
  };
}
