import { difference, union, xor } from 'es-toolkit';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Asset } from '../../../../../domain/schemas/assets';
import type { Folder } from '../../../../../domain/schemas/folders';
import type { Project } from '../../../../../domain/schemas/projects';
import { sortByName } from '../../../../../domain/sorting';
import { toSearchKey } from '../../../../../domain/text';
import { SPACE } from '../../../../shared/theme/metrics';
import { Banner } from '../../../../shared/ui/Banner';
import { Button } from '../../../../shared/ui/Button';
import { EmptyState } from '../../../../shared/ui/EmptyState';
import { Icon } from '../../../../shared/ui/Icon';
import { MediaThumbnail } from '../../../../shared/ui/MediaThumbnail';
import { NoMatches } from '../../../../shared/ui/NoMatches';
import { Row } from '../../../../shared/ui/Row';
import { SearchField } from '../../../../shared/ui/SearchField';
import { Sheet } from '../../../../shared/ui/Sheet';
import { VirtualList } from '../../../../shared/ui/VirtualList';
import {
  useChildFolders,
  useFolderAssets,
  useFolders,
  useProjectLoad,
} from '../../../../sync/recordHooks';
import { selectAssets } from '../../../../sync/selectors';
import { useSyncState } from '../../../../sync/syncContext';
import { ASSET_THUMBNAIL_SIZE, AssetRow } from '../../../../shared/ui/AssetRow';

interface Props {
  visible: boolean;
  project: Project;
  selectedIds: string[];
  onChange: (assetIds: string[]) => void;
  onClose: () => void;
}

export function AssetPicker({
  visible,
  project,
  selectedIds,
  onChange,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation(['shares', 'common']);
  const [folderId, setFolderId] = useState(project.rootFolderId);
  const [query, setQuery] = useState('');
  const { isSettled, error } = useProjectLoad(project.id);
  const folders = useFolders(project.id);
  const childFolders = useChildFolders(project.id, folderId);
  const folderAssets = useFolderAssets(project.id, folderId);
  const projectAssets = useSyncState(state => selectAssets(state, project.id));

  const searchKey = toSearchKey(query);
  const listedAssets = sortByName(
    searchKey
      ? [...projectAssets.values()].filter(({ name }) =>
          toSearchKey(name).includes(searchKey),
        )
      : folderAssets,
  );
  const rows = searchKey
    ? listedAssets
    : [...sortByName(childFolders), ...listedAssets];
  const listedIds = listedAssets.map(({ id }) => id);
  const areAllSelected = difference(listedIds, selectedIds).length === 0;
  const parent = folders.get(folders.get(folderId)?.parentId ?? '');

  const renderRow = ({ item }: { item: Asset | Folder }): ReactElement => {
    if (!('versionId' in item)) {
      return (
        <Row
          chevron
          label={item.name}
          leading={
            <MediaThumbnail
              thumbKey={null}
              kind="folder"
              style={ASSET_THUMBNAIL_SIZE}
            />
          }
          onPress={() => setFolderId(item.id)}
        />
      );
    }
    const isSelected = selectedIds.includes(item.id);
    return (
      <AssetRow
        asset={item}
        // Search results from different folders can have the same name.
        description={searchKey && folders.get(item.folderId)?.name}
        role="checkbox"
        aria-checked={isSelected}
        trailing={
          <Icon
            name={isSelected ? 'check-circle' : 'radio-button-unchecked'}
            color={isSelected ? 'tint' : 'inkFaint'}
          />
        }
        onPress={() => onChange(xor(selectedIds, [item.id]))}
      />
    );
  };

  const emptyState = searchKey ? (
    <NoMatches />
  ) : (
    <EmptyState
      icon="folder-outline"
      title={t('picker.emptyFolder')}
      message={t('picker.emptyFolderHint')}
    />
  );
  return (
    <Sheet
      layout="fill"
      visible={visible}
      title={t('assets.add')}
      onClose={onClose}
      action={
        listedIds.length > 0 && (
          <Button
            variant="plain"
            disabled={!isSettled && !areAllSelected}
            label={t(
              areAllSelected ? 'picker.deselectAll' : 'picker.selectAll',
            )}
            onPress={() =>
              onChange(
                areAllSelected
                  ? difference(selectedIds, listedIds)
                  : union(selectedIds, listedIds),
              )
            }
          />
        )
      }
      footer={
        <Button
          label={t('picker.done', { count: selectedIds.length })}
          onPress={onClose}
        />
      }
    >
      <View style={styles.controls}>
        <SearchField
          label={t('picker.search')}
          value={query}
          onChangeText={setQuery}
        />
        {parent && !searchKey && (
          <Row
            icon="chevron-left"
            color="tint"
            label={t('picker.backTo', {
              name: parent.parentId ? parent.name : project.name,
            })}
            onPress={() => setFolderId(parent.id)}
          />
        )}
      </View>
      {!isSettled && (
        <Banner
          icon={error ? 'error-outline' : 'refresh'}
          tone={error ? 'warning' : 'info'}
          message={t(
            error ? 'common:loadGuard.failed' : 'common:loadGuard.loading',
          )}
        />
      )}
      {rows.length > 0 ? (
        <VirtualList<Asset | Folder>
          key={folderId}
          data={rows}
          keyExtractor={item => item.id}
          renderItem={renderRow}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
        />
      ) : (
        isSettled && emptyState
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.xs },
  list: { paddingHorizontal: SPACE.md },
});
