import { decodeHTMLStrict } from 'entities';
import {
  CUE_STYLES,
  type Cue,
  type CueSpan,
  type CueStyle,
} from '../../../../domain/schemas/captions';

// The tags of SRT and WebVTT, word timestamps, and SubStation overrides. Other brackets are text.
const TAG_PATTERN =
  /(<\/?(?:[bcisu](?:\.[^\s<>]*)?|(?:v|font|lang|ruby|rt|span)(?:[. \t][^<>]*)?)>|<[\d:]+\.\d+>|\{\\[^{}]*\}|\{\/?[biu]\})/i;
const STYLE_TAG_PATTERN = /^[<{](\/?)([biu])[.>}]|\\([biu])([01])/g;
const LINE_BREAK_PATTERN = /<br ?\/?>\n?/gi;

function applyTag(styles: Set<CueStyle>, tag: string): void {
  for (const [, slash, tagLetter, overrideLetter, overrideValue] of tag
    .toLowerCase()
    .matchAll(STYLE_TAG_PATTERN)) {
    const style = CUE_STYLES.find(
      name => name[0] === (tagLetter ?? overrideLetter),
    );
    if (style && (slash || overrideValue === '0')) {
      styles.delete(style);
    } else if (style) {
      styles.add(style);
    }
  }
}

/** Keeps italics, bold and underline as spans, and drops all other styling. */
export function parseCueText(markup: string): Pick<Cue, 'text' | 'spans'> {
  const styles = new Set<CueStyle>();
  const spans: CueSpan[] = [];
  const tokens = markup.replace(LINE_BREAK_PATTERN, '\n').split(TAG_PATTERN);
  for (const [index, token] of tokens.entries()) {
    // `split` puts each captured tag at an odd index.
    if (index % 2 === 1) {
      applyTag(styles, token);
    } else if (token !== '') {
      spans.push({
        text: decodeHTMLStrict(token).normalize(),
        styles: [...styles],
      });
    }
  }
  const text = spans
    .map(span => span.text)
    .join('')
    .trim();
  return spans.some(span => span.styles.length > 0)
    ? { text, spans }
    : { text };
}
