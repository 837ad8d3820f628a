import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Folder } from '../../../../../domain/schemas/folders';
import { Header } from '../../../../shared/ui/Header';
import { IconButton } from '../../../../shared/ui/IconButton';
import { selectFolderAssets } from '../../../../sync/selectors';
import { useSyncState } from '../../../../sync/syncContext';
import { useBrowserState } from '../../browserStore';
import { selectChildCount } from '../../itemSets';

interface Props {
  folder: Folder;
  /** The number of assets that match the filter, if there is one. */
  matchCount: number | undefined;
  isLoading: boolean;
  onBack: () => void;
}

export function FolderHeader({
  folder: { id, projectId, name },
  matchCount,
  isLoading,
  onBack,
}: Props): ReactNode {
  const { t } = useTranslation(['browser', 'common']);
  const navigation = useNavigation();
  const openSheet = useBrowserState(state => state.openSheet);
  const total = useSyncState(state =>
    matchCount === undefined
      ? selectChildCount(state, projectId, id)
      : selectFolderAssets(state, projectId, id).length,
  );
  const countText =
    matchCount === undefined
      ? t('itemCount', { count: total })
      : t('filteredCount', { matchCount, total });

  const openSearch = (): void =>
    navigation.navigate('Tabs', { screen: 'Search', params: { projectId } });

  return (
    <Header
      title={name}
      subtitle={isLoading ? t('common:loading') : countText}
      onBack={onBack}
      trailing={
        <>
          <IconButton icon="search" label={t('search')} onPress={openSearch} />
          <IconButton
            icon="more-horiz"
            label={t('common:more')}
            onPress={() => openSheet('folderMenu')}
          />
        </>
      }
    />
  );
}
