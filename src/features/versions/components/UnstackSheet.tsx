import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Asset, Version } from '../../../../domain/schemas/assets';
import { getVersionName } from '../../../../domain/versions';
import { getErrorMessage } from '../../../shared/api/requestError';
import { useApi } from '../../../shared/api/viewerContext';
import { MenuSheet } from '../../../shared/ui/MenuSheet';
import { useShowToast } from '../../../shared/ui/Toast';
import { useSync } from '../../../sync/syncContext';
import { requestUnstack } from '../api/versionApi';
import { useRemovableVersions } from '../hooks/useRemovableVersions';
import { VersionThumbnail } from './VersionThumbnail';

interface Props {
  visible: boolean;
  asset: Asset;
  onClose: () => void;
}

/** Picks the version that becomes an asset of its own. */
export function UnstackSheet({ visible, asset, onClose }: Props): ReactNode {
  const { t } = useTranslation('versions');
  const api = useApi();
  const sync = useSync();
  const showToast = useShowToast();
  const removableVersions = useRemovableVersions(asset);

  const unstackVersion = async ({
    versionId,
    versionNumber,
  }: Version): Promise<void> => {
    try {
      const { name } = await requestUnstack(api, versionId);
      await sync.pullProject(asset.projectId);
      showToast({
        message: t('unstack.done', { number: versionNumber }),
        details: [name],
      });
    } catch (error) {
      showToast({ message: getErrorMessage(error) });
    }
  };

  return (
    <MenuSheet
      visible={visible}
      title={t('unstack.title')}
      onClose={onClose}
      items={removableVersions.map(version => ({
        leading: <VersionThumbnail version={version} />,
        label: t('list.name', { number: version.versionNumber }),
        description: getVersionName(asset, version),
        onSelect: () => unstackVersion(version),
      }))}
    />
  );
}
