import { union } from 'es-toolkit';
import { Keyboard } from 'react-native';
import { normalizeText } from '../../../../../domain/text';
import { useEnsureAuthor } from '../../../../shared/api/ensureAuthor';
import { useEnqueueEdit } from '../../../../sync/editHooks';
import { listMentionedUserIds } from '../../audience/mentions';
import {
  useDraftAudience,
  useDraftVersion,
  useMentionablePeople,
} from '../../audience/useAudience';
import { buildCommentEdit } from '../../drafts/draftRequest';
import { canSendDraft, findDraftError } from '../../drafts/draftRules';
import type { Draft } from '../../drafts/drafts';
import {
  useCommentSession,
  useCommentTarget,
  useThreads,
} from '../../session/sessionContext';
import { useDraftAccess, useDraftState } from '../../drafts/useDraft';
import { useDraftTime } from './useDraftTime';

interface DraftSending {
  canSend: boolean;
  draftError: string | undefined;
  /** Queues the draft as a comment, a reply or an edit. */
  sendDraft(): Promise<void>;
}

export function useSendDraft(): DraftSending {
  const ensureAuthor = useEnsureAuthor();
  const { store } = useCommentSession();
  const { asset } = useCommentTarget();
  const version = useDraftVersion();
  const enqueueEdit = useEnqueueEdit(asset.projectId);
  const threads = useThreads();
  const readers = useDraftAudience();
  const people = useMentionablePeople(readers.audience);
  const { getDraft, dispatchDraft } = useDraftAccess();
  const { holdFrame } = useDraftTime();
  const currentDraft = useDraftState(draft => draft);

  const storeNewComment = (draft: Draft): Promise<boolean> => {
    const edit = buildCommentEdit(
      { ...draft, ...readers },
      asset.id,
      version,
      people,
    );
    const { request } = edit;
    store.setState(({ filter, expandedThreadIds }) =>
      request.parentId
        ? {
            selectedCommentId: request.id,
            expandedThreadIds: union(expandedThreadIds, [request.parentId]),
          }
        : {
            selectedCommentId: request.id,
            filter: filter === 'open' || filter === 'mine' ? filter : 'all',
          },
    );
    return enqueueEdit(edit);
  };

  const storeDraft = (draft: Draft): Promise<boolean> =>
    draft.edit
      ? enqueueEdit({
          type: 'editComment',
          assetId: asset.id,
          commentId: draft.edit.commentId,
          text: normalizeText(draft.edit.text),
          mentionedUserIds: listMentionedUserIds(draft.edit, people),
        })
      : storeNewComment(draft);

  const sendDraft = async (): Promise<void> => {
    const wasEditing = getDraft().edit !== null;
    if (!canSendDraft(getDraft(), threads) || !(await ensureAuthor())) {
      return;
    }
    await holdFrame();
    // Read again after the awaits, so that a double tap finds the draft already sent.
    const draft = getDraft();
    if (!canSendDraft(draft, threads) || (wasEditing && !draft.edit)) {
      return;
    }
    storeDraft(draft).then(isStored => {
      if (!isStored) {
        dispatchDraft({ type: 'restore', draft });
      }
    });
    dispatchDraft({ type: 'markSent' });
    store.setState({ isComposing: false });
    Keyboard.dismiss();
  };

  return {
    canSend: canSendDraft(currentDraft, threads),
    draftError: findDraftError(currentDraft),
    sendDraft,
  };
}
