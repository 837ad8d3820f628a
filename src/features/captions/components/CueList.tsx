import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { matchesAllWords, splitSearchWords } from '../../../../domain/search';
import { SPACE } from '../../../shared/theme/metrics';
import { defineStyles } from '../../../shared/theme/theme';
import { IconButton } from '../../../shared/ui/IconButton';
import { NoMatches } from '../../../shared/ui/NoMatches';
import { SearchField } from '../../../shared/ui/SearchField';
import { Text } from '../../../shared/ui/Text';
import { VirtualList } from '../../../shared/ui/VirtualList';
import { useThreads } from '../../comments/session/sessionContext';
import type { AlignedCue } from '../alignCues';
import { useCaptions } from '../captionsContext';
import { useFollowPlayback } from '../hooks/useFollowPlayback';
import { CueRow } from './CueRow';

function ListNote({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  return (
    <Text size={13} color="inkSoft" centered style={styles.note}>
      {text}
    </Text>
  );
}

function MatchingCues({
  cues,
  query,
}: {
  cues: AlignedCue[];
  query: string;
}): ReactNode {
  const { t } = useTranslation('captions');
  const { skippedCount } = useCaptions();
  const commentTimesMs = new Set(
    useThreads().map(({ root }) => root.timecodeMs),
  );
  const words = useMemo(() => splitSearchWords(query), [query]);
  const isSearching = words.length > 0;
  const matches = useMemo(
    () =>
      isSearching
        ? cues.filter(cue => matchesAllWords([cue.text], words))
        : cues,
    [cues, isSearching, words],
  );
  const listProps = useFollowPlayback(cues, !isSearching && cues.length > 0);

  if (isSearching && matches.length === 0) {
    return <NoMatches />;
  }
  return (
    <VirtualList
      key={query}
      {...listProps}
      data={matches}
      renderItem={({ item }) => (
        <CueRow
          cue={item}
          searchWords={words}
          hasComment={commentTimesMs.has(item.startMs)}
        />
      )}
      ListFooterComponent={
        skippedCount > 0 ? (
          <ListNote text={t('list.skipped', { count: skippedCount })} />
        ) : null
      }
      keyboardShouldPersistTaps="handled"
    />
  );
}

interface Props {
  /** Stands beside the search field. */
  headerAction: ReactNode;
  onHeaderHeightChange: (height: number) => void;
}

/** Takes the place of the panel's tabs. */
export function CueList({
  headerAction,
  onHeaderHeightChange,
}: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation(['captions', 'common']);
  const { track, cues, hasLoadFailed, closeList } = useCaptions();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  return (
    <View role="region" aria-label={t('list.title')} style={styles.container}>
      <View
        style={styles.header}
        onLayout={event =>
          onHeaderHeightChange(event.nativeEvent.layout.height)
        }
      >
        <View style={styles.search}>
          <SearchField
            label={t('list.search')}
            value={query}
            onChangeText={setQuery}
          />
        </View>
        {headerAction}
        <IconButton
          icon="close"
          color="inkSoft"
          label={t('list.close')}
          onPress={closeList}
        />
      </View>
      {cues ? (
        <MatchingCues key={track?.cuesKey} cues={cues} query={deferredQuery} />
      ) : (
        !hasLoadFailed && <ListNote text={t('common:loading')} />
      )}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  container: { flex: 1, overflow: 'hidden' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 4,
    paddingLeft: SPACE.md,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  search: { flex: 1 },
  note: { padding: SPACE.md },
}));
