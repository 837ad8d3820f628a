import { union } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { hasContent } from '../../../../domain/commentRules';
import { commentTextSchema } from '../../../../domain/schemas/comments';
import { normalizeText } from '../../../../domain/text';
import { useEnsureAuthor } from '../../../shared/api/ensureAuthor';
import { useShowToast } from '../../../shared/ui/Toast';
import { useSync } from '../../../sync/syncContext';
import {
  buildCommentEdit,
  getDraftAfterSending,
  listMentionedUserIds,
} from '../draftRequest';
import { startsThread, type Draft } from '../drafts';
import {
  useCommentSession,
  useCommentTarget,
  useThreads,
} from '../sessionContext';
import { flattenThreads, type Thread } from '../threads';
import { useDraftAudience, useMentionablePeople } from './useAudience';
import { useDraftAccess, useDraftState } from './useDraft';
import { useDraftTime } from './useDraftTime';

function findTextError(draft: Draft): string | undefined {
  const { error } = commentTextSchema.safeParse((draft.edit ?? draft).text);
  return error?.issues[0]?.message;
}

function hasSendableContent(draft: Draft, threads: Thread[]): boolean {
  const { edit, strokes } = draft;
  if (normalizeText((edit ?? draft).text) !== '') {
    return true;
  }
  if (edit) {
    return flattenThreads(threads).some(
      ({ comment }) =>
        comment.id === edit.commentId && hasContent({ ...comment, text: '' }),
    );
  }
  return draft.files.length > 0 || (startsThread(draft) && strokes.length > 0);
}

interface DraftSending {
  canSend: boolean;
  textError: string | undefined;
  /** Queues the draft as a comment, a reply or an edit. */
  sendDraft(): Promise<void>;
}

export function useSendDraft(): DraftSending {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const ensureAuthor = useEnsureAuthor();
  const sync = useSync();
  const { store } = useCommentSession();
  const { asset, version } = useCommentTarget();
  const threads = useThreads();
  const people = useMentionablePeople(useDraftAudience().audience);
  const { getDraft, updateDraft } = useDraftAccess();
  const { holdFrame } = useDraftTime();
  const currentDraft = useDraftState(draft => draft);

  const isSendable = (draft: Draft): boolean =>
    !findTextError(draft) && hasSendableContent(draft, threads);

  const storeNewComment = (draft: Draft): Promise<void> => {
    const edit = buildCommentEdit(draft, asset.id, version, people);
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
    return sync.enqueueEdit(asset.projectId, edit);
  };

  const storeDraft = (draft: Draft): Promise<void> =>
    draft.edit
      ? sync.enqueueEdit(asset.projectId, {
          type: 'editComment',
          assetId: asset.id,
          commentId: draft.edit.commentId,
          text: normalizeText(draft.edit.text),
          mentionedUserIds: listMentionedUserIds(draft, people),
        })
      : storeNewComment(draft);

  const sendDraft = async (): Promise<void> => {
    const wasEditing = getDraft().edit !== null;
    if (!isSendable(getDraft()) || !(await ensureAuthor())) {
      return;
    }
    await holdFrame();
    // Read again after the awaits, so that a double tap finds the draft already sent.
    const draft = getDraft();
    if (!isSendable(draft) || (wasEditing && !draft.edit)) {
      return;
    }
    storeDraft(draft).catch(() => {
      updateDraft(draft);
      showToast({ message: t('errors.storeFailed') });
    });
    updateDraft(draft.edit ? { edit: null } : getDraftAfterSending(draft));
    store.setState({ isComposing: false });
    Keyboard.dismiss();
  };

  return {
    canSend: isSendable(currentDraft),
    textError: findTextError(currentDraft),
    sendDraft,
  };
}
