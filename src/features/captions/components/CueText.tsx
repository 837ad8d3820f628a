import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';
import type { Cue } from '../../../../domain/schemas/captions';

/** The content of a Text. */
export function CueText({ cue }: { cue: Cue }): ReactNode {
  return (
    cue.spans?.map((span, index) => (
      <NativeText key={index} style={span.styles.map(name => spanStyles[name])}>
        {span.text}
      </NativeText>
    )) ?? cue.text
  );
}

const spanStyles = StyleSheet.create({
  italic: { fontStyle: 'italic' },
  bold: { fontWeight: '700' },
  underline: { textDecorationLine: 'underline' },
});
