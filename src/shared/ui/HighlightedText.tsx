import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import { splitByMatches } from '../../../domain/search';
import { defineStyles } from '../theme/theme';

/** The content of a Text, with the search words marked. */
export function HighlightedText({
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

const useStyles = defineStyles(colors => ({
  match: { color: colors.tint, backgroundColor: colors.tintWash },
}));
