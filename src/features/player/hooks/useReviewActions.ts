import { useTranslation } from 'react-i18next';
import { isDecisionStatus } from '../../../../domain/permissions';
import type { FieldPatch, Status } from '../../../../domain/schemas/assets';
import { useEnsureAuthor } from '../../../shared/api/ensureAuthor';
import { usePreference } from '../../../shared/preferences/preferenceStore';
import { useShowToast } from '../../../shared/ui/Toast';
import { useEditFields } from '../../../sync/editHooks';
import { usePermissions } from '../../../sync/overviewHooks';
import { usePlayer } from '../playerContext';
import { AUTO_ADVANCE_PREFERENCE } from '../preferences';

/** Each is undefined when the viewer may not do it. */
interface ReviewActions {
  setStatus: ((status: Status) => void) | undefined;
  setRating: ((rating: number) => void) | undefined;
}

/** Status and Rating for the version on screen, followed by the next asset if that option is on. */
export function useReviewActions({
  isSuspended,
}: { isSuspended?: boolean } = {}): ReviewActions {
  const { t } = useTranslation('player');
  const { projectId, assetId, version, selectNext } = usePlayer();
  const permissions = usePermissions(projectId);
  const editFields = useEditFields(projectId);
  const ensureAuthor = useEnsureAuthor();
  const showToast = useShowToast();
  const [advancesAutomatically] = usePreference(AUTO_ADVANCE_PREFERENCE);

  const applyPatch = async (
    patch: FieldPatch,
    endsReview: boolean,
  ): Promise<void> => {
    const isQueued =
      version &&
      !isSuspended &&
      (await editFields(
        [{ id: assetId, versionId: version.versionId }],
        patch,
      ));
    if (!isQueued || !endsReview || !advancesAutomatically) {
      return;
    }
    if (selectNext) {
      selectNext();
    } else {
      showToast({ message: t('lastAsset') });
    }
  };

  const setStatus = async (status: Status): Promise<void> => {
    if (!isSuspended && (await ensureAuthor())) {
      await applyPatch({ status }, isDecisionStatus(status));
    }
  };

  return {
    setStatus: permissions.includes('decide') ? setStatus : undefined,
    setRating: permissions.includes('editFields')
      ? rating => applyPatch({ rating }, rating > 0)
      : undefined,
  };
}
