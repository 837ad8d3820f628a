import type { Asset, FieldPatch } from '../../domain/schemas/assets';
import { i18n } from '../i18n';
import { useShowToast } from '../shared/ui/Toast';
import type { EditOutcome } from './editSender';
import { toEditTarget } from './fieldEdits';
import type { Edit } from './state';
import { useSync } from './syncContext';

type OutcomeListener = (outcome: EditOutcome) => void;

/** The returned function queues an edit. It resolves to false, after saying so, if storing failed. */
export function useEnqueueEdit(
  projectId: string,
): (edit: Edit, onOutcome?: OutcomeListener) => Promise<boolean> {
  const sync = useSync();
  const showToast = useShowToast();
  return (edit, onOutcome) =>
    sync.enqueueEdit(projectId, edit, onOutcome).then(
      () => true,
      () => {
        showToast({ message: i18n.t('errors.storeFailed') });
        return false;
      },
    );
}

/** The returned function queues one patch for `assets`. */
export function useEditFields(
  projectId: string,
): (
  assets: Pick<Asset, 'id' | 'versionId'>[],
  patch: FieldPatch,
) => Promise<boolean> {
  const enqueueEdit = useEnqueueEdit(projectId);
  return (assets, patch) =>
    enqueueEdit({ type: 'fields', targets: assets.map(toEditTarget), patch });
}
