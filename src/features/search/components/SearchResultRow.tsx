import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText, View } from 'react-native';
import type { SearchResult } from '../../../../domain/schemas/search';
import { splitByMatches } from '../../../../domain/search';
import { SPACE } from '../../../shared/theme/metrics';
import { defineStyles } from '../../../shared/theme/theme';
import { Icon } from '../../../shared/ui/Icon';
import { MediaThumbnail } from '../../../shared/ui/MediaThumbnail';
import { Text } from '../../../shared/ui/Text';
import { Touchable } from '../../../shared/ui/Touchable';

interface Props {
  result: SearchResult;
  words: string[];
  onOpen: (result: SearchResult) => void;
}

function HighlightedText({
  text,
  words,
}: {
  text: string;
  words: string[];
}): ReactNode {
  const styles = useStyles();
  return splitByMatches(text, words).map((segment, index) => (
    <NativeText key={index} style={segment.isMatch && styles.match}>
      {segment.text}
    </NativeText>
  ));
}

export function SearchResultRow({ result, words, onOpen }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('search');
  const { type, name, path, kind, thumbKey, matchedValues } = result;
  return (
    <Touchable onPress={() => onOpen(result)} style={styles.row}>
      <MediaThumbnail
        thumbKey={thumbKey}
        kind={kind ?? 'folder'}
        style={styles.thumbnail}
      />
      <View style={styles.details}>
        <Text weight="semibold" numberOfLines={2}>
          <HighlightedText text={name} words={words} />
        </Text>
        <Text
          size={12}
          color="inkSoft"
          numberOfLines={1}
          ellipsizeMode="middle"
        >
          {type === 'project' ? t('project') : path.join(' / ')}
        </Text>
        {matchedValues.length > 0 && (
          <View style={styles.matchedValues}>
            <Icon name="sell-outline" size={13} color="inkSoft" />
            <Text
              size={12}
              color="inkSoft"
              numberOfLines={2}
              style={styles.matchedText}
            >
              <HighlightedText text={matchedValues.join(' · ')} words={words} />
            </Text>
          </View>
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
  matchedValues: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  matchedText: { flex: 1 },
  match: { color: colors.tint, backgroundColor: colors.tintWash },
}));
