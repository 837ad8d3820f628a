import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../../shared/api/requestError';
import { useApi } from '../../../shared/api/viewerContext';
import { useShowToast } from '../../../shared/ui/Toast';
import { usePermissions } from '../../../sync/overviewHooks';
import { chooseThumbnailFrame } from '../../playback/api/previewApi';
import type { NoticeAction } from '../../playback/components/stage/StageNotice';
import { isPlayable } from '../../playback/mediaKinds';
import { usePlayer } from '../playerContext';

/** "Use frame as thumbnail". Undefined for anyone but the team, and for anything but a processed video. */
export function useThumbnailAction(): NoticeAction | undefined {
  const { t } = useTranslation('playback');
  const api = useApi();
  const showToast = useShowToast();
  const { projectId, asset, version, playback } = usePlayer();
  const canOrganize = usePermissions(projectId).includes('organize');
  const { mutate: chooseFrame } = useMutation({
    mutationFn: async (target: { assetId: string; versionId: string }) => {
      const { frame } = await playback.controller.pauseAtExactFrame();
      await chooseThumbnailFrame(api, target, frame ?? 0);
    },
    onSuccess: () => showToast({ message: t('thumbnail.chosen') }),
    onError: error => showToast({ message: getErrorMessage(error) }),
  });
  if (!canOrganize || !asset || !version?.frameTiming) {
    return undefined;
  }
  return isPlayable(version) && !version.processing
    ? {
        icon: 'image-outline',
        label: t('thumbnail.action'),
        onPress: () =>
          chooseFrame({ assetId: asset.id, versionId: version.versionId }),
      }
    : undefined;
}
