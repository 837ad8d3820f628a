import { dropRightWhile } from 'es-toolkit';

const INDEX_PATTERN = /^\d+$/;
// It also matches a damaged timing line, which must cause an error and not become a cue's text.
const TIMING_PATTERN = /^\S{0,20}\d:\d\S{0,20}\s*([-–—]+\s?>|→)|-->\s*\d+:\d/;
const WEBVTT_METADATA_PATTERN = /^(NOTE(\s|$)|STYLE$|REGION$)/;

export interface CueBlock {
  /** Of `timingLine`, from 1. */
  lineNumber: number;
  timingLine: string;
  markup: string;
}

function isTimingLine(lines: string[], index: number): boolean {
  const line = lines[index] ?? '';
  const followsCueIndex =
    !lines[index - 2] && INDEX_PATTERN.test(lines[index - 1] ?? '');
  return TIMING_PATTERN.test(line) || (line !== '' && followsCueIndex);
}

/** Removes the next cue's number or name from the end of `lines`, which lie between two timing lines. */
function dropNextIdentifier(
  lines: string[],
  { isWebVtt, isNumbered }: { isWebVtt: boolean; isNumbered: boolean },
): string[] {
  const content = dropRightWhile(lines, line => line === '');
  const isNumber = INDEX_PATTERN.test(content.at(-1) ?? '');
  const precedesTiming = content.length === lines.length;
  const followsBlankLine = content.at(-2) === '';
  const isIdentifier =
    isNumber && isNumbered
      ? precedesTiming || followsBlankLine
      : precedesTiming && followsBlankLine && (isNumber || isWebVtt);
  return isIdentifier ? content.slice(0, -1) : content;
}

/** Splits trimmed lines at their timing lines, because saved files have missing and extra blank lines. */
export function splitCueBlocks(lines: string[]): CueBlock[] {
  const timingIndexes = [...lines.keys()].filter(index =>
    isTimingLine(lines, index),
  );
  const header = lines.slice(0, timingIndexes[0]).filter(Boolean);
  const isWebVtt = header.some(line => /^WEBVTT/i.test(line));
  const isNumbered = INDEX_PATTERN.test(header.at(-1) ?? '');

  return timingIndexes.map((timingIndex, blockIndex) => {
    const nextTimingIndex = timingIndexes[blockIndex + 1];
    const blockLines = lines.slice(timingIndex + 1, nextTimingIndex);
    const body =
      nextTimingIndex === undefined
        ? blockLines
        : dropNextIdentifier(blockLines, { isWebVtt, isNumbered });
    const metadataIndex = body.findIndex(
      (line, index) =>
        isWebVtt &&
        body[index - 1] === '' &&
        WEBVTT_METADATA_PATTERN.test(line),
    );
    const textLines = metadataIndex < 0 ? body : body.slice(0, metadataIndex);
    return {
      lineNumber: timingIndex + 1,
      timingLine: lines[timingIndex] ?? '',
      markup: textLines.filter(Boolean).join('\n'),
    };
  });
}
