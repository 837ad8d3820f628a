import { useTranslation } from 'react-i18next';
import { findStandingDecision } from '../../../../domain/decisions';
import { isDecisionStatus } from '../../../../domain/permissions';
import type {
  Decision,
  FieldPatch,
  Status,
} from '../../../../domain/schemas/assets';
import { canReviewMedia } from '../../../../domain/shareRules';
import { useEnsureAuthor } from '../../../shared/api/ensureAuthor';
import { useViewer } from '../../../shared/api/viewerContext';
import { usePreference } from '../../../shared/preferences/preferenceStore';
import { useShowToast } from '../../../shared/ui/Toast';
import { useEnqueueEdit } from '../../../sync/editHooks';
import { usePermissions } from '../../../sync/overviewHooks';
import { useAssetDecisions } from '../../../sync/recordHooks';
import { usePlayer } from '../playerContext';
import { AUTO_ADVANCE_PREFERENCE } from '../preferences';

interface ReviewActions {
  /** The viewer's standing decision on the version on screen. */
  ownDecision: Decision['status'] | undefined;
  /** Each is undefined when the viewer may not do it. */
  setStatus: ((status: Status) => void) | undefined;
  withdrawDecision: (() => void) | undefined;
  setRating: ((rating: number) => void) | undefined;
}

/** Status and Rating for the version on screen, followed by the next asset if that option is on. */
export function useReviewActions({
  isSuspended,
}: { isSuspended?: boolean } = {}): ReviewActions {
  const { t } = useTranslation('player');
  const { projectId, assetId, asset, version, isVisitor, selectNext } =
    usePlayer();
  const { authorId } = useViewer().author;
  const decisions = useAssetDecisions(projectId, assetId);
  const permissions = usePermissions(projectId);
  const enqueueEdit = useEnqueueEdit(projectId);
  const ensureAuthor = useEnsureAuthor();
  const showToast = useShowToast();
  const [advancesAutomatically] = usePreference(AUTO_ADVANCE_PREFERENCE);

  if (!asset || !version) {
    return {
      ownDecision: undefined,
      setStatus: undefined,
      withdrawDecision: undefined,
      setRating: undefined,
    };
  }

  const { versionId } = version;
  const ownDecision = findStandingDecision(
    decisions.filter(decision => decision.versionId === versionId),
    authorId,
  )?.status;

  const canDecide =
    permissions.includes('decide') &&
    (!isVisitor ||
      ownDecision !== undefined ||
      canReviewMedia(version, version.storageKey !== null));

  const targets = [{ assetId, versionId }];
  const queuePatch = (patch: FieldPatch): Promise<boolean> =>
    enqueueEdit({ type: 'fields', targets, patch });

  const finishReview = (): void => {
    if (!advancesAutomatically) {
      return;
    }
    if (selectNext) {
      selectNext();
    } else {
      showToast({ message: t('lastAsset') });
    }
  };

  const setStatus = async (status: Status): Promise<void> => {
    if (!(await ensureAuthor())) {
      return;
    }
    if ((await queuePatch({ status })) && isDecisionStatus(status)) {
      finishReview();
    }
  };

  const setRating = async (rating: number): Promise<void> => {
    if (!isSuspended && (await queuePatch({ rating })) && rating > 0) {
      finishReview();
    }
  };

  return {
    ownDecision,
    setStatus: canDecide ? setStatus : undefined,
    withdrawDecision: canDecide
      ? () => enqueueEdit({ type: 'withdrawal', targets })
      : undefined,
    setRating: permissions.includes('editFields') ? setRating : undefined,
  };
}
