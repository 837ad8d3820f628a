import { setImmediate } from 'node:timers/promises';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { chunk, keyBy, sortBy } from 'es-toolkit';
import { parseText, parseVTTTimestamp, type VTTCue } from 'media-captions';
import { MAX_CUE_LENGTH, MAX_CUES } from '../../../../domain/limits';
import type { Cue } from '../../../../domain/schemas/captions';
import { CAPTION_ERRORS, CaptionError } from './captionErrors';
import { splitCueBlocks, type CueBlock } from './cueBlocks';
import { parseCueText } from './cueText';

// The worker may share its event loop with the API, so it yields after each batch.
const BLOCKS_PER_BATCH = 500;
const TOP_ALIGNMENT_PATTERN = /\{[^{}]{0,80}\\an[789]/;
// The middle of the picture, in WebVTT's two units for a cue's `line` setting.
const MIDDLE_LINE_NUMBER = 8;
const MIDDLE_PERCENT = 50;

/** For a file with no byte-order mark. It starts with ASCII, which has one zero byte in UTF-16. */
function inferEncoding([first, second]: Uint8Array): string {
  if (first === 0) {
    return 'utf-16be';
  }
  return second === 0 ? 'utf-16le' : 'utf-8';
}

function decodeLines(bytes: Uint8Array): string[] {
  const lines = legacyHookDecode(bytes, inferEncoding(bytes))
    .split(/\r{0,2}\n|\r/)
    .map(line => line.replaceAll('\x1a', '').trim());
  const invalidIndex = lines.findIndex(
    line => line.includes('\ufffd') || line.includes('\0'),
  );
  if (invalidIndex >= 0) {
    throw new CaptionError(CAPTION_ERRORS.encoding(invalidIndex + 1));
  }
  return lines;
}

function toWebVttTiming({ timingLine }: CueBlock): string {
  return timingLine
    .replace(/\p{Cf}/gu, '')
    .replace('-->', ' --> ')
    .replace(/\s+/g, ' ')
    .replace(/(?<=:\d\d),(?=\d)/g, '.');
}

/** The parser drops an invalid cue, and also a valid one that has no duration. */
function assertZeroDuration(block: CueBlock): void {
  const { lineNumber, timingLine } = block;
  const [start = '', arrow, end = ''] = toWebVttTiming(block).split(' ');
  const startSeconds = parseVTTTimestamp(start);
  const endSeconds = parseVTTTimestamp(end);
  if (arrow !== '-->' || startSeconds === null || endSeconds === null) {
    throw new CaptionError(CAPTION_ERRORS.timing(lineNumber, timingLine));
  }
  if (endSeconds < startSeconds) {
    throw new CaptionError(CAPTION_ERRORS.reversedTiming(lineNumber));
  }
}

function toCue(
  { lineNumber, markup }: CueBlock,
  { startTime, endTime, line, snapToLines }: VTTCue,
): Cue {
  const content = parseCueText(markup);
  if (content.text.length > MAX_CUE_LENGTH) {
    throw new CaptionError(CAPTION_ERRORS.cueTooLong(lineNumber));
  }
  const isAtTop =
    line === 'auto'
      ? TOP_ALIGNMENT_PATTERN.test(markup)
      : line >= 0 && line < (snapToLines ? MIDDLE_LINE_NUMBER : MIDDLE_PERCENT);
  return {
    startMs: Math.round(startTime * 1000),
    endMs: Math.round(endTime * 1000),
    ...content,
    ...(isAtTop && { isAtTop }),
  };
}

async function parseBlocks(blocks: CueBlock[]): Promise<Cue[]> {
  const entries = blocks.map(
    block => `${block.lineNumber}\n${toWebVttTiming(block)}`,
  );
  const { cues } = await parseText(['WEBVTT', ...entries].join('\n\n'));
  const cuesByLineNumber = keyBy(cues, cue => cue.id);
  return blocks.flatMap(block => {
    const cue = cuesByLineNumber[block.lineNumber];
    if (!cue) {
      assertZeroDuration(block);
    }
    return cue ? toCue(block, cue) : [];
  });
}

/** Parses SRT or WebVTT, and skips cues with no text or duration. Throws a CaptionError. */
export async function parseCaptions(bytes: Uint8Array): Promise<Cue[]> {
  const blocks = splitCueBlocks(decodeLines(bytes));
  if (blocks.length > MAX_CUES) {
    throw new CaptionError(CAPTION_ERRORS.tooManyCues);
  }
  const cues: Cue[] = [];
  for (const batch of chunk(blocks, BLOCKS_PER_BATCH)) {
    cues.push(...(await parseBlocks(batch)).filter(cue => cue.text !== ''));
    await setImmediate();
  }
  if (cues.length === 0) {
    throw new CaptionError(CAPTION_ERRORS.noCues);
  }
  return sortBy(cues, ['startMs']);
}
