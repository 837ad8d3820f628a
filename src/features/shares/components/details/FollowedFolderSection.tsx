import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_SHARE_ASSETS } from '../../../../../domain/limits';
import type { ShareDetails } from '../../../../../domain/schemas/shares';
import { Row } from '../../../../shared/ui/Row';
import { RowGroup } from '../../../../shared/ui/RowGroup';
import { useFolderName } from '../../hooks/useFolderName';
import { useUpdateShare } from '../../hooks/useUpdateShare';
import { HiddenAssetList } from '../HiddenAssetList';

/** The followed folder, and its assets that wait for consent. */
export function FollowedFolderSection({
  share,
}: {
  share: ShareDetails;
}): ReactNode {
  const { t } = useTranslation('shares');
  const folderName = useFolderName(share.projectId, share.folderId);
  const { mutate: saveChange, isPending } = useUpdateShare(
    share.id,
    share.hiddenAssets,
  );
  const waitingAssets = share.hiddenAssets.filter(
    asset => asset.reason === 'waiting',
  );
  const showableIds = waitingAssets
    .slice(0, Math.max(0, MAX_SHARE_ASSETS - share.assets.length))
    .map(asset => asset.id);
  const fitsAll = showableIds.length === waitingAssets.length;
  return (
    <>
      <HiddenAssetList
        assets={waitingAssets}
        texts={{
          title: t('waiting.title', { count: share.waitingCount }),
          footnote: t(fitsAll ? 'waiting.footnote' : 'waiting.full', {
            limit: MAX_SHARE_ASSETS,
          }),
        }}
        onShow={id => saveChange({ addedAssetIds: [id] })}
        onRemove={id => saveChange({ removedAssetIds: [id] })}
      >
        {showableIds.length > 0 && (
          <Row
            icon="visibility-outline"
            color="tint"
            label={t('waiting.showAll', { count: showableIds.length })}
            disabled={isPending}
            onPress={() => saveChange({ addedAssetIds: showableIds })}
          />
        )}
        {waitingAssets.length > 1 && (
          <Row
            icon="visibility-off-outline"
            label={t('waiting.declineAll')}
            disabled={isPending}
            onPress={() =>
              saveChange({ removedAssetIds: waitingAssets.map(({ id }) => id) })
            }
          />
        )}
      </HiddenAssetList>
      <RowGroup title={t('folder.title')}>
        <Row
          icon="folder-shared"
          label={folderName ?? ''}
          description={t(
            share.autoUpdate ? 'folder.showsVersions' : 'folder.showsFiles',
          )}
        />
      </RowGroup>
    </>
  );
}
