import { compact, sortBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FolderPaths } from '../../../../domain/folderPaths';
import type { Asset } from '../../../../domain/schemas/assets';
import { listVersions } from '../../../../domain/versions';
import { useApi } from '../../../shared/api/viewerContext';
import { moveItem } from '../../../shared/moveItem';
import { SPACE } from '../../../shared/theme/metrics';
import { ConfirmSheet } from '../../../shared/ui/ConfirmSheet';
import { IconButton } from '../../../shared/ui/IconButton';
import { Row } from '../../../shared/ui/Row';
import { useShowToast } from '../../../shared/ui/Toast';
import { useSync } from '../../../sync/syncContext';
import { requestStack } from '../api/versionApi';
import { sortAsVersions } from '../versionNames';
import { VersionThumbnail } from './VersionThumbnail';

interface Props {
  visible: boolean;
  projectId: string;
  assets: Asset[];
  folderPaths: FolderPaths;
  onStacked: () => void;
  onClose: () => void;
}

/** Lists the assets newest first, as the version list does, and lets the user correct the order. */
export function StackSheet({
  visible,
  projectId,
  assets,
  folderPaths,
  onStacked,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation('versions');
  const api = useApi();
  const sync = useSync();
  const showToast = useShowToast();
  const [chosenOrder, setChosenOrder] = useState<string[]>([]);
  if (!visible && chosenOrder.length > 0) {
    setChosenOrder([]);
  }
  const oldestFirst = visible
    ? sortBy(sortAsVersions(assets), [({ id }) => chosenOrder.indexOf(id)])
    : [];
  const assetIds = oldestFirst.map(asset => asset.id);
  const { name = '', folderId = '' } = oldestFirst[0] ?? {};
  const spansFolders = oldestFirst.some(asset => asset.folderId !== folderId);

  const stackAssets = async (): Promise<void> => {
    const stack = await requestStack(api, projectId, assetIds);
    onClose();
    onStacked();
    showToast({
      message: t('stack.done', {
        name: stack.name,
        count: listVersions(stack).length,
      }),
    });
    sync.pullProject(projectId);
  };

  const renderAsset = (asset: Asset, index: number): ReactNode => {
    const isNewest = index === assetIds.length - 1;
    const position = isNewest
      ? t('list.newest')
      : index === 0 && t('stack.oldest');
    const path = spansFolders && folderPaths.get(asset.folderId);
    return (
      <Row
        key={asset.id}
        leading={<VersionThumbnail version={asset} />}
        label={asset.name}
        description={compact([position, path]).join(' · ') || undefined}
        style={styles.row}
        trailing={
          !isNewest && (
            <IconButton
              icon="arrow-upward"
              color="inkSoft"
              label={t('stack.moveUp', { name: asset.name })}
              onPress={() =>
                setChosenOrder(moveItem(assetIds, asset.id, index + 1))
              }
              style={styles.moveButton}
            />
          )
        }
      />
    );
  };

  return (
    <ConfirmSheet
      visible={visible}
      title={t('stack.title')}
      message={t(spansFolders ? 'stack.messageWithPath' : 'stack.message', {
        name,
        path: folderPaths.get(folderId) ?? '',
      })}
      confirmLabel={t('stack.submit', { count: assets.length })}
      confirmDisabled={assets.length < 2}
      onConfirm={stackAssets}
      onClose={onClose}
    >
      <View>{oldestFirst.map(renderAsset).reverse()}</View>
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56 },
  moveButton: { marginRight: -SPACE.sm },
});
