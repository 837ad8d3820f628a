import type { EditOutcome } from './editSender';
import {
  isCommentEdit,
  listEditAssetIds,
  type Edit,
  type QueuedEdit,
  type SyncState,
} from './state';

type Rewording = Extract<QueuedEdit, { type: 'editComment' }>;

export function mapAssetNames(
  { projects }: SyncState,
  projectId: string,
  edit: Edit,
): QueuedEdit['assetNames'] {
  const assets = projects[projectId]?.assets;
  return Object.fromEntries(
    listEditAssetIds(edit).map(id => [id, assets?.get(id)?.name]),
  );
}

/** The part of `edit` that the server refused, or null if it accepted all of it. */
export function extractRefusedPart(
  edit: QueuedEdit,
  outcome: EditOutcome,
): QueuedEdit | null {
  const failures = outcome.filter(result => result.error);
  const refusal = failures[0]?.error?.message;
  if (refusal === undefined) {
    return null;
  }
  if (isCommentEdit(edit) || edit.type === 'undoFields') {
    return { ...edit, refusal };
  }
  const failedIds = new Set(failures.map(result => result.id));
  return {
    ...edit,
    refusal,
    targets: edit.targets.filter(target => failedIds.has(target.assetId)),
  };
}

/** The queued edits of the comment that the refused `edit` creates, unless an earlier attempt did post it. */
export function listRewordings(
  { queue, projects }: SyncState,
  edit: QueuedEdit,
): Rewording[] {
  if (
    edit.type !== 'createComment' ||
    projects[edit.projectId]?.comments.has(edit.request.id)
  ) {
    return [];
  }
  return queue
    .filter(other => other.type === 'editComment')
    .filter(({ commentId }) => commentId === edit.request.id);
}

export function applyRewording(
  edit: QueuedEdit,
  rewording: Rewording | undefined,
): QueuedEdit {
  if (edit.type !== 'createComment' || !rewording) {
    return edit;
  }
  const { text, mentionedUserIds } = rewording;
  return { ...edit, request: { ...edit.request, text, mentionedUserIds } };
}
