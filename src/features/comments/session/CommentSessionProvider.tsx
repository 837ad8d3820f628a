import { useState, type ReactNode } from 'react';
import type { Asset, Version } from '../../../../domain/schemas/assets';
import { useAssetComments } from '../../../sync/recordHooks';
import { DrawingEditor } from '../../annotations/drawingEditor';
import type { DocumentPaging } from '../../playback/documentPaging';
import { SessionEffects } from './SessionEffects';
import type { Playhead } from './playhead';
import {
  CommentSessionContext,
  CommentTargetContext,
  createSessionStore,
  NoteSectionsContext,
  ThreadsContext,
} from './sessionContext';
import { buildThreads } from './threads';
import { useEarlierNotes } from './useEarlierNotes';

interface Props {
  /** Without an asset and a version, the hooks still work but the components must not mount. */
  asset: Asset | undefined;
  version: Version | undefined;
  /** Null for stills and files. */
  playhead: Playhead | null;
  /** Only for a document. */
  paging?: DocumentPaging | null;
  /** Selected once, as soon as it is among the comments of `version`. */
  initialCommentId?: string;
  children: ReactNode;
}

/** A new version starts a new session, without remounting `children`. */
export function CommentSessionProvider({
  asset,
  version,
  playhead,
  paging = null,
  initialCommentId,
  children,
}: Props): ReactNode {
  const projectId = asset?.projectId;
  const assetId = asset?.id;
  const versionId = version?.versionId;
  const [drawingEditor] = useState(() => new DrawingEditor());
  const [session, setSession] = useState(() => ({
    versionId,
    store: createSessionStore(),
  }));
  if (session.versionId !== versionId) {
    const { chosenCrop } = session.store.getState();
    setSession({ versionId, store: createSessionStore(chosenCrop) });
  }
  const comments = useAssetComments(projectId ?? '', assetId ?? '');
  const { sections, earlierComments } = useEarlierNotes(
    asset,
    version,
    comments,
    session.store,
  );
  const threads = buildThreads([
    ...earlierComments,
    ...comments.filter(comment => comment.versionId === versionId),
  ]);

  return (
    <CommentSessionContext
      value={{
        ...session,
        projectId,
        assetId,
        playhead,
        paging,
        drawingEditor,
      }}
    >
      <CommentTargetContext
        value={asset && version ? { asset, version } : null}
      >
        <ThreadsContext value={threads}>
          <NoteSectionsContext value={sections}>{children}</NoteSectionsContext>
          <SessionEffects
            version={version}
            initialCommentId={initialCommentId}
          />
        </ThreadsContext>
      </CommentTargetContext>
    </CommentSessionContext>
  );
}
