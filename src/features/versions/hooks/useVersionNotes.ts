import type { Asset, Version } from '../../../../domain/schemas/assets';
import type { Comment } from '../../../../domain/schemas/comments';
import type { NoteScope } from '../../../../domain/schemas/notes';
import { useAssetComments } from '../../../sync/recordHooks';
import { selectPostedComments } from '../../../sync/selectors';
import { useSyncState } from '../../../sync/syncContext';

type NotesByScope = Record<NoteScope, Comment[]>;

function groupNotes(comments: Comment[], versionIds: string[]): NotesByScope {
  const notes = comments.filter(
    comment => versionIds.includes(comment.versionId) && !comment.parentId,
  );
  return { all: notes, open: notes.filter(note => !note.resolved) };
}

/** The first comment of each thread on a version. */
export function useVersionNotes(asset: Asset, versionId: string): NotesByScope {
  return groupNotes(useAssetComments(asset.projectId, asset.id), [versionId]);
}

/** The notes without queued edits, as the server exports them. */
export function usePostedNotes(
  asset: Asset,
  versions: Version[],
): NotesByScope {
  const comments = useSyncState(state =>
    selectPostedComments(state, asset.projectId, asset.id),
  );
  return groupNotes(
    comments,
    versions.map(({ versionId }) => versionId),
  );
}
