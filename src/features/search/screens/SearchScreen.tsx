import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useContext, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  MAX_QUERY_LENGTH,
  type SearchResult,
} from '../../../../domain/schemas/search';
import { useIsOnline } from '../../../shared/api/viewerContext';
import { useDebouncedValue } from '../../../shared/hooks/useDebouncedValue';
import {
  buildBrowserTarget,
  type TabParams,
} from '../../../shared/navigation/routes';
import {
  LIST_COLUMN,
  READABLE_WIDTH,
  SPACE,
} from '../../../shared/theme/metrics';
import { Banner } from '../../../shared/ui/Banner';
import { Chip } from '../../../shared/ui/Chip';
import { Header, HeaderNoticeContext } from '../../../shared/ui/Header';
import { IconButton } from '../../../shared/ui/IconButton';
import { Screen } from '../../../shared/ui/Screen';
import { SearchField } from '../../../shared/ui/SearchField';
import { TabStrip } from '../../../shared/ui/TabStrip';
import { useProject } from '../../../sync/overviewHooks';
import { RecentSearchList } from '../components/RecentSearchList';
import { SearchResults } from '../components/SearchResults';
import { useRecentSearches } from '../hooks/useRecentSearches';

const TYPING_DEBOUNCE_MS = 120;
const TYPE_TABS = ['all', 'asset', 'folder', 'project', 'comment'] as const;

export function SearchScreen({
  route,
  navigation: tabNavigation,
}: BottomTabScreenProps<TabParams, 'Search'>): ReactNode {
  const { t } = useTranslation('search');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isWide = useWindowDimensions().width >= READABLE_WIDTH;
  const connectionNotice = useContext(HeaderNoticeContext);
  const { rememberQuery } = useRecentSearches();
  const project = useProject(route.params?.projectId ?? '');
  const [text, setText] = useState('');
  const [typeTab, setTypeTab] = useState<(typeof TYPE_TABS)[number]>('all');
  const query = useDebouncedValue(text.trim(), TYPING_DEBOUNCE_MS);

  const clearProject = (): void =>
    tabNavigation.setParams({ projectId: undefined });

  const openResult = (result: SearchResult): void => {
    const { type, id, projectId } = result;
    Keyboard.dismiss();
    rememberQuery(query);
    if (result.type === 'comment') {
      const { assetId, versionId } = result;
      navigation.navigate('Player', {
        projectId,
        assetId,
        versionId,
        commentId: id,
      });
    } else if (type === 'asset') {
      navigation.navigate('Player', { projectId, assetId: id });
    } else {
      const folderId = type === 'folder' ? id : undefined;
      navigation.navigate('Tabs', buildBrowserTarget({ projectId, folderId }), {
        pop: true,
      });
    }
  };

  return (
    <Screen>
      <HeaderNoticeContext
        value={
          isOnline ? (
            connectionNotice
          ) : (
            <Banner icon="cloud-off-outline" message={t('offline')} />
          )
        }
      >
        <Header title={t('title')} />
      </HeaderNoticeContext>
      <View style={styles.column}>
        <View style={[styles.form, isWide && styles.wideForm]}>
          <View style={isWide && styles.wideField}>
            <SearchField
              label={t('title')}
              role="searchbox"
              placeholder={t('placeholder')}
              value={text}
              maxLength={MAX_QUERY_LENGTH}
              onChangeText={setText}
              onSubmitEditing={() => rememberQuery(text)}
              trailing={
                text !== '' && (
                  <IconButton
                    icon="cancel"
                    iconSize={18}
                    color="inkSoft"
                    label={t('clearText')}
                    onPress={() => setText('')}
                  />
                )
              }
            />
          </View>
          {project && (
            <Chip
              active
              label={t('inProject', { name: project.name })}
              trailingIcon="close"
              onPress={clearProject}
              style={isWide ? styles.wideScope : styles.scope}
            />
          )}
        </View>
        <TabStrip
          stretch
          tabs={TYPE_TABS.map(value => ({ value, label: t(`types.${value}`) }))}
          value={typeTab}
          onChange={setTypeTab}
        />
        {query === '' ? (
          <RecentSearchList onSelect={setText} />
        ) : (
          <SearchResults
            filter={{
              q: query,
              type: typeTab === 'all' ? undefined : typeTab,
              projectId: project?.id,
            }}
            onOpen={openResult}
            onClearFilters={() => {
              setTypeTab('all');
              clearProject();
            }}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { ...LIST_COLUMN, flex: 1 },
  form: { paddingHorizontal: SPACE.md, paddingTop: 12, gap: SPACE.sm },
  scope: { alignSelf: 'flex-start' },
  wideForm: { flexDirection: 'row', alignItems: 'center' },
  wideField: { flex: 1 },
  wideScope: { maxWidth: '40%' },
});
