import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type {
  CommentResult,
  SearchResult,
} from '../../../../domain/schemas/search';
import { buildExcerpt } from '../../../../domain/search';
import { formatClock } from '../../../../domain/timeFormat';
import { formatAuthorName } from '../../../shared/format';
import { SPACE } from '../../../shared/theme/metrics';
import { defineStyles } from '../../../shared/theme/theme';
import { HighlightedText } from '../../../shared/ui/HighlightedText';
import { Icon } from '../../../shared/ui/Icon';
import { MediaThumbnail } from '../../../shared/ui/MediaThumbnail';
import { Text } from '../../../shared/ui/Text';
import { Touchable } from '../../../shared/ui/Touchable';

interface Props {
  result: SearchResult;
  words: string[];
  onOpen: (result: SearchResult) => void;
}

function ResultLocation({
  result: { type, path },
}: Pick<Props, 'result'>): ReactNode {
  const { t } = useTranslation('search');
  return (
    <Text size={12} color="inkSoft" numberOfLines={1} ellipsizeMode="middle">
      {type === 'project' ? t('project') : path.join(' / ')}
    </Text>
  );
}

function ItemDetails({ result, words }: Omit<Props, 'onOpen'>): ReactNode {
  const styles = useStyles();
  const { name, matchedValues } = result;
  return (
    <>
      {/* The whole name, since the match may be at its end. */}
      <Text weight="semibold">
        <HighlightedText text={name} words={words} />
      </Text>
      <ResultLocation result={result} />
      {matchedValues.length > 0 && (
        <View style={styles.iconLine}>
          <Icon name="sell-outline" size={13} color="inkSoft" />
          <Text
            size={12}
            color="inkSoft"
            numberOfLines={2}
            style={styles.iconLineText}
          >
            <HighlightedText text={matchedValues.join(' · ')} words={words} />
          </Text>
        </View>
      )}
    </>
  );
}

function CommentDetails({
  result,
  words,
}: {
  result: CommentResult;
  words: string[];
}): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation(['search', 'playback']);
  const { text, name, timecodeMs, page, olderVersionNumber } = result;
  const details = compact([
    formatAuthorName(result),
    timecodeMs !== null && formatClock(timecodeMs),
    page && t('playback:pages.name', { page }),
    olderVersionNumber === null
      ? name
      : t('olderVersion', { name, number: olderVersionNumber }),
  ]);
  return (
    <>
      <Text numberOfLines={2}>
        <HighlightedText text={buildExcerpt(text, words)} words={words} />
      </Text>
      <View style={styles.iconLine}>
        <Icon name="chat-bubble-outline" size={13} color="inkSoft" />
        <Text
          size={12}
          weight="medium"
          color="inkSoft"
          numberOfLines={2}
          style={styles.iconLineText}
        >
          {details.join(' · ')}
        </Text>
      </View>
      <ResultLocation result={result} />
    </>
  );
}

export function SearchResultRow({ result, words, onOpen }: Props): ReactNode {
  const styles = useStyles();
  const { kind, thumbKey } = result;
  return (
    <Touchable onPress={() => onOpen(result)} style={styles.row}>
      <MediaThumbnail
        thumbKey={thumbKey}
        kind={kind ?? 'folder'}
        style={styles.thumbnail}
      />
      <View style={styles.details}>
        {result.type === 'comment' ? (
          <CommentDetails result={result} words={words} />
        ) : (
          <ItemDetails result={result} words={words} />
        )}
      </View>
      <Icon name="chevron-right" size={20} color="inkSoft" />
    </Touchable>
  );
}

export const RESULT_THUMBNAIL_SIZE = { width: 88, height: 50 };

const useStyles = defineStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  thumbnail: RESULT_THUMBNAIL_SIZE,
  details: { flex: 1, gap: 1 },
  iconLine: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  iconLineText: { flex: 1 },
}));
