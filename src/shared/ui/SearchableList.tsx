import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { matchesAllWords, splitSearchWords } from '../../../domain/search';
import { SPACE } from '../theme/metrics';
import { NoMatches } from './NoMatches';
import { SearchField } from './SearchField';
import { VirtualList } from './VirtualList';

interface Props<Item> {
  items: Item[];
  renderItem: (item: Item) => ReactElement;
}

/** A virtualized list under a field that narrows it by label, for a sheet with the `fill` layout. */
export function SearchableList<Item extends { label: string }>({
  items,
  renderItem,
}: Props<Item>): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const words = splitSearchWords(query);
  const matches = items.filter(item => matchesAllWords([item.label], words));
  return (
    <>
      <View style={styles.field}>
        <SearchField
          label={t('search')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      {matches.length > 0 ? (
        <VirtualList
          // A new query starts at the top.
          key={query}
          data={matches}
          renderItem={({ item }) => renderItem(item)}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
        />
      ) : (
        <NoMatches />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.xs },
  list: { paddingHorizontal: SPACE.md },
});
