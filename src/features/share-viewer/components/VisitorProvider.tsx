import type { ReactNode } from 'react';
import type { Visit } from '../../../../domain/schemas/visits';
import { buildShareLink } from '../../../../domain/shareRules';
import { GalleryTheme } from '../../../shared/ui/gallery/GalleryTheme';
import { HeaderNoticeContext } from '../../../shared/ui/Header';
import { ViewerProvider } from '../../../sync/ViewerProvider';
import { CommentLinkContext } from '../../comments/list/commentLinkContext';
import { DraftProvider } from '../../comments/drafts/DraftProvider';
import { ConnectionBanner } from '../../connection/components/ConnectionBanner';
import { PlaybackObserverContext } from '../../playback/playedRanges';
import { FileActionsProvider } from '../../transfers/FileActionsProvider';
import { useLink } from '../linkContext';
import { VisitUploadsProvider } from '../uploads/VisitUploadsProvider';
import { GuestNameProvider } from './GuestNameProvider';

/** Everything that lives as long as the gate is open. */
export function VisitorProvider({
  visit: { page, author, mediaGrant, watermark },
  children,
}: {
  visit: Visit;
  children: ReactNode;
}): ReactNode {
  const { session, serverUrl, token } = useLink();
  const { storageScope } = session.options;
  return (
    <GalleryTheme page={page}>
      <ViewerProvider
        viewer={{
          api: session.api,
          storageScope,
          author,
          mediaGrant,
          watermark,
        }}
      >
        <FileActionsProvider>
          <DraftProvider>
            <CommentLinkContext
              value={({ id, assetId }) =>
                buildShareLink(serverUrl, token, { assetId, commentId: id })
              }
            >
              <HeaderNoticeContext value={<ConnectionBanner />}>
                <PlaybackObserverContext value={session.playbackReporter}>
                  <GuestNameProvider>
                    <VisitUploadsProvider>{children}</VisitUploadsProvider>
                  </GuestNameProvider>
                </PlaybackObserverContext>
              </HeaderNoticeContext>
            </CommentLinkContext>
          </DraftProvider>
        </FileActionsProvider>
      </ViewerProvider>
    </GalleryTheme>
  );
}
