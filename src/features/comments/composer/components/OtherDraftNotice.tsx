import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { findVersion } from '../../../../../domain/versions';
import { Banner } from '../../../../shared/ui/Banner';
import { useShowToast } from '../../../../shared/ui/Toast';
import { selectAssets } from '../../../../sync/selectors';
import { useSyncState } from '../../../../sync/syncContext';
import { useDraftStore } from '../../drafts/draftContext';
import { isComposerInUse } from '../../drafts/drafts';
import { findOtherDraftVersionId } from '../../drafts/otherDrafts';
import { useCommentTarget } from '../../session/sessionContext';

/** Leads to a draft on another version of the asset, or takes it over if that version is gone. */
export function OtherDraftNotice({
  onSelectVersion,
}: {
  onSelectVersion: (versionId: string) => void;
}): ReactNode {
  const { t } = useTranslation('comments');
  const showToast = useShowToast();
  const drafts = useDraftStore();
  const { asset, version } = useCommentTarget();
  const projectAssets = useSyncState(state =>
    selectAssets(state, asset.projectId),
  );
  const draftVersionId = useStore(drafts.store, state =>
    findOtherDraftVersionId(state, { asset, version }, projectAssets),
  );
  if (!draftVersionId) {
    return null;
  }

  const draftVersion = findVersion(asset, draftVersionId);
  const openDraft = (): void => {
    if (draftVersion) {
      onSelectVersion(draftVersionId);
    } else if (isComposerInUse(drafts.getDraft(version.versionId))) {
      showToast({ message: t('composer.restoreBlocked') });
    } else {
      drafts.moveDraft(draftVersionId, version.versionId);
    }
  };
  return (
    <Banner
      tone="info"
      icon="edit-outline"
      message={
        draftVersion
          ? t('composer.draftOnVersion', { number: draftVersion.versionNumber })
          : t('composer.draftOnMissingVersion')
      }
      onPress={openDraft}
    />
  );
}
