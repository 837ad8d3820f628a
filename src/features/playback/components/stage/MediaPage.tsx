import type { ReactNode } from 'react';
import { AudioPage } from './AudioPage';
import { DocumentPages } from './DocumentPages';
import { ImagePage } from './ImagePage';
import { NoPreviewPage } from './NoPreviewPage';
import type { MediaPageProps } from './pageProps';
import { VideoPage } from './VideoPage';

const PAGES_BY_KIND = {
  video: VideoPage,
  image: ImagePage,
  audio: AudioPage,
  file: DocumentPages,
};

export function MediaPage(props: MediaPageProps & { name: string }): ReactNode {
  const { kind, renditions } = props.version;
  const Page = renditions.length > 0 ? PAGES_BY_KIND[kind] : NoPreviewPage;
  return <Page {...props} />;
}
