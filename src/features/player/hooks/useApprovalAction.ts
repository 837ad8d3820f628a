import { useTranslation } from 'react-i18next';
import { usePermissions } from '../../../sync/overviewHooks';
import { usePlayer, type PlayerState } from '../playerContext';

/** Request approval, for the team on an asset's newest version. */
export function useApprovalAction(): PlayerState['exportAction'] {
  const { t } = useTranslation('approvals');
  const { projectId, asset, version, teamNavigation } = usePlayer();
  const canRequest = usePermissions(projectId).includes('editFields');
  if (
    !asset ||
    !teamNavigation ||
    !canRequest ||
    version?.versionId !== asset.versionId
  ) {
    return undefined;
  }
  return {
    icon: 'checklist',
    label: t('editor.title'),
    onPress: () => teamNavigation.requestApproval(asset),
  };
}
