import { useTranslation } from 'react-i18next';
import { isDecisionStatus } from '../../../../domain/permissions';
import type {
  Decision,
  FieldPatch,
  Status,
} from '../../../../domain/schemas/assets';
import { useEnsureAuthor } from '../../../shared/api/ensureAuthor';
import { useViewer } from '../../../shared/api/viewerContext';
import { usePreference } from '../../../shared/preferences/preferenceStore';
import { useShowToast } from '../../../shared/ui/Toast';
import { useEditFields } from '../../../sync/editHooks';
import { usePermissions } from '../../../sync/overviewHooks';
import { useAssetDecisions } from '../../../sync/recordHooks';
import { findCurrentDecision } from '../decisions';
import { usePlayer } from '../playerContext';
import { AUTO_ADVANCE_PREFERENCE } from '../preferences';

interface ReviewActions {
  /** The viewer's decision on the version on screen, unless Status has changed since. */
  ownDecision: Decision['status'] | undefined;
  /** Each is undefined when the viewer may not do it. */
  setStatus: ((status: Status) => void) | undefined;
  setRating: ((rating: number) => void) | undefined;
}

/** Status and Rating for the version on screen, followed by the next asset if that option is on. */
export function useReviewActions({
  isSuspended,
}: { isSuspended?: boolean } = {}): ReviewActions {
  const { t } = useTranslation('player');
  const { projectId, assetId, asset, version, hasFields, selectNext } =
    usePlayer();
  const { authorId } = useViewer().author;
  const decisions = useAssetDecisions(projectId, assetId);
  const permissions = usePermissions(projectId);
  const editFields = useEditFields(projectId);
  const ensureAuthor = useEnsureAuthor();
  const showToast = useShowToast();
  const [advancesAutomatically] = usePreference(AUTO_ADVANCE_PREFERENCE);

  if (!asset || !version) {
    return {
      ownDecision: undefined,
      setStatus: undefined,
      setRating: undefined,
    };
  }

  const { versionId } = version;
  const decidedStatus = findCurrentDecision(
    decisions,
    versionId,
    authorId,
  )?.status;
  const isOverridden =
    hasFields &&
    versionId === asset.versionId &&
    asset.status !== decidedStatus;
  const ownDecision = isOverridden ? undefined : decidedStatus;

  const queuePatch = (patch: FieldPatch): Promise<boolean> =>
    editFields([{ id: assetId, versionId }], patch);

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
    if (isSuspended || !(await ensureAuthor())) {
      return;
    }
    // The server records and announces every decision, so a repeated one is not sent.
    const isApplied = status === ownDecision || (await queuePatch({ status }));
    if (isApplied && isDecisionStatus(status)) {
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
    setStatus: permissions.includes('decide') ? setStatus : undefined,
    setRating: permissions.includes('editFields') ? setRating : undefined,
  };
}
