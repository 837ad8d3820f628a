import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { Version } from '../../../../domain/schemas/assets';
import { getErrorMessage } from '../../../shared/api/requestError';
import { useApi } from '../../../shared/api/viewerContext';
import { useShowToast } from '../../../shared/ui/Toast';
import { usePermissions } from '../../../sync/overviewHooks';
import { requestPreviewRebuild } from '../../playback/api/previewApi';
import type { NoticeAction } from '../../playback/components/stage/StageNotice';
import { expectsPreview } from '../../playback/mediaKinds';

/** "Rebuild preview" for the version on screen. Undefined while it is processing, or if not permitted. */
export function useRebuildAction(
  projectId: string,
  assetId: string,
  version: Version | undefined,
): NoticeAction | undefined {
  const { t } = useTranslation('playback');
  const api = useApi();
  const showToast = useShowToast();
  const canOrganize = usePermissions(projectId).includes('organize');
  const { mutate: rebuildPreview } = useMutation({
    mutationFn: (versionId: string) =>
      requestPreviewRebuild(api, projectId, [{ assetId, versionId }]),
    onSuccess: ({ results }) =>
      showToast({
        message: results[0]?.error?.message ?? t('rebuild.started'),
      }),
    onError: error => showToast({ message: getErrorMessage(error) }),
  });
  // Processing with a `previewError` is a wait for the server's next attempt.
  const isEncoding = version?.processing && !version.previewError;
  return canOrganize && version && expectsPreview(version) && !isEncoding
    ? {
        icon: 'build-outline',
        label: t('rebuild.action'),
        onPress: () => rebuildPreview(version.versionId),
      }
    : undefined;
}
