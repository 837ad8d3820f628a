import { useTranslation } from 'react-i18next';
import type { Asset, Version } from '../../../../domain/schemas/assets';
import { getErrorMessage } from '../../../shared/api/requestError';
import { useApi } from '../../../shared/api/viewerContext';
import { describeShareImpact } from '../../../shared/describeShareImpact';
import { useShowToast } from '../../../shared/ui/Toast';
import { useSync } from '../../../sync/syncContext';
import {
  requestVersionRemoval,
  requestVersionRestore,
} from '../api/versionApi';

const ACTION_TOAST_MS = 10_000;

/** The function moves a version to the Trash and offers Undo, or says why it failed. */
export function useRemoveVersion(
  { projectId, name }: Asset,
  onRestored: (version: Version) => void,
): (version: Version) => Promise<void> {
  const { t } = useTranslation(['versions', 'common']);
  const api = useApi();
  const sync = useSync();
  const showToast = useShowToast();

  async function restoreVersion(version: Version): Promise<void> {
    try {
      const { shareImpact, hiddenInShares } = await requestVersionRestore(
        api,
        version.versionId,
      );
      await sync.pullProject(projectId);
      onRestored(version);
      showToast({
        message: t('restored', { number: version.versionNumber }),
        details: [
          name,
          describeShareImpact('restore', shareImpact),
          describeShareImpact('hide', hiddenInShares),
        ],
      });
    } catch (error) {
      showToast({
        message: getErrorMessage(error),
        durationMs: ACTION_TOAST_MS,
        action: {
          label: t('common:retry'),
          onPress: () => restoreVersion(version),
        },
      });
    }
  }

  return async version => {
    try {
      const impact = await requestVersionRemoval(api, version.versionId);
      await sync.pullProject(projectId);
      showToast({
        message: t('removed', { number: version.versionNumber }),
        details: [
          t('removedDetail', { name }),
          describeShareImpact('delete', impact),
        ],
        durationMs: ACTION_TOAST_MS,
        action: {
          label: t('common:undo'),
          onPress: () => restoreVersion(version),
        },
      });
    } catch (error) {
      showToast({ message: getErrorMessage(error) });
    }
  };
}
