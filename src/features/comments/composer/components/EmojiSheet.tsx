import { useQuery } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { cacheKeys } from '../../../../shared/api/cacheKeys';
import { usePreference } from '../../../../shared/preferences/preferenceStore';
import { SPACE } from '../../../../shared/theme/metrics';
import { NoMatches } from '../../../../shared/ui/NoMatches';
import { SectionTitle } from '../../../../shared/ui/RowGroup';
import { SearchField } from '../../../../shared/ui/SearchField';
import { Sheet } from '../../../../shared/ui/Sheet';
import { Text } from '../../../../shared/ui/Text';
import { Touchable } from '../../../../shared/ui/Touchable';
import { VirtualList } from '../../../../shared/ui/VirtualList';
import {
  buildEmojiRows,
  loadEmojiGroups,
  REVIEW_EMOJIS,
  type Emoji,
  type EmojiRow,
} from '../emojiCatalog';
import { RECENT_EMOJI_PREFERENCE } from '../../preferences';

const COLUMN_COUNT = 7;
const FREQUENT_COUNT = 2 * COLUMN_COUNT;
const FIXED_SCROLL_OFFSET = { disabled: true };

function mergeFrequent(first: Emoji[], second: Emoji[]): Emoji[] {
  return uniqBy([...first, ...second], entry => entry.emoji).slice(
    0,
    FREQUENT_COUNT,
  );
}

function PickerRow({
  row,
  onSelect,
}: {
  row: EmojiRow;
  onSelect: (entry: Emoji) => void;
}): ReactNode {
  if (typeof row === 'string') {
    return (
      <View style={styles.title}>
        <SectionTitle>{row}</SectionTitle>
      </View>
    );
  }
  return (
    <View style={styles.row}>
      {row.map((entry, columnIndex) => (
        <Touchable
          key={columnIndex}
          aria-label={entry.name}
          onPress={() => onSelect(entry)}
          style={styles.cell}
        >
          <Text size={28} allowFontScaling={false}>
            {entry.emoji}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

function EmojiPicker({
  onSelect,
}: {
  onSelect: (emoji: string) => void;
}): ReactNode {
  const { t } = useTranslation('comments');
  const [query, setQuery] = useState('');
  const [recentEmojis, setRecentEmojis] = usePreference(
    RECENT_EMOJI_PREFERENCE,
  );
  const { data: groups = [] } = useQuery({
    queryKey: [...cacheKeys.comments, 'emojiCatalog'],
    queryFn: loadEmojiGroups,
    staleTime: Infinity,
  });
  const frequentGroup = {
    name: t('emoji.frequent'),
    emojis: mergeFrequent(recentEmojis, REVIEW_EMOJIS),
  };
  const isSearchingCatalog = query.trim() !== '' && groups.length > 0;
  const rows = buildEmojiRows(
    isSearchingCatalog ? groups : [frequentGroup, ...groups],
    query,
    COLUMN_COUNT,
  );

  const selectEmoji = (entry: Emoji): void => {
    setRecentEmojis(mergeFrequent([entry], recentEmojis));
    onSelect(entry.emoji);
  };

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={t('emoji.search')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      {rows.length === 0 ? (
        <NoMatches message={t('emoji.noMatchesHint')} />
      ) : (
        <VirtualList
          key={query}
          data={rows}
          getItemType={row => (typeof row === 'string' ? 'title' : 'emojis')}
          renderItem={({ item }) => (
            <PickerRow row={item} onSelect={selectEmoji} />
          )}
          maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
          keyboardShouldPersistTaps="handled"
        />
      )}
    </>
  );
}

interface Props {
  visible: boolean;
  onSelect: (emoji: string) => void;
  onClose: () => void;
  onClosed?: () => void;
}

export function EmojiSheet({ onSelect, ...sheetProps }: Props): ReactNode {
  const { t } = useTranslation('comments');
  return (
    <Sheet {...sheetProps} layout="fill" title={t('emoji.title')}>
      <EmojiPicker
        onSelect={emoji => {
          onSelect(emoji);
          sheetProps.onClose();
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.xs },
  title: { paddingHorizontal: SPACE.md, paddingVertical: 4 },
  row: { flexDirection: 'row', paddingHorizontal: SPACE.xs },
  cell: {
    width: `${100 / COLUMN_COUNT}%`,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
