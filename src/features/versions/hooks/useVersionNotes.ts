import type { Asset } from '../../../../domain/schemas/assets';
import type { Comment } from '../../../../domain/schemas/comments';
import type { NoteScope } from '../../../../domain/schemas/notes';
import { useAssetComments } from '../../../sync/recordHooks';
import { selectPostedComments } from '../../../sync/selectors';
import { useSyncState } from '../../../sync/syncContext';

type NotesByScope = Record<NoteScope, Comment[]>;

function groupNotes(comments: Comment[], versionId: string): NotesByScope {
  const notes = comments.filter(
    comment => comment.versionId === versionId && !comment.parentId,
  );
  return { all: notes, open: notes.filter(note => !note.resolved) };
}

/** The first comment of each thread on a version. */
export function useVersionNotes(asset: Asset, versionId: string): NotesByScope {
  return groupNotes(useAssetComments(asset.projectId, asset.id), versionId);
}

/** The notes without queued edits, as the server exports them. */
export function usePostedNotes(asset: Asset, versionId: string): NotesByScope {
  const comments = useSyncState(state =>
    selectPostedComments(state, asset.projectId, asset.id),
  );
  return groupNotes(comments, versionId);
}
