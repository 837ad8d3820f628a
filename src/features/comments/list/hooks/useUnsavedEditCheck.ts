import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../../../shared/ui/Toast';
import { selectComments } from '../../../../sync/selectors';
import { useSync } from '../../../../sync/syncContext';
import { useDraftAccess } from '../../drafts/useDraft';
import { useCommentTarget } from '../../session/sessionContext';

/** The check returns false, after saying why, while the composer holds an edit with changes. */
export function useUnsavedEditCheck(): () => boolean {
  const { t } = useTranslation('comments');
  const sync = useSync();
  const showToast = useShowToast();
  const { projectId } = useCommentTarget().asset;
  const { getDraft } = useDraftAccess();
  return () => {
    const { edit } = getDraft();
    const comment =
      edit &&
      selectComments(sync.store.getState(), projectId).get(edit.commentId);
    const hasChanges = edit !== null && edit.text !== comment?.text;
    if (hasChanges) {
      showToast({ message: t('composer.editBlocked') });
    }
    return !hasChanges;
  };
}
